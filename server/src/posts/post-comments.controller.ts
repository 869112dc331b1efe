import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  commentChanges,
  commentInput,
  commentPageSchema,
  commentSchema,
  type Comment,
  type CommentChanges,
  type CommentInput,
  type CommentPage,
} from '@ripieno/contract/comments';
import { pageQuery, type PageQuery } from '@ripieno/contract/paging';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { PostCommentsService } from './post-comments.service.ts';

@Controller()
export class PostCommentsController {
  constructor(private readonly comments: PostCommentsService) {}

  @Get('posts/:id/comments')
  @Replies(commentPageSchema)
  listComments(
    @Me() me: User,
    @Id() postId: string,
    @Query({ schema: pageQuery }) query: PageQuery,
  ): Promise<CommentPage> {
    return this.comments.listComments(me, postId, query.before);
  }

  @Post('posts/:id/comments')
  @ConfirmedOnly()
  @Creates(commentSchema)
  createComment(
    @Me() me: User,
    @Id() postId: string,
    @Body({ schema: commentInput }) input: CommentInput,
  ): Promise<Comment> {
    return this.comments.createComment(me, postId, input);
  }

  @Patch('post-comments/:id')
  @Replies(commentSchema)
  updateComment(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: commentChanges }) changes: CommentChanges,
  ): Promise<Comment> {
    return this.comments.updateComment(me, id, changes.body);
  }

  @Delete('post-comments/:id')
  @RepliesEmpty()
  deleteComment(@Me() me: User, @Id() id: string): Promise<void> {
    return this.comments.deleteComment(me, id);
  }
}
