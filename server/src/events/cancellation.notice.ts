import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice, type LetterContext } from '../platform/notices/notice.ts';
import { listBriefings } from './briefings.queries.ts';
import { EventWording, type EventOutline } from './event-wording.ts';

/** Carries its facts along, so that it still goes out if the project is deleted straight away. */
interface Cancellation {
  ensembleName: string;
  timeZone: string;
  reason: string;
  events: EventOutline[];
}

async function stillTheirs(
  events: EventOutline[],
  { sql, recipient }: LetterContext,
): Promise<EventOutline[]> {
  const eventIds = events.map(({ id }) => id);
  return recipient.userId ? listBriefings(sql, recipient.userId, eventIds) : [];
}

export const cancellationNotice = defineNotice<Cancellation>({
  name: 'events_cancelled',
  category: 'attendance',
  always: true,
  async compose({ ensembleName: ensemble, timeZone, reason, events: cancelled }, context) {
    const { t, recipient, links } = context;
    const events = context.channel === 'mail' ? cancelled : await stillTheirs(cancelled, context);
    const [first] = events;
    if (!first) return null;
    const words = new EventWording(recipient.language, timeZone);
    const values = {
      ensemble,
      count: events.length,
      event: words.name(first),
      day: words.day(first),
    };
    const path = screenPath.event(first.id);
    const eventFacts =
      events.length === 1 ? words.facts(first) : events.map(event => words.formatListEntry(event));
    return {
      subject: t('schedule:cancellation.subject', values),
      ensembleName: ensemble,
      heading: t('schedule:cancellation.heading', values),
      tone: 'no',
      paragraphs: [t('schedule:cancellation.text', values)],
      summary: reason,
      facts: [...eventFacts, { label: t('schedule:cancellation.reason'), value: reason }],
      buttons: [{ label: t('schedule:openInApp'), url: links.screen(path) }],
      path,
    };
  },
});
