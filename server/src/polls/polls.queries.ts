import type { Poll, PollInput } from '@ripieno/contract/messages/polls';
import type { Sql } from '../platform/database.ts';

/**
 * The `Poll` of `readable_messages g` as its reader may see it, or null. An open poll counts the
 * votes of today's readers, and a closed one those that counted when it was closed.
 */
export const POLL_OF_MESSAGE = `(
  WITH counted_votes AS (
    SELECT v.user_id, v.option FROM polls p JOIN votes v ON v.poll_id = p.id
    WHERE p.message_id = g.id
      AND (p.is_closed OR v.user_id IN (SELECT user_id FROM readable_messages WHERE id = g.id)))
  SELECT json_build_object('id', p.id, 'kind', p.kind, 'options', p.options, 'isClosed', p.is_closed,
    'ownVote', (SELECT option FROM votes WHERE poll_id = p.id AND user_id = g.user_id),
    'totals', ARRAY(
      SELECT (SELECT count(*) FROM counted_votes WHERE option = n - 1)
      FROM unnest(p.options) WITH ORDINALITY o(label, n) ORDER BY n),
    'voters', CASE WHEN g.organizes THEN ARRAY(
      SELECT to_json(ARRAY(
        SELECT u.name FROM counted_votes v JOIN users u ON u.id = v.user_id
        WHERE v.option = n - 1 ORDER BY u.name))
      FROM unnest(p.options) WITH ORDINALITY o(label, n) ORDER BY n) END)
  FROM polls p WHERE p.message_id = g.id)`;

export async function insertPoll(tx: Sql, messageId: string, poll: PollInput): Promise<void> {
  await tx.run('INSERT INTO polls (message_id, kind, options) VALUES ($1, $2, $3)', [
    messageId,
    poll.kind,
    poll.options,
  ]);
}

interface PollStanding {
  messageId: string;
  optionCount: number;
  isClosed: boolean;
  organizes: boolean;
}

/** For a reader of its message only. The lock keeps a vote from slipping in as the poll closes. */
export function lockPoll(tx: Sql, userId: string, pollId: string): Promise<PollStanding> {
  return tx.one(
    `SELECT p.message_id, cardinality(p.options) AS option_count, p.is_closed, g.organizes
     FROM polls p JOIN readable_messages g ON g.id = p.message_id
     WHERE g.user_id = $1 AND p.id = $2 FOR NO KEY UPDATE OF p`,
    [userId, pollId],
  );
}

export async function readPoll(sql: Sql, userId: string, messageId: string): Promise<Poll> {
  const { poll } = await sql.one<{ poll: Poll }>(
    `SELECT ${POLL_OF_MESSAGE} AS poll FROM readable_messages g WHERE g.user_id = $1 AND g.id = $2`,
    [userId, messageId],
  );
  return poll;
}

export async function saveVote(
  tx: Sql,
  userId: string,
  pollId: string,
  option: number,
): Promise<void> {
  await tx.run(
    `INSERT INTO votes (user_id, poll_id, option) VALUES ($1, $2, $3)
     ON CONFLICT (poll_id, user_id) DO UPDATE SET option = excluded.option`,
    [userId, pollId, option],
  );
}

export async function deleteVote(tx: Sql, userId: string, pollId: string): Promise<void> {
  await tx.run('DELETE FROM votes WHERE user_id = $1 AND poll_id = $2', [userId, pollId]);
}

export async function deleteFormerReaderVotes(
  tx: Sql,
  pollId: string,
  messageId: string,
): Promise<void> {
  await tx.run(
    'DELETE FROM votes WHERE poll_id = $1 AND user_id NOT IN (SELECT user_id FROM readable_messages WHERE id = $2)',
    [pollId, messageId],
  );
}

export async function setClosed(tx: Sql, pollId: string, isClosed: boolean): Promise<void> {
  await tx.run('UPDATE polls SET is_closed = $2 WHERE id = $1', [pollId, isClosed]);
}
