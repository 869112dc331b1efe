import { LIMITS } from '../limits.ts';
import { addDays } from '../plain-dates.ts';

export interface SeriesRule {
  firstDate: string;
  repeatUntil: string;
  projectEnd: string;
}

export interface WeeklySeries {
  dates: string[];
  /** What ended the series before `repeatUntil`, if anything did. */
  cutBy: 'cap' | 'project' | null;
}

/** Local dates, so that the wall-clock time can stay the same across a clock change. */
export function weeklySeries({ firstDate, repeatUntil, projectEnd }: SeriesRule): WeeklySeries {
  const dates: string[] = [];
  for (let date = firstDate; date <= repeatUntil; date = addDays(date, 7)) {
    if (date > projectEnd) return { dates, cutBy: 'project' };
    if (dates.length === LIMITS.eventsPerSeries) return { dates, cutBy: 'cap' };
    dates.push(date);
  }
  return { dates, cutBy: null };
}
