import type { CommentInput } from '@ripieno/contract/comments';
import type { NumberedComment } from '@ripieno/contract/messages/messages';
import { COMMENT_COLUMNS, CommentTable } from '../comments/comment-table.ts';
import type { Sql } from '../platform/database.ts';

export const postComments = new CommentTable({
  table: 'post_comments',
  parentTable: 'posts',
  parentColumn: 'post_id',
  listFunction: 'list_post_comments',
});

export function insertComment(
  tx: Sql,
  authorId: string,
  postId: string,
  input: CommentInput,
  now: Date,
): Promise<NumberedComment> {
  return tx.one(
    `INSERT INTO post_comments AS c (author_id, post_id, body, client_key, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${COMMENT_COLUMNS}`,
    [authorId, postId, input.body, input.clientKey, now],
  );
}

/** The user who created the post, unless they wrote the comment or cannot see it. */
export function listCommentRecipients(
  sql: Sql,
  postId: string,
  commentId: string,
): Promise<string[]> {
  return sql.column(
    `SELECT p.created_by FROM posts p, list_post_comments(p.created_by, p.id) c
     WHERE p.id = $1 AND c.id = $2 AND c.author_id <> p.created_by`,
    [postId, commentId],
  );
}

export function findVisibleComment(
  sql: Sql,
  viewerId: string | null,
  postId: string,
  commentId: string,
): Promise<NumberedComment | undefined> {
  return sql.first(
    `SELECT ${COMMENT_COLUMNS} FROM posts p, find_visible_author($1, p.author_id), list_post_comments($1, p.id) c
     WHERE p.id = $2 AND c.id = $3`,
    [viewerId, postId, commentId],
  );
}
