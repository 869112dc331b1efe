import { Module } from '@nestjs/common';
import { InvitationsModule } from '../invitations/invitations.module.ts';
import { ListReader } from './list-reader.ts';
import { RosterImportController } from './roster-import.controller.ts';
import { RosterImportService } from './roster-import.service.ts';

@Module({
  imports: [InvitationsModule],
  controllers: [RosterImportController],
  providers: [ListReader, RosterImportService],
})
export class RosterImportModule {}
