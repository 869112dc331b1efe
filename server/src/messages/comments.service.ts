import { Injectable } from '@nestjs/common';
import type { Comment, CommentInput } from '@ripieno/contract/comments';
import { CommentsService, type ParentAccess } from '../comments/comments.service.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { readersOfComment, requireReader } from './access.ts';
import * as queries from './comments.queries.ts';
import { commentNotice } from './message.notice.ts';
import { indexComment } from './search-index.queries.ts';

@Injectable()
export class MessageCommentsService extends CommentsService {
  constructor(
    db: Database,
    clock: Clock,
    private readonly notices: Notices,
    realtime: Realtime,
  ) {
    super(db, clock, queries.messageComments);
    realtime.route('comment.new', (sql, { messageId, commentId }) =>
      readersOfComment(sql, messageId, commentId),
    );
  }

  protected async requireParent(
    sql: Sql,
    userId: string,
    messageId: string,
  ): Promise<ParentAccess> {
    const { organizes } = await requireReader(sql, userId, messageId);
    return { canModerate: organizes };
  }

  protected async publishComment(
    tx: Sql,
    authorId: string,
    messageId: string,
    input: CommentInput,
  ): Promise<Comment> {
    const comment = await queries.insertComment(tx, authorId, messageId, input, this.clock.now());
    const payload = { messageId, commentId: comment.id };
    await indexComment(tx, comment.id);
    const recipientIds = await queries.listParticipants(tx, messageId, comment.id);
    await this.notices.send(tx, commentNotice, recipientIds, payload, { only: 'app' });
    await publish(tx, { type: 'comment.new', ...payload });
    return comment;
  }

  protected override async onCommentChanged(
    tx: Sql,
    messageId: string,
    commentId: string,
  ): Promise<void> {
    // A no-op for a deleted comment, whose index row is deleted by cascade.
    await indexComment(tx, commentId);
    await publish(tx, { type: 'message.changed', messageId });
  }
}
