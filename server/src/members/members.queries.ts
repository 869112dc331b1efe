import type { Member, MemberChanges } from '@ripieno/contract/ensembles/schemas';
import type { Sql } from '../platform/database.ts';

export function listMembers(
  sql: Sql,
  ensembleId: string,
  withAddresses: boolean,
): Promise<Member[]> {
  return sql.rows(
    `SELECT m.id, m.user_id, u.name, CASE WHEN $2 THEN u.email END AS email, m.role_id, m.status,
            m.is_leader, m.board_position, m.permission, m.is_temporary
     FROM active_members m JOIN users u ON u.id = m.user_id
     WHERE m.ensemble_id = $1 ORDER BY u.name`,
    [ensembleId, withAddresses],
  );
}

interface ExportedMember extends Omit<Member, 'id' | 'userId' | 'roleId'> {
  section: string | null;
  role: string | null;
}

export function listInScoreOrder(sql: Sql, ensembleId: string): Promise<ExportedMember[]> {
  return sql.rows(
    `SELECT u.name, u.email, s.name AS section, r.name AS role, m.status, m.is_leader,
            m.board_position, m.permission
     FROM active_members m JOIN users u ON u.id = m.user_id
     LEFT JOIN roles r ON r.id = m.role_id
     LEFT JOIN sections s ON s.id = m.section_id
     WHERE m.ensemble_id = $1 ORDER BY s.position, r.position, u.name`,
    [ensembleId],
  );
}

/**
 * Sets only the fields that are given, so that two admins' edits of different ones both stay.
 * Setting roleId, status or permission turns a temporary member into a regular one.
 */
export async function updateMember(tx: Sql, id: string, changes: MemberChanges): Promise<void> {
  const { roleId, status, isLeader, boardPosition, permission } = changes;
  const makesRegular = [roleId, status, permission].some(value => value !== undefined);
  await tx.one(
    `UPDATE memberships SET
       role_id = CASE WHEN $2 THEN $3
                      WHEN $9 AND next_state IS NOT NULL THEN substitute_role_id ELSE role_id END,
       next_state = CASE WHEN NOT $9 THEN next_state END,
       board_position = CASE WHEN $4 THEN nullif($5, '') ELSE board_position END,
       status = coalesce($6, status), is_leader = coalesce($7, is_leader),
       permission = coalesce($8, permission)
     WHERE id = $1 AND state = 'active' RETURNING id`,
    [
      id,
      roleId !== undefined,
      roleId,
      boardPosition !== undefined,
      boardPosition,
      status,
      isLeader,
      permission,
      makesRegular,
    ],
  );
}

/** A temporary member's earlier rejection is restored, so that its waiting period still applies. */
export function endMembership(tx: Sql, id: string, now: Date): Promise<{ userId: string }> {
  return tx.one(
    `UPDATE memberships SET
       state = CASE next_state WHEN 'rejected' THEN next_state ELSE 'removed' END,
       state_since = CASE next_state WHEN 'rejected' THEN next_state_since ELSE $2 END,
       substitute_role_id = NULL, next_state = NULL
     WHERE id = $1 AND state = 'active' RETURNING user_id`,
    [id, now],
  );
}
