import { Body, Controller, Get, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  reportInput,
  reportQueueSchema,
  type ReportInput,
  type ReportQueue,
} from '@ripieno/contract/social/reports';
import { Me, ModeratorsOnly } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { ReportsService } from './reports.service.ts';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @RepliesEmpty()
  createReport(@Me() me: User, @Body({ schema: reportInput }) input: ReportInput): Promise<void> {
    return this.reports.createReport(me, input);
  }

  @Get()
  @ModeratorsOnly()
  @Replies(reportQueueSchema)
  readQueue(): Promise<ReportQueue> {
    return this.reports.readQueue();
  }

  @Post(':id/dismiss')
  @ModeratorsOnly()
  @RepliesEmpty()
  dismissReport(@Id() id: string): Promise<void> {
    return this.reports.dismissReport(id);
  }

  @Post(':id/remove-content')
  @ModeratorsOnly()
  @RepliesEmpty()
  removeReportedContent(@Id() id: string): Promise<void> {
    return this.reports.removeReportedContent(id);
  }
}
