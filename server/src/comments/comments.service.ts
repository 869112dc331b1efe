import type { User } from '@ripieno/contract/accounts/schemas';
import type { Comment, CommentInput, CommentPage } from '@ripieno/contract/comments';
import type { Database, Sql } from '../platform/database.ts';
import type { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import type { CommentTable } from './comment-table.ts';

export interface ParentAccess {
  /** The user may delete other users' comments. */
  canModerate: boolean;
}

/** The rules for comments on a parent, which is a message or a post. */
export abstract class CommentsService {
  constructor(
    private readonly db: Database,
    protected readonly clock: Clock,
    private readonly table: CommentTable,
  ) {}

  /** Refuses with `not_found` unless the user may read the parent. */
  protected abstract requireParent(
    sql: Sql,
    userId: string,
    parentId: string,
  ): Promise<ParentAccess>;

  /** Inserts the comment and sends its notices. Runs under the parent's lock. */
  protected abstract publishComment(
    tx: Sql,
    authorId: string,
    parentId: string,
    input: CommentInput,
  ): Promise<Comment>;

  /** Runs in the transaction of an update or a deletion. */
  protected onCommentChanged?(tx: Sql, parentId: string, commentId: string): Promise<void>;

  async listComments(me: User, parentId: string, before: number): Promise<CommentPage> {
    await this.requireParent(this.db, me.id, parentId);
    return this.table.listComments(this.db, me.id, parentId, before);
  }

  createComment(me: User, parentId: string, input: CommentInput): Promise<Comment> {
    return this.db.transaction(async tx => {
      await this.requireParent(tx, me.id, parentId);
      await this.table.lockParent(tx, parentId);
      const existing = await this.table.findByClientKey(tx, me.id, parentId, input.clientKey);
      return existing ?? this.publishComment(tx, me.id, parentId, input);
    });
  }

  updateComment(me: User, commentId: string, body: string): Promise<Comment> {
    return this.db.transaction(async tx => {
      const { parentId, authorId } = await this.table.readComment(tx, commentId);
      await this.requireParent(tx, me.id, parentId);
      if (authorId !== me.id) throw new Refusal('author_only');
      const comment = await this.table.updateComment(tx, commentId, body, this.clock.now());
      await this.onCommentChanged?.(tx, parentId, commentId);
      return comment;
    });
  }

  deleteComment(me: User, commentId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { parentId, authorId } = await this.table.readComment(tx, commentId);
      const { canModerate } = await this.requireParent(tx, me.id, parentId);
      if (authorId !== me.id && !canModerate) throw new Refusal('author_only');
      await this.table.deleteComment(tx, commentId);
      await this.onCommentChanged?.(tx, parentId, commentId);
    });
  }
}
