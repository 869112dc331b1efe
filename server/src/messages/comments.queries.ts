import type { Comment, CommentInput } from '@ripieno/contract/comments';
import { CommentTable } from '../comments/comment-table.ts';
import type { Sql } from '../platform/database.ts';

export const messageComments = new CommentTable({
  table: 'message_comments',
  parentTable: 'messages',
  parentColumn: 'message_id',
  authorColumn: 'author_id',
  visibleRows: 'comments_for($1, $2)',
});

/** Unlike `messageComments.insertComment`, it also moves the thread to the top of the inbox. */
export function insertComment(
  tx: Sql,
  authorId: string,
  messageId: string,
  input: CommentInput,
  now: Date,
): Promise<Comment> {
  return tx.one(
    `WITH thread AS (UPDATE messages SET activity = nextval('inbox_serial') WHERE id = $2 RETURNING id, activity)
     INSERT INTO message_comments AS c (message_id, serial, author_id, body, client_key, created_at)
     SELECT id, activity, $1, $3, $4, $5 FROM thread RETURNING ${messageComments.columns}`,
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
