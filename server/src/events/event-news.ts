import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import { usersWith } from '../ensembles/access.ts';
import type { Sql } from '../platform/database.ts';
import { Notices, type Addressed } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import type { LockedProject } from '../projects/projects.queries.ts';
import { groupInvolvedUsers, viewersOf } from './access.ts';
import { cancellationNotice } from './cancellation.notice.ts';
import { changeNotice } from './change.notice.ts';
import { outline, type EventOutline } from './event-wording.ts';
import type { Revision } from './revisions.ts';

const WORTH_A_NOTICE = ['startsAt', 'endsAt', 'callAt', 'venue'] as const;

/**
 * One letter for each user, about the events that involve them. Users with the same events share a
 * payload object, so that the job stores it once.
 */
async function buildLetters<Payload>(
  tx: Sql,
  events: EventSummary[],
  buildPayload: (userEvents: EventOutline[]) => Payload,
): Promise<Addressed<Payload>[]> {
  const outlines = events.map(outline);
  const groups = await groupInvolvedUsers(
    tx,
    events.map(({ id }) => id),
  );
  return groups.flatMap(({ userIds, eventIds }) => {
    const payload = buildPayload(outlines.filter(({ id }) => eventIds.includes(id)));
    return userIds.map(to => ({ to, payload }));
  });
}

/** Tells those concerned of changes to the schedule: open apps at once, people by mail and push. */
@Injectable()
export class EventNews {
  constructor(
    private readonly clock: Clock,
    private readonly notices: Notices,
    realtime: Realtime,
  ) {
    realtime.route('event.cancelled', (sql, { eventId }) => viewersOf(sql, [eventId]));
    realtime.route('schedule.changed', (sql, { ensembleId, eventIds }) =>
      eventIds ? viewersOf(sql, eventIds) : usersWith(sql, ensembleId, 'member'),
    );
  }

  created(tx: Sql, { ensembleId }: LockedProject, eventIds: string[]): Promise<void> {
    return publish(tx, { type: 'schedule.changed', ensembleId, eventIds });
  }

  async revised(tx: Sql, { ensembleId }: LockedProject, revisions: Revision[]): Promise<void> {
    // People whose section was taken off no longer see the event, yet their screens must drop it.
    const samePeople = revisions.every(({ before, after }) =>
      isDeepStrictEqual(before.sectionIds, after.sectionIds),
    );
    const eventIds = samePeople ? revisions.map(({ after }) => after.id) : undefined;
    await publish(tx, { type: 'schedule.changed', ensembleId, eventIds });

    const moved = revisions
      .filter(({ before, after }) => WORTH_A_NOTICE.some(field => before[field] !== after[field]))
      .filter(({ before, after }) => !(this.isOver(before) && this.isOver(after)))
      .map(({ before }) => before);
    if (moved.length === 0) return;
    await this.notices.sendEach(
      tx,
      changeNotice,
      await buildLetters(tx, moved, earlier => ({ earlier })),
    );
  }

  async cancelled(
    tx: Sql,
    { ensembleId, ensembleName, timeZone }: LockedProject,
    cancelled: EventSummary[],
    reason: string,
  ): Promise<void> {
    await publish(
      tx,
      ...cancelled.map(({ id }) => ({ type: 'event.cancelled' as const, ensembleId, eventId: id })),
    );
    const coming = cancelled.filter(event => !this.isOver(event));
    const letters = await buildLetters(tx, coming, events => ({
      ensembleName,
      timeZone,
      reason,
      events,
    }));
    await this.notices.sendEach(tx, cancellationNotice, letters);
  }

  private isOver({ endsAt }: EventSummary): boolean {
    return new Date(endsAt) <= this.clock.now();
  }
}
