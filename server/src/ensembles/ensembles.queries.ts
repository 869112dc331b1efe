import type {
  CreateEnsembleInput,
  Ensemble,
  EnsembleChanges,
  EnsembleSummary,
} from '@ripieno/contract/ensembles/schemas';
import { lockUsers } from '../accounts/users.queries.ts';
import type { Sql } from '../platform/database.ts';

const MY_ENSEMBLES = `
  SELECT e.id, e.name, e.type, e.time_zone, e.is_public, e.city, m.permission, m.status,
         m.role_id, r.name AS role_name, own_role.name AS own_role_name
  FROM active_members m
  JOIN ensembles e ON e.id = m.ensemble_id
  LEFT JOIN roles r ON r.id = m.role_id
  LEFT JOIN roles own_role ON own_role.id = m.own_role_id
  WHERE m.user_id = $1`;

export function listMyEnsembles(sql: Sql, userId: string): Promise<EnsembleSummary[]> {
  return sql.rows(`${MY_ENSEMBLES} ORDER BY m.joined_at, e.name`, [userId]);
}

/** The `Section[]` of the ensemble in this column. */
export const sectionsOf = (column: string): string => `array_to_json(ARRAY(
  SELECT json_build_object('id', s.id, 'name', s.name, 'order', s.position, 'roles', ARRAY(
    SELECT json_build_object('id', r.id, 'name', r.name)
    FROM roles r WHERE r.section_id = s.id ORDER BY r.position))
  FROM sections s WHERE s.ensemble_id = ${column} ORDER BY s.position))`;

export function readMyEnsemble(sql: Sql, userId: string, ensembleId: string): Promise<Ensemble> {
  return sql.one(
    `SELECT mine.*, ${sectionsOf('mine.id')} AS sections
     FROM (${MY_ENSEMBLES} AND e.id = $2) mine`,
    [userId, ensembleId],
  );
}

/** Locks the user, so that requests made at once cannot pass the limit together. */
export async function countCreatedBy(tx: Sql, userId: string): Promise<number> {
  await lockUsers(tx, [userId]);
  return tx.run('SELECT FROM ensembles WHERE created_by = $1', [userId]);
}

export async function insertEnsemble(
  tx: Sql,
  founderId: string,
  input: CreateEnsembleInput,
  now: Date,
): Promise<string> {
  const { ensembleId } = await tx.one<{ ensembleId: string }>(
    `WITH ensemble AS (
       INSERT INTO ensembles (name, type, time_zone, city, created_by, created_at)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING id)
     INSERT INTO memberships (ensemble_id, user_id, permission, state, state_since)
     SELECT id, $5, 'admin', 'active', $6 FROM ensemble RETURNING ensemble_id`,
    [input.name, input.type, input.timeZone, input.city ?? '', founderId, now],
  );
  return ensembleId;
}

export async function insertLineUp(
  tx: Sql,
  ensembleId: string,
  sections: { name: string; roles: string[] }[],
): Promise<void> {
  await tx.run(
    `WITH section AS (
       INSERT INTO sections (ensemble_id, name, position)
       SELECT $1, value->>'name', ordinality - 1 FROM json_array_elements($2::json) WITH ORDINALITY
       RETURNING id, position)
     INSERT INTO roles (ensemble_id, section_id, name, position)
     SELECT $1, section.id, value, ordinality - 1
     FROM section, json_array_elements_text($2::json->section.position->'roles') WITH ORDINALITY`,
    [ensembleId, JSON.stringify(sections)],
  );
}

export async function updateEnsemble(tx: Sql, id: string, changes: EnsembleChanges): Promise<void> {
  await tx.run(
    `UPDATE ensembles SET name = coalesce($2, name), type = coalesce($3, type),
       time_zone = coalesce($4, time_zone), city = coalesce($5, city), is_public = coalesce($6, is_public)
     WHERE id = $1`,
    [id, changes.name, changes.type, changes.timeZone, changes.city, changes.isPublic],
  );
}

export async function isEnsemblePublic(sql: Sql, ensembleId: string): Promise<boolean> {
  return (await sql.run('SELECT FROM public_ensembles WHERE id = $1', [ensembleId])) > 0;
}
