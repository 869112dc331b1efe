import { calendarLinkSchema, eventListSchema } from '@ripieno/contract/schedule/events';
import ical from 'node-ical';
import { expect, test } from 'vitest';
import { foundBand, signUp } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  // The link names the public address, which need not be where the test's server listens.
  const openFeed = (link: { url: string }) => fetch(server.url + new URL(link.url).pathname);

  test('the feed holds the scheduled events that involve its owner', async () => {
    const { admin, player, ensemble, plan } = await foundBand(server);
    const [kept, dropped] = await plan({ repeatUntil: '2027-03-09', venue: 'Hall; door 2, left' });
    await plan({ sectionIds: [ensemble.sections[1].id] });
    await admin.api.ask(eventListSchema, `POST /events/${dropped.id}/cancel`, { reason: 'Snow' });

    const feed = await openFeed(await player.api.ask(calendarLinkSchema, 'GET /me/calendar'));
    expect(feed.headers.get('content-type')).toContain('text/calendar');
    const entries = Object.values(ical.sync.parseICS(await feed.text()));
    expect(entries.filter(entry => entry.type === 'VEVENT')).toMatchObject([
      { start: new Date(kept.startsAt), end: new Date(kept.endsAt), location: kept.venue },
    ]);
  });

  test('regenerating the link ends the old one', async () => {
    const { api } = await signUp(server);
    const old = await api.ask(calendarLinkSchema, 'GET /me/calendar');
    const fresh = await api.ask(calendarLinkSchema, 'POST /me/calendar/regenerate');
    expect([(await openFeed(old)).status, (await openFeed(fresh)).status]).toEqual([404, 200]);
  });
});
