import { Module } from '@nestjs/common';
import { InvitationsModule } from '../invitations/invitations.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { CodesService } from './codes.service.ts';
import { MeController } from './me.controller.ts';
import { SessionsService } from './sessions.service.ts';

@Module({
  imports: [InvitationsModule],
  controllers: [AuthController, MeController],
  providers: [AuthService, CodesService, SessionsService],
})
export class AccountsModule {}
