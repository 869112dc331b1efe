import { isDeepStrictEqual } from 'node:util';
import { daysBetween } from '@ripieno/contract/plain-dates';
import type { EditEventInput, EventDetail } from '@ripieno/contract/schedule/events';
import { Refusal } from '../platform/refusal.ts';
import type { ProjectSpan } from '../projects/projects.queries.ts';
import { inUtc, inZone, localDate, requireWithinProject, type EventTimes } from './occurrences.ts';

export interface Revision {
  before: EventDetail;
  after: EventDetail;
}

/** Spells values as the database does, so that an unchanged one compares equal. */
function applyInput(event: EventDetail, input: EditEventInput): EventDetail {
  const distance = Date.parse(input.startsAt) - Date.parse(event.startsAt);
  const { callAt = event.callAt && inUtc(event.callAt, distance), sectionIds = event.sectionIds } =
    input;
  return {
    ...event,
    type: input.type,
    title: input.title ?? event.title,
    venue: input.venue ?? event.venue,
    notes: input.notes ?? event.notes,
    isPublic: input.isPublic ?? event.isPublic,
    sectionIds: [...new Set(sectionIds)].sort(),
    startsAt: inUtc(input.startsAt),
    endsAt: inUtc(input.endsAt),
    callAt: callAt && inUtc(callAt),
  };
}

/** The day, the start, the end and the call each spread on their own, as the wall clock shows them. */
function spreadTimes({ before, after }: Revision, later: EventTimes, zone: string): EventTimes {
  const daysFromEdited = ({ startsAt }: EventTimes): number =>
    daysBetween(localDate(before.startsAt, zone), localDate(startsAt, zone));
  const daysMoved = daysFromEdited(after);
  const daysApart = daysFromEdited(later);

  const addDays = (instant: string, days: number): string =>
    new Date(inZone(instant, zone).add({ days }).epochMilliseconds).toISOString();

  function spread(field: keyof EventTimes): string | null {
    const [was, is, own] = [before[field], after[field], later[field]];
    const keptItsTime = (was && addDays(was, daysMoved)) === is;
    return keptItsTime ? own && addDays(own, daysMoved) : is && addDays(is, daysApart);
  }

  const times = {
    startsAt: spread('startsAt') ?? later.startsAt,
    endsAt: spread('endsAt') ?? later.endsAt,
    callAt: spread('callAt'),
  };
  if (times.endsAt <= times.startsAt || (times.callAt && times.callAt > times.startsAt))
    throw new Refusal('series_times_clash', { date: localDate(later.startsAt, zone) });
  return times;
}

function spreadChanges(edit: Revision, later: EventDetail, zone: string): EventDetail {
  const changed = Object.entries(edit.after).filter(
    ([field, value]) => !isDeepStrictEqual(value, edit.before[field as keyof EventDetail]),
  );
  return { ...later, ...Object.fromEntries(changed), ...spreadTimes(edit, later, zone) };
}

/** What an edit does to an event and to those that follow it. Events that it leaves as they are, are left out. */
export function planRevisions(
  event: EventDetail,
  following: EventDetail[],
  input: EditEventInput,
  project: ProjectSpan,
): Revision[] {
  const edit = { before: event, after: applyInput(event, input) };
  const revisions = [
    edit,
    ...following.map(later => ({
      before: later,
      after: spreadChanges(edit, later, project.timeZone),
    })),
  ].filter(({ before, after }) => !isDeepStrictEqual(before, after));

  for (const { before, after } of revisions) {
    if (after.startsAt !== before.startsAt) requireWithinProject(after.startsAt, project);
  }
  return revisions;
}
