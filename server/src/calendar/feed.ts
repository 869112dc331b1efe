import type { Language } from '@ripieno/contract/languages';
import { EVENT_TYPES } from '@ripieno/contract/schedule/terms';
import { screenPath } from '@ripieno/contract/screen-paths';
import ICAL from 'ical.js';
import { EventWording } from '../events/event-wording.ts';
import type { Links } from '../platform/links.ts';
import { translator } from '../platform/texts.ts';
import type { FeedEvent } from './calendar.queries.ts';

// Lines may have 75 bytes, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

const REFRESH_INTERVAL = 'PT1H';

// jCal, the JSON form of iCalendar.
type Property = [name: string, parameters: object, type: string, value: string | number];
type Component = [name: string, properties: Property[], components: Component[]];

/** ical.js escapes line feeds, and passes on the control characters that the format forbids. */
function text(name: string, value: string): Property {
  return [name, {}, 'text', value.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '')];
}

function time(name: string, instant: string): Property {
  return [name, {}, 'date-time', `${instant.slice(0, -'.000Z'.length)}Z`];
}

export function writeFeed(events: FeedEvent[], language: Language, links: Links): string {
  const t = translator(language);
  const typeNames = new Map(EVENT_TYPES.map(type => [type, t(`schedule:types.${type}`)]));
  const callLabel = t('schedule:facts.call');

  function entry(event: FeedEvent): Component {
    // Calendar apps convert the start to the device's zone, but not a time in the description.
    const call =
      event.callAt &&
      `${callLabel} ${new EventWording(language, event.timeZone).call(event, 'timeWithZone')}`;
    const description = [call, event.notes].filter(Boolean).join('\n\n');
    const properties: Property[] = [
      ['uid', {}, 'text', event.id],
      ['sequence', {}, 'integer', event.sequence],
      time('dtstamp', event.revisedAt),
      time('dtstart', event.startsAt),
      time('dtend', event.endsAt),
      text('summary', `${event.title || typeNames.get(event.type)} · ${event.ensembleName}`),
      ['url', {}, 'uri', links.screen(screenPath.event(event.id))],
    ];
    if (event.venue) properties.push(text('location', event.venue));
    if (description) properties.push(text('description', description));
    return ['vevent', properties, []];
  }

  const heading: Property[] = [
    text('version', '2.0'),
    text('prodid', '-//Ripieno//Calendar feed//EN'),
    ['x-wr-calname', {}, 'unknown', 'Ripieno'],
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
  return ICAL.stringify(['vcalendar', heading, events.map(entry)]);
}
