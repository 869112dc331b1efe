import { expect, test } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { bandWithProject, REHEARSAL, SPRING } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const homeOf = person => ok(person.get('/home'));

test('a new admin is led from project to events to inviting', async () => {
  const { id, admin } = await server.band();
  const steps = async () => (await homeOf(admin)).ensembles[0].nextSteps;
  expect(await steps()).toEqual(['project', 'events', 'invite']);
  const project = await ok(admin.post(`/ensembles/${id}/projects`, SPRING));
  expect(await steps()).toEqual(['events', 'invite']);
  await ok(admin.post(`/projects/${project.id}/events`, REHEARSAL));
  expect(await steps()).toEqual(['invite']);

  const invited = await server.person();
  await ok(admin.post(`/ensembles/${id}/invitations`, { email: invited.email }));
  expect(await steps()).toEqual([]);
  expect(await homeOf(invited)).toMatchObject({
    ensembles: [],
    events: [],
    invitations: [{ ensembleId: id }],
  });
});

test('nobody is offered a step that they may not take', async () => {
  const band = await server.band();
  expect((await homeOf(await band.join())).ensembles[0].nextSteps).toEqual([]);
  expect(
    (await homeOf(await band.join({ permission: 'organizer' }))).ensembles[0].nextSteps,
  ).toEqual(['project', 'events']);
});

test('Home merges the events of all my ensembles until they end, with my answers', async () => {
  const [winds, town] = [await bandWithProject(server), await bandWithProject(server)];
  const player = await town.join({ person: await winds.join() });
  const [, running, cancelled] = await winds.plan({ repeatUntil: '2027-03-16' });
  const [between] = await town.plan({
    startsAt: '2027-03-11T19:00:00Z',
    endsAt: '2027-03-11T21:00:00Z',
  });
  await winds.cancel(cancelled);
  await ok(player.post(`/events/${between.id}/rsvp`, { answer: 'late', note: 'By train' }));

  server.now = new Date(running.startsAt);
  expect((await homeOf(player)).events).toMatchObject([
    { id: running.id, answer: 'pending' },
    { id: between.id, ensembleId: town.id, answer: 'late', answerNote: 'By train' },
    { id: cancelled.id, state: 'cancelled', cancelReason: 'Snow' },
  ]);
});
