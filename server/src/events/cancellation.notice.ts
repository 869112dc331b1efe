import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice } from '../platform/notices/notice.ts';
import { EventWording, type EventOutline } from './event-wording.ts';

/** Carries its facts along, so that it still goes out if the project is deleted straight away. */
interface Cancellation {
  ensembleName: string;
  timeZone: string;
  reason: string;
  events: EventOutline[];
}

export const cancellationNotice = defineNotice<Cancellation>({
  name: 'events_cancelled',
  category: 'attendance',
  compose({ ensembleName: ensemble, timeZone, reason, events }, { t, recipient, links }) {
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
    return {
      subject: t('schedule:cancellation.subject', values),
      heading: t('schedule:cancellation.heading', values),
      paragraphs: [
        t('schedule:cancellation.text', values),
        t('schedule:cancellation.reason', { reason }),
      ],
      facts:
        events.length === 1
          ? words.facts(first)
          : events.map(event => ({ label: words.name(event), value: words.start(event) })),
      buttons: [{ label: t('schedule:openInApp'), url: links.screen(path) }],
      path,
    };
  },
});
