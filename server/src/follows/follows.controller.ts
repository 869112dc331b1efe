import { Controller, Delete, Get, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { candidateQuery, type CandidateQuery } from '@ripieno/contract/ensembles/candidates';
import {
  followerPageSchema,
  followerQuery,
  followListSchema,
  searchResultsSchema,
  type FollowerPage,
  type FollowerQuery,
  type FollowList,
  type SearchResults,
} from '@ripieno/contract/social/follows';
import { ConfirmedOnly, Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { FollowsService } from './follows.service.ts';

@Controller()
export class FollowsController {
  constructor(private readonly follows: FollowsService) {}

  @Get('network/search')
  @Replies(searchResultsSchema)
  searchNetwork(
    @Me() me: User,
    @Query({ schema: candidateQuery }) query: CandidateQuery,
  ): Promise<SearchResults> {
    return this.follows.searchNetwork(me, query.q);
  }

  @Get('me/follows')
  @Replies(followListSchema)
  listFollows(@Me() me: User): Promise<FollowList> {
    return this.follows.listFollows(me);
  }

  @Post('users/:id/follow')
  @MusiciansOnly()
  @ConfirmedOnly()
  @RepliesEmpty()
  followUser(@Me() me: User, @Id() userId: string): Promise<void> {
    return this.follows.followUser(me, userId);
  }

  @Post('ensembles/:id/follow')
  @RepliesEmpty()
  followEnsemble(@Me() me: User, @Id() ensembleId: string): Promise<void> {
    return this.follows.followEnsemble(me, ensembleId);
  }

  /** Unfollows a user or an ensemble, or withdraws a pending request. */
  @Delete('me/follows/:id')
  @RepliesEmpty()
  deleteFollow(@Me() me: User, @Id() targetId: string): Promise<void> {
    return this.follows.deleteFollow(me, targetId);
  }

  @Get('me/followers')
  @MusiciansOnly()
  @Replies(followerPageSchema)
  listFollowers(
    @Me() me: User,
    @Query({ schema: followerQuery }) query: FollowerQuery,
  ): Promise<FollowerPage> {
    return this.follows.listFollowers(me, query);
  }

  @Post('me/followers/:id/approve')
  @MusiciansOnly()
  @RepliesEmpty()
  approveFollower(@Me() me: User, @Id() followerId: string): Promise<void> {
    return this.follows.approveFollower(me, followerId);
  }

  /** Removes a follower, or declines a pending request. */
  @Delete('me/followers/:id')
  @MusiciansOnly()
  @RepliesEmpty()
  removeFollower(@Me() me: User, @Id() followerId: string): Promise<void> {
    return this.follows.removeFollower(me, followerId);
  }
}
