import { randomUUID } from 'node:crypto';
import { MAX_CHECKED_FILES } from '@ripieno/contract/offline/terms';
import { expect, test } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { bandWithMusic } from '../../../test/server/music.ts';
import { REHEARSAL } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const readSnapshot = (user, fileKeys: string[] = []) =>
  ok(user.post('/me/offline-snapshot', { fileKeys }));

async function createBand() {
  const band = await bandWithMusic(server);
  const player = await band.join({ role: 'Horn 1' });
  const piece = await band.program();
  const createEvent = async (fields = {}) => {
    const path = `/projects/${band.project.id}/events`;
    return (await ok(band.admin.post(path, { ...REHEARSAL, ...fields }))).events[0];
  };
  return { band, player, piece, createEvent };
}

test('each value of the snapshot equals the response of its own route', async () => {
  const { band, player, piece, createEvent } = await createBand();
  const event = await createEvent({ notes: 'Bring a mute' });
  await band.handOut(piece, ['Horn 1']);
  const getJson = (path: string) => ok(player.get(path));
  const projectPath = `/projects/${band.project.id}`;

  expect(await readSnapshot(player)).toEqual({
    home: await getJson('/home'),
    ensembles: [await getJson(`/ensembles/${band.id}`)],
    projects: [await getJson(projectPath)],
    currentProjects: [
      {
        id: band.project.id,
        schedule: await getJson(`${projectPath}/events`),
        program: await getJson(`${projectPath}/program`),
      },
    ],
    events: [await getJson(`/events/${event.id}`)],
    parts: await getJson('/parts'),
    revokedFileKeys: [],
  });
});

test("another section's event is omitted", async () => {
  const { band, player, createEvent } = await createBand();
  const sectional = await createEvent({ sectionIds: [band.sectionIdOf('Flute 1')] });
  expect(JSON.stringify(await readSnapshot(player))).not.toContain(sectional.id);
});

test('an ended project is listed without its schedule and program', async () => {
  const { band, player } = await createBand();
  const input = { theme: 'Autumn', startDate: '2020-09-01', endDate: '2020-11-30' };
  const ended = await ok(band.admin.post(`/ensembles/${band.id}/projects`, input));

  const { projects, currentProjects } = await readSnapshot(player);
  expect(projects.map(({ id }) => id)).toEqual([ended.id, band.project.id]);
  expect(currentProjects.map(({ id }) => id)).toEqual([band.project.id]);
});

test("another role's file and an unknown key are both reported as revoked", async () => {
  const { band, player, piece } = await createBand();
  const ownPart = await band.handOut(piece, ['Horn 1']);
  const otherPart = await band.handOut(piece, ['Horn 2']);
  const expectedKeys = [otherPart.fileKey, randomUUID()];

  const { revokedFileKeys } = await readSnapshot(player, [ownPart.fileKey, ...expectedKeys]);
  expect(revokedFileKeys).toEqual(expectedKeys);
});

test('more fileKeys than the limit are refused', async () => {
  const user = await server.person();
  const fileKeys = Array.from({ length: MAX_CHECKED_FILES + 1 }, () => randomUUID());
  expect((await user.post('/me/offline-snapshot', { fileKeys })).status).toBe(400);
});
