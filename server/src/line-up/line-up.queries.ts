import type { UseList } from '@ripieno/contract/ensembles/line-up-edits';
import type { Sql } from '../platform/database.ts';
import { ROLE_USES, SECTION_USES, type Use } from './uses.ts';

export type Level = 'sections' | 'roles';

const USES = { sections: SECTION_USES, roles: ROLE_USES };
const PARENT = { sections: 'ensemble_id', roles: 'section_id' };

export function listNames(
  sql: Sql,
  level: Level,
  ensembleId: string,
): Promise<{ id: string; name: string }[]> {
  return sql.rows(`SELECT id, name FROM ${level} WHERE ensemble_id = $1`, [ensembleId]);
}

export async function insertSection(tx: Sql, ensembleId: string, name: string): Promise<void> {
  await tx.run(
    `INSERT INTO sections (ensemble_id, name, position)
     SELECT $1, $2, coalesce(max(position) + 1, 0) FROM sections WHERE ensemble_id = $1`,
    [ensembleId, name],
  );
}

const END_OF_SECTION = '(SELECT coalesce(max(position) + 1, 0) FROM roles WHERE section_id = $2)';

export async function insertRole(
  tx: Sql,
  ensembleId: string,
  sectionId: string,
  name: string,
): Promise<void> {
  await tx.run(
    `INSERT INTO roles (ensemble_id, section_id, name, position) VALUES ($1, $2, $3, ${END_OF_SECTION})`,
    [ensembleId, sectionId, name],
  );
}

export async function moveRole(tx: Sql, roleId: string, sectionId: string): Promise<void> {
  await tx.run(
    `UPDATE roles SET section_id = $2, position = ${END_OF_SECTION} WHERE id = $1 AND section_id <> $2`,
    [roleId, sectionId],
  );
}

export async function rename(tx: Sql, level: Level, id: string, name: string): Promise<void> {
  await tx.run(`UPDATE ${level} SET name = $2 WHERE id = $1`, [id, name]);
}

export async function reorder(tx: Sql, level: Level, id: string, order: number): Promise<void> {
  const parent = PARENT[level];
  const ids = await tx.column(
    `SELECT id FROM ${level} WHERE ${parent} = (SELECT ${parent} FROM ${level} WHERE id = $1) AND id <> $1
     ORDER BY position`,
    [id],
  );
  ids.splice(order, 0, id);
  await tx.run(
    `UPDATE ${level} SET position = array_position($1::uuid[], id) - 1 WHERE id = ANY($1)`,
    [ids],
  );
}

async function count(
  sql: Sql,
  uses: Use[],
  ensembleId: string,
  ids: string[],
): Promise<UseList['uses']> {
  const told = uses.flatMap(use => (use.told ? [{ ...use.told, mustMove: !!use.move }] : []));
  const counts = await sql.column<number>(
    `SELECT unnest(ARRAY[${told.map(use => `(${use.count})`).join(', ')}])`,
    [ensembleId, ids],
  );
  return told.map((use, index) => ({ ...use, count: counts[index] ?? 0 }));
}

/** A section is used by all that uses one of its roles, too. */
export async function countUses(
  sql: Sql,
  level: Level,
  ensembleId: string,
  id: string,
): Promise<UseList['uses']> {
  const found = await count(sql, USES[level], ensembleId, [id]);
  if (level === 'sections') {
    const roleIds = await sql.column('SELECT id FROM roles WHERE section_id = $1', [id]);
    found.unshift(...(await count(sql, ROLE_USES, ensembleId, roleIds)));
  }
  const byKind = new Map<string, UseList['uses'][number]>();
  for (const use of found.filter(({ count }) => count > 0))
    byKind.set(use.kind, { ...use, count: use.count + (byKind.get(use.kind)?.count ?? 0) });
  return [...byKind.values()];
}

/** Keeps anything new from referring to it, or to its roles, until the transaction ends. */
export async function freeze(tx: Sql, level: Level, id: string): Promise<void> {
  await tx.run(`SELECT FROM ${level} WHERE id = $1 FOR UPDATE`, [id]);
  if (level === 'sections')
    await tx.run('SELECT FROM roles WHERE section_id = $1 FOR UPDATE', [id]);
}

export async function handOver(
  tx: Sql,
  level: Level,
  ensembleId: string,
  id: string,
  successorId: string,
): Promise<void> {
  const ids = [ensembleId, id, successorId];
  await tx.one(`SELECT id FROM ${level} WHERE ensemble_id = $1 AND id <> $2 AND id = $3`, ids);
  for (const statement of USES[level].flatMap(use => use.move ?? [])) await tx.run(statement, ids);
}

export async function remove(tx: Sql, level: Level, id: string): Promise<void> {
  await tx.run(`DELETE FROM ${level} WHERE id = $1`, [id]);
}
