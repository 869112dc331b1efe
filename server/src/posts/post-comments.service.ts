import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { CommentInput } from '@ripieno/contract/comments';
import type { CommentPage, NumberedComment } from '@ripieno/contract/messages/messages';
import { Database } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { postCommentNotice } from './post-comment.notice.ts';
import {
  insertComment,
  listCommentRecipients,
  lockPost,
  postComments,
  readCommentIds,
} from './post-comments.queries.ts';
import { readPost } from './posts.queries.ts';

@Injectable()
export class PostCommentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
  ) {}

  async listComments(me: User, postId: string, before: number): Promise<CommentPage> {
    await readPost(this.db, me.id, postId);
    return postComments.listComments(this.db, me.id, postId, before);
  }

  createComment(me: User, postId: string, input: CommentInput): Promise<NumberedComment> {
    return this.db.transaction(async tx => {
      await readPost(tx, me.id, postId);
      await lockPost(tx, postId);
      const existing = await postComments.findByClientKey(tx, me.id, postId, input.clientKey);
      if (existing) return existing;

      const comment = await insertComment(tx, me.id, postId, input, this.clock.now());
      const recipientIds = await listCommentRecipients(tx, postId, comment.id);
      const payload = { postId, commentId: comment.id };
      await this.notices.send(tx, postCommentNotice, recipientIds, payload, { only: 'app' });
      return comment;
    });
  }

  async updateComment(me: User, commentId: string, body: string): Promise<NumberedComment> {
    const { postId, authorId } = await readCommentIds(this.db, commentId);
    await readPost(this.db, me.id, postId);
    if (authorId !== me.id) throw new Refusal('author_only');
    return postComments.updateComment(this.db, commentId, body, this.clock.now());
  }

  async deleteComment(me: User, commentId: string): Promise<void> {
    const { postId, authorId } = await readCommentIds(this.db, commentId);
    const { canManage } = await readPost(this.db, me.id, postId);
    if (authorId !== me.id && !canManage) throw new Refusal('author_only');
    await postComments.deleteComment(this.db, commentId);
  }
}
