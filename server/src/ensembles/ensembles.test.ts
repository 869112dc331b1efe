import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import { ensembleSchema } from '@ripieno/contract/ensembles/schemas';
import { ENSEMBLE_TYPES } from '@ripieno/contract/ensembles/terms';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithMusic } from '../../../test/server/music.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

it.each(ENSEMBLE_TYPES)(
  'creates a private %s with its line-up and its founder as admin',
  async type => {
    const founder = await server.person();
    const ensemble = ensembleSchema.parse(
      await ok(founder.post('/ensembles', { name: 'Ours', type, timeZone: 'Europe/Paris' })),
    );
    expect(ensemble).toMatchObject({ type, permission: 'admin', isPublic: false });
    expect(
      ensemble.sections.map(({ name, roles }) => ({ name, roles: roles.map(role => role.name) })),
    ).toEqual(startingLineUp(type, 'en'));
  },
);

it('lists each of a user’s ensembles with their place in it', async () => {
  const [own, other] = [await server.band({ name: 'A' }), await server.band({ name: 'B' })];
  await other.join({ person: own.admin, role: 'Tuba' });
  expect((await ok(own.admin.get('/ensembles'))).ensembles).toMatchObject([
    { id: own.id, permission: 'admin', roleName: null },
    { id: other.id, permission: 'member', roleName: 'Tuba' },
  ]);
});

it('lets one account create five ensembles, even when asked for six at once', async () => {
  const founder = await server.person();
  const create = () =>
    outcome(founder.post('/ensembles', { name: 'More', type: 'custom', timeZone: 'UTC' }));
  const outcomes = await Promise.all(Array.from({ length: 6 }, create));
  expect(outcomes.sort()).toEqual([...Array(5).fill('201'), '429 too_many_ensembles']);
});

it('shows addresses to organizers and not to members', async () => {
  const band = await server.band();
  const [organizer, member] = [await band.join({ permission: 'organizer' }), await band.join()];
  const addressesFor = async person =>
    (await ok(person.get(`/ensembles/${band.id}/members`))).members.map(({ email }) => email);
  expect(await addressesFor(organizer)).toContain(member.email);
  expect(await addressesFor(member)).toEqual([null, null, null]);
});

it('changes the settings that are given, and keeps the line-up', async () => {
  const { admin, id, sections } = await server.band({ city: 'Lille' });
  const changes = { name: 'Hill Choir', type: 'choir', timeZone: 'Europe/London', isPublic: true };
  expect(await ok(admin.patch(`/ensembles/${id}`, changes))).toMatchObject({
    ...changes,
    city: 'Lille',
    sections,
  });
  await server.db.run('UPDATE users SET email_confirmed = false WHERE id = $1', [admin.id]);
  expect(await outcome(admin.patch(`/ensembles/${id}`, changes))).toBe('403 email_unconfirmed');
});

it('deletes an ensemble with all that it holds, and no other', async () => {
  const [band, other] = [await bandWithMusic(server), await server.band()];
  const player = await band.join({ person: other.admin, role: 'Tuba' });
  const [event] = await band.plan({ sectionIds: [band.sectionIdOf('Tuba')] });
  await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'yes' }));
  const { fileKey } = await band.handOut(await band.program(), ['Tuba']);
  await ok(band.admin.delete(`/ensembles/${band.id}`));
  expect(await ok(player.get('/home'))).toMatchObject({
    ensembles: [{ id: other.id }],
    events: [],
  });
  expect(await outcome(player.get(`/files/${fileKey}`))).toBe('404 not_found');
});
