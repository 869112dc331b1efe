import { SOCKET_SIGNED_OUT } from '@ripieno/contract/realtime';
import { expect, it } from 'vitest';
import { ok } from '../../../../test/server/client.ts';
import { comment, converse, openSocket } from '../../../../test/server/messages.ts';
import { bandWithProject, suspend } from '../../../../test/server/schedule.ts';
import { PASSWORD, testServer } from '../../../../test/server/test-server.ts';

const server = testServer();

const SIX = [
  'message.new',
  'comment.new',
  'dm.new',
  'rsvp.changed',
  'request.new',
  'event.cancelled',
];
const allBut = (...types: string[]) => SIX.filter(type => !types.includes(type));

async function sixHeard(socket) {
  const heard = await socket.heard();
  return SIX.filter(type => heard.includes(type));
}

const hears = (socket, types) =>
  expect.poll(() => sixHeard(socket), { timeout: 10_000 }).toEqual(types);

async function busyHorns() {
  const band = await bandWithProject(server);
  await ok(band.admin.patch(`/ensembles/${band.id}`, { isPublic: true }));
  const [first, second] = [
    await band.join({ role: 'Horn 1' }),
    await band.join({ role: 'Horn 2' }),
  ];
  const horns = [band.sectionIdOf('Horn 1')];

  async function causeAllSix() {
    const message = {
      ensembleId: band.id,
      targetKind: 'sections',
      targetIds: horns,
      body: 'Mutes',
    };
    await comment(first, await ok(band.admin.post('/messages', message)));
    await (await converse(first, second)).say(first);
    const [sectional] = await band.plan({ sectionIds: horns });
    await ok(first.post(`/events/${sectional.id}/rsvp`, { answer: 'yes' }));
    await ok((await server.person()).post(`/ensembles/${band.id}/requests`));
    await band.cancel(sectional);
  }
  return { band, first, second, causeAllSix };
}

it('delivers each event only to those who may see it', async () => {
  const { band, first, second, causeAllSix } = await busyHorns();
  const expected = [
    [band.admin, allBut('dm.new')],
    [first, allBut('request.new')],
    [second, allBut('request.new', 'rsvp.changed')],
    [await band.join({ permission: 'organizer' }), allBut('dm.new', 'request.new')],
    [await band.join({ role: 'Flute 1' }), []],
    [await band.join({ role: 'Horn 1', state: 'requested' }), []],
    [(await server.band()).admin, []],
  ];
  const sockets = await Promise.all(expected.map(([person]) => openSocket(server, person)));
  await causeAllSix();
  for (const [index, [, types]] of expected.entries()) await hears(sockets[index], types);
});

it('stops delivering to an open socket when its user is removed', async () => {
  const { band, causeAllSix } = await busyHorns();
  const leaver = await band.join({ role: 'Horn 3', permission: 'admin' });
  const [theirs, admins] = [await openSocket(server, leaver), await openSocket(server, band.admin)];
  await ok(band.admin.delete(`/members/${leaver.membershipId}`));
  await causeAllSix();
  await hears(admins, allBut('dm.new'));
  expect(await sixHeard(theirs)).toEqual([]);
});

it('closes the sockets of a suspended account, and admits no new one', async () => {
  const person = await server.person();
  const sockets = [await person.listen(), await person.listen()];
  await suspend(server, person);
  for (const socket of sockets) expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  await expect(person.listen()).rejects.toThrow('401');
});

it('closes the socket of the device that signs out, and keeps the other', async () => {
  const { first, causeAllSix } = await busyHorns();
  const laptop = server.as(
    await ok(server.anonymous.post('/auth/login', { email: first.email, password: PASSWORD })),
  );
  const [staying, leaving] = [await openSocket(server, first), await laptop.listen()];
  await ok(laptop.post('/auth/logout', { refreshToken: laptop.session.refreshToken }));
  await causeAllSix();
  await hears(staying, allBut('request.new'));
  expect(await leaving.closed).toBe(SOCKET_SIGNED_OUT);
  expect(leaving.events).toEqual([]);
});
