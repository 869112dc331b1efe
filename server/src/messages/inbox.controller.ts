import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  inboxPageSchema,
  inboxQuery,
  readInput,
  receivedFilePageSchema,
  receivedFilesQuery,
  type InboxPage,
  type InboxQuery,
  type ReadInput,
  type ReceivedFilePage,
  type ReceivedFilesQuery,
} from '@ripieno/contract/messages/inbox';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { InboxService } from './inbox.service.ts';

@Controller('messages')
export class InboxController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @Replies(inboxPageSchema)
  list(@Me() me: User, @Query({ schema: inboxQuery }) query: InboxQuery): Promise<InboxPage> {
    return this.inbox.list(me, query);
  }

  @Get('files')
  @Replies(receivedFilePageSchema)
  files(
    @Me() me: User,
    @Query({ schema: receivedFilesQuery }) query: ReceivedFilesQuery,
  ): Promise<ReceivedFilePage> {
    return this.inbox.files(me, query);
  }

  @Post('read')
  @RepliesEmpty()
  markAllRead(@Me() me: User, @Body({ schema: readInput }) input: ReadInput): Promise<void> {
    return this.inbox.markAllRead(me, input.upTo);
  }

  @Post(':id/read')
  @RepliesEmpty()
  markRead(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: readInput }) input: ReadInput,
  ): Promise<void> {
    return this.inbox.markRead(me, id, input.upTo);
  }
}
