import { MINUTE } from '@ripieno/contract/durations';
import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function hornSectional() {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Horn 1' });
  const [event] = await band.plan({ sectionIds: [band.sectionIdOf('Horn 1')] });
  const answer = (input, person = player) => person.post(`/events/${event.id}/rsvp`, input);
  return { band, player, event, answer };
}

test('ten taps at once make one row', async () => {
  const { event, answer } = await hornSectional();
  const taps = Array.from({ length: 10 }, () => outcome(answer({ answer: 'yes' })));
  expect(await Promise.all(taps)).toEqual(Array(10).fill('200'));
  expect(
    await server.db.column('SELECT answer FROM rsvps WHERE event_id = $1', [event.id]),
  ).toEqual(['yes']);
});

test('a note stays until it is replaced or emptied', async () => {
  const { answer } = await hornSectional();
  await ok(answer({ answer: 'late', note: 'By train' }));
  expect(await ok(answer({ answer: 'yes' }))).toMatchObject({
    answer: 'yes',
    note: 'By train',
    via: 'app',
  });
  expect((await ok(answer({ answer: 'yes', note: '' }))).note).toBe('');
});

test('answers that waited offline count by when they were tapped, and never from the future', async () => {
  const { answer } = await hornSectional();
  expect((await ok(answer({ answer: 'yes', answeredAt: '2031-01-01T00:00:00Z' }))).answeredAt).toBe(
    server.now.toISOString(),
  );
  await server.advance(5 * MINUTE);
  expect((await ok(answer({ answer: 'no', answeredAt: '2027-02-15T12:02:00Z' }))).answer).toBe(
    'no',
  );
  expect(
    await ok(answer({ answer: 'late', note: 'Stale', answeredAt: '2027-02-15T12:01:00Z' })),
  ).toMatchObject({ answer: 'no', note: '' });
});

test('answers close at the start, even those tapped before it', async () => {
  const { event, answer } = await hornSectional();
  server.now = new Date(Date.parse(event.startsAt) - 1);
  const answeredAt = server.now.toISOString();
  expect(await outcome(answer({ answer: 'late' }))).toBe('200');
  await server.advance(1);
  expect(await outcome(answer({ answer: 'no', answeredAt }))).toBe('409 event_started');
});

test('a queued answer that was already saved succeeds when it is repeated after the start', async () => {
  const { event, answer } = await hornSectional();
  server.now = new Date(Date.parse(event.startsAt) - 1);
  const input = { answer: 'late', answeredAt: server.now.toISOString() };
  const expected = await ok(answer(input));
  await server.advance(1);
  expect(await ok(answer(input))).toEqual(expected);
});

test('only those involved answer', async () => {
  const { band, answer } = await hornSectional();
  expect(await outcome(answer({ answer: 'yes' }, band.admin))).toBe('403 not_involved');
  expect(await outcome(answer({ answer: 'yes' }, await band.join({ role: 'Flute 1' })))).toBe(
    '404 not_found',
  );
});

test('the list and the project’s counts hold those involved today', async () => {
  const { band, event, answer } = await hornSectional();
  const leaver = await band.join({ role: 'Horn 2' });
  await band.join({ role: 'Horn 2', name: 'Bea Second' });
  await ok(answer({ answer: 'late', note: 'By train' }));
  await ok(answer({ answer: 'yes' }, leaver));
  await server.db.run(`UPDATE memberships SET state = 'removed' WHERE id = $1`, [
    leaver.membershipId,
  ]);

  const counts = { yes: 0, late: 1, no: 0, pending: 1 };
  expect(await ok(band.admin.get(`/events/${event.id}/attendance`))).toMatchObject({
    counts,
    attendees: [
      { name: 'Bea Second', answer: 'pending', via: null, answeredAt: null },
      { name: 'Sam Player', answer: 'late', note: 'By train', roleId: band.roleId('Horn 1') },
    ],
  });
  expect((await ok(band.admin.get(`/projects/${band.project.id}/events`))).events).toMatchObject([
    { counts },
  ]);
});

test('an answer reaches the sockets of organizers and of the person, and no others', async () => {
  const { band, player, event, answer } = await hornSectional();
  const neighbour = await (await band.join({ role: 'Horn 2' })).listen();
  const told = [await band.admin.listen(), await player.listen()];
  await ok(answer({ answer: 'yes' }));
  for (const { events } of told)
    await expect.poll(() => events).toMatchObject([{ type: 'rsvp.changed', eventId: event.id }]);
  await band.cancel(event);
  await expect.poll(() => neighbour.events).toMatchObject([{ type: 'event.cancelled' }]);
});

test('a role is missing once all its players have answered no', async () => {
  const { band, event, answer } = await hornSectional();
  const secondPlayer = await band.join({ role: 'Horn 1' });
  const getMissingRoleIds = async () =>
    (await ok(band.admin.get(`/events/${event.id}/attendance`))).missingRoleIds;

  await ok(answer({ answer: 'no' }));
  expect(await getMissingRoleIds()).toEqual([]);
  await ok(answer({ answer: 'no' }, secondPlayer));
  expect(await getMissingRoleIds()).toEqual([band.roleId('Horn 1')]);
});

test('the project’s event list gives missing roles to organizers only', async () => {
  const { band, player, answer } = await hornSectional();
  await ok(answer({ answer: 'no' }));
  const path = `/projects/${band.project.id}/events`;
  expect((await ok(band.admin.get(path))).events).toMatchObject([
    { missingRoleIds: [band.roleId('Horn 1')] },
  ]);
  expect((await ok(player.get(path))).events).toMatchObject([
    { counts: null, missingRoleIds: null },
  ]);
});

test('an answer that an organizer records is marked as such for both', async () => {
  const { band, player, event } = await hornSectional();
  await ok(
    band.admin.put(`/events/${event.id}/rsvps/${player.id}`, { answer: 'no', note: 'Phoned' }),
  );
  expect(await band.answerOf(event, player)).toMatchObject({
    answer: 'no',
    note: 'Phoned',
    via: 'organizer',
  });
  expect(await ok(player.get(`/events/${event.id}`))).toMatchObject({
    answer: 'no',
    answerVia: 'organizer',
  });
});

test('an organizer cannot record an answer for a player who is not involved', async () => {
  const { band, event } = await hornSectional();
  const flutist = await band.join({ role: 'Flute 1' });
  const reply = band.admin.put(`/events/${event.id}/rsvps/${flutist.id}`, { answer: 'yes' });
  expect(await outcome(reply)).toBe('404 not_found');
});
