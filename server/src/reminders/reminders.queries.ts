import { anyId, type Sql } from '../platform/database.ts';

const EVENTS_PER_BATCH = 50;

/** Claims some of the events that start by `horizon`. One that is being edited waits for the next run. */
export function markReminded(tx: Sql, now: Date, horizon: Date): Promise<string[]> {
  return tx.column(
    `UPDATE events SET reminder_sent_at = $1
     WHERE id = ANY (ARRAY(
       SELECT id FROM events
       WHERE state = 'scheduled' AND reminder_sent_at IS NULL AND starts_at > $1 AND starts_at <= $2
       ORDER BY starts_at LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING id`,
    [now, horizon, EVENTS_PER_BATCH],
  );
}

/** `OFFSET 0` keeps the subquery an index lookup. As an anti-join, it can hash the whole table. */
export function listPending(
  sql: Sql,
  eventIds: string[],
): Promise<{ eventId: string; userId: string }[]> {
  return sql.rows(
    `SELECT i.event_id, i.user_id FROM involvements i JOIN users u ON u.id = i.user_id
     WHERE i.event_id = ${anyId('$1')} AND u.state = 'active'
       AND NOT EXISTS (SELECT FROM rsvps r WHERE r.event_id = i.event_id AND r.user_id = i.user_id OFFSET 0)`,
    [eventIds],
  );
}
