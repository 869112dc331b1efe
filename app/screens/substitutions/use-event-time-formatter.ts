import type { SubstitutionEvent } from '@ripieno/contract/substitutions/schemas';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';

/** Formats such as "Tue 2 Mar · 19:30–21:45". */
export function useEventTimeFormatter(timeZone: string): (event: SubstitutionEvent) => string {
  const dates = useDates();
  return event =>
    joinFacts(
      dates.shortDay(toWallClock(event.startsAt, timeZone).date),
      dates.timeRange(event, timeZone),
    );
}
