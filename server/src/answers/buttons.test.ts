import { HOUR, MINUTE, SECOND } from '@ripieno/contract/durations';
import { describe, expect, test } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { bandWithProject, suspend, takeButtons } from '../../../test/server/schedule.ts';
import { linksIn, testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const open = async (path: string) => (await server.anonymous.get(path)).body;
const tap = async (path: string) => (await server.anonymous.post(path, new URLSearchParams())).body;
const postItself = async (path: string) =>
  (await server.anonymous.post(path, new URLSearchParams({ by: 'script' }))).body;
const formsIn = (page: string) => [...page.matchAll(/action="([^"]+)"/g)].map(([, path]) => path);

async function askedPlayer(fields = {}) {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Horn 1' });
  const [event] = await band.plan(fields);
  await ok(band.admin.post(`/events/${event.id}/ask`));
  const buttons = await takeButtons(server, player);
  return { band, player, event, buttons, rsvp: () => band.answerOf(event, player) };
}

test('“late” in the email is recorded as such, and reaches the organizer at once', async () => {
  const { band, event, buttons, rsvp } = await askedPlayer();
  const organizer = await band.admin.listen();
  const page = await open(buttons.late);
  const script = await server.anonymous.get(page.match(/<script src="([^"]+)"/)[1]);
  expect(script.headers.get('content-type')).toContain('javascript');

  expect(await postItself(formsIn(page)[0])).toContain('Saved: Late');
  expect(await rsvp()).toMatchObject({ answer: 'late', via: 'email' });
  await expect
    .poll(() => organizer.events)
    .toMatchObject([{ type: 'rsvp.changed', eventId: event.id }]);
});

test('HEAD and GET on all three buttons record nothing and leave them working', async () => {
  const { buttons, rsvp } = await askedPlayer();
  for (const path of Object.values(buttons)) {
    for (const method of ['HEAD', 'GET'])
      expect((await server.anonymous.send(method, path)).status).toBe(200);
  }
  expect((await rsvp()).answer).toBe('pending');
  expect(await postItself(buttons.no)).toContain('Saved: No');
});

test('the result page changes the answer, as often as wanted', async () => {
  const { buttons, rsvp } = await askedPlayer();
  const [, , no] = formsIn(await postItself(buttons.yes));
  const [yes] = formsIn(await tap(no));
  expect((await rsvp()).answer).toBe('no');
  await tap(yes);
  expect((await rsvp()).answer).toBe('yes');
});

test('one button pressed ten times at once is spent once', async () => {
  const { buttons } = await askedPlayer();
  const pages = await Promise.all(Array.from({ length: 10 }, () => postItself(buttons.yes)));
  expect(pages.filter(page => page.includes('Saved: Yes'))).toHaveLength(1);
  expect(pages.filter(page => page.includes('<dd>Yes</dd>'))).toHaveLength(9);
});

test('a spent button writes nothing, shows the current answer and offers a fresh email', async () => {
  const { player, event, buttons, rsvp } = await askedPlayer();
  await tap(buttons.yes);
  await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'no' }));
  const page = await tap(buttons.yes);
  expect(page).toContain('<dd>No</dd>');
  expect(await open(buttons.yes)).toBe(page);
  expect(await rsvp()).toMatchObject({ answer: 'no', via: 'app' });

  expect(formsIn(page)).toEqual([`${buttons.yes}/resend`]);
  await tap(formsIn(page)[0]);
  await postItself((await takeButtons(server, player)).yes);
  expect(await rsvp()).toMatchObject({ answer: 'yes', via: 'email' });
});

test('fresh emails are limited to three an hour', async () => {
  const { player, buttons } = await askedPlayer();
  for (let times = 0; times < 3; times++) await tap(`${buttons.yes}/resend`);
  expect(await tap(`${buttons.yes}/resend`)).toContain('No more emails for now');
  expect(await server.takeMail(player.email)).toHaveLength(3);
});

test('a fresh email goes to a player who has switched attendance emails off', async () => {
  const band = await bandWithProject(server);
  const player = await band.join();
  const [event] = await band.plan();
  await ok(band.admin.post(`/events/${event.id}/ask`));
  const [mail] = await server.takeMail(player.email);
  await tap(new URL(mail.list.unsubscribe).pathname);

  await tap(`${linksIn(mail)[0]}/resend`);
  expect(await server.takeMail(player.email)).toHaveLength(1);
});

