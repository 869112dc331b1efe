import type { RollCallEntry, RollCallMark } from '@ripieno/contract/attendance/roll-call';
import type { Sql } from '../platform/database.ts';

interface StoredEntry extends RollCallEntry {
  hasJoinedLater: boolean;
}

/** Everyone whom the event involves today or who has a mark, with their stored presence. */
export function listRollCallEntries(sql: Sql, eventId: string): Promise<StoredEntry[]> {
  return sql.rows(
    `SELECT u.id AS user_id, u.name, coalesce(listed.role_id, m.role_id) AS role_id, listed.presence,
            coalesce(r.answer, 'pending') AS answer, coalesce(m.joined_at > e.ends_at, false) AS has_joined_later
     FROM (
       SELECT user_id, role_id, presence
       FROM (SELECT user_id, role_id FROM involvements WHERE event_id = $1) involved
       FULL JOIN (SELECT user_id, presence FROM roll_call_marks WHERE event_id = $1) marks USING (user_id)
     ) listed
     JOIN events e ON e.id = $1
     JOIN users u ON u.id = listed.user_id
     LEFT JOIN active_members m ON m.user_id = u.id AND m.ensemble_id = e.ensemble_id
     LEFT JOIN rsvps r ON r.event_id = e.id AND r.user_id = u.id
     ORDER BY u.name, u.id`,
    [eventId],
  );
}

/** Serializes saves, so that the second of two first saves does not prefill over the first. */
export async function lockEvent(tx: Sql, eventId: string): Promise<void> {
  await tx.run('SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE', [eventId]);
}

export async function upsertMarks(tx: Sql, eventId: string, marks: RollCallMark[]): Promise<void> {
  await tx.run(
    `INSERT INTO roll_call_marks AS stored (event_id, user_id, presence)
     SELECT $1, mark.* FROM json_to_recordset($2) AS mark ("userId" uuid, presence text)
     ON CONFLICT (event_id, user_id) DO UPDATE SET presence = excluded.presence
     WHERE stored.presence <> excluded.presence`,
    [eventId, JSON.stringify(marks)],
  );
}

/** Whether any of `userIds` never had a membership in the ensemble. A deleted user may have. */
export async function includesOutsider(
  sql: Sql,
  ensembleId: string,
  userIds: string[],
): Promise<boolean> {
  const rowCount = await sql.run(
    `SELECT FROM unnest($2::uuid[]) AS marked (id)
     WHERE NOT EXISTS (SELECT FROM memberships WHERE ensemble_id = $1 AND user_id = marked.id)
       AND NOT EXISTS (SELECT FROM users WHERE id = marked.id AND state = 'deleted')`,
    [ensembleId, userIds],
  );
  return rowCount > 0;
}
