import { Module } from '@nestjs/common';
import { InvitationsController } from './invitations.controller.ts';
import { InvitationsService } from './invitations.service.ts';
import { InvitingController } from './inviting.controller.ts';
import { InvitingService } from './inviting.service.ts';

@Module({
  controllers: [InvitationsController, InvitingController],
  providers: [InvitationsService, InvitingService],
  exports: [InvitationsService, InvitingService],
})
export class InvitationsModule {}
