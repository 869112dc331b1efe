import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

function addressOf(database?: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${database ?? 'postgres'}`;
  return url.href;
}

async function administer(...statements: string[]) {
  const client = new pg.Client(addressOf());
  await client.connect().catch(cause => {
    throw new Error(
      'PostgreSQL cannot be reached: set DATABASE_URL to a server where you may create databases.',
      { cause },
    );
  });
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createThrowawayDatabase() {
  const name = `ripieno_test_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name}`,
    `ALTER DATABASE ${name} SET synchronous_commit = off`,
  );
  return {
    name,
    url: addressOf(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
