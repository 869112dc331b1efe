import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type { ReportInput, ReportQueue } from '@ripieno/contract/social/reports';
import { SOCIAL_LIMITS } from '@ripieno/contract/social/terms';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Notices, UNSENT_MAIL_RETENTION } from '../platform/notices/notices.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { truncateText } from '../platform/truncate-text.ts';
import { removalNotice } from './removal.notice.ts';
import { deleteRemovalsBefore, insertRemoval } from './removals.queries.ts';
import {
  closeReports,
  readReportQueue,
  upsertReport,
  type ClosedReport,
} from './reports.queries.ts';
import { SUBJECT_QUERIES } from './subjects.queries.ts';

const EXCERPT_LENGTH = 200;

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
    jobs: Jobs,
  ) {
    const deleteOldRemovals = (): Promise<void> =>
      deleteRemovalsBefore(db, fromNow(clock, -UNSENT_MAIL_RETENTION));
    jobs.define('sweep_content_removals', deleteOldRemovals, { cron: '35 3 * * *' });
  }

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
      const report = await closeReports(tx, reportId);
      await SUBJECT_QUERIES[report.subjectType].removeSubject(tx, report.subjectId);
      await this.notifyAuthor(tx, report);
    });
  }

  private async notifyAuthor(tx: Sql, report: ClosedReport): Promise<void> {
    const { authorId, subjectType, subjectText, pictureName, reason } = report;
    if (!authorId) return;
    // A private message has one reader, so quoting it would identify the reporter.
    const excerpt =
      subjectType === 'direct_message' ? '' : truncateText(subjectText, EXCERPT_LENGTH);
    const removal = { authorId, excerpt, pictureName, reason };
    const { removalId } = await insertRemoval(tx, removal, this.clock.now());
    await this.notices.send(tx, removalNotice, [authorId], { subjectType, removalId });
  }
}
