import type { CommentInput } from '@ripieno/contract/comments';
import type { NumberedComment } from '@ripieno/contract/messages/messages';
import type { Sql } from '../platform/database.ts';
import { COMMENT_COLUMNS, CommentTable } from './comment-table.ts';

export const messageComments = new CommentTable({
  table: 'message_comments',
  parentColumn: 'message_id',
  listFunction: 'comments_for',
});

/** Comments on one message take turns, so that their serials follow the order of their commits. */
export async function lockThread(tx: Sql, messageId: string): Promise<void> {
  await tx.one('SELECT id FROM messages WHERE id = $1 FOR NO KEY UPDATE', [messageId]);
}

export function insertComment(
  tx: Sql,
  authorId: string,
  messageId: string,
  input: CommentInput,
  now: Date,
): Promise<NumberedComment> {
  return tx.one(
    `WITH thread AS (UPDATE messages SET activity = nextval('inbox_serial') WHERE id = $2 RETURNING id, activity)
     INSERT INTO message_comments AS c (message_id, serial, author_id, body, client_key, created_at)
     SELECT id, activity, $1, $3, $4, $5 FROM thread RETURNING ${COMMENT_COLUMNS}`,
    [authorId, messageId, input.body, input.clientKey, now],
  );
}

/** The message's author and those who have commented, if they can see this new comment. */
export function listParticipants(
  sql: Sql,
  messageId: string,
  commentId: string,
): Promise<string[]> {
  return sql.column(
    `SELECT g.user_id FROM readable_messages g, comments_for(g.user_id, g.id) c
     WHERE g.id = $1 AND c.id = $2 AND g.user_id <> c.author_id AND g.user_id IN (
       SELECT author_id FROM messages WHERE id = $1
       UNION SELECT author_id FROM message_comments WHERE message_id = $1)`,
    [messageId, commentId],
  );
}

export function readCommentStanding(
  sql: Sql,
  userId: string,
  commentId: string,
): Promise<{ messageId: string; isOwn: boolean; organizes: boolean }> {
  return sql.one(
    `SELECT c.message_id, c.author_id IS NOT DISTINCT FROM $1 AS is_own, g.organizes
     FROM message_comments c JOIN readable_messages g ON g.id = c.message_id
     WHERE g.user_id = $1 AND c.id = $2`,
    [userId, commentId],
  );
}
