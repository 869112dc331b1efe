import { addDays } from '@ripieno/contract/plain-dates';

export type Period = 'today' | 'thisWeek' | 'laterThisMonth' | 'month';

/** Weeks end on Sunday, so that a weekend's concerts stay together. */
function endOfWeek(date: string): string {
  return addDays(date, (7 - new Date(date).getUTCDay()) % 7);
}

/** Where a coming date falls. An event that began earlier and still runs counts as today's. */
export function periodOf(date: string, today: string): Period {
  if (date <= today) return 'today';
  const sunday = endOfWeek(today);
  if (date <= sunday) return 'thisWeek';
  return date.slice(0, 7) === sunday.slice(0, 7) ? 'laterThisMonth' : 'month';
}
