import { daysBetween } from '@ripieno/contract/plain-dates';
import type { CreateEventsInput, EventSummary } from '@ripieno/contract/schedule/events';
import { weeklySeries } from '@ripieno/contract/schedule/series';
import { Temporal } from 'temporal-polyfill';
import { Refusal } from '../platform/refusal.ts';
import type { ProjectSpan } from '../projects/projects.queries.ts';

export type EventTimes = Pick<EventSummary, 'startsAt' | 'endsAt' | 'callAt'>;

export function inUtc(instant: string, millisecondsLater = 0): string {
  return new Date(Date.parse(instant) + millisecondsLater).toISOString();
}

export function inZone(instant: string, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(Date.parse(instant)).toZonedDateTimeISO(timeZone);
}

export function localDate(instant: string, timeZone: string): string {
  return inZone(instant, timeZone).toPlainDate().toString();
}

/** Only the start counts, so that the last night may run past midnight. */
export function requireWithinProject(startsAt: string, project: ProjectSpan): void {
  const date = localDate(startsAt, project.timeZone);
  if (date < project.startDate || date > project.endDate) throw new Refusal('outside_project');
}

/** Each starts at the first one's wall-clock time, and has its length and its lead to the call. */
export function planOccurrences(input: CreateEventsInput, project: ProjectSpan): EventTimes[] {
  const { startsAt, endsAt, callAt, repeatUntil } = input;
  requireWithinProject(startsAt, project);

  const first = inZone(startsAt, project.timeZone);
  const firstDate = first.toPlainDate().toString();
  const skipped = new Set(input.skipDates);
  const dates = repeatUntil
    ? weeklySeries({ firstDate, repeatUntil, projectEnd: project.endDate }).dates.filter(
        date => !skipped.has(date),
      )
    : [firstDate];
  if (dates.length === 0) throw new Refusal('no_dates');

  return dates.map(date => {
    const start = first.add({ days: daysBetween(firstDate, date) });
    const distance = start.epochMilliseconds - first.epochMilliseconds;
    return {
      startsAt: inUtc(startsAt, distance),
      endsAt: inUtc(endsAt, distance),
      callAt: callAt ? inUtc(callAt, distance) : null,
    };
  });
}
