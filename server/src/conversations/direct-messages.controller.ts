import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  commentChanges,
  commentInput,
  commentSchema,
  type Comment,
  type CommentChanges,
  type CommentInput,
} from '@ripieno/contract/comments';
import {
  directMessagePageSchema,
  type DirectMessagePage,
} from '@ripieno/contract/messages/conversations';
import { pageQuery, type PageQuery } from '@ripieno/contract/paging';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { DirectMessagesService } from './direct-messages.service.ts';

@Controller()
export class DirectMessagesController {
  constructor(private readonly messages: DirectMessagesService) {}

  @Get('conversations/:id/messages')
  @Replies(directMessagePageSchema)
  list(
    @Me() me: User,
    @Id() conversationId: string,
    @Query({ schema: pageQuery }) query: PageQuery,
  ): Promise<DirectMessagePage> {
    return this.messages.list(me, conversationId, query.before);
  }

  @Post('conversations/:id/messages')
  @ConfirmedOnly()
  @Creates(commentSchema)
  send(
    @Me() me: User,
    @Id() conversationId: string,
    @Body({ schema: commentInput }) input: CommentInput,
  ): Promise<Comment> {
    return this.messages.send(me, conversationId, input);
  }

  @Patch('direct-messages/:id')
  @Replies(commentSchema)
  edit(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: commentChanges }) changes: CommentChanges,
  ): Promise<Comment> {
    return this.messages.edit(me, id, changes.body);
  }

  @Delete('direct-messages/:id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() id: string): Promise<void> {
    return this.messages.remove(me, id);
  }
}
