import type { AnswerSummary, Attendee, Rsvp, RsvpInput } from '@ripieno/contract/schedule/answers';
import type { Sql } from '../platform/database.ts';

/** From `rsvps r`, which may be the empty side of a join. */
const ANSWER_COLUMNS = `coalesce(r.answer, 'pending') AS answer, coalesce(r.note, '') AS note, r.answered_at, r.via`;

export interface GivenAnswer extends RsvpInput {
  eventId: string;
  userId: string;
  via: NonNullable<Rsvp['via']>;
}

/**
 * Returns undefined, and writes nothing, when the stored answer is newer than `answeredAt`.
 * An omitted `note` keeps the stored note, unless that came from an absence.
 */
export function saveRsvp(tx: Sql, given: GivenAnswer, now: Date): Promise<Rsvp | undefined> {
  const { eventId, userId, answer, note, via, answeredAt } = given;
  return tx.first(
    `INSERT INTO rsvps AS r (event_id, user_id, answer, note, via, answered_at)
     VALUES ($1, $2, $3, coalesce($4, ''), $5, least($6::timestamptz, $7::timestamptz))
     ON CONFLICT (event_id, user_id) DO UPDATE SET
       answer = excluded.answer, via = excluded.via, answered_at = excluded.answered_at,
       note = coalesce($4, CASE WHEN r.via = 'away' THEN '' ELSE r.note END),
       replaced_rsvp = CASE WHEN excluded.via = 'away' AND r.via <> 'away' THEN jsonb_build_object(
         'answer', r.answer, 'note', r.note, 'via', r.via, 'answeredAt', r.answered_at) END
     WHERE $6 IS NULL OR r.answered_at <= excluded.answered_at
     RETURNING r.event_id, r.user_id, ${ANSWER_COLUMNS}`,
    [eventId, userId, answer, note, via, answeredAt && new Date(answeredAt), now],
  );
}

export function readRsvp(sql: Sql, eventId: string, userId: string): Promise<Rsvp> {
  return sql.one(
    `SELECT event_id, user_id, ${ANSWER_COLUMNS}
     FROM involvements LEFT JOIN rsvps r USING (event_id, user_id)
     WHERE event_id = $1 AND user_id = $2`,
    [eventId, userId],
  );
}

export function readAnswerSummary(sql: Sql, eventId: string): Promise<AnswerSummary> {
  return sql.one('SELECT counts, missing_role_ids FROM summarize_answers($1)', [eventId]);
}

export function listAttendees(sql: Sql, eventId: string): Promise<Attendee[]> {
  return sql.rows(
    `SELECT i.user_id, i.membership_id, i.role_id, u.name, ${ANSWER_COLUMNS},
            CASE WHEN i.user_id IN (SELECT user_id FROM event_substitutes WHERE event_id = $1)
                 THEN get_vacated_role(i.user_id, $1) END AS vacated_role_id
     FROM involvements i
     LEFT JOIN rsvps r USING (event_id, user_id)
     JOIN users u ON u.id = i.user_id
     WHERE i.event_id = $1 ORDER BY u.name, u.id`,
    [eventId],
  );
}

export async function deleteIfUnchanged(tx: Sql, rsvp: Rsvp): Promise<boolean> {
  const deleted = await tx.run(
    'DELETE FROM rsvps WHERE (event_id, user_id, answer, note, via, answered_at) = ($1, $2, $3, $4, $5, $6)',
    [rsvp.eventId, rsvp.userId, rsvp.answer, rsvp.note, rsvp.via, rsvp.answeredAt],
  );
  return deleted > 0;
}
