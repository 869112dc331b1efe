import { Database } from '../../server/src/platform/database.ts';
import { migrate } from '../../server/src/platform/migrate.ts';
import { createThrowawayDatabase } from './throwaway-database.ts';

/** Vitest's global setup. Copying a migrated database is five times faster than migrating one. */
export default async function createTemplateDatabase(project) {
  const template = await createThrowawayDatabase();
  const db = Database.connect(template.url, 2);
  try {
    await migrate(db).finally(() => db.pool.end());
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabase', template.name);
  return template.drop;
}
