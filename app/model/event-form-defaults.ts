import { addDays } from '@ripieno/contract/plain-dates';
import type { EventDetail, EventSummary } from '@ripieno/contract/schedule/events';
import { readAsUtc, toWallClock } from '../formatters/zones.ts';
import { clockTime, isDate, type EventSetting, type EventValues } from './event-form.ts';
import { toTypedTimes } from './event-times.ts';

/** The latest rehearsal of the longest series, so that a dress rehearsal does not set the pattern. */
function usualRehearsal(planned: readonly EventSummary[]): EventSummary | undefined {
  const lengths = new Map<string, number>();
  let usual: { event: EventSummary; length: number } | undefined;
  for (const event of planned.filter(({ type }) => type === 'rehearsal')) {
    const series = event.seriesId ?? event.id;
    const length = (lengths.get(series) ?? 0) + 1;
    lengths.set(series, length);
    if (length >= (usual?.length ?? 0)) usual = { event, length };
  }
  return usual?.event;
}

/** The first day still to come in the project, at the time and place of its usual rehearsal. */
export function newEventValues(
  { project, zone }: EventSetting,
  planned: readonly EventSummary[],
  now: number,
): EventValues {
  const usual = usualRehearsal(planned);
  const { startTime, endTime } = usual
    ? toTypedTimes(usual, zone)
    : { startTime: '19:30', endTime: '21:30' };
  const clock = toWallClock(now, zone);
  const soonest = clock.time < startTime ? clock.date : addDays(clock.date, 1);
  const isRunning = soonest >= project.startDate && soonest <= project.endDate;
  return {
    type: 'rehearsal',
    title: '',
    date: isRunning ? soonest : project.startDate,
    startTime,
    endTime,
    lastsDays: false,
    endDate: '',
    callTime: '',
    venue: usual?.venue ?? '',
    notes: '',
    involves: 'everyone',
    sectionIds: [],
    isPublic: false,
    repeats: false,
    repeatUntil: project.endDate,
    skipDates: [],
    scope: 'this',
  };
}

/** Moves a new event to the day and time that a link asks for. It keeps its length. */
export function startingAt(
  values: EventValues,
  { date = '', time = values.startTime }: { date?: string; time?: string },
): EventValues {
  if (!isDate(date) || !clockTime.safeParse(time).success) return values;
  const at = (clock: string): number => readAsUtc({ date, time: clock });
  const end = toWallClock(at(time) + at(values.endTime) - at(values.startTime), 'UTC');
  return { ...values, date, startTime: time, endTime: end.time };
}

export function savedEventValues(event: EventDetail, zone: string): EventValues {
  const { type, title, venue, notes, sectionIds, isPublic } = event;
  const times = toTypedTimes(event, zone);
  return {
    type,
    title,
    venue,
    notes,
    sectionIds,
    isPublic,
    ...times,
    lastsDays: times.endDate !== '',
    involves: sectionIds.length > 0 ? 'sections' : 'everyone',
    repeats: false,
    repeatUntil: '',
    skipDates: [],
    scope: 'this',
  };
}
