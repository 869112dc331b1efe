import { MESSAGE_LIMITS } from '@ripieno/contract/messages/terms';
import type { Sql } from '../platform/database.ts';

/** A thread that was passed over stops counting as unread once this many are above it. */
const UNREAD_DEPTH = 200;

/** `mine`: the inboxes of the user $1, with each mark worked out once. */
export const MY_INBOXES = 'mine AS MATERIALIZED (SELECT * FROM inboxes WHERE user_id = $1)';

const READ_UP_TO = `greatest(mine.mark,
  (SELECT read_up_to FROM message_reads WHERE message_id = g.id AND user_id = $1))`;

/** Whether the thread `g` of the inbox `mine` holds something by others that $1 has not seen. */
export const IS_UNREAD = `(g.activity > mine.mark AND g.activity > ${READ_UP_TO} AND (
  g.author_id IS DISTINCT FROM $1 AND g.serial > ${READ_UP_TO}
  OR EXISTS (SELECT FROM comments_for($1, g.id) c
             WHERE c.author_id IS DISTINCT FROM $1 AND c.created_at >= mine.joined_at
               AND c.serial > ${READ_UP_TO})))`;

/** The number of unread threads of the user $1. */
export const UNREAD_MESSAGES = `(
  WITH ${MY_INBOXES}
  SELECT count(*) FROM mine, LATERAL (
    SELECT FROM readable_messages g
    WHERE g.user_id = $1 AND g.ensemble_id = mine.ensemble_id AND ${IS_UNREAD}
    ORDER BY g.activity DESC LIMIT ${MESSAGE_LIMITS.unread}) unread)`;

/** Refuses with `not_found` unless the user may read the message. */
export async function markThreadRead(
  tx: Sql,
  userId: string,
  messageId: string,
  upTo: number,
  now: Date,
): Promise<void> {
  await tx.one(
    `INSERT INTO message_reads AS r (message_id, user_id, read_up_to, first_read_at)
     SELECT id, user_id, least(activity, $3), $4 FROM readable_messages WHERE user_id = $1 AND id = $2
     ON CONFLICT (message_id, user_id) DO UPDATE SET read_up_to = greatest(r.read_up_to, excluded.read_up_to)
     RETURNING message_id`,
    [userId, messageId, upTo, now],
  );
}

const raiseMarksTo = (mark: string): string => `
  WITH ${MY_INBOXES}
  INSERT INTO inbox_marks AS k (membership_id, mark) SELECT membership_id, greatest(mine.mark, (${mark})) FROM mine
  ON CONFLICT (membership_id) DO UPDATE SET mark = excluded.mark WHERE excluded.mark > k.mark`;

/**
 * Moves the marks up to the oldest unread thread. They stop at what was sent before `settledBy`,
 * since a message with a lower serial than a newer one may not have been committed yet.
 */
export async function advanceMarks(tx: Sql, userId: string, settledBy: Date): Promise<void> {
  await tx.run(
    raiseMarksTo(`
      SELECT least(min(serial - 1) FILTER (WHERE is_unread),
                   coalesce(max(serial) FILTER (WHERE created_at < $2), 0))
      FROM (SELECT g.serial, g.created_at, ${IS_UNREAD} AS is_unread FROM readable_messages g
            WHERE g.user_id = $1 AND g.ensemble_id = mine.ensemble_id AND g.activity > mine.mark
            ORDER BY g.activity DESC LIMIT ${UNREAD_DEPTH}) latest`),
    [userId, settledBy],
  );
}

/** It leaves no read receipts. */
export async function markAllRead(tx: Sql, userId: string, upTo: number): Promise<void> {
  await tx.run(
    raiseMarksTo(
      'SELECT max(activity) FROM messages WHERE ensemble_id = mine.ensemble_id AND activity <= $2',
    ),
    [userId, upTo],
  );
}
