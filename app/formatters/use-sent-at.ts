import { addDays } from '@ripieno/contract/plain-dates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/device.tsx';
import { useDates } from './use-dates.ts';
import { todayIn, toWallClock } from './zones.ts';

interface SentAtWords {
  time(instant: string): string;
  /** "Today", "Yesterday" or the date. */
  day(instant: string): string;
  /** The time if it was today, and else the day. */
  brief(instant: string): string;
  full(instant: string): string;
}

/** When something was written, by the reader's own clock. */
export function useSentAt(): SentAtWords {
  const { t } = useTranslation('comments');
  const dates = useDates();
  const device = useDevice();
  return useMemo(() => {
    const zone = device.timeZone();
    const dateOf = (instant: string): string => toWallClock(instant, zone).date;
    const time = (instant: string): string => dates.time(instant, zone);
    function day(instant: string): string {
      const [date, today] = [dateOf(instant), todayIn(zone)];
      if (date === today) return t('today');
      return date === addDays(today, -1) ? t('yesterday') : dates.shortDay(date);
    }
    return {
      time,
      day,
      brief: instant => (dateOf(instant) === todayIn(zone) ? time(instant) : day(instant)),
      full: instant => t('dayAndTime', { day: day(instant), time: time(instant) }),
    };
  }, [dates, device, t]);
}
