import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  candidateListSchema,
  candidateQuery,
  type CandidateList,
  type CandidateQuery,
} from '@ripieno/contract/ensembles/candidates';
import {
  invitationChanges,
  inviteInput,
  inviteListInput,
  inviteUserInput,
  resendInput,
  sentCountSchema,
  sentInvitationListSchema,
  sentInvitationSchema,
  type InvitationChanges,
  type InviteInput,
  type InviteListInput,
  type InviteUserInput,
  type ResendInput,
  type SentCount,
  type SentInvitation,
  type SentInvitationList,
} from '@ripieno/contract/ensembles/schemas';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { InvitingService } from './inviting.service.ts';

@Controller()
export class InvitingController {
  constructor(private readonly inviting: InvitingService) {}

  @Get('ensembles/:id/invitations')
  @Replies(sentInvitationListSchema)
  sent(@Me() me: User, @Id() ensembleId: string): Promise<SentInvitationList> {
    return this.inviting.sent(me, ensembleId);
  }

  @Post('ensembles/:id/invitations')
  @ConfirmedOnly()
  @Creates(sentInvitationSchema)
  inviteAddress(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: inviteInput }) input: InviteInput,
  ): Promise<SentInvitation> {
    return this.inviting.inviteAddress(me, ensembleId, input);
  }

  @Get('ensembles/:id/candidates')
  @Replies(candidateListSchema)
  candidates(
    @Me() me: User,
    @Id() ensembleId: string,
    @Query({ schema: candidateQuery }) query: CandidateQuery,
  ): Promise<CandidateList> {
    return this.inviting.candidates(me, ensembleId, query.q);
  }

  @Post('ensembles/:id/invitations/user')
  @ConfirmedOnly()
  @Creates(sentInvitationSchema)
  inviteUser(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: inviteUserInput }) input: InviteUserInput,
  ): Promise<SentInvitation> {
    return this.inviting.inviteUser(me, ensembleId, input);
  }

  @Post('ensembles/:id/invitations/list')
  @ConfirmedOnly()
  @Replies(sentCountSchema)
  inviteList(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: inviteListInput }) input: InviteListInput,
  ): Promise<SentCount> {
    return this.inviting.inviteList(me, ensembleId, input.people);
  }

  @Post('ensembles/:id/invitations/resend')
  @ConfirmedOnly()
  @Replies(sentCountSchema)
  resend(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: resendInput }) input: ResendInput,
  ): Promise<SentCount> {
    return this.inviting.resend(me, ensembleId, input.ids);
  }

  @Patch('invitations/:id')
  @RepliesEmpty()
  updateInvitation(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: invitationChanges }) changes: InvitationChanges,
  ): Promise<void> {
    return this.inviting.updateInvitation(me, id, changes);
  }

  @Delete('invitations/:id')
  @RepliesEmpty()
  revoke(@Me() me: User, @Id() id: string): Promise<void> {
    return this.inviting.revoke(me, id);
  }
}
