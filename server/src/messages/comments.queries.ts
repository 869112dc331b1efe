import type { CommentInput } from '@ripieno/contract/comments';
import type { CommentPage, NumberedComment } from '@ripieno/contract/messages/messages';
import type { Sql } from '../platform/database.ts';
import { toPage } from './paging.ts';

const PAGE_SIZE = 50;

const COLUMNS = `c.id, c.serial, c.author_id, c.body, c.created_at, c.edited_at,
  (SELECT nullif(name, '') FROM users WHERE id = c.author_id) AS author_name`;

export async function listComments(
  sql: Sql,
  userId: string,
  messageId: string,
  before: number,
): Promise<CommentPage> {
  const rows = await sql.rows<NumberedComment>(
    `SELECT ${COLUMNS} FROM comments_for($1, $2) c WHERE c.serial < $3 ORDER BY c.serial DESC LIMIT ${PAGE_SIZE + 1}`,
    [userId, messageId, before],
  );
  const [comments, next] = toPage(rows, PAGE_SIZE, row => row.serial);
  return { comments, next };
}

/** Comments on one message take turns, so that their serials follow the order of their commits. */
export async function lockThread(tx: Sql, messageId: string): Promise<void> {
  await tx.one('SELECT id FROM messages WHERE id = $1 FOR NO KEY UPDATE', [messageId]);
}

export function findByClientKey(
  sql: Sql,
  authorId: string,
  messageId: string,
  clientKey?: string,
): Promise<NumberedComment | undefined> {
  return sql.first(
    `SELECT ${COLUMNS} FROM message_comments c WHERE author_id = $1 AND message_id = $2 AND client_key = $3`,
    [authorId, messageId, clientKey],
  );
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
     SELECT id, activity, $1, $3, $4, $5 FROM thread RETURNING ${COLUMNS}`,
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

export function rewriteComment(
  tx: Sql,
  id: string,
  body: string,
  now: Date,
): Promise<NumberedComment> {
  return tx.one(
    `UPDATE message_comments c SET body = $2, edited_at = $3 WHERE id = $1 RETURNING ${COLUMNS}`,
    [id, body, now],
  );
}

export async function deleteComment(tx: Sql, id: string): Promise<void> {
  await tx.run('DELETE FROM message_comments WHERE id = $1', [id]);
}
