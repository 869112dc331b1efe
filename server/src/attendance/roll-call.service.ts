import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { RollCall, RollCallInput } from '@ripieno/contract/attendance/roll-call';
import {
  isRollCallOpen,
  ROLL_CALL_LEAD_HOURS,
  type Presence,
} from '@ripieno/contract/attendance/terms';
import type { AnswerState } from '@ripieno/contract/schedule/terms';
import { usersWith } from '../ensembles/access.ts';
import { requireOrganizedEvent } from '../events/access.ts';
import { readEvent } from '../events/events.queries.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import {
  includesOutsider,
  listRollCallEntries,
  lockEvent,
  upsertMarks,
} from './roll-call.queries.ts';

const PRESENCE_BY_ANSWER: Record<AnswerState, Presence> = {
  yes: 'present',
  late: 'late',
  no: 'absent',
  pending: 'absent',
};

async function buildRollCall(sql: Sql, eventId: string): Promise<RollCall> {
  const storedEntries = await listRollCallEntries(sql, eventId);
  const isTaken = storedEntries.some(({ presence }) => presence !== null);
  const entries = storedEntries.map(({ hasJoinedLater, ...entry }) =>
    isTaken || hasJoinedLater ? entry : { ...entry, presence: PRESENCE_BY_ANSWER[entry.answer] },
  );
  return { isTaken, entries };
}

@Injectable()
export class RollCallService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    realtime: Realtime,
  ) {
    realtime.route('rollcall.changed', (sql, { ensembleId }) =>
      usersWith(sql, ensembleId, 'organizer'),
    );
  }

  async readRollCall(me: User, eventId: string): Promise<RollCall> {
    await requireOrganizedEvent(this.db, me.id, eventId);
    return buildRollCall(this.db, eventId);
  }

  /** A mark for a member who is not on the roll, such as one who has just left, is ignored. */
  saveRollCall(me: User, eventId: string, input: RollCallInput): Promise<RollCall> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await requireOrganizedEvent(tx, me.id, eventId);
      await lockEvent(tx, eventId);
      const event = await readEvent(tx, me.id, eventId);
      if (event.state === 'cancelled') throw new Refusal('event_cancelled');
      if (!isRollCallOpen(event, this.clock.now().getTime()))
        throw new Refusal('roll_call_too_early', { hours: ROLL_CALL_LEAD_HOURS });

      const changes = new Map(input.marks.map(({ userId, presence }) => [userId, presence]));
      if (await includesOutsider(tx, ensembleId, [...changes.keys()]))
        throw new Refusal('not_found');
      const current = await buildRollCall(tx, eventId);
      const entries = current.entries.map(entry => ({
        ...entry,
        presence: changes.get(entry.userId) ?? entry.presence,
      }));
      const marks = entries.flatMap(({ userId, presence }) =>
        presence ? [{ userId, presence }] : [],
      );
      await upsertMarks(tx, eventId, marks);
      await publish(tx, { type: 'rollcall.changed', ensembleId });
      return { isTaken: marks.length > 0, entries };
    });
  }
}
