import { DAY } from './durations.ts';

// A plain date is `YYYY-MM-DD` and belongs to no zone. UTC only serves to count days.

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}
