import type { Comment } from '@ripieno/contract/comments';
import { CommentTable } from '../comments/comment-table.ts';
import type { Sql } from '../platform/database.ts';

export const postComments = new CommentTable({
  table: 'post_comments',
  parentTable: 'posts',
  parentColumn: 'post_id',
  authorColumn: 'author_id',
  visibleRows: 'list_post_comments($1, $2)',
});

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
): Promise<Comment | undefined> {
  return sql.first(
    `SELECT ${postComments.columns} FROM posts p, find_visible_author($1, p.author_id), list_post_comments($1, p.id) c
     WHERE p.id = $2 AND c.id = $3`,
    [viewerId, postId, commentId],
  );
}