describe('a scanner that runs scripts', () => {
  test('leaves no answer, and every button then works with a tap', async () => {
    const { buttons, rsvp } = await askedPlayer();
    await Promise.all(Object.values(buttons).map(postItself));
    await server.advance(HOUR);
    expect(await postItself(buttons.yes)).toContain('Not saved yet: tap to confirm');
    expect((await rsvp()).answer).toBe('pending');

    for (const [answer, path] of Object.entries(buttons)) {
      const page = await open(path);
      expect(page).toContain('Not saved yet: tap to confirm');
      expect(page).not.toContain('<script');
      await tap(path);
      expect((await rsvp()).answer).toBe(answer);
    }
  });

  test('leaves an earlier answer exactly as it was', async () => {
    const { player, event, buttons, rsvp } = await askedPlayer();
    await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'late', note: 'By train' }));
    const earlier = await rsvp();
    await server.advance(HOUR);
    await postItself(buttons.yes);
    await server.advance(59 * SECOND);
    await postItself(buttons.no);
    expect(await rsvp()).toEqual(earlier);
  });

  test('does not undo an answer given in between', async () => {
    const { player, event, buttons, rsvp } = await askedPlayer();
    await postItself(buttons.yes);
    await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'yes' }));
    await postItself(buttons.no);
    expect(await rsvp()).toMatchObject({ answer: 'yes', via: 'app' });
  });

  test('is not suspected in a change of mind after a minute', async () => {
    const { buttons } = await askedPlayer();
    await postItself(buttons.yes);
    await server.advance(MINUTE + SECOND);
    expect(await postItself(buttons.no)).toContain('Saved: No');
  });
});

test('a cancelled event refuses the answer, and says so before “used” or “expired”', async () => {
  const { band, event, buttons, rsvp } = await askedPlayer();
  await tap(buttons.no);
  await band.cancel(event, { reason: 'The hall is flooded' });
  const refused = await server.anonymous.send('POST', buttons.yes);
  expect(refused.status).toBe(409);
  expect(refused.body).toMatch(/This event is cancelled[^]*The hall is flooded/);
  expect(await open(buttons.no)).toContain('This event is cancelled');
  server.now = new Date(event.endsAt);
  expect(await open(buttons.late)).toContain('This event is cancelled');
  expect((await rsvp()).answer).toBe('no');
});

test('buttons stop at the start, and offer a fresh email if the event was put off', async () => {
  const { band, player, event, buttons, rsvp } = await askedPlayer();
  server.now = new Date(event.startsAt);
  expect(await tap(buttons.yes)).toContain('Too late to answer');

  await band.edit(event, { startsAt: '2027-03-09T18:30:00Z', endsAt: '2027-03-09T20:00:00Z' });
  const page = await tap(buttons.yes);
  expect(page).toContain('This button has expired');
  expect(await server.takeMail(player.email)).toMatchObject([
    { subject: expect.stringMatching(/^Changed/) },
  ]);
  expect((await rsvp()).answer).toBe('pending');
  await tap(formsIn(page)[0]);
  expect(await tap((await takeButtons(server, player)).yes)).toContain('Saved: Yes');
});

test.each([
  ['is suspended', ({ player }) => suspend(server, player)],
  [
    'is no longer involved',
    ({ band, event }) => band.edit(event, { sectionIds: [band.sectionIdOf('Flute 1')] }),
  ],
])('someone who %s can neither answer nor read about the event', async (_, exclude) => {
  const scene = await askedPlayer();
  await exclude(scene);
  const { yes } = scene.buttons;
  for (const page of [await open(yes), await tap(yes), await tap(`${yes}/resend`)]) {
    expect(page).toContain('Nothing was saved');
    expect(page).not.toContain('School hall');
  }
  expect(await server.db.run('SELECT FROM rsvps WHERE event_id = $1', [scene.event.id])).toBe(0);
  expect(await server.takeMail(scene.player.email)).toEqual([]);
});

test('a link that was cut short, or a token made for something else, gets a page that says so', async () => {
  const { player, buttons } = await askedPlayer();
  for (const path of [buttons.yes.slice(0, -10), `/answer/${player.session.accessToken}`])
    expect(await tap(path)).toContain('This link does not work');
});

test('what organizers typed stays text on the page', async () => {
  const { buttons } = await askedPlayer({ title: '<b>Gala</b>', notes: '{{answer}} & <i>' });
  const page = await tap(buttons.yes);
  expect(page).toContain('&lt;b&gt;Gala&lt;/b&gt;');
  expect(page).toContain('{{answer}} &amp; &lt;i&gt;');
});
