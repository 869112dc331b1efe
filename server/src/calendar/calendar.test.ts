import ical from 'node-ical';
import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject, suspend } from '../../../test/server/schedule.ts';
import { PUBLIC_URL, testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function subscribedFlute() {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Flute 1' });
  const { url } = await ok(player.get('/me/calendar'));
  const fetchFeed = (headers = {}) => server.anonymous.get(url.slice(PUBLIC_URL.length), headers);
  const entries = async () =>
    Object.values(ical.sync.parseICS(await ok(fetchFeed()))).filter(
      ({ type }) => type === 'VEVENT',
    );
  return { band, player, fetchFeed, entries };
}

test('a woodwind player’s feed leaves out brass events, even where they organize', async () => {
  const { band, player, entries } = await subscribedFlute();
  const other = await bandWithProject(server, { name: 'Town Band' });
  await other.join({ person: player, role: 'Flute 1', permission: 'organizer' });
  for (const { plan, sectionIdOf } of [band, other]) {
    await plan();
    await plan({ title: 'Brass', sectionIds: [sectionIdOf('Trumpet 1'), sectionIdOf('Horn 1')] });
  }
  expect((await entries()).map(({ summary }) => summary).sort()).toEqual([
    'Rehearsal · Riverside Winds',
    'Rehearsal · Town Band',
  ]);
});

test('another parser reads the same text and instants', async () => {
  const { band, fetchFeed, entries } = await subscribedFlute();
  const title = `${'🎺 Fête, d’été; '.repeat(12)}\nsecond line`;
  const [event] = await band.plan({
    title,
    venue: '',
    notes: 'Black shoes\r\nStand, light\u000b',
    callAt: '2027-03-02T19:00:00+01:00',
  });
  const [entry] = await entries();
  expect(entry).toMatchObject({
    summary: `${title} · Riverside Winds`,
    description: 'Call time 19:00 CET\n\nBlack shoes\nStand, light',
  });
  expect([entry.start.toISOString(), entry.end.toISOString(), entry.location]).toEqual([
    event.startsAt,
    event.endsAt,
    undefined,
  ]);
  const lines = (await ok(fetchFeed())).split('\r\n');
  expect(lines.filter(line => Buffer.byteLength(line) > 75 || /[\r\n]/.test(line))).toEqual([]);
});

test('a moved event keeps its UID with a higher SEQUENCE, and a cancelled one leaves', async () => {
  const { band, entries } = await subscribedFlute();
  const [event] = await band.plan();
  const [before] = await entries();
  await band.edit(event, { startsAt: '2027-03-02T19:00:00Z' });
  const [after] = await entries();
  expect([after.uid, after.start.toISOString()]).toEqual([before.uid, '2027-03-02T19:00:00.000Z']);
  expect(Number(after.sequence)).toBeGreaterThan(Number(before.sequence));
  await band.cancel(event);
  expect(await entries()).toEqual([]);
});

test('the ETag holds exactly as long as the feed does', async () => {
  const { band, player, fetchFeed } = await subscribedFlute();
  const [event] = await band.plan({ sectionIds: [band.sectionIdOf('Flute 1')] });
  async function statusAfter(change: () => unknown) {
    const etag = (await fetchFeed()).headers.get('etag');
    await change();
    return (await fetchFeed({ 'if-none-match': `W/${etag}` })).status;
  }
  expect(await statusAfter(() => band.edit(event))).toBe(304);
  expect(await statusAfter(() => band.plan({ sectionIds: [band.sectionIdOf('Horn 1')] }))).toBe(
    304,
  );
  expect(await statusAfter(() => band.edit(event, { notes: 'Piccolos too' }))).toBe(200);
  expect(await statusAfter(() => band.plan())).toBe(200);
  expect(
    await statusAfter(() =>
      server.db.run(`UPDATE ensembles SET name = 'Winds' WHERE id = $1`, [band.id]),
    ),
  ).toBe(200);
  expect(
    await statusAfter(() =>
      server.db.run('UPDATE memberships SET role_id = NULL WHERE user_id = $1', [player.id]),
    ),
  ).toBe(200);
  expect(
    await statusAfter(() =>
      server.db.run(`UPDATE users SET language = 'fr' WHERE id = $1`, [player.id]),
    ),
  ).toBe(200);
  expect(await statusAfter(() => (server.now = new Date('2028-02-01')))).toBe(304);
  expect(await statusAfter(() => (server.now = new Date('2028-04-01')))).toBe(200);
});

test('a suspended account has no feed', async () => {
  const { player, fetchFeed } = await subscribedFlute();
  await suspend(server, player);
  expect(await outcome(fetchFeed())).toBe('404 not_found');
});

test('regenerating ends the old address', async () => {
  const { player, fetchFeed } = await subscribedFlute();
  const { url } = await ok(player.post('/me/calendar/regenerate'));
  expect(await outcome(fetchFeed())).toBe('404 not_found');
  expect(await outcome(server.anonymous.get(new URL(url).pathname))).toBe('200');
});
