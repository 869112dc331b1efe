import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { Comment, CommentInput } from '@ripieno/contract/comments';
import { MINUTE } from '@ripieno/contract/durations';
import type { DirectMessagePage } from '@ripieno/contract/messages/conversations';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs, type Job } from '../platform/jobs.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { peopleOf, readConversation } from './conversations.queries.ts';
import { directMessageNotice } from './direct-message.notice.ts';
import {
  claimForMail,
  directMessages,
  lockConversation,
  readDirectMessage,
} from './direct-messages.queries.ts';
import { introduce } from './openings.queries.ts';

const MAIL_AFTER = 15 * MINUTE;

/** Gives the message's conversation. */
async function requireAuthor(sql: Sql, me: User, id: string): Promise<string> {
  const { conversationId, fromId } = await readDirectMessage(sql, me.id, id);
  if (fromId !== me.id) throw new Refusal('author_only');
  return conversationId;
}

@Injectable()
export class DirectMessagesService {
  private readonly mailing: Job<{ id: string }>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
    jobs: Jobs,
    realtime: Realtime,
  ) {
    this.mailing = jobs.define('mail_unread_direct_message', ({ id }) => this.mailIfUnread(id));
    realtime.route('dm.new', (sql, { conversationId }) => peopleOf(sql, conversationId));
    realtime.route('dm.changed', (sql, { conversationId }) => peopleOf(sql, conversationId));
  }

  async list(me: User, conversationId: string, before: number): Promise<DirectMessagePage> {
    await readConversation(this.db, me.id, conversationId);
    const page = await directMessages.listComments(this.db, me.id, conversationId, before);
    return { messages: page.comments, next: page.next };
  }

  send(me: User, conversationId: string, input: CommentInput): Promise<Comment> {
    return this.db.transaction(async tx => {
      const { otherId } = await lockConversation(tx, me.id, conversationId);
      const first = await directMessages.findByClientKey(
        tx,
        me.id,
        conversationId,
        input.clientKey,
      );
      if (first) return first;
      const { canWrite } = await readConversation(tx, me.id, conversationId);
      if (!canWrite || !otherId) throw new Refusal('conversation_closed');

      const message = await directMessages.insertComment(
        tx,
        me.id,
        conversationId,
        input,
        this.clock.now(),
      );
      const stretch = { conversationId, first: message.serial, last: message.serial };
      await introduce(tx, conversationId, me.id);
      await this.notices.send(tx, directMessageNotice, [otherId], stretch, { only: 'app' });
      await this.mailing.enqueue(tx, [{ id: message.id }], { delay: MAIL_AFTER });
      await publish(tx, { type: 'dm.new', conversationId });
      return message;
    });
  }

  edit(me: User, id: string, body: string): Promise<Comment> {
    return this.db.transaction(async tx => {
      const conversationId = await requireAuthor(tx, me, id);
      // Otherwise editing would carry new words past a block.
      const { canWrite } = await readConversation(tx, me.id, conversationId);
      if (!canWrite) throw new Refusal('conversation_closed');
      await publish(tx, { type: 'dm.changed', conversationId });
      return directMessages.updateComment(tx, id, body, this.clock.now());
    });
  }

  remove(me: User, id: string): Promise<void> {
    return this.db.transaction(async tx => {
      const conversationId = await requireAuthor(tx, me, id);
      await directMessages.deleteComment(tx, id);
      await publish(tx, { type: 'dm.changed', conversationId });
    });
  }

  private mailIfUnread(id: string): Promise<void> {
    return this.db.transaction(async tx => {
      const due = await claimForMail(tx, id);
      if (!due) return;
      const { userId, ...stretch } = due;
      await this.notices.send(tx, directMessageNotice, [userId], stretch, { only: 'mail' });
    });
  }
}
