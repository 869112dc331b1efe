import type { CalendarLink } from '@ripieno/contract/schedule/events';
import ICAL from 'ical.js';
import { randomUUID } from 'node:crypto';
import { refuse } from '../refusal.ts';
import { openRoute, route, type Call } from '../route.ts';
import { isoInstant } from '../world.ts';
import { accounts } from './accounts.ts';
import { membershipsOf } from './ensembles.ts';
import { events, involves, isScheduled, type EventRow } from './schedule.ts';

const calendarLink = ({ world, user }: Call): CalendarLink => ({
  url: `${world.url}/calendar/${user.calendarToken}.ics`,
});

const text = (name: string, value: string) => [name, {}, 'text', value];
const moment = (name: string, at: string | number) => [
  name,
  {},
  'date-time',
  `${isoInstant(at).slice(0, 19)}Z`,
];

function calendarEntry(event: EventRow, now: number) {
  const properties = [
    text('uid', event.id),
    moment('dtstamp', now),
    moment('dtstart', event.startsAt),
    moment('dtend', event.endsAt),
    text('summary', event.title || event.type),
    text('location', event.venue),
  ];
  return ['vevent', properties, []];
}

export const calendarRoutes = [
  route('GET /me/calendar', null, calendarLink),

  route('POST /me/calendar/regenerate', null, call => {
    call.user.calendarToken = randomUUID();
    return calendarLink(call);
  }),

  openRoute('GET /calendar/:token.ics', null, ({ world, params }) => {
    const user =
      accounts(world).find(account => account.calendarToken === params.token) ??
      refuse('not_found');
    const entries = membershipsOf(world, user)
      .flatMap(member => events(world).filter(event => involves(event, member)))
      .filter(isScheduled)
      .map(event => calendarEntry(event, world.now()));
    const heading = [text('version', '2.0'), text('prodid', '-//Ripieno//Memory server//EN')];
    return new Blob([ICAL.stringify(['vcalendar', heading, entries])], { type: 'text/calendar' });
  }),
];
