import type {
  ApprovalInput,
  JoinOffer,
  JoinRequest,
  JoinRequestInput,
  JoinTarget,
  OwnRequest,
} from '@ripieno/contract/ensembles/requests';
import { sectionsOf } from '../ensembles/ensembles.queries.ts';
import type { Sql } from '../platform/database.ts';

/** On `ensembles e`: someone is there to answer a request. */
export const IS_ATTENDED = 'EXISTS (SELECT FROM acting_admins WHERE ensemble_id = e.id)';

export interface Approach extends JoinTarget, Pick<JoinOffer, 'sections'> {
  state: 'requested' | 'active' | 'rejected' | 'removed' | null;
  stateSince: string | null;
}

/** Finds only an ensemble that is public, or whose join link this is. */
export function readApproach(
  sql: Sql,
  userId: string,
  ensembleId: string,
  joinToken?: string,
): Promise<Approach> {
  return sql.one(
    `SELECT e.id, e.name, e.type, e.city, ${sectionsOf('e.id')} AS sections, m.state, m.state_since
     FROM ensembles e LEFT JOIN memberships m ON m.ensemble_id = e.id AND m.user_id = $1
     WHERE e.id = $2 AND (e.is_public OR e.join_token = $3) AND ${IS_ATTENDED}`,
    [userId, ensembleId, joinToken],
  );
}

/** Gives nothing when the user has become a member, or has asked, in the meantime. */
export function saveRequest(
  tx: Sql,
  userId: string,
  ensembleId: string,
  { roleId, note = '' }: JoinRequestInput,
  now: Date,
): Promise<{ id: string } | undefined> {
  return tx.first(
    `INSERT INTO memberships AS m (user_id, ensemble_id, role_id, request_note, state, state_since)
     VALUES ($1, $2, $3, $4, 'requested', $5)
     ON CONFLICT (user_id, ensemble_id) DO UPDATE SET
       role_id = $3, request_note = $4, state = 'requested', state_since = $5
     WHERE m.state IN ('rejected', 'removed') RETURNING id`,
    [userId, ensembleId, roleId, note, now],
  );
}

export function listRequests(sql: Sql, ensembleId: string): Promise<JoinRequest[]> {
  return sql.rows(
    `SELECT q.id, q.user_id, q.name, q.note, q.role_id, q.requested_at, instruments_of(q.user_id) AS instruments
     FROM join_requests q WHERE q.ensemble_id = $1 ORDER BY q.requested_at, q.name`,
    [ensembleId],
  );
}

export function listOwnRequests(sql: Sql, userId: string): Promise<OwnRequest[]> {
  return sql.rows(
    `SELECT q.id, q.ensemble_id, e.name AS ensemble_name
     FROM join_requests q JOIN ensembles e ON e.id = q.ensemble_id
     WHERE q.user_id = $1 ORDER BY q.requested_at`,
    [userId],
  );
}

/** Nothing of an earlier membership comes back, and an unanswered invitation has no more use. */
export function approve(
  tx: Sql,
  id: string,
  { roleId, status = 'permanent' }: ApprovalInput,
  now: Date,
): Promise<{ userId: string }> {
  return tx.one(
    `WITH approved AS (
       UPDATE memberships SET state = 'active', state_since = $2, request_note = '', status = $3,
         role_id = CASE WHEN $4 THEN $5 ELSE role_id END,
         permission = 'member', is_leader = false, board_position = NULL
       WHERE id = $1 AND state = 'requested' RETURNING user_id, ensemble_id),
     superseded AS (
       DELETE FROM invitations i USING approved a JOIN users u ON u.id = a.user_id
       WHERE i.ensemble_id = a.ensemble_id AND i.email = u.email AND i.accepted_at IS NULL)
     SELECT user_id FROM approved`,
    [id, now, status, roleId !== undefined, roleId],
  );
}

export function reject(tx: Sql, id: string, now: Date): Promise<{ userId: string }> {
  return tx.one(
    `UPDATE memberships SET state = 'rejected', state_since = $2, request_note = ''
     WHERE id = $1 AND state = 'requested' RETURNING user_id`,
    [id, now],
  );
}

export function withdraw(
  tx: Sql,
  id: string,
  userId: string,
  now: Date,
): Promise<{ ensembleId: string }> {
  return tx.one(
    `UPDATE memberships SET state = 'removed', state_since = $3, request_note = ''
     WHERE id = $1 AND user_id = $2 AND state = 'requested' RETURNING ensemble_id`,
    [id, userId, now],
  );
}

interface RequestNews {
  ensembleId: string;
  ensemble: string;
  name: string;
  note: string;
  role: string | null;
}

/** Nothing once the request is answered, or the reader is no longer an admin. */
export function findRequestNews(
  sql: Sql,
  id: string,
  adminId: string | null,
): Promise<RequestNews | undefined> {
  return sql.first(
    `SELECT q.ensemble_id, e.name AS ensemble, q.name, q.note, r.name AS role
     FROM join_requests q JOIN ensembles e ON e.id = q.ensemble_id
     JOIN acting_admins a ON a.ensemble_id = e.id AND a.user_id = $2
     LEFT JOIN roles r ON r.id = q.role_id WHERE q.id = $1`,
    [id, adminId],
  );
}

/** A temporary membership is no approval, so the state that follows it counts. */
export function findDecision(
  sql: Sql,
  id: string,
): Promise<{ ensemble: string; state: 'active' | 'rejected' } | undefined> {
  return sql.first(
    `SELECT e.name AS ensemble, coalesce(m.next_state, m.state) AS state
     FROM memberships m JOIN ensembles e ON e.id = m.ensemble_id
     WHERE m.id = $1 AND coalesce(m.next_state, m.state) IN ('active', 'rejected')`,
    [id],
  );
}
