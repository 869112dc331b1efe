import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Database } from './database.ts';
import { MIGRATIONS_FOLDER } from './folders.ts';
import { queueLogger } from './jobs.ts';

const quiet = (): void => {};

export async function migrate({ pool }: Database): Promise<void> {
  const dbClient = await pool.connect();
  try {
    // One lock over both sets of migrations, for servers that start together.
    await dbClient.query(`SELECT pg_advisory_lock(hashtext('ripieno migrations'))`);
    await runMigrations({ pgPool: pool, logger: queueLogger });
    await runner({
      dbClient,
      dir: MIGRATIONS_FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      logger: { info: quiet, warn: quiet, error: quiet },
    });
  } finally {
    // Closing the connection gives the lock back.
    dbClient.release(true);
  }
}
