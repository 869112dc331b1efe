import type { CommentPage, NumberedComment } from '@ripieno/contract/messages/messages';
import type { Sql } from '../platform/database.ts';
import { toPage } from '../platform/paging.ts';

const PAGE_SIZE = 50;

/** A `NumberedComment`, from a comment table aliased as `c`. */
export const COMMENT_COLUMNS = `c.id, c.serial, c.author_id, c.body, c.created_at, c.edited_at,
  (SELECT nullif(name, '') FROM users WHERE id = c.author_id) AS author_name`;

/** SQL identifiers. `listFunction(viewer, parent)` returns the rows that the viewer may see. */
interface Identifiers {
  table: 'message_comments' | 'post_comments';
  parentTable: 'messages' | 'posts';
  parentColumn: 'message_id' | 'post_id';
  listFunction: 'comments_for' | 'list_post_comments';
}

/** The queries that comments on messages and comments on posts have in common. */
export class CommentTable {
  constructor(private readonly identifiers: Identifiers) {}

  async listComments(
    sql: Sql,
    viewerId: string,
    parentId: string,
    before: number,
  ): Promise<CommentPage> {
    const rows = await sql.rows<NumberedComment>(
      `SELECT ${COMMENT_COLUMNS} FROM ${this.identifiers.listFunction}($1, $2) c
       WHERE c.serial < $3 ORDER BY c.serial DESC LIMIT ${PAGE_SIZE + 1}`,
      [viewerId, parentId, before],
    );
    const [comments, next] = toPage(rows, PAGE_SIZE, row => row.serial);
    return { comments, next };
  }

  readComment(sql: Sql, id: string): Promise<{ parentId: string; authorId: string | null }> {
    const { table, parentColumn } = this.identifiers;
    return sql.one(`SELECT ${parentColumn} AS parent_id, author_id FROM ${table} WHERE id = $1`, [
      id,
    ]);
  }

  /** Serializes inserts, so that serials follow commit order and a retry finds its first attempt. */
  async lockParent(tx: Sql, parentId: string): Promise<void> {
    const { parentTable } = this.identifiers;
    await tx.one(`SELECT id FROM ${parentTable} WHERE id = $1 FOR NO KEY UPDATE`, [parentId]);
  }

  findByClientKey(
    sql: Sql,
    authorId: string,
    parentId: string,
    clientKey?: string,
  ): Promise<NumberedComment | undefined> {
    const { table, parentColumn } = this.identifiers;
    return sql.first(
      `SELECT ${COMMENT_COLUMNS} FROM ${table} c WHERE author_id = $1 AND ${parentColumn} = $2 AND client_key = $3`,
      [authorId, parentId, clientKey],
    );
  }

  updateComment(sql: Sql, id: string, body: string, now: Date): Promise<NumberedComment> {
    return sql.one(
      `UPDATE ${this.identifiers.table} c SET body = $2, edited_at = $3 WHERE id = $1 RETURNING ${COMMENT_COLUMNS}`,
      [id, body, now],
    );
  }

  async deleteComment(sql: Sql, id: string): Promise<void> {
    await sql.run(`DELETE FROM ${this.identifiers.table} WHERE id = $1`, [id]);
  }
}
