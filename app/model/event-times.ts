import { HOUR } from '@ripieno/contract/durations';
import { addDays, daysBetween } from '@ripieno/contract/plain-dates';
import { readAsUtc, toInstant, toWallClock, type WallClock } from '../formatters/zones.ts';

/** An event's times as an organizer types them, on the ensemble's clock. */
export interface TypedTimes {
  date: string;
  startTime: string;
  endTime: string;
  /** Empty unless the event lasts longer than a day. */
  endDate: string;
  /** Empty for none. */
  callTime: string;
}

export interface EventInstants {
  startsAt: string;
  endsAt: string;
  callAt: string | null;
}

/** An end before the start means the next day. */
export function impliedEndDate({ date, startTime, endTime }: TypedTimes): string {
  return endTime < startTime ? addDays(date, 1) : date;
}

/** A call at 23:30 for 00:30 is the evening before; one at 20:00 for 19:30 is a slip to point out. */
function impliedCallDate({ date, startTime, callTime }: TypedTimes): string {
  const lateBy = readAsUtc({ date, time: callTime }) - readAsUtc({ date, time: startTime });
  return lateBy > 12 * HOUR ? addDays(date, -1) : date;
}

export function toTypedTimes(event: EventInstants, zone: string): TypedTimes {
  const start = toWallClock(event.startsAt, zone);
  const end = toWallClock(event.endsAt, zone);
  const typed = {
    date: start.date,
    startTime: start.time,
    endTime: end.time,
    endDate: '',
    callTime: event.callAt ? toWallClock(event.callAt, zone).time : '',
  };
  return impliedEndDate(typed) === end.date ? typed : { ...typed, endDate: end.date };
}

/** A time that still reads as it was saved keeps its instant, even in an hour that occurs twice. */
export function toInstants(typed: TypedTimes, zone: string, saved?: EventInstants): EventInstants {
  const resolve = (clock: WallClock, earlier?: string | null): string =>
    earlier && readAsUtc(toWallClock(earlier, zone)) === readAsUtc(clock)
      ? earlier
      : toInstant(clock, zone);

  const endDate = typed.endDate || impliedEndDate(typed);
  return {
    startsAt: resolve({ date: typed.date, time: typed.startTime }, saved?.startsAt),
    endsAt: resolve({ date: endDate, time: typed.endTime }, saved?.endsAt),
    callAt: typed.callTime
      ? resolve({ date: callDate(typed, zone, saved), time: typed.callTime }, saved?.callAt)
      : null,
  };
}

/** The form has no field for the call's day, so untouched times keep their distance in days. */
function callDate(typed: TypedTimes, zone: string, saved?: EventInstants): string {
  if (!saved?.callAt) return impliedCallDate(typed);
  const call = toWallClock(saved.callAt, zone);
  const start = toWallClock(saved.startsAt, zone);
  const untouched = call.time === typed.callTime && start.time === typed.startTime;
  return untouched
    ? addDays(typed.date, daysBetween(start.date, call.date))
    : impliedCallDate(typed);
}
