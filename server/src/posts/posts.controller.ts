import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { pageQuery, type PageQuery } from '@ripieno/contract/paging';
import {
  feedPostSchema,
  postContent,
  postInput,
  postPageSchema,
  reactionInput,
  type FeedPost,
  type PostContent,
  type PostInput,
  type PostPage,
  type ReactionInput,
} from '@ripieno/contract/social/posts';
import { ConfirmedOnly, Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { PostsService } from './posts.service.ts';

@Controller()
export class PostsController {
  constructor(private readonly posts: PostsService) {}

  @Get('feed')
  @Replies(postPageSchema)
  listFeed(@Me() me: User, @Query({ schema: pageQuery }) query: PageQuery): Promise<PostPage> {
    return this.posts.listFeed(me, query.before);
  }

  @Get('authors/:id/posts')
  @Replies(postPageSchema)
  listPostsByAuthor(
    @Me() me: User,
    @Id() authorId: string,
    @Query({ schema: pageQuery }) query: PageQuery,
  ): Promise<PostPage> {
    return this.posts.listPostsByAuthor(me, authorId, query.before);
  }

  @Get('posts/:id')
  @Replies(feedPostSchema)
  readPost(@Me() me: User, @Id() id: string): Promise<FeedPost> {
    return this.posts.readPost(me, id);
  }

  @Post('posts')
  @MusiciansOnly()
  @ConfirmedOnly()
  @Creates(feedPostSchema)
  createPost(@Me() me: User, @Body({ schema: postInput }) input: PostInput): Promise<FeedPost> {
    return this.posts.createPost(me, input);
  }

  @Put('posts/:id')
  @ConfirmedOnly()
  @Replies(feedPostSchema)
  updatePost(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: postContent }) content: PostContent,
  ): Promise<FeedPost> {
    return this.posts.updatePost(me, id, content);
  }

  @Delete('posts/:id')
  @RepliesEmpty()
  deletePost(@Me() me: User, @Id() id: string): Promise<void> {
    return this.posts.deletePost(me, id);
  }

  @Put('posts/:id/reaction')
  @ConfirmedOnly()
  @Replies(feedPostSchema)
  setReaction(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: reactionInput }) input: ReactionInput,
  ): Promise<FeedPost> {
    return this.posts.setReaction(me, id, input.kind);
  }
}
