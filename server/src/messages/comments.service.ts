import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { CommentInput } from '@ripieno/contract/comments';
import type { CommentPage, NumberedComment } from '@ripieno/contract/messages/messages';
import { Database } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { readersOfComment, requireReader } from './access.ts';
import * as queries from './comments.queries.ts';
import { commentNotice } from './message.notice.ts';
import { indexComment } from './search.ts';

@Injectable()
export class MessageCommentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
    realtime: Realtime,
  ) {
    realtime.route('comment.new', (sql, { messageId, commentId }) =>
      readersOfComment(sql, messageId, commentId),
    );
  }

  async list(me: User, messageId: string, before: number): Promise<CommentPage> {
    await requireReader(this.db, me.id, messageId);
    return queries.messageComments.listComments(this.db, me.id, messageId, before);
  }

  add(me: User, messageId: string, input: CommentInput): Promise<NumberedComment> {
    return this.db.transaction(async tx => {
      await requireReader(tx, me.id, messageId);
      await queries.lockThread(tx, messageId);
      const first = await queries.messageComments.findByClientKey(
        tx,
        me.id,
        messageId,
        input.clientKey,
      );
      if (first) return first;

      const comment = await queries.insertComment(tx, me.id, messageId, input, this.clock.now());
      const ids = { messageId, commentId: comment.id };
      await indexComment(tx, comment.id);
      const participants = await queries.listParticipants(tx, messageId, comment.id);
      await this.notices.send(tx, commentNotice, participants, ids, { only: 'app' });
      await publish(tx, { type: 'comment.new', ...ids });
      return comment;
    });
  }

  edit(me: User, commentId: string, body: string): Promise<NumberedComment> {
    return this.db.transaction(async tx => {
      const { messageId, isOwn } = await queries.readCommentStanding(tx, me.id, commentId);
      if (!isOwn) throw new Refusal('author_only');
      const comment = await queries.messageComments.updateComment(
        tx,
        commentId,
        body,
        this.clock.now(),
      );
      await indexComment(tx, commentId);
      await publish(tx, { type: 'message.changed', messageId });
      return comment;
    });
  }

  remove(me: User, commentId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { messageId, isOwn, organizes } = await queries.readCommentStanding(
        tx,
        me.id,
        commentId,
      );
      if (!isOwn && !organizes) throw new Refusal('author_only');
      await queries.messageComments.deleteComment(tx, commentId);
      await publish(tx, { type: 'message.changed', messageId });
    });
  }
}
