import { DAY } from '@ripieno/contract/durations';
import { remember } from '@ripieno/contract/remember';
import { differsFromDevice, readAsUtc, toWallClock, zoneName } from './zones.ts';

const STYLES = {
  time: { timeStyle: 'short' },
  weekday: { weekday: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  date: { day: 'numeric', month: 'long' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

interface Span {
  startsAt: string;
  endsAt: string;
}

const yearOf = (date: string): number => Number(date.slice(0, 4));
const isAnotherYear = (date: string): boolean => yearOf(date) !== new Date().getFullYear();

/** Words for plain dates (YYYY-MM-DD) and instants. The year shows when it is not this year. */
export class DateWords {
  // Building a format costs far more than using it.
  private readonly formats = new Map<string, Intl.DateTimeFormat>();

  constructor(readonly locale: string) {}

  weekday(date: string): string {
    return this.plain('weekday', date, false);
  }

  month(date: string): string {
    return this.plain('month', date);
  }

  shortMonth(date: string): string {
    return this.plain('shortMonth', date, false);
  }

  date(date: string): string {
    return this.plain('date', date);
  }

  shortDay(date: string): string {
    return this.plain('shortDay', date);
  }

  longDay(date: string): string {
    return this.plain('longDay', date);
  }

  dateRange(from: string, to: string): string {
    if (from === to) return this.date(from);
    const spansYears = yearOf(from) !== yearOf(to);
    const withYear = spansYears || isAnotherYear(to);
    const style = withYear ? 'shortDate' : 'date';
    return `${this.plain(style, from, spansYears)} – ${this.plain(style, to, withYear)}`;
  }

  time(instant: string, zone: string): string {
    return this.clock(instant, zone) + this.zoneSuffix(instant, zone);
  }

  /** The end's day is named only when the event lasts a day or more. */
  timeRange({ startsAt, endsAt }: Span, zone: string): string {
    const isLong = Date.parse(endsAt) - Date.parse(startsAt) >= DAY;
    const until = isLong ? ` – ${this.shortDay(toWallClock(endsAt, zone).date)} ` : '–';
    const range = this.clock(startsAt, zone) + until + this.clock(endsAt, zone);
    return range + this.zoneSuffix(startsAt, zone);
  }

  private clock(instant: string, zone: string): string {
    return this.format('time', false).format(readAsUtc(toWallClock(instant, zone)));
  }

  private zoneSuffix(instant: string, zone: string): string {
    return differsFromDevice(instant, zone) ? ` (${zoneName(zone)})` : '';
  }

  private plain(style: Style, date: string, withYear = isAnotherYear(date)): string {
    return this.format(style, withYear).format(Date.parse(date));
  }

  private format(style: Style, withYear: boolean): Intl.DateTimeFormat {
    return remember(
      this.formats,
      `${style} ${withYear}`,
      () =>
        new Intl.DateTimeFormat(this.locale, {
          ...STYLES[style],
          ...(withYear && { year: 'numeric' }),
          timeZone: 'UTC',
        }),
    );
  }
}

/** The device's region decides between 19:30 and 7:30 PM, as long as it speaks this language. */
function localeFor(language: string): string {
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  if (deviceLocale.split('-')[0] === language) return deviceLocale;
  return language === 'en' ? 'en-GB' : language;
}

const byLanguage = new Map<string, DateWords>();

export function dateWords(language: string): DateWords {
  return remember(byLanguage, language, () => new DateWords(localeFor(language)));
}
