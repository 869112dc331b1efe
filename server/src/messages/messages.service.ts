import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  Message,
  MessageChanges,
  MessageInput,
  RecipientList,
  TargetInput,
} from '@ripieno/contract/messages/messages';
import { MESSAGE_LIMITS } from '@ripieno/contract/messages/terms';
import { lockStanding, requireStanding } from '../ensembles/access.ts';
import { Files } from '../files/files.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs, type Job } from '../platform/jobs.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { insertPoll } from '../polls/polls.queries.ts';
import { readersOf, requireOrganizer, requireReader } from './access.ts';
import { messageNotice } from './message.notice.ts';
import * as queries from './messages.queries.ts';
import { indexMessage } from './search-index.queries.ts';

@Injectable()
export class MessagesService {
  private readonly announcing: Job<{ messageId: string }>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: Files,
    private readonly notices: Notices,
    jobs: Jobs,
    realtime: Realtime,
  ) {
    this.announcing = jobs.define('announce_message', ({ messageId }) => this.announce(messageId));
    realtime.route('message.new', (sql, { messageId }) => readersOf(sql, messageId));
    realtime.route('message.changed', (sql, { messageId }) => readersOf(sql, messageId));
  }

  send(me: User, input: MessageInput): Promise<Message> {
    const { ensembleId } = input;
    const fingerprint = createHash('sha256').update(JSON.stringify(input)).digest('base64url');
    return this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'ensembles', ensembleId, 'organizer');
      const messageId = await queries.insertMessage(
        tx,
        me.id,
        input,
        fingerprint,
        this.clock.now(),
      );
      if (!messageId) {
        const first = await queries.readByClientKey(tx, me.id, input.clientKey);
        if (first.fingerprint !== fingerprint) throw new Refusal('already_sent');
        return queries.readMessage(tx, me.id, first.id);
      }
      await this.attach(tx, me, ensembleId, messageId, input.fileKeys);
      if (input.poll) await insertPoll(tx, messageId, input.poll);
      await indexMessage(tx, messageId);
      await this.announcing.enqueue(tx, [{ messageId }], { urgent: true });
      await publish(tx, { type: 'message.new', ensembleId, messageId });
      return queries.readMessage(tx, me.id, messageId);
    });
  }

  read(me: User, messageId: string): Promise<Message> {
    return queries.readMessage(this.db, me.id, messageId);
  }

  edit(me: User, messageId: string, { body, fileKeys }: MessageChanges): Promise<Message> {
    return this.db.transaction(async tx => {
      const { authorId, ensembleId } = await requireReader(tx, me.id, messageId);
      if (authorId !== me.id) throw new Refusal('author_only');
      await queries.rewriteMessage(tx, messageId, body, this.clock.now());
      if (fileKeys) {
        const kept = await queries.keepAttachments(tx, messageId, fileKeys);
        const added = fileKeys.filter(key => !kept.includes(key));
        await this.attach(tx, me, ensembleId, messageId, added);
      }
      await indexMessage(tx, messageId);
      await publish(tx, { type: 'message.changed', messageId });
      return queries.readMessage(tx, me.id, messageId);
    });
  }

  remove(me: User, messageId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { authorId, organizes } = await requireReader(tx, me.id, messageId);
      if (authorId !== me.id && !organizes) throw new Refusal('author_only');
      // Afterwards nothing says who could read it.
      const readers = await readersOf(tx, messageId);
      await queries.deleteMessage(tx, messageId);
      await publish(tx, ...readers.map(userId => ({ type: 'inbox.changed' as const, userId })));
    });
  }

  pin(me: User, messageId: string, isPinned: boolean): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await requireReader(tx, me.id, messageId);
      await lockStanding(tx, me.id, 'ensembles', ensembleId, 'organizer');
      await queries.setPinned(tx, messageId, isPinned);
      const limit = MESSAGE_LIMITS.pinned;
      if (isPinned && (await queries.countPinned(tx, ensembleId)) > limit)
        throw new Refusal('too_many_pinned', { limit });
      await publish(tx, { type: 'message.changed', messageId });
    });
  }

  async previewRecipients(me: User, target: TargetInput): Promise<RecipientList> {
    await requireStanding(this.db, me.id, 'ensembles', target.ensembleId, 'organizer');
    if ((await queries.countUnknownTargets(this.db, target)) > 0) throw new Refusal('not_found');
    return { recipients: await queries.previewRecipients(this.db, me.id, target) };
  }

  async recipients(me: User, messageId: string): Promise<RecipientList> {
    await requireOrganizer(this.db, me.id, messageId);
    return { recipients: await queries.listRecipients(this.db, messageId) };
  }

  private async attach(
    tx: Sql,
    me: User,
    ensembleId: string,
    messageId: string,
    fileKeys: string[],
  ): Promise<void> {
    if (fileKeys.length === 0) return;
    await this.files.attach(tx, { userId: me.id, ensembleId, fileKeys });
    await queries.addAttachments(tx, ensembleId, messageId, fileKeys);
  }

  /** In a job, so that a send takes no longer for 800 readers than for 8. */
  private announce(messageId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const message = await queries.markAnnounced(tx, messageId);
      if (!message) return;
      const others = (await readersOf(tx, messageId)).filter(id => id !== message.authorId);
      const only = message.emailCopy ? undefined : 'app';
      await this.notices.send(tx, messageNotice, others, { messageId }, { only });
    });
  }
}
