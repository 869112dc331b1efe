import { DAY } from '@ripieno/contract/durations';
import { beforeEach, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { announce, block, PARIS, suspend, VIENNE } from '../../../test/server/places.ts';
import { createOutsider, createVacancy } from '../../../test/server/substitutions.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();
let band;

beforeEach(async () => {
  await server.db.run('DELETE FROM announcements');
  band = await createVacancy(server);
});

const listCandidates = (roleId = band.roleId('Horn 3')) =>
  ok(band.admin.get(`/roles/${roleId}/candidates`));
const getNames = candidates => candidates.map(candidate => candidate.name);

it('lists the substitutes and then the extras whose role or profile has the instrument', async () => {
  await band.join({ name: 'Extra', role: 'Horn 1', status: 'extra' });
  await band.join({ name: 'Substitute', role: 'Horn 4', status: 'substitute' });
  await band.join({ name: 'Permanent', role: 'Horn 2' });
  await band.join({ name: 'Flautist', role: 'Flute 1', status: 'substitute' });
  const doubler = await band.join({ name: 'Doubler', role: 'Tuba', status: 'substitute' });
  await ok(doubler.patch('/me/profile', { instruments: [{ instrument: 'horn' }] }));

  expect(getNames((await listCandidates()).members)).toEqual(['Doubler', 'Substitute', 'Extra']);
});

it('reports a member’s declined events from this ensemble only', async () => {
  const otherBand = await createVacancy(server);
  const member = await band.join({
    person: otherBand.absentPlayer,
    role: 'Horn 4',
    status: 'extra',
  });
  await ok(member.post(`/events/${band.event.id}/rsvp`, { answer: 'no' }));

  expect((await listCandidates()).members[0].unavailableEventIds).toEqual([band.event.id]);
});

it('lists each matching musician once, nearest first', async () => {
  await createOutsider(server, 'Far', { ...VIENNE, kind: 'extra', radius: 28 });
  await announce(await createOutsider(server, 'Near'), { kind: 'extra' });

  expect((await listCandidates()).musicians).toMatchObject([
    { name: 'Near', distanceKm: 0 },
    { name: 'Far', distanceKm: 28 },
  ]);
});

it('returns no coordinates or address of a musician', async () => {
  const outsider = await createOutsider(server, 'Olive', { lat: 45.76412, lng: 4.83571 });

  expect((await listCandidates()).musicians).toEqual([
    {
      userId: outsider.id,
      name: 'Olive',
      instrument: 'horn',
      years: null,
      level: null,
      kind: 'fill_in',
      text: '',
      city: 'Lyon',
      distanceKm: 0,
    },
  ]);
});

it('returns the same list after a musician accepts elsewhere on the same date', async () => {
  const outsider = await createOutsider(server);
  const expected = await listCandidates();
  await (await createVacancy(server)).fillVacancy(outsider);

  expect(await listCandidates()).toEqual(expected);
});

it.each([
  ['plays another instrument', { instrument: 'tenor_horn' }, () => {}],
  ['only wants to join', { kind: 'join' }, () => {}],
  ['does not travel far enough', { ...VIENNE, radius: 27 }, () => {}],
  [
    'has paused',
    {},
    user => ok(user.patch(`/announcements/${user.announcement.id}`, { active: false })),
  ],
  ['is suspended', {}, user => suspend(server, user)],
  ['has blocked the organizer', {}, user => block(server, user, band.admin)],
  ['is blocked by the organizer', {}, user => block(server, band.admin, user)],
])('neither lists nor asks a musician who %s', async (_, fields, setUp) => {
  const outsider = await createOutsider(server, 'Olive', fields);
  await setUp(outsider);

  expect((await listCandidates()).musicians).toEqual([]);
  expect(await outcome(band.askPlayers([outsider]))).toBe('409 candidate_unavailable');
});

it('omits an expired announcement', async () => {
  await createOutsider(server);
  await server.advance(91 * DAY);

  expect((await listCandidates()).musicians).toEqual([]);
});

it('lists a hidden location last, without city or distance, wherever it is', async () => {
  await createOutsider(server, 'Visible');
  const hidden = await createOutsider(server, 'Hidden', { ...PARIS, city: 'Paris' });
  await ok(hidden.patch('/me/profile', { hideLocation: true }));

  expect((await listCandidates()).musicians).toMatchObject([
    { name: 'Visible' },
    { name: 'Hidden', city: '', distanceKm: null },
  ]);
});

it('reports a missing ensemble location', async () => {
  await createOutsider(server);
  await server.db.run('UPDATE ensembles SET lat = NULL, lng = NULL WHERE id = $1', [band.id]);

  expect(await listCandidates()).toMatchObject({ musicians: [], missingInput: 'location' });
});

it('matches members by role when the role names no instrument', async () => {
  await band.join({ name: 'Understudy', role: 'Horn 3', status: 'substitute' });
  await ok(band.admin.patch(`/roles/${band.roleId('Horn 3')}`, { name: 'Narrator' }));

  expect(await listCandidates()).toMatchObject({
    members: [{ name: 'Understudy' }],
    missingInput: 'instrument',
  });
});
