import { joinFacts } from './facts.ts';
import { useDates } from './use-dates.ts';
import { toWallClock } from './zones.ts';

/** Returns a formatter that gives "Tue 2 Mar · 19:30–21:45". */
export function useEventTimeFormatter(
  timeZone: string,
): (event: { startsAt: string; endsAt: string }) => string {
  const dates = useDates();
  return event =>
    joinFacts(
      dates.shortDay(toWallClock(event.startsAt, timeZone).date),
      dates.timeRange(event, timeZone),
    );
}
