import { PERMISSIONS, permits, type Permission } from '@ripieno/contract/ensembles/terms';
import type { Sql } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';

/** A user's place in an ensemble today. */
export interface Standing {
  ensembleId: string;
  timeZone: string;
  membershipId: string;
  roleId: string | null;
  permission: Permission;
  organizes: boolean;
  /** A member only until their last substitution ends. */
  isTemporary: boolean;
}

/** For each table of which a temporary member sees only some rows, the view that selects them. */
const VISIBILITY_VIEWS: Partial<Record<string, string>> = {
  projects: 'visible_projects',
  library_pieces: 'visible_pieces',
};

/** A table with an `ensemble_id` column. A literal, never a value from a request. */
type OwnedTable<Name extends string> = string extends Name ? never : Name;

/**
 * The user's standing in the ensemble that owns a row: `requireStanding(sql, me.id, 'projects', id,
 * 'organizer')`. Outsiders get `not_found`, so that they cannot tell whether the row exists.
 */
export async function requireStanding<Name extends string>(
  sql: Sql,
  userId: string,
  table: OwnedTable<Name>,
  rowId: string,
  needed: Permission = 'member',
): Promise<Standing> {
  const ensembleId =
    table === 'ensembles' ? '$2' : `(SELECT ensemble_id FROM ${table} WHERE id = $2)`;
  const standing = await sql.one<Standing>(
    `SELECT m.ensemble_id, e.time_zone, m.id AS membership_id, m.role_id, m.permission, m.organizes,
            m.is_temporary
     FROM active_members m JOIN ensembles e ON e.id = m.ensemble_id
     WHERE m.user_id = $1 AND m.ensemble_id = ${ensembleId}`,
    [userId, rowId],
  );
  const view = VISIBILITY_VIEWS[table];
  if (standing.isTemporary && view)
    await sql.one(`SELECT id FROM ${view} WHERE user_id = $1 AND id = $2`, [userId, rowId]);
  if (!permits(standing.permission, needed)) {
    throw new Refusal(needed === 'admin' ? 'admins_only' : 'organizers_only');
  }
  return standing;
}

/**
 * `requireStanding` for changes that must take turns within an ensemble. It checks again once it
 * holds the lock, since the change before may have taken the user's own permission away.
 */
export async function lockStanding<Name extends string>(
  tx: Sql,
  userId: string,
  table: OwnedTable<Name>,
  rowId: string,
  needed: Permission,
): Promise<Standing> {
  const { ensembleId } = await requireStanding<Name>(tx, userId, table, rowId, needed);
  await tx.run('SELECT FROM ensembles WHERE id = $1 FOR NO KEY UPDATE', [ensembleId]);
  return requireStanding<Name>(tx, userId, table, rowId, needed);
}

/** The users who hold at least this permission in the ensemble. */
export function usersWith(sql: Sql, ensembleId: string, needed: Permission): Promise<string[]> {
  return sql.column(
    'SELECT user_id FROM active_members WHERE ensemble_id = $1 AND permission = ANY($2::text[])',
    [ensembleId, PERMISSIONS.filter(held => permits(held, needed))],
  );
}
