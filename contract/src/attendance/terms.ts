import { HOUR } from '../durations.ts';

export const PRESENCES = ['present', 'late', 'absent'] as const;
export type Presence = (typeof PRESENCES)[number];

export const ROLL_CALL_LEAD_HOURS = 2;

/** A roll call opens `ROLL_CALL_LEAD_HOURS` before the call time or the start, and never closes. */
export function isRollCallOpen(
  { startsAt, callAt }: { startsAt: string; callAt: string | null },
  now: number,
): boolean {
  return now >= Date.parse(callAt ?? startsAt) - ROLL_CALL_LEAD_HOURS * HOUR;
}
