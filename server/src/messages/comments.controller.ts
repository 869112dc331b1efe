import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  commentChanges,
  commentInput,
  type CommentChanges,
  type CommentInput,
} from '@ripieno/contract/comments';
import { pageQuery, type PageQuery } from '@ripieno/contract/messages/inbox';
import {
  commentPageSchema,
  numberedCommentSchema,
  type CommentPage,
  type NumberedComment,
} from '@ripieno/contract/messages/messages';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { MessageCommentsService } from './comments.service.ts';

@Controller()
export class MessageCommentsController {
  constructor(private readonly comments: MessageCommentsService) {}

  @Get('messages/:id/comments')
  @Replies(commentPageSchema)
  list(
    @Me() me: User,
    @Id() messageId: string,
    @Query({ schema: pageQuery }) query: PageQuery,
  ): Promise<CommentPage> {
    return this.comments.list(me, messageId, query.before);
  }

  @Post('messages/:id/comments')
  @ConfirmedOnly()
  @Creates(numberedCommentSchema)
  add(
    @Me() me: User,
    @Id() messageId: string,
    @Body({ schema: commentInput }) input: CommentInput,
  ): Promise<NumberedComment> {
    return this.comments.add(me, messageId, input);
  }

  @Patch('message-comments/:id')
  @Replies(numberedCommentSchema)
  edit(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: commentChanges }) changes: CommentChanges,
  ): Promise<NumberedComment> {
    return this.comments.edit(me, id, changes.body);
  }

  @Delete('message-comments/:id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() id: string): Promise<void> {
    return this.comments.remove(me, id);
  }
}
