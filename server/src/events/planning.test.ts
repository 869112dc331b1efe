import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject, REHEARSAL, wallClock } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const TUESDAYS = ['03-02', '03-09', '03-16', '03-23', '03-30', '04-06', '04-13', '04-20', '04-27'];

test.each([
  ['Europe/Paris', '+01:00'],
  ['America/New_York', '-05:00'],
])(
  'Tuesdays of March and April in %s are nine events of one series, all at 19:30',
  async (timeZone, offset) => {
    const band = await bandWithProject(server, { timeZone });
    const events = await band.plan({
      startsAt: `2027-03-02T19:30:00${offset}`,
      endsAt: `2027-03-02T21:45:00${offset}`,
      repeatUntil: '2027-04-30',
    });
    expect(
      events.map(({ startsAt, endsAt }) => [
        wallClock(startsAt, timeZone),
        wallClock(endsAt, timeZone),
      ]),
    ).toEqual(TUESDAYS.map(day => [`2027-${day} 19:30`, `2027-${day} 21:45`]));
    expect([...new Set(events.map(({ seriesId }) => seriesId))]).toEqual([expect.any(String)]);
  },
);

test('an event from 22:00 to 01:00 ends the next day, also on the project’s last', async () => {
  const band = await bandWithProject(server);
  const [event] = await band.plan({
    startsAt: '2027-04-30T22:00:00+02:00',
    endsAt: '2027-05-01T01:00:00+02:00',
  });
  expect(wallClock(event.endsAt)).toBe('2027-05-01 01:00');
});

test('the project’s dates are judged in the ensemble’s zone', async () => {
  const { admin, project } = await bandWithProject(server, { timeZone: 'Pacific/Auckland' });
  const startingAt = (startsAt: string) =>
    outcome(
      admin.post(`/projects/${project.id}/events`, {
        ...REHEARSAL,
        startsAt,
        endsAt: '2027-05-02T00:00:00Z',
      }),
    );
  expect(await startingAt('2027-02-28T23:59:00+13:00')).toBe('400 outside_project');
  expect(await startingAt('2027-03-01T00:00:00+13:00')).toBe('201');
  expect(await startingAt('2027-05-01T00:00:00+12:00')).toBe('400 outside_project');
});

test('a plan with no dates, or with another ensemble’s section, saves nothing', async () => {
  const { admin, project } = await bandWithProject(server);
  const other = await server.band({ admin });
  const path = `/projects/${project.id}/events`;
  const plan = fields => outcome(admin.post(path, { ...REHEARSAL, ...fields }));
  expect(await plan({ repeatUntil: '2027-03-01' })).toBe('400 no_dates');
  expect(await plan({ repeatUntil: '2027-03-08', skipDates: ['2027-03-02'] })).toBe('400 no_dates');
  expect(await plan({ sectionIds: [other.sections[0].id] })).toBe('404 not_found');
  expect((await ok(admin.get(path))).events).toEqual([]);
});

test('a sectional shows to its section and to organizers, by today’s membership', async () => {
  const band = await bandWithProject(server);
  const [horn, flute, unplaced] = [
    await band.join({ role: 'Horn 1' }),
    await band.join({ role: 'Flute 1' }),
    await band.join(),
  ];
  const horns = band.sectionIdOf('Horn 1');
  const [event] = await band.plan({ sectionIds: [horns, horns] });
  const listOf = async person =>
    (await ok(person.get(`/projects/${band.project.id}/events`))).events;

  expect(event.sectionIds).toEqual([horns]);
  expect(await listOf(horn)).toMatchObject([{ answer: 'pending', counts: null }]);
  expect(await listOf(band.admin)).toMatchObject([
    { answer: null, counts: { yes: 0, pending: 1 } },
  ]);
  for (const person of [flute, unplaced]) {
    expect(await listOf(person)).toEqual([]);
    expect(await outcome(person.get(`/events/${event.id}`))).toBe('404 not_found');
  }

  await server.db.run('UPDATE memberships SET role_id = $2 WHERE id = $1', [
    flute.membershipId,
    band.roleId('Horn 2'),
  ]);
  expect(await listOf(flute)).toHaveLength(1);
});

test('open apps hear only of the events that they show', async () => {
  const band = await bandWithProject(server);
  const horn = await (await band.join({ role: 'Horn 1' })).listen();
  const flute = await (await band.join({ role: 'Flute 1' })).listen();
  const heard = ({ events }) => events.map(({ type }) => type).sort();
  const [sectional] = await band.plan({ sectionIds: [band.sectionIdOf('Horn 1')] });
  await band.cancel(sectional);
  await expect.poll(() => heard(horn)).toEqual(['event.cancelled', 'schedule.changed']);
  const [tutti] = await band.plan();
  await expect.poll(() => flute.events).toMatchObject([{ eventIds: [tutti.id] }]);

  await band.edit(tutti, { sectionIds: sectional.sectionIds });
  await expect.poll(() => heard(flute)).toEqual(['schedule.changed', 'schedule.changed']);
});

test('a section that an event involves cannot be deleted, but its whole ensemble can', async () => {
  const band = await bandWithProject(server);
  const sectionId = band.sectionIdOf('Horn 1');
  const [event] = await band.plan({ sectionIds: [sectionId] });
  await expect(
    server.db.run('DELETE FROM sections WHERE id = $1', [sectionId]),
  ).rejects.toMatchObject({ table: 'event_sections' });

  await ok(
    (await band.join({ role: 'Horn 1' })).post(`/events/${event.id}/rsvp`, { answer: 'yes' }),
  );
  await server.db.run('DELETE FROM ensembles WHERE id = $1', [band.id]);
  expect(await server.db.run('SELECT FROM events WHERE id = $1', [event.id])).toBe(0);
});
