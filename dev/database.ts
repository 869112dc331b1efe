import pg from 'pg';
import { addressOf, administer, inDatabase, listDatabases } from './support/postgres.ts';
import { SetupError } from './support/setup-error.ts';

/** The `dev` schema marks a database as one that may be given sample logins, or be dropped. */
export async function claimDatabase(name: string): Promise<void> {
  await inDatabase(name, async client => {
    const foreignTables = await client.query(
      `SELECT FROM pg_stat_user_tables WHERE to_regclass('dev.seeded_areas') IS NULL`,
    );
    if (foreignTables.rowCount) {
      throw new SetupError(
        `The database ${name} holds tables that \`npm run dev\` did not make: name another one in DATABASE_URL.`,
      );
    }
    await client.query(
      `CREATE SCHEMA IF NOT EXISTS dev;
       CREATE TABLE IF NOT EXISTS dev.seeded_areas (name text PRIMARY KEY)`,
    );
  });
}

/** Creates the development database unless it exists, and gives its address. */
export async function prepareDatabase(reset: boolean): Promise<string> {
  const { DATABASE_URL } = process.env;
  const name = (DATABASE_URL && new URL(DATABASE_URL).pathname.slice(1)) || 'ripieno_dev';
  const quoted = pg.escapeIdentifier(name);

  if (!(await listDatabases()).includes(name)) await administer(`CREATE DATABASE ${quoted}`);
  await claimDatabase(name);
  if (!reset) return addressOf(name);

  await administer(`DROP DATABASE ${quoted} WITH (FORCE)`);
  return prepareDatabase(false);
}
