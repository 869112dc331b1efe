import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  contactListSchema,
  conversationPageSchema,
  conversationSchema,
  openingInput,
  type ContactList,
  type Conversation,
  type ConversationPage,
  type OpeningInput,
} from '@ripieno/contract/messages/conversations';
import {
  inboxQuery,
  readInput,
  type InboxQuery,
  type ReadInput,
} from '@ripieno/contract/messages/inbox';
import { ConfirmedOnly, Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { ConversationsService } from './conversations.service.ts';

@Controller('conversations')
export class ConversationsController {
  constructor(private readonly conversations: ConversationsService) {}

  @Get()
  @Replies(conversationPageSchema)
  list(
    @Me() me: User,
    @Query({ schema: inboxQuery }) query: InboxQuery,
  ): Promise<ConversationPage> {
    return this.conversations.list(me, query);
  }

  @Get('contacts')
  @Replies(contactListSchema)
  contacts(@Me() me: User): Promise<ContactList> {
    return this.conversations.contacts(me);
  }

  @Post()
  @MusiciansOnly()
  @ConfirmedOnly()
  @Replies(conversationSchema)
  open(
    @Me() me: User,
    @Body({ schema: openingInput }) opening: OpeningInput,
  ): Promise<Conversation> {
    return this.conversations.open(me, opening);
  }

  @Get(':id')
  @Replies(conversationSchema)
  read(@Me() me: User, @Id() id: string): Promise<Conversation> {
    return this.conversations.read(me, id);
  }

  @Post(':id/read')
  @RepliesEmpty()
  markRead(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: readInput }) input: ReadInput,
  ): Promise<void> {
    return this.conversations.markRead(me, id, input.upTo);
  }
}
