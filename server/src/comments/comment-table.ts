import type { Comment, CommentInput, CommentPage } from '@ripieno/contract/comments';
import { selectUserName } from '../accounts/users.queries.ts';
import type { Sql } from '../platform/database.ts';
import { toPage } from '../platform/paging.ts';

export const COMMENTS_PER_PAGE = 50;

interface TableSchema {
  table: 'message_comments' | 'post_comments' | 'direct_messages';
  parentTable: 'messages' | 'posts' | 'conversations';
  parentColumn: 'message_id' | 'post_id' | 'conversation_id';
  authorColumn: 'author_id' | 'from_id';
  /** A FROM item with the rows of the parent $2 that the viewer $1 may see. */
  visibleRows: string;
}

/** The queries that comments on messages, comments on posts and private messages have in common. */
export class CommentTable {
  /** A `Comment`, from the table aliased as `c`. */
  readonly columns: string;

  constructor(private readonly schema: TableSchema) {
    const authorId = `c.${schema.authorColumn}`;
    this.columns = `c.id, c.serial, c.body, c.created_at, c.edited_at,
      ${authorId} AS author_id, ${selectUserName(authorId)} AS author_name`;
  }

  async listComments(
    sql: Sql,
    viewerId: string,
    parentId: string,
    before: number,
  ): Promise<CommentPage> {
    const rows = await sql.rows<Comment>(
      `SELECT ${this.columns} FROM ${this.schema.visibleRows} c
       WHERE c.serial < $3 ORDER BY c.serial DESC LIMIT ${COMMENTS_PER_PAGE + 1}`,
      [viewerId, parentId, before],
    );
    const [comments, next] = toPage(rows, COMMENTS_PER_PAGE, row => row.serial);
    return { comments, next };
  }

  readComment(sql: Sql, id: string): Promise<{ parentId: string; authorId: string | null }> {
    const { table, parentColumn, authorColumn } = this.schema;
    return sql.one(
      `SELECT ${parentColumn} AS parent_id, ${authorColumn} AS author_id FROM ${table} WHERE id = $1`,
      [id],
    );
  }

  /** Serializes inserts, so that serials follow commit order and a retry finds its first attempt. */
  async lockParent(tx: Sql, parentId: string): Promise<void> {
    const { parentTable } = this.schema;
    await tx.one(`SELECT id FROM ${parentTable} WHERE id = $1 FOR NO KEY UPDATE`, [parentId]);
  }

  findByClientKey(
    sql: Sql,
    authorId: string,
    parentId: string,
    clientKey?: string,
  ): Promise<Comment | undefined> {
    const { table, parentColumn, authorColumn } = this.schema;
    return sql.first(
      `SELECT ${this.columns} FROM ${table} c WHERE ${authorColumn} = $1 AND ${parentColumn} = $2 AND client_key = $3`,
      [authorId, parentId, clientKey],
    );
  }

  insertComment(
    tx: Sql,
    authorId: string,
    parentId: string,
    input: CommentInput,
    now: Date,
  ): Promise<Comment> {
    const { table, parentColumn, authorColumn } = this.schema;
    return tx.one(
      `INSERT INTO ${table} AS c (${authorColumn}, ${parentColumn}, body, client_key, created_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING ${this.columns}`,
      [authorId, parentId, input.body, input.clientKey, now],
    );
  }

  updateComment(sql: Sql, id: string, body: string, now: Date): Promise<Comment> {
    return sql.one(
      `UPDATE ${this.schema.table} c SET body = $2, edited_at = $3 WHERE id = $1 RETURNING ${this.columns}`,
      [id, body, now],
    );
  }

  async deleteComment(sql: Sql, id: string): Promise<void> {
    await sql.run(`DELETE FROM ${this.schema.table} WHERE id = $1`, [id]);
  }
}
