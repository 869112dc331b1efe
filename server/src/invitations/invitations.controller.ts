import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  acceptInvitationInput,
  invitationLinkSchema,
  type AcceptInvitationInput,
  type InvitationLink,
} from '@ripieno/contract/ensembles/schemas';
import { ConfirmedOnly, Me, Open } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { InvitationsService } from './invitations.service.ts';

@Controller()
export class InvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Get('invitation-links/:token')
  @Open()
  @Replies(invitationLinkSchema)
  readLink(@Param('token') token: string): Promise<InvitationLink> {
    return this.invitations.readLink(token);
  }

  @Post('invitations/:id/accept')
  @ConfirmedOnly()
  @RepliesEmpty()
  accept(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: acceptInvitationInput }) input: AcceptInvitationInput,
  ): Promise<void> {
    return this.invitations.accept(me, id, input);
  }

  @Post('invitations/:id/decline')
  @ConfirmedOnly()
  @RepliesEmpty()
  decline(@Me() me: User, @Id() id: string): Promise<void> {
    return this.invitations.decline(me, id);
  }
}
