import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithMusic } from '../../../test/server/music.ts';
import { bandWithProject } from '../../../test/server/schedule.ts';
import { newAddress, testServer } from '../../../test/server/test-server.ts';
import { ROLE_USES, SECTION_USES } from './uses.ts';

const server = testServer();

const names = things => things.map(({ name }) => name);
const rolesIn = (ensemble, section) =>
  names(ensemble.sections.find(({ name }) => name === section).roles);

it.each([
  ['roles', ROLE_USES],
  ['sections', SECTION_USES],
])('knows what to do with every table that refers to %s', async (level, uses) => {
  const keys = await server.db.rows(
    `SELECT conrelid::regclass::text AS table, confdeltype IN ('c', 'n') AS lets_go
     FROM pg_constraint WHERE confrelid = $1::regclass`,
    [level],
  );
  expect(uses.map(use => use.table).sort()).toEqual(keys.map(key => key.table).sort());
  const stuck = keys.filter(key => !key.letsGo && !uses.find(use => use.table === key.table).move);
  expect(stuck).toEqual([]);
});

it('adds, renames, reorders and moves sections and roles', async () => {
  const { admin, id, roleId } = await server.band();
  const sectionId = (
    await ok(admin.post(`/ensembles/${id}/sections`, { name: 'Harps' }))
  ).sections.at(-1).id;
  await ok(admin.post(`/ensembles/${id}/roles`, { name: 'Harp', sectionId }));
  await ok(admin.patch(`/sections/${sectionId}`, { name: 'Strings', order: 1 }));
  await ok(admin.patch(`/roles/${roleId('Double bass')}`, { name: 'String bass', sectionId }));
  const ensemble = await ok(admin.patch(`/roles/${roleId('Piccolo')}`, { order: 2 }));
  expect(names(ensemble.sections).slice(0, 3)).toEqual(['Flutes', 'Strings', 'Double reeds']);
  expect(rolesIn(ensemble, 'Strings')).toEqual(['Harp', 'String bass']);
  expect(rolesIn(ensemble, 'Flutes')).toEqual(['Flute 1', 'Flute 2', 'Piccolo']);
});

it('refuses a name that is taken, and the ids of another ensemble', async () => {
  const [{ admin, roleId }, other] = [await server.band(), await server.band()];
  const tuba = `/roles/${roleId('Tuba')}`;
  expect((await admin.patch(tuba, { name: 'flute 1' })).body.fields).toHaveProperty('name');
  expect(await outcome(admin.patch(tuba, { name: 'TUBA' }))).toBe('200');
  expect(await outcome(admin.patch(tuba, { sectionId: other.sectionIdOf('Tuba') }))).toBe(
    '404 not_found',
  );
  for (const successor of [other.roleId('Tuba'), roleId('Tuba')])
    expect(await outcome(admin.delete(`${tuba}?moveTo=${successor}`))).toBe('404 not_found');
});

describe('deleting', () => {
  it('takes an unused role or section at once, also when a former member had it', async () => {
    const { admin, roleId, sectionIdOf, join } = await server.band();
    await join({ role: 'Tuba', state: 'removed' });
    await join({ role: 'Flute 1', state: 'requested' });
    await ok(admin.delete(`/roles/${roleId('Tuba')}`));
    const ensemble = await ok(admin.delete(`/sections/${sectionIdOf('Flute 1')}`));
    expect(names(ensemble.sections)).not.toContain('Flutes');
    expect(rolesIn(ensemble, 'Low brass')).not.toContain('Tuba');
  });

  it('says what uses a role, and moves it to the successor', async () => {
    const { admin, id, roleId, join } = await server.band();
    const [path, successor] = [`/roles/${roleId('Horn 4')}`, roleId('Horn 2')];
    const player = await join({ role: 'Horn 4' });
    await ok(
      admin.post(`/ensembles/${id}/invitations`, { email: newAddress(), roleId: roleId('Horn 4') }),
    );
    expect((await ok(admin.get(`${path}/uses`))).uses).toEqual([
      { kind: 'members', count: 1, mustMove: true },
      { kind: 'invitations', count: 1, mustMove: true },
    ]);
    expect(await outcome(admin.delete(path))).toBe('409 still_in_use');
    await ok(admin.delete(`${path}?moveTo=${successor}`));
    expect((await ok(player.get(`/ensembles/${id}`))).roleId).toBe(successor);
    expect((await ok(admin.get(`/ensembles/${id}/invitations`))).invitations).toMatchObject([
      { roleId: successor },
    ]);
  });

  it('leaves the successor each file of both roles, once', async () => {
    const { admin, program, handOut, roleId } = await bandWithMusic(server);
    const piece = await program();
    const files = [
      await handOut(piece, ['Horn 2']),
      await handOut(piece, ['Horn 4']),
      await handOut(piece, ['Horn 2', 'Horn 4'], { label: 'In E flat' }),
    ];
    await ok(admin.delete(`/roles/${roleId('Horn 4')}?moveTo=${roleId('Horn 2')}`));
    const { parts } = await ok(admin.get(`/pieces/${piece.id}`));
    const keysOf = list => list.map(({ fileKey }) => fileKey).sort();
    expect(keysOf(parts.filter(part => part.roleId === roleId('Horn 2')))).toEqual(keysOf(files));
  });

  it('does not open an event to everyone when its only section goes', async () => {
    const band = await bandWithProject(server);
    const [horns, trumpets] = [band.sectionIdOf('Horn 1'), band.sectionIdOf('Trumpet 1')];
    const [horn, flute] = [
      await band.join({ role: 'Horn 1' }),
      await band.join({ role: 'Flute 1' }),
    ];
    const events = [
      ...(await band.plan({ sectionIds: [horns] })),
      ...(await band.plan({ sectionIds: [horns, trumpets] })),
    ];
    expect(await outcome(band.admin.delete(`/sections/${horns}`))).toBe('409 still_in_use');

    const ensemble = await ok(band.admin.delete(`/sections/${horns}?moveTo=${trumpets}`));
    expect(rolesIn(ensemble, 'Trumpets').slice(2, 4)).toEqual(['Trumpet 3', 'Horn 1']);
    for (const { id } of events) {
      expect((await ok(horn.get(`/events/${id}`))).sectionIds).toEqual([trumpets]);
      expect(await outcome(flute.get(`/events/${id}`))).toBe('404 not_found');
    }
  });
});
