import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject, SPRING } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

test.each(['Pacific/Honolulu', 'Pacific/Tongatapu'])(
  'a project has the dates that were typed, in %s too',
  async timeZone => {
    const { id, admin } = await bandWithProject(server, { timeZone });
    expect((await ok(admin.get(`/ensembles/${id}/projects`))).projects).toMatchObject([
      { ...SPRING, isPublic: false, eventCount: 0 },
    ]);
  },
);

test('a project counts the scheduled events that the reader may see', async () => {
  const band = await bandWithProject(server);
  const flute = await band.join({ role: 'Flute 1' });
  const [first] = await band.plan({ repeatUntil: '2027-03-16' });
  await band.plan({ sectionIds: [band.sectionIdOf('Horn 1')] });
  await band.cancel(first);
  expect((await ok(flute.get(`/projects/${band.project.id}`))).eventCount).toBe(2);
  expect((await ok(band.admin.get(`/projects/${band.project.id}`))).eventCount).toBe(3);
});

test('shortening says how many events stand in the way', async () => {
  const { admin, project, plan, cancel } = await bandWithProject(server);
  const events = await plan({ repeatUntil: '2027-04-30' });
  const endOn = async (endDate: string) =>
    (await admin.put(`/projects/${project.id}`, { ...SPRING, endDate })).body;
  expect(await endOn('2027-04-12')).toEqual({
    code: 'project_has_events',
    message: '3 events would fall outside these dates. Move or cancel them first.',
  });
  expect((await endOn('2027-04-20')).message).toMatch(/^1 event would/);
  await cancel(events[8]);
  expect(await endOn('2027-04-20')).toMatchObject({ endDate: '2027-04-20', eventCount: 8 });
  expect((await ok(admin.get(`/events/${events[8].id}`))).state).toBe('cancelled');
});

test('a project can be deleted once its events are cancelled, and players still hear of that', async () => {
  const { admin, project, plan, cancel, join } = await bandWithProject(server);
  const player = await join();
  const [first] = await plan({ repeatUntil: '2027-03-09' });
  const path = `/projects/${project.id}`;
  expect((await admin.delete(path)).body.message).toMatch(/still has 2 events/);

  await cancel(first, { scope: 'following' });
  expect(await outcome(admin.delete(path))).toBe('204');
  expect(await outcome(admin.get(path))).toBe('404 not_found');
  expect(await server.takeMail(player.email)).toMatchObject([
    { subject: expect.stringContaining('Cancelled: 2 events') },
  ]);
});
