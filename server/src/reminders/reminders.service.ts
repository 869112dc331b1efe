import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY, MINUTE } from '@ripieno/contract/durations';
import type { Asked } from '@ripieno/contract/schedule/answers';
import { attendanceRequestNotice } from '../answers/attendance-request.notice.ts';
import { whyClosed } from '../answers/record-answer.ts';
import { requireOrganizedEvent } from '../events/access.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { listPending, markReminded } from './reminders.queries.ts';

const ASKING: Allowance = { limit: 1, per: 10 * MINUTE, refusal: 'asked_recently' };

@Injectable()
export class RemindersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
    jobs: Jobs,
  ) {
    jobs.define('send_reminders', () => this.remind(), { cron: '*/15 * * * *' });
  }

  askNow(me: User, eventId: string): Promise<Asked> {
    return this.db.transaction(async tx => {
      const closed = whyClosed(await requireOrganizedEvent(tx, me.id, eventId), this.clock.now());
      if (closed) throw new Refusal(closed);
      const asked = await this.askPending(tx, [eventId]);
      if (asked > 0) await this.allowances.spend(tx, ASKING, eventId);
      return { asked };
    });
  }

  /** In batches, since many ensembles rehearse at the same hour. */
  private async remind(): Promise<void> {
    let eventIds: string[];
    do {
      eventIds = await this.db.transaction(async tx => {
        const batch = await markReminded(tx, this.clock.now(), fromNow(this.clock, DAY));
        await this.askPending(tx, batch);
        return batch;
      });
    } while (eventIds.length > 0);
  }

  private async askPending(tx: Sql, eventIds: string[]): Promise<number> {
    const pending = await listPending(tx, eventIds);
    const letters = pending.map(({ userId, eventId }) => ({ to: userId, payload: { eventId } }));
    await this.notices.sendEach(tx, attendanceRequestNotice, letters);
    return letters.length;
  }
}
