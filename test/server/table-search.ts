import type { TestServer } from './test-server.ts';

/** The tables with a row that matches `pattern`, in every schema, including the job queue's. */
export async function findTablesContaining({ db }: TestServer, pattern: string) {
  const tables = await db.column(
    `SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  const matches = [];
  for (const table of tables) {
    if (await db.run(`SELECT FROM ${table} r WHERE to_json(r)::text ~* $1`, [pattern]))
      matches.push(table);
  }
  return matches;
}
