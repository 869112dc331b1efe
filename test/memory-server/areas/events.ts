import { permits } from '@ripieno/contract/ensembles/terms';
import {
  cancelEventInput,
  createEventsInput,
  type CreateEventsInput,
} from '@ripieno/contract/schedule/events';
import { weeklySeries } from '@ripieno/contract/schedule/series';
import { randomUUID } from 'node:crypto';
import { toInstant, toWallClock } from '../../../app/formatters/zones.ts';
import { refuse } from '../refusal.ts';
import { Created, route } from '../route.ts';
import { isoInstant } from '../world.ts';
import { announce, membersOf } from './ensembles.ts';
import {
  countAnswers,
  describeEvent,
  events,
  following,
  isScheduled,
  listMissingRoleIds,
  readersOf,
  requireEvent,
  requireProject,
  summarizeEvent,
  visibleEvents,
  type EventRow,
  type ProjectRow,
} from './schedule.ts';

function plannedStarts(input: CreateEventsInput, project: ProjectRow, zone: string): string[] {
  const { startsAt, repeatUntil, skipDates = [] } = input;
  const { date: firstDate, time } = toWallClock(startsAt, zone);
  if (firstDate < project.startDate || firstDate > project.endDate) refuse('outside_project');
  if (!repeatUntil) return [isoInstant(startsAt)];
  const starts = weeklySeries({ firstDate, repeatUntil, projectEnd: project.endDate })
    .dates.filter(date => !skipDates.includes(date))
    .map(date => toInstant({ date, time }, zone));
  return starts.length > 0 ? starts : refuse('no_dates');
}

function planEvents(input: CreateEventsInput, project: ProjectRow, zone: string): EventRow[] {
  const { type, title = '', venue = '', notes = '', sectionIds = [], isPublic = false } = input;
  const details = { type, title, venue, notes, sectionIds, isPublic };
  const seriesId = input.repeatUntil ? randomUUID() : null;
  return plannedStarts(input, project, zone).map(startsAt => {
    const shift = Date.parse(startsAt) - Date.parse(input.startsAt);
    return {
      ...details,
      id: randomUUID(),
      projectId: project.id,
      ensembleId: project.ensembleId,
      seriesId,
      startsAt,
      endsAt: isoInstant(Date.parse(input.endsAt) + shift),
      callAt: input.callAt ? isoInstant(Date.parse(input.callAt) + shift) : null,
      state: 'scheduled',
      cancelReason: null,
      reminderSentAt: null,
      sequence: 0,
    };
  });
}

export const eventRoutes = [
  route('GET /projects/:id/events', null, call => {
    const { project, member } = requireProject(call);
    const isOrganizer = permits(member.permission, 'organizer');
    return {
      events: visibleEvents(call.world, project, member).map(event => ({
        ...summarizeEvent(call.world, event, member),
        counts: isOrganizer ? countAnswers(call.world, event) : null,
        missingRoleIds: isOrganizer ? listMissingRoleIds(call.world, event) : null,
      })),
    };
  }),

  route('POST /projects/:id/events', createEventsInput, call => {
    const { world, body } = call;
    const { project, member } = requireProject(call, 'organizer');
    const { id: ensembleId, sections, timeZone } = member.ensemble;
    const isForeign = (id: string) => !sections.some(section => section.id === id);
    if (body.sectionIds?.some(isForeign)) refuse('not_found');

    const planned = planEvents(body, project, timeZone);
    events(world).push(...planned);
    announce(world, membersOf(world, ensembleId), { type: 'schedule.changed', ensembleId });
    return new Created({ events: planned.map(event => describeEvent(world, event, member)) });
  }),

  route('GET /events/:id', null, call => {
    const { event, member } = requireEvent(call);
    return describeEvent(call.world, event, member);
  }),

  route('POST /events/:id/cancel', cancelEventInput, call => {
    const { world, body } = call;
    const { event: first, member } = requireEvent(call, 'organizer');
    if (!isScheduled(first)) refuse('event_cancelled');

    const cancelled = body.scope === 'following' ? [first, ...following(world, first)] : [first];
    for (const event of cancelled) {
      Object.assign(event, { state: 'cancelled', cancelReason: body.reason });
      const { id: eventId, ensembleId } = event;
      announce(world, readersOf(world, event), { type: 'event.cancelled', ensembleId, eventId });
    }
    return { events: cancelled.map(event => describeEvent(world, event, member)) };
  }),
];
