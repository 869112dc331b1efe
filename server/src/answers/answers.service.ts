import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  Attendance,
  ProxyAnswerInput,
  Rsvp,
  RsvpInput,
} from '@ripieno/contract/schedule/answers';
import { usersWith } from '../ensembles/access.ts';
import { requireOrganizedEvent } from '../events/access.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Realtime } from '../platform/realtime/realtime.ts';
import { listAttendees, readAnswerSummary } from './answers.queries.ts';
import { recordAnswer } from './record-answer.ts';

@Injectable()
export class AnswersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    realtime: Realtime,
  ) {
    realtime.route('rsvp.changed', async (sql, { ensembleId, userId }) => [
      userId,
      ...(await usersWith(sql, ensembleId, 'organizer')),
    ]);
  }

  answer(me: User, eventId: string, input: RsvpInput): Promise<Rsvp> {
    return this.db.transaction(tx =>
      recordAnswer(tx, { ...input, eventId, userId: me.id, via: 'app' }, this.clock.now()),
    );
  }

  recordProxyAnswer(
    me: User,
    eventId: string,
    userId: string,
    input: ProxyAnswerInput,
  ): Promise<Rsvp> {
    return this.db.transaction(async tx => {
      await requireOrganizedEvent(tx, me.id, eventId);
      const via = userId === me.id ? 'app' : 'organizer';
      return recordAnswer(tx, { ...input, eventId, userId, via }, this.clock.now());
    });
  }

  async attendance(me: User, eventId: string): Promise<Attendance> {
    // Concurrent, so that a busy pool is waited for only once. A refusal discards the results.
    const [, summary, attendees] = await Promise.all([
      requireOrganizedEvent(this.db, me.id, eventId),
      readAnswerSummary(this.db, eventId),
      listAttendees(this.db, eventId),
    ]);
    return { ...summary, attendees };
  }
}
