import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  CancelEventInput,
  CreateEventsInput,
  EditEventInput,
  EventDetail,
  EventList,
  ProjectEventList,
} from '@ripieno/contract/schedule/events';
import type { SeriesScope } from '@ripieno/contract/schedule/terms';
import { applyAbsences, revertAwayAnswers } from '../absences/away-answers.ts';
import { requireStanding } from '../ensembles/access.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { lockProject, type LockedProject } from '../projects/projects.queries.ts';
import { requireOrganizedEvent } from './access.ts';
import { EventNews } from './event-news.ts';
import * as queries from './events.queries.ts';
import { localDate, planOccurrences } from './occurrences.ts';
import { planRevisions, type Revision } from './revisions.ts';

interface Reach {
  project: LockedProject;
  event: EventDetail;
  following: EventDetail[];
  eventIds: string[];
}

@Injectable()
export class EventsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly news: EventNews,
  ) {}

  create(me: User, projectId: string, input: CreateEventsInput): Promise<EventList> {
    return this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'projects', projectId, 'organizer');
      const project = await lockProject(tx, projectId);
      const occurrences = planOccurrences(input, project);
      const seriesId = input.repeatUntil ? randomUUID() : null;
      const eventIds = await queries.insertEvents(
        tx,
        project,
        { ...input, occurrences, seriesId },
        this.clock.now(),
      );
      await applyAbsences(tx, { eventIds }, this.clock.now());
      await this.news.created(tx, project, eventIds);
      return { events: await queries.listEvents(tx, me.id, eventIds) };
    });
  }

  async list(me: User, projectId: string): Promise<ProjectEventList> {
    await requireStanding(this.db, me.id, 'projects', projectId);
    return { events: await queries.listProjectEvents(this.db, me.id, projectId) };
  }

  read(me: User, eventId: string): Promise<EventDetail> {
    return queries.readEvent(this.db, me.id, eventId);
  }

  edit(me: User, eventId: string, input: EditEventInput): Promise<EventList> {
    return this.db.transaction(async tx => {
      const { project, event, following, eventIds } = await this.reach(
        tx,
        me,
        eventId,
        input.scope,
      );
      const { expectedSequence = event.sequence } = input;
      if (expectedSequence !== event.sequence) throw new Refusal('event_changed');
      const revisions = planRevisions(event, following, input, project);
      if (revisions.length > 0) {
        await queries.updateEvents(
          tx,
          revisions.map(({ after }) => after),
          this.clock.now(),
        );
        await this.updateAwayAnswers(tx, revisions, project.timeZone);
        await this.news.revised(tx, project, revisions);
      }
      return { events: await queries.listEvents(tx, me.id, eventIds) };
    });
  }

  cancel(me: User, eventId: string, { reason, scope }: CancelEventInput): Promise<EventList> {
    return this.db.transaction(async tx => {
      const { project, eventIds } = await this.reach(tx, me, eventId, scope);
      await queries.cancelEvents(tx, eventIds, reason, this.clock.now());
      const events = await queries.listEvents(tx, me.id, eventIds);
      await this.news.cancelled(tx, project, events, reason);
      return { events };
    });
  }

  /** An event that moves to another day of an absence is declined, even if it had a yes. */
  private async updateAwayAnswers(tx: Sql, revisions: Revision[], timeZone: string): Promise<void> {
    const eventIds = revisions.map(({ after }) => after.id);
    const movedEventIds = revisions
      .filter(
        ({ before, after }) =>
          localDate(before.startsAt, timeZone) !== localDate(after.startsAt, timeZone),
      )
      .map(({ after }) => after.id);
    await revertAwayAnswers(tx, { eventIds: movedEventIds }, this.clock.now());
    await applyAbsences(tx, { eventIds }, this.clock.now(), movedEventIds);
  }

  /** The events that an edit or a cancellation reaches, read under their project's lock. */
  private async reach(tx: Sql, me: User, eventId: string, scope?: SeriesScope): Promise<Reach> {
    const { projectId } = await requireOrganizedEvent(tx, me.id, eventId);
    const project = await lockProject(tx, projectId);
    const event = await queries.readEvent(tx, me.id, eventId);
    if (event.state === 'cancelled') throw new Refusal('event_cancelled');
    const following = scope === 'following' ? await queries.listFollowing(tx, me.id, event) : [];
    return { project, event, following, eventIds: [event, ...following].map(({ id }) => id) };
  }
}
