import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  approvalInput,
  joinOfferSchema,
  joinQuery,
  joinRequestInput,
  joinRequestListSchema,
  ownRequestSchema,
  type ApprovalInput,
  type JoinOffer,
  type JoinQuery,
  type JoinRequestInput,
  type JoinRequestList,
  type OwnRequest,
} from '@ripieno/contract/ensembles/requests';
import { ConfirmedOnly, Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { RequestsService } from './requests.service.ts';

@Controller()
export class RequestsController {
  constructor(private readonly requests: RequestsService) {}

  @Get('ensembles/:id/joining')
  @MusiciansOnly()
  @Replies(joinOfferSchema)
  offer(
    @Me() me: User,
    @Id() ensembleId: string,
    @Query({ schema: joinQuery }) query: JoinQuery,
  ): Promise<JoinOffer> {
    return this.requests.offer(me, ensembleId, query.joinToken);
  }

  @Post('ensembles/:id/requests')
  @MusiciansOnly()
  @ConfirmedOnly()
  @Creates(ownRequestSchema)
  ask(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: joinRequestInput }) input: JoinRequestInput,
  ): Promise<OwnRequest> {
    return this.requests.ask(me, ensembleId, input);
  }

  @Get('ensembles/:id/requests')
  @Replies(joinRequestListSchema)
  list(@Me() me: User, @Id() ensembleId: string): Promise<JoinRequestList> {
    return this.requests.list(me, ensembleId);
  }

  @Post('requests/:id/approve')
  @RepliesEmpty()
  approve(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: approvalInput }) input: ApprovalInput,
  ): Promise<void> {
    return this.requests.approve(me, id, input);
  }

  @Post('requests/:id/reject')
  @RepliesEmpty()
  reject(@Me() me: User, @Id() id: string): Promise<void> {
    return this.requests.reject(me, id);
  }

  @Delete('requests/:id')
  @RepliesEmpty()
  withdraw(@Me() me: User, @Id() id: string): Promise<void> {
    return this.requests.withdraw(me, id);
  }
}
