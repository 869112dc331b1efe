import type { EnsembleType } from '@ripieno/contract/ensembles/terms';
import type { Position, PositionChange, PositionInput } from '@ripieno/contract/places/positions';
import type { Sql } from '../platform/database.ts';

const COLUMNS = `p.id, p.ensemble_id, p.role_id, p.instrument, p.text, p.open,
  (SELECT name FROM roles WHERE id = p.role_id) AS role_name`;

/** The `ListedPosition[]` of an ensemble aliased as `e`. */
export const LISTED_POSITIONS = `array_to_json(ARRAY(
  SELECT json_build_object('id', id, 'roleId', role_id, 'roleName', role_name, 'instrument', instrument, 'text', text)
  FROM listed_positions WHERE ensemble_id = e.id ORDER BY role_name))`;

export function listPositions(sql: Sql, ensembleId: string): Promise<Position[]> {
  return sql.rows(
    `SELECT ${COLUMNS} FROM open_positions p WHERE p.ensemble_id = $1 ORDER BY role_name`,
    [ensembleId],
  );
}

export function readRoleName(
  sql: Sql,
  ensembleId: string,
  roleId: string,
): Promise<{ name: string; ensembleType: EnsembleType }> {
  return sql.one(
    `SELECT r.name, e.type AS ensemble_type FROM roles r JOIN ensembles e ON e.id = r.ensemble_id
     WHERE e.id = $1 AND r.id = $2`,
    [ensembleId, roleId],
  );
}

/** Gives nothing if the role has a position already. */
export function insertPosition(
  sql: Sql,
  ensembleId: string,
  userId: string,
  input: PositionInput,
  now: Date,
): Promise<Position | undefined> {
  return sql.first(
    `INSERT INTO open_positions AS p (ensemble_id, role_id, instrument, text, open, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`,
    [ensembleId, input.roleId, input.instrument, input.text ?? '', input.open ?? true, userId, now],
  );
}

export function updatePosition(sql: Sql, id: string, change: PositionChange): Promise<Position> {
  return sql.one(
    `UPDATE open_positions p
     SET (instrument, text, open) = (SELECT n.instrument, n.text, n.open FROM json_populate_record(p, $2) n)
     WHERE id = $1 RETURNING ${COLUMNS}`,
    [id, change],
  );
}

export async function deletePosition(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM open_positions WHERE id = $1', [id]);
}
