import type { Sql } from '../platform/database.ts';
import type { SubstitutionKey } from './substitutions.queries.ts';

export interface Assignment extends SubstitutionKey {
  userId: string;
}

/** Does nothing for an active member. A join request or its rejection is restored when the membership ends. */
export async function addTemporaryMember(
  tx: Sql,
  { ensembleId, userId }: Assignment,
  now: Date,
): Promise<void> {
  await tx.run(
    `INSERT INTO memberships AS m (ensemble_id, user_id, status, state, state_since, next_state)
     VALUES ($1, $2, 'substitute', 'active', $3, 'removed')
     ON CONFLICT (user_id, ensemble_id) DO UPDATE SET
       status = 'substitute', permission = 'member', is_leader = false, board_position = NULL,
       state = 'active', state_since = $3,
       next_state = m.state, next_state_since = m.state_since
     WHERE m.state <> 'active'`,
    [ensembleId, userId, now],
  );
}

/** Returns the inserted row count, which excludes events at which the user already stands in. */
export function insertEventSubstitutes(
  tx: Sql,
  { substitutionId, userId }: Assignment,
  eventIds: string[],
): Promise<number> {
  return tx.run(
    `INSERT INTO event_substitutes (ensemble_id, substitution_id, role_id, user_id, event_id)
     SELECT ensemble_id, id, role_id, $2, unnest($3::uuid[]) FROM substitutions WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [substitutionId, userId, eventIds],
  );
}

/** Also deletes the substitute's answers, other than no, to the events that have not started. */
export async function deleteEventSubstitutes(
  tx: Sql,
  { substitutionId }: Assignment,
  now: Date,
): Promise<void> {
  await tx.run(
    `WITH deleted AS (DELETE FROM event_substitutes WHERE substitution_id = $1 RETURNING event_id, user_id)
     DELETE FROM rsvps r USING deleted d JOIN events e ON e.id = d.event_id
     WHERE r.event_id = d.event_id AND r.user_id = d.user_id AND r.answer <> 'no' AND e.starts_at > $2`,
    [substitutionId, now],
  );
}

/** Must follow every change to the user's rows in event_substitutes. */
export async function updateSubstituteRole(
  tx: Sql,
  { ensembleId, userId }: Assignment,
): Promise<void> {
  await tx.run(
    `UPDATE memberships SET substitute_role_id = (
       SELECT s.role_id FROM event_substitutes s JOIN events e ON e.id = s.event_id
       WHERE s.ensemble_id = $1 AND s.user_id = $2 ORDER BY e.starts_at LIMIT 1)
     WHERE ensemble_id = $1 AND user_id = $2 AND state = 'active'`,
    [ensembleId, userId],
  );
}

/** Does nothing for a regular member, or while the user has another substitution. */
export async function endTemporaryMembership(
  tx: Sql,
  { ensembleId, userId }: Assignment,
  now: Date,
): Promise<void> {
  await tx.run(
    `UPDATE memberships SET state = next_state, state_since = coalesce(next_state_since, $3), next_state = NULL
     WHERE ensemble_id = $1 AND user_id = $2 AND next_state IS NOT NULL AND substitute_role_id IS NULL`,
    [ensembleId, userId, now],
  );
}

export interface SeatReplacement {
  membershipId: string;
  roleId: string;
  /** The memberships of the role's own players who have answered no. */
  absentIds: string[];
}

/** Excludes a substitute who has since answered no to this event. */
export function listSeatReplacements(sql: Sql, eventId: string): Promise<SeatReplacement[]> {
  return sql.rows(
    `SELECT m.id AS membership_id, s.role_id, ARRAY(
       SELECT absent.id FROM active_members absent JOIN rsvps r USING (user_id)
       WHERE absent.ensemble_id = s.ensemble_id AND absent.own_role_id = s.role_id
         AND r.event_id = $1 AND r.answer = 'no') AS absent_ids
     FROM event_substitutes s JOIN memberships m USING (user_id, ensemble_id)
     WHERE s.event_id = $1
       AND NOT EXISTS (SELECT FROM rsvps WHERE event_id = $1 AND user_id = s.user_id AND answer = 'no')
     ORDER BY m.id`,
    [eventId],
  );
}
