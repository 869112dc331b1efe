import { DAY } from '@ripieno/contract/durations';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { suspend } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function publicBand() {
  const band = await server.band();
  await ok(band.admin.patch(`/ensembles/${band.id}`, { isPublic: true }));
  return { ...band, path: `/ensembles/${band.id}/requests` };
}

it('shows the admin enough of a private profile to decide, and tells both sides', async () => {
  const { admin, id, path, roleId, join } = await publicBand();
  const player = await server.person({ name: 'Hanna Hidden' });
  await server.db.run(
    `INSERT INTO profile_instruments (user_id, instrument, years, position) VALUES ($1, 'horn', 12, 0)`,
    [player.id],
  );
  const socket = await admin.listen();
  const asked = { note: 'New in town.', roleId: roleId('Horn 2') };
  const request = await ok(player.post(path, asked));

  expect((await ok(admin.get(path))).requests).toMatchObject([
    { ...asked, name: 'Hanna Hidden', instruments: [{ instrument: 'horn', years: 12 }] },
  ]);
  await expect.poll(() => socket.events).toContainEqual({ type: 'request.new', ensembleId: id });
  expect(await server.takeMail(admin.email)).toMatchObject([
    { subject: 'Hanna Hidden asks to join Riverside Winds' },
  ]);
  const countFor = async person => (await ok(person.get('/home'))).ensembles[0].requestCount;
  expect([await countFor(admin), await countFor(await join({ permission: 'organizer' }))]).toEqual([
    1, 0,
  ]);
  expect((await ok(player.get('/home'))).ownRequests).toEqual([request]);

  await ok(admin.post(`/requests/${request.id}/approve`));
  expect(await ok(player.get(`/ensembles/${id}`))).toMatchObject({ roleName: 'Horn 2' });
  expect(await server.takeMail(player.email)).toMatchObject([
    { subject: 'Welcome to Riverside Winds' },
  ]);
  expect(await outcome(admin.post(`/requests/${request.id}/reject`))).toBe('404 not_found');
  expect(await outcome(player.post(path))).toBe('409 already_joined');
});

it('keeps one request for each person, and gives a former admin no rights back', async () => {
  const { admin, id, path, join } = await publicBand();
  const former = await join({ permission: 'admin', state: 'removed' });
  const outcomes = await Promise.all([1, 2, 3].map(() => outcome(former.post(path))));
  expect(outcomes.sort()).toEqual(['201', '409 request_pending', '409 request_pending']);
  await ok(admin.post(`/requests/${former.membershipId}/approve`));
  expect((await ok(former.get(`/ensembles/${id}`))).permission).toBe('member');
});

it('makes a rejected person wait 30 days, unless they are invited', async () => {
  const { admin, path } = await publicBand();
  const player = await server.person();
  const { id } = await ok(player.post(path));
  await ok(admin.post(`/requests/${id}/reject`));
  expect(await outcome(player.delete(`/requests/${id}`))).toBe('404 not_found');
  await server.advance(30 * DAY - 1);
  expect((await player.post(path)).body.message).toMatch(/again in 1 day\./);
  await server.advance(1);
  await ok(player.post(path));

  await ok(admin.post(`/requests/${id}/reject`));
  const invitation = await ok(
    admin.post(path.replace('requests', 'invitations'), { email: player.email }),
  );
  await ok(player.post(`/invitations/${invitation.id}/accept`));
  expect((await ok(player.get('/ensembles'))).ensembles).toHaveLength(1);
});

it('drops a withdrawn request and that of a suspended account, and takes none from the audience', async () => {
  const { admin, path } = await publicBand();
  const [undecided, away] = [await server.person(), await server.person()];
  await ok(undecided.delete(`/requests/${(await ok(undecided.post(path))).id}`));
  await ok(away.post(path));
  await suspend(server, away);
  expect(await outcome((await server.person({ kind: 'audience' })).post(path))).toBe(
    '403 musicians_only',
  );
  expect(await ok(admin.get(path))).toEqual({ requests: [] });
  expect(await server.takeMail(admin.email)).toEqual([]);
});

it('lets the current join link, and nothing else, lead to a private ensemble', async () => {
  const [{ admin, id }, other, player] = [
    await server.band(),
    await server.band(),
    await server.person(),
  ];
  const renew = async () =>
    (await ok(admin.post(`/ensembles/${id}/join-link`))).link.url.split('/').at(-1);
  const ask = (joinToken?: string, ensembleId = id) =>
    outcome(player.post(`/ensembles/${ensembleId}/requests`, { joinToken }));
  const [old, current] = [await renew(), await renew()];
  expect(await ok(server.anonymous.get(`/join-links/${current}`))).toEqual({
    id,
    name: 'Riverside Winds',
    type: 'wind_band',
    city: '',
  });
  expect([await ask(), await ask(old), await ask(current, other.id)]).toEqual(
    Array(3).fill('404 not_found'),
  );
  expect(await ask(current)).toBe('201');
  expect(await outcome(player.get(`/ensembles/${id}`))).toBe('404 not_found');

  await ok(admin.delete(`/ensembles/${id}/join-link`));
  expect(await outcome(server.anonymous.get(`/join-links/${current}`))).toBe('410 join_link_gone');
});
