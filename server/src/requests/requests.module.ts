import { Module } from '@nestjs/common';
import { InvitationsModule } from '../invitations/invitations.module.ts';
import { JoinLinksController } from './join-links.controller.ts';
import { JoinLinksService } from './join-links.service.ts';
import { RequestsController } from './requests.controller.ts';
import { RequestsService } from './requests.service.ts';

@Module({
  imports: [InvitationsModule],
  controllers: [RequestsController, JoinLinksController],
  providers: [RequestsService, JoinLinksService],
})
export class RequestsModule {}
