import { DAY, MINUTE } from '@ripieno/contract/durations';
import { remember } from '@ripieno/contract/remember';

// All of the client's zone arithmetic. It asks Intl for digits only, the part that engines agree on.

export interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

const digitFormats = new Map<string, Intl.DateTimeFormat>();

function digitFormat(timeZone: string): Intl.DateTimeFormat {
  return remember(
    digitFormats,
    timeZone,
    () =>
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hourCycle: 'h23',
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        minute: '2-digit',
      }),
  );
}

export function toWallClock(instant: string | number, zone: string): WallClock {
  const digits = digitFormat(zone).format(new Date(instant));
  const [month, day, year, hour, minute] = digits.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** The instant at which a clock in UTC shows this. */
export function readAsUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function offsetAt(instant: number, zone: string): number {
  return readAsUtc(toWallClock(instant, zone)) - Math.floor(instant / MINUTE) * MINUTE;
}

/** As in calendars, a time that occurs twice means the first, and a skipped time moves forward. */
export function toInstant(clock: WallClock, zone: string): string {
  const shown = readAsUtc(clock);
  const beforeChange = shown - offsetAt(shown - DAY, zone);
  const afterChange = shown - offsetAt(shown + DAY, zone);
  const exact = [beforeChange, afterChange].find(at => at + offsetAt(at, zone) === shown);
  return new Date(exact ?? beforeChange).toISOString();
}

export function differsFromDevice(instant: string, zone: string): boolean {
  const at = new Date(instant);
  return offsetAt(at.getTime(), zone) !== -at.getTimezoneOffset() * MINUTE;
}

export function todayIn(zone: string, now: number = Date.now()): string {
  return toWallClock(now, zone).date;
}

/** "New York" for America/New_York. */
export function zoneName(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
