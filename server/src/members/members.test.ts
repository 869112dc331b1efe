import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject, suspend } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const placeOf = async (band, person) =>
  (await ok(band.admin.get(`/ensembles/${band.id}/members`))).members.find(
    ({ userId }) => userId === person.id,
  );

it('changes only the fields that are given', async () => {
  const [band, other] = [await server.band(), await server.band()];
  const player = await band.join();
  const edit = changes => outcome(band.admin.patch(`/members/${player.membershipId}`, changes));
  const place = {
    roleId: band.roleId('Tuba'),
    status: 'extra',
    isLeader: true,
    boardPosition: 'Chair',
    permission: 'organizer',
  };
  await edit(place);
  expect(await placeOf(band, player)).toMatchObject(place);
  await edit({ boardPosition: ' ' });
  expect(await edit({ roleId: other.roleId('Tuba') })).toBe('404 not_found');
  expect(await placeOf(band, player)).toMatchObject({ ...place, boardPosition: null });
});

describe('the last admin', () => {
  it('cannot step down, be removed or leave, and a suspended admin does not count', async () => {
    const band = await server.band();
    await suspend(server, await band.join({ permission: 'admin' }));
    const self = `/members/${(await placeOf(band, band.admin)).id}`;
    expect((await band.admin.patch(self, { permission: 'member' })).body).toEqual({
      code: 'last_admin',
      message: 'An ensemble needs at least one admin. Make another member an admin first.',
    });
    expect(await outcome(band.admin.delete(self))).toBe('409 last_admin');
    expect(await outcome(band.admin.post(`/ensembles/${band.id}/leave`))).toBe('409 last_admin');
    expect(await placeOf(band, band.admin)).toMatchObject({ permission: 'admin' });
  });

  it('remains when two admins demote each other, or leave, at once', async () => {
    for (let round = 0; round < 6; round++) {
      const band = await server.band({ type: 'custom' });
      const second = await band.join({ permission: 'admin' });
      const firstId = (await placeOf(band, band.admin)).id;
      const act = (admin, otherId) =>
        outcome(
          round % 2
            ? admin.post(`/ensembles/${band.id}/leave`)
            : admin.patch(`/members/${otherId}`, { permission: 'member' }),
        );
      const outcomes = await Promise.all([
        act(band.admin, second.membershipId),
        act(second, firstId),
      ]);
      expect(outcomes.sort()).toEqual(['204', round % 2 ? '409 last_admin' : '403 admins_only']);
    }
  });
});

it('shuts a removed member out at once, and lets them back in by invitation', async () => {
  const band = await server.band();
  const player = await band.join({ permission: 'organizer', isLeader: true });
  const socket = await player.listen();
  await ok(band.admin.delete(`/members/${player.membershipId}`));
  expect(await outcome(player.get(`/ensembles/${band.id}`))).toBe('404 not_found');
  await expect.poll(() => socket.events).toMatchObject([{ type: 'standing.changed' }]);

  const { id } = await ok(
    band.admin.post(`/ensembles/${band.id}/invitations`, { email: player.email }),
  );
  await ok(player.post(`/invitations/${id}/accept`));
  expect(await placeOf(band, player)).toMatchObject({ permission: 'member', isLeader: false });
});

it('leaves answers in another ensemble untouched when someone leaves', async () => {
  const [left, kept] = [await server.band(), await bandWithProject(server)];
  const player = await kept.join({ person: await left.join() });
  const [event] = await kept.plan();
  await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'late' }));
  await ok(player.post(`/ensembles/${left.id}/leave`));
  expect((await ok(player.get('/ensembles'))).ensembles).toMatchObject([{ id: kept.id }]);
  expect(await kept.answerOf(event, player)).toMatchObject({ answer: 'late' });
});

it('exports members so that no name runs as a formula, under either separator', async () => {
  const band = await server.band();
  const piccolo = await band.join({ name: '=1+1', role: 'Piccolo', isLeader: true });
  const tuba = await band.join({ name: 'Zoë, "Z";@SUM(A1)', role: 'Tuba', status: 'extra' });
  expect((await ok(band.admin.get(`/ensembles/${band.id}/members.csv`))).split('\r\n')).toEqual([
    '\ufeffName,Email,Section,Role,Status,Section leader,Board position,Permission',
    `'=1+1,${piccolo.email},Flutes,Piccolo,Permanent,Yes,,Member`,
    `"Zoë, ""Z"";'@SUM(A1)",${tuba.email},Low brass,Tuba,Extra,,,Member`,
    `Ada Admin,${band.admin.email},,,Permanent,,,Admin`,
  ]);
});
