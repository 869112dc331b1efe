import { describe, expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject, REHEARSAL, wallClock } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function season(fields = {}) {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Horn 1' });
  const events = await band.plan({ repeatUntil: '2027-04-30', ...fields });
  const current = async () =>
    (await ok(band.admin.get(`/projects/${band.project.id}/events`))).events;
  return { band, player, events, current, mail: () => server.takeMail(player.email) };
}

const hours = ({ startsAt, endsAt }) =>
  `${wallClock(startsAt).slice(5)}-${wallClock(endsAt).slice(11)}`;

describe('editing', () => {
  test('a July event saved unchanged in January moves nothing and mails nobody', async () => {
    server.now = new Date('2027-01-10T12:00:00Z');
    const band = await bandWithProject(server, { dates: { endDate: '2027-07-31' } });
    const sectionIds = band.sections.map(({ id }) => id);
    const player = await band.join({ role: 'Horn 1' });
    const july = { startsAt: '2027-07-06T19:30:00+02:00', endsAt: '2027-07-06T21:45:00+02:00' };
    const [event] = await band.plan({ ...july, sectionIds });
    expect(await band.edit(event, { ...july, sectionIds: sectionIds.toReversed() })).toEqual([
      event,
    ]);
    expect(await server.db.column('SELECT sequence FROM events WHERE id = $1', [event.id])).toEqual(
      [0],
    );
    expect(await server.takeMail(player.email)).toEqual([]);
  });

  test('a new time keeps the id and the answers, and says what changed', async () => {
    const { band, player, events, mail } = await season();
    await ok(player.post(`/events/${events[0].id}/rsvp`, { answer: 'yes' }));
    expect(await band.edit(events[0], { startsAt: '2027-03-02T20:00:00+01:00' })).toMatchObject([
      { id: events[0].id },
    ]);
    expect((await band.answerOf(events[0], player)).answer).toBe('yes');
    const [{ subject, text }] = await mail();
    expect(subject).toMatch(/^Changed: Rehearsal, Tuesday,? 2 March · Riverside Winds$/);
    expect(text).toMatch(/When:\n +20:00.*\n +\(was: 19:30/);
  });

  test('the email about a change repeats the unchanged facts and the player’s answer', async () => {
    const { band, player, events, mail } = await season();
    await ok(player.post(`/events/${events[0].id}/rsvp`, { answer: 'late' }));
    await band.edit(events[0], { startsAt: '2027-03-02T20:00:00+01:00' });
    const [{ text }] = await mail();
    expect(text).toContain('Where: School hall\nYour answer: Late');
  });

  test('the email about a series states a shared change once, and lists the dates', async () => {
    const { band, events, mail } = await season();
    await band.edit(events[0], { venue: 'Gym', scope: 'following' });
    const [{ text }] = await mail();
    expect([text.match(/Gym/g).length, text.match(/ at 19:30/g).length]).toEqual([1, 9]);
  });

  test('only what changed spreads to the following events, with one email for all', async () => {
    const { band, events, current, mail } = await season();
    await band.edit(events[4], { venue: 'Church', endsAt: '2027-03-30T22:30:00+02:00' });
    await band.cancel(events[5]);
    await mail();
    await band.edit(events[3], {
      startsAt: '2027-03-24T20:00:00+01:00',
      endsAt: '2027-03-24T21:45:00+01:00',
      scope: 'following',
    });

    expect((await current()).slice(2, 7).map(event => `${hours(event)} ${event.venue}`)).toEqual([
      '03-16 19:30-21:45 School hall',
      '03-24 20:00-21:45 School hall',
      '03-31 20:00-22:30 Church',
      '04-06 19:30-21:45 School hall',
      '04-14 20:00-21:45 School hall',
    ]);
    expect(await mail()).toMatchObject([{ subject: expect.stringContaining('5 events') }]);
  });

  test('a change that a following event cannot take saves nothing', async () => {
    const { band, events, current } = await season();
    await band.edit(events[1], {
      startsAt: '2027-03-09T14:00:00+01:00',
      endsAt: '2027-03-09T16:00:00+01:00',
    });
    const before = await current();
    const spread = changes =>
      band.admin.put(`/events/${events[0].id}`, { ...events[0], ...changes, scope: 'following' });
    expect((await spread({ startsAt: '2027-03-02T20:00:00+01:00' })).body).toMatchObject({
      code: 'series_times_clash',
      message: expect.stringContaining('9 March 2027'),
    });
    expect(
      await outcome(
        spread({ startsAt: '2027-03-06T19:30:00+01:00', endsAt: '2027-03-06T21:45:00+01:00' }),
      ),
    ).toBe('400 outside_project');
    expect(await current()).toEqual(before);
  });

  test('fields left out keep their values, and the call its lead', async () => {
    const { band, events } = await season({ title: 'Tutti', callAt: '2027-03-02T19:00:00+01:00' });
    const earlier = {
      type: 'rehearsal',
      startsAt: '2027-03-02T18:00:00+01:00',
      endsAt: REHEARSAL.endsAt,
    };
    expect((await ok(band.admin.put(`/events/${events[0].id}`, earlier))).events).toMatchObject([
      { title: 'Tutti', venue: 'School hall', callAt: '2027-03-02T16:30:00.000Z' },
    ]);
  });

  test('a call time can be added to a series and taken off again', async () => {
    const { band, events } = await season();
    const called = await band.edit(events[0], {
      callAt: '2027-03-02T19:10:00+01:00',
      scope: 'following',
    });
    expect(called.map(({ callAt }) => wallClock(callAt).slice(11))).toEqual(Array(9).fill('19:10'));
    expect(await band.edit(called[0], { callAt: null, scope: 'following' })).toEqual(
      events.map(event => ({ ...event, sequence: 2 })),
    );
  });

  test('the venue can be corrected after the start, and is mailed only until the end', async () => {
    const { band, events, mail } = await season();
    server.now = new Date('2027-03-02T19:40:00+01:00');
    expect(await band.edit(events[0], { venue: 'Gym' })).toMatchObject([{ venue: 'Gym' }]);
    expect((await mail())[0].text).toContain('Where:\n  Gym\n  (was: School hall)');
    server.now = new Date(events[0].endsAt);
    expect(await band.edit(events[0], { venue: 'Old gym' })).toMatchObject([{ venue: 'Old gym' }]);
    expect(await mail()).toEqual([]);
  });

  test('new notes mail nobody, and a mail that waited never announces what no longer holds', async () => {
    const { band, events, mail } = await season();
    await band.edit(events[1], { notes: 'Bring a pencil' });
    await band.edit(events[0], { venue: 'Gym' });
    await band.edit(events[0]);
    expect(await mail()).toMatchObject([
      { text: expect.stringContaining('Where:\n  School hall') },
    ]);
  });
});

describe('cancelling', () => {
  test('sends each person one email, about the events that involve them', async () => {
    const { band, events, current, mail } = await season();
    const flute = await band.join({ role: 'Flute 1' });
    await band.edit(events[7], { sectionIds: [band.sectionIdOf('Horn 1')], scope: 'following' });
    await band.cancel(events[6], { reason: 'The hall is flooded', scope: 'following' });

    expect((await current()).map(({ cancelReason }) => cancelReason)).toEqual([
      ...Array(6).fill(null),
      ...Array(3).fill('The hall is flooded'),
    ]);
    expect(await mail()).toMatchObject([
      {
        subject: expect.stringContaining('Cancelled: 3 events'),
        text: expect.stringContaining('The hall is flooded'),
      },
    ]);
    expect(await server.takeMail(flute.email)).toMatchObject([
      { subject: expect.stringMatching(/Cancelled: Rehearsal, .*13 April/) },
    ]);
  });

  test('happens once, however often it is sent, and ends editing', async () => {
    const { band, events, mail } = await season();
    const cancel = () =>
      outcome(band.admin.post(`/events/${events[0].id}/cancel`, { reason: 'Snow' }));
    expect((await Promise.all([cancel(), cancel()])).sort()).toEqual([
      '200',
      '409 event_cancelled',
    ]);
    expect(await mail()).toHaveLength(1);
    expect(await outcome(band.admin.put(`/events/${events[0].id}`, events[0]))).toBe(
      '409 event_cancelled',
    );
  });

  test('an event that is over mails nobody', async () => {
    const { band, events, mail } = await season();
    server.now = new Date(events[0].endsAt);
    expect(await band.cancel(events[0])).toMatchObject([{ state: 'cancelled' }]);
    expect(await mail()).toEqual([]);
  });
});
