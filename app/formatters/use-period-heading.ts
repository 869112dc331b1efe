import { remember } from '@ripieno/contract/remember';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { periodOf } from './periods.ts';
import { useDates } from './use-dates.ts';
import { todayIn, toWallClock } from './zones.ts';

// French, Dutch and Spanish month names are lowercase.
const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Gives "This week" or "Later in March". A list asks for every row on each tap, so it remembers. */
export function usePeriodHeading(now: number): (instant: string, zone: string) => string {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  return useMemo(() => {
    const todays = new Map<string, string>();
    const headings = new Map<string, string>();
    return (instant, zone) =>
      remember(headings, instant + zone, () => {
        const { date } = toWallClock(instant, zone);
        const today = remember(todays, zone, () => todayIn(zone, now));
        const period = periodOf(date, today);
        const month = dates.month(date);
        return period === 'month' ? capitalize(month) : t(`periods.${period}`, { month });
      });
  }, [dates, now, t]);
}
