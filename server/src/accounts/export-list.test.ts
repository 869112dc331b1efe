import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { testServer } from '../../../test/server/test-server.ts';
import { EXPORT_LIST } from './export-list.ts';

const server = testServer();

it('exports, or deliberately leaves out, every foreign key to users', async () => {
  const keys = await server.db.column(
    `SELECT conrelid::regclass || '.' || attname FROM pg_constraint
     JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
     WHERE confrelid = 'users'::regclass`,
  );
  expect(Object.keys(EXPORT_LIST).sort()).toEqual(keys.sort());
});

it('holds statements that run, each under a name of its own', async () => {
  const entries = Object.values(EXPORT_LIST).filter(entry => 'sql' in entry);
  expect(new Set(entries.map(({ name }) => name)).size).toBe(entries.length);
  for (const { sql } of entries) expect(await server.db.rows(sql, [randomUUID()])).toEqual([]);
});
