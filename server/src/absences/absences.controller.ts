import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  absenceInput,
  absenceListSchema,
  absencePreviewSchema,
  absenceSchema,
  type Absence,
  type AbsenceInput,
  type AbsenceList,
  type AbsencePreview,
} from '@ripieno/contract/attendance/absences';
import { Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { AbsencesService } from './absences.service.ts';

@Controller('me/absences')
export class AbsencesController {
  constructor(private readonly absences: AbsencesService) {}

  @Get()
  @Replies(absenceListSchema)
  listAbsences(@Me() me: User): Promise<AbsenceList> {
    return this.absences.listAbsences(me);
  }

  @Post('preview')
  @Replies(absencePreviewSchema)
  previewAbsence(
    @Me() me: User,
    @Body({ schema: absenceInput }) input: AbsenceInput,
  ): Promise<AbsencePreview> {
    return this.absences.previewAbsence(me, input);
  }

  @Post()
  @Creates(absenceSchema)
  createAbsence(
    @Me() me: User,
    @Body({ schema: absenceInput }) input: AbsenceInput,
  ): Promise<Absence> {
    return this.absences.createAbsence(me, input);
  }

  @Delete(':id')
  @RepliesEmpty()
  deleteAbsence(@Me() me: User, @Id() absenceId: string): Promise<void> {
    return this.absences.deleteAbsence(me, absenceId);
  }
}
