import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type {
  ContactList,
  Conversation,
  ConversationPage,
  OpeningInput,
} from '@ripieno/contract/messages/conversations';
import type { InboxQuery } from '@ripieno/contract/messages/inbox';
import { MESSAGE_LIMITS } from '@ripieno/contract/messages/terms';
import { markReadAbout } from '../notifications/notifications.queries.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { publish } from '../platform/realtime/realtime.ts';
import {
  listConversations,
  markConversationRead,
  readConversation,
} from './conversations.queries.ts';
import * as openings from './openings.queries.ts';

const DAILY_STRANGERS: Allowance = {
  limit: MESSAGE_LIMITS.strangersPerDay,
  per: DAY,
  refusal: 'too_many_conversations',
};

@Injectable()
export class ConversationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly allowances: Allowances,
  ) {}

  /** Two people have one conversation, however they came to it. */
  open(me: User, opening: OpeningInput): Promise<Conversation> {
    const { to } = opening;
    return this.db.transaction(async tx => {
      const other = await openings.readCounterpart(tx, me.id, opening, this.clock.now());
      let id = await openings.lockPair(tx, me.id, other.userId);
      if (!id) {
        if (to === 'announcement' || to === 'position')
          await this.allowances.spend(tx, DAILY_STRANGERS, me.id);
        id = await openings.insertConversation(tx, me.id, other.userId, to !== 'position');
      } else if (to !== 'position') {
        await openings.introduce(tx, id, other.userId);
      }
      if (to !== 'member') await openings.setOrigin(tx, id, to, other);
      return readConversation(tx, me.id, id);
    });
  }

  read(me: User, id: string): Promise<Conversation> {
    return readConversation(this.db, me.id, id);
  }

  list(me: User, query: InboxQuery): Promise<ConversationPage> {
    return listConversations(this.db, me.id, query);
  }

  async contacts(me: User): Promise<ContactList> {
    return { contacts: await openings.listContacts(this.db, me.id) };
  }

  markRead(me: User, id: string, upTo: number): Promise<void> {
    return this.db.transaction(async tx => {
      await markConversationRead(tx, me.id, id, upTo);
      await markReadAbout(tx, me.id, 'conversationId', id);
      await publish(tx, { type: 'inbox.changed', userId: me.id });
    });
  }
}
