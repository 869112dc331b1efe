import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type { ReportInput, ReportQueue } from '@ripieno/contract/social/reports';
import { SOCIAL_LIMITS } from '@ripieno/contract/social/terms';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { removalNotice } from './removal.notice.ts';
import { closeReports, readReportQueue, upsertReport } from './reports.queries.ts';
import { SUBJECT_QUERIES } from './subjects.queries.ts';

const REPORT_RATE_LIMIT: Allowance = {
  limit: SOCIAL_LIMITS.reportsPerDay,
  per: DAY,
  refusal: 'too_many_reports',
};

@Injectable()
export class ReportsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
  ) {}

  createReport(me: User, input: ReportInput): Promise<void> {
    const now = this.clock.now();
    const { subjectType, subjectId } = input;
    return this.db.transaction(async tx => {
      const snapshot = await SUBJECT_QUERIES[subjectType].readSnapshot(tx, me.id, subjectId, now);
      await this.allowances.spend(tx, REPORT_RATE_LIMIT, me.id);
      await upsertReport(tx, me.id, input, snapshot, now);
    });
  }

  readQueue(): Promise<ReportQueue> {
    return readReportQueue(this.db);
  }

  async dismissReport(reportId: string): Promise<void> {
    await closeReports(this.db, reportId);
  }

  removeReportedContent(reportId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { subjectType, subjectId, authorId } = await closeReports(tx, reportId);
      await SUBJECT_QUERIES[subjectType].removeSubject(tx, subjectId);
      if (authorId) await this.notices.send(tx, removalNotice, [authorId], { subjectType });
    });
  }
}
