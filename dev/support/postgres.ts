import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from './setup-error.ts';

/** A database on the server of `DATABASE_URL`: by default localhost, as the system's user. */
export function addressOf(database: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${database}`;
  return url.href;
}

export async function inDatabase<Result>(
  database: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(addressOf(database));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new SetupError(
      `PostgreSQL cannot be reached at ${client.host}:${client.port} (${cause.message || cause.code}): start it, or set DATABASE_URL to a server where you may create databases.`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Runs statements that belong to no one database, such as CREATE DATABASE. */
export function administer(...statements: string[]): Promise<void> {
  return inDatabase('postgres', async client => {
    for (const statement of statements) await client.query(statement);
  });
}

/** The newest first. */
export async function listDatabases(): Promise<string[]> {
  const { rows } = await inDatabase('postgres', client =>
    client.query<{ datname: string }>('SELECT datname FROM pg_database ORDER BY oid DESC'),
  );
  return rows.map(row => row.datname);
}
