import type { Language } from '@ripieno/contract/languages';
import { LIMITS } from '@ripieno/contract/limits';
import { remember } from '@ripieno/contract/remember';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { AnswerState } from '@ripieno/contract/schedule/terms';
import type { LetterFact } from '../platform/notices/notice.ts';
import { getDateLocale, translator, type Translate } from '../platform/texts.ts';
import { truncateText } from '../platform/truncate-text.ts';

export type EventOutline = Pick<
  EventSummary,
  'id' | 'type' | 'title' | 'startsAt' | 'endsAt' | 'callAt' | 'venue'
>;
export type Facts = LetterFact[];

const DAY = { weekday: 'long', day: 'numeric', month: 'long' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;
const STYLES = {
  day: DAY,
  date: { ...DAY, year: 'numeric' },
  time: TIME,
  timeWithZone: { ...TIME, timeZoneName: 'short' },
  dayAndTime: { ...DAY, ...TIME },
  // The reader's own zone is unknown here, so the ensemble's is always named.
  full: { ...DAY, ...TIME, year: 'numeric', timeZoneName: 'short' },
} as const;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** One line of bounded length, for subjects and job payloads. */
function toShortLine(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), LIMITS.nameLength);
}

export function outline({
  id,
  type,
  title,
  startsAt,
  endsAt,
  callAt,
  venue,
}: EventOutline): EventOutline {
  return {
    id,
    type,
    title: toShortLine(title),
    startsAt,
    endsAt,
    callAt,
    venue: toShortLine(venue),
  };
}

/** Puts events into words, in a reader's language and an ensemble's zone. */
export class EventWording {
  private readonly t: Translate;

  constructor(
    private readonly language: Language,
    private readonly timeZone: string,
  ) {
    this.t = translator(language);
  }

  name({ title, type }: EventOutline): string {
    return toShortLine(title) || this.t(`schedule:types.${type}`);
  }

  day({ startsAt }: Pick<EventOutline, 'startsAt'>): string {
    return this.formatter('day').format(new Date(startsAt));
  }

  date({ startsAt }: EventOutline): string {
    return this.formatter('date').format(new Date(startsAt));
  }

  /** Without the date, unless the event runs into another day. */
  hours(event: EventOutline): string {
    if (this.date(event) !== this.date({ ...event, startsAt: event.endsAt }))
      return this.when(event);
    return this.formatter('time').formatRange(new Date(event.startsAt), new Date(event.endsAt));
  }

  start({ startsAt }: Pick<EventOutline, 'startsAt'>): string {
    return this.formatter('dayAndTime').format(new Date(startsAt));
  }

  when({ startsAt, endsAt }: EventOutline): string {
    return this.formatter('full').formatRange(new Date(startsAt), new Date(endsAt));
  }

  /** Empty when the event has no call time. */
  call({ callAt }: EventOutline, style: 'time' | 'timeWithZone' = 'time'): string {
    return callAt ? this.formatter(style).format(new Date(callAt)) : '';
  }

  facts(event: EventOutline): Facts {
    return [
      { label: this.t('schedule:facts.when'), value: this.when(event) },
      { label: this.t('schedule:facts.call'), value: this.call(event) },
      { label: this.t('schedule:facts.venue'), value: event.venue },
    ].filter(({ value }) => value);
  }

  formatHoursAndVenue(event: EventOutline): string {
    return [this.hours(event), toShortLine(event.venue)].filter(Boolean).join(' · ');
  }

  /** For a list of several events. */
  formatListEntry(event: EventOutline): LetterFact {
    return { label: this.name(event), value: this.start(event) };
  }

  listNotes({ notes }: { notes: string }): Facts {
    return notes ? [{ label: this.t('schedule:facts.notes'), value: notes }] : [];
  }

  formatAnswer(answer: AnswerState): LetterFact {
    return { label: this.t('schedule:facts.answer'), value: this.t(`schedule:answers.${answer}`) };
  }

  listGivenAnswer({ answer }: { answer: AnswerState }): Facts {
    return answer === 'pending' ? [] : [this.formatAnswer(answer)];
  }

  private formatter(style: keyof typeof STYLES): Intl.DateTimeFormat {
    const { language, timeZone } = this;
    const key = `${language} ${timeZone} ${style}`;
    const locale = getDateLocale(language);
    return remember(
      formatters,
      key,
      () => new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone }),
    );
  }
}
