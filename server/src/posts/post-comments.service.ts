import { Injectable } from '@nestjs/common';
import type { Comment, CommentInput } from '@ripieno/contract/comments';
import { CommentsService, type ParentAccess } from '../comments/comments.service.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { postCommentNotice } from './post-comment.notice.ts';
import { listCommentRecipients, postComments } from './post-comments.queries.ts';
import { readPost } from './posts.queries.ts';

@Injectable()
export class PostCommentsService extends CommentsService {
  constructor(
    db: Database,
    clock: Clock,
    private readonly notices: Notices,
  ) {
    super(db, clock, postComments);
  }

  protected async requireParent(sql: Sql, userId: string, postId: string): Promise<ParentAccess> {
    const { canManage } = await readPost(sql, userId, postId);
    return { canModerate: canManage };
  }

  protected async publishComment(
    tx: Sql,
    authorId: string,
    postId: string,
    input: CommentInput,
  ): Promise<Comment> {
    const comment = await postComments.insertComment(tx, authorId, postId, input, this.clock.now());
    const recipientIds = await listCommentRecipients(tx, postId, comment.id);
    const payload = { postId, commentId: comment.id };
    await this.notices.send(tx, postCommentNotice, recipientIds, payload, { only: 'app' });
    return comment;
  }
}
