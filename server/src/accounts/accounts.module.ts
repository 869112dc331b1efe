import { Module } from '@nestjs/common';
import { InvitationsModule } from '../invitations/invitations.module.ts';
import { SubstitutionsModule } from '../substitutions/substitutions.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { CodesService } from './codes.service.ts';
import { DepartureController } from './departure.controller.ts';
import { DepartureService } from './departure.service.ts';
import { MeController } from './me.controller.ts';
import { SessionsService } from './sessions.service.ts';
import { SettingsController } from './settings.controller.ts';
import { SettingsService } from './settings.service.ts';

@Module({
  imports: [InvitationsModule, SubstitutionsModule],
  controllers: [AuthController, MeController, SettingsController, DepartureController],
  providers: [AuthService, CodesService, SessionsService, SettingsService, DepartureService],
})
export class AccountsModule {}
