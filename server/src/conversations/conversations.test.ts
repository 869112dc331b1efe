import { MINUTE } from '@ripieno/contract/durations';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithMessages, block, bodies, converse } from '../../../test/server/messages.ts';
import { linksIn, testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function twoPlayers() {
  const band = await bandWithMessages(server);
  return { ...band, ...(await converse(band.horn, band.flute)) };
}

const listOf = async (person, query = '') =>
  (await ok(person.get(`/conversations${query}`))).conversations;
const open = (person, to, { id }) => person.post('/conversations', { to, id });
const write = (person, { id }) =>
  outcome(person.post(`/conversations/${id}/messages`, { body: 'Hello' }));

it('gives two people one conversation, listed once something is written', async () => {
  const { horn, flute } = await bandWithMessages(server);
  const [{ id, path }, mirrored] = await Promise.all([
    converse(horn, flute),
    converse(flute, horn),
  ]);
  expect(mirrored.id).toBe(id);
  expect(await listOf(flute)).toEqual([]);

  await Promise.all(
    [1, 2].map(() => ok(horn.post(`${path}/messages`, { body: 'A lift?', clientKey: 'once' }))),
  );
  expect(await listOf(flute)).toMatchObject([
    { otherName: 'Hana Horn', lastBody: 'A lift?', unreadCount: 1 },
  ]);
  expect(await listOf(horn, '?unread=true')).toEqual([]);
  expect(
    [
      await listOf(flute, '?q=LIFT'),
      await listOf(flute, '?q=hana'),
      await listOf(flute, '?q=tuba'),
    ].map(hits => hits.length),
  ).toEqual([1, 1, 0]);
  expect((await ok(flute.get('/home'))).unreadConversations).toBe(1);
  await ok(flute.post(`${path}/read`));
  expect((await ok(flute.get('/home'))).unreadConversations).toBe(0);
});

it('sends one email for all that is still unread after 15 minutes', async () => {
  const { horn, flute, path, say } = await twoPlayers();
  await say(horn, 'A lift?');
  await server.advance(14 * MINUTE);
  await say(horn, 'From the station');
  expect(await server.takeMail(flute.email)).toEqual([]);
  await server.advance(MINUTE);
  const mails = await server.takeMail(flute.email);
  expect(mails).toMatchObject([{ subject: '2 private messages from Hana Horn' }]);
  expect(linksIn(mails[0])).toEqual([`/app${path}`]);

  await server.advance(60 * MINUTE);
  expect(await server.takeMail(flute.email)).toEqual([]);
  await say(horn, 'Never mind');
  await server.advance(15 * MINUTE);
  expect(await server.takeMail(flute.email)).toMatchObject([
    { subject: 'Private message from Hana Horn' },
  ]);
  expect(server.mails).toEqual([]);
});

it.each(['read', 'deleted', 'blocked'])('sends no email once it is %s', async fate => {
  const { horn, flute, path, say } = await twoPlayers();
  const message = await say(horn);
  if (fate === 'read') await ok(flute.post(`${path}/read`));
  if (fate === 'deleted') await ok(horn.delete(`/direct-messages/${message.id}`));
  if (fate === 'blocked') await block(server, flute, horn);
  await server.advance(15 * MINUTE);
  expect(await server.takeMail(flute.email)).toEqual([]);
});

it('lets no new words past a block', async () => {
  const { horn, flute, id, say } = await twoPlayers();
  const message = await say(horn);
  await block(server, flute, horn);
  expect(await write(horn, { id })).toBe('403 conversation_closed');
  expect(await outcome(horn.patch(`/direct-messages/${message.id}`, { body: 'More' }))).toBe(
    '403 conversation_closed',
  );
  expect(await outcome(open(horn, 'member', flute))).toBe('404 not_found');
  expect((await ok(horn.get('/conversations/contacts'))).contacts).toMatchObject([
    { name: 'Ada Admin' },
  ]);
  expect(await listOf(flute)).toEqual([]);
  expect((await ok(flute.get('/home'))).unreadConversations).toBe(0);
});

it('stays readable but closed once the two share no ensemble', async () => {
  const { admin, horn, flute, id, path, say } = await twoPlayers();
  await say(horn, 'Goodbye');
  await ok(admin.delete(`/members/${horn.membershipId}`));
  expect(await write(horn, { id })).toBe('403 conversation_closed');
  expect(bodies((await ok(flute.get(`${path}/messages`))).messages)).toEqual(['Goodbye']);
});

it('outlasts one deleted account, and goes with the second', async () => {
  const { horn, flute, id, say } = await twoPlayers();
  await say(horn);
  await server.db.run('DELETE FROM users WHERE id = $1', [horn.id]);
  expect(await listOf(flute)).toMatchObject([
    { otherId: null, otherName: null, lastBody: 'Hello' },
  ]);
  await server.db.run('DELETE FROM users WHERE id = $1', [flute.id]);
  expect(
    await server.db.column('SELECT id FROM direct_messages WHERE conversation_id = $1', [id]),
  ).toEqual([]);
});

it('lets a stranger reply to an announcement only while it is listed', async () => {
  const [player, scout, latecomer] = [
    await server.person(),
    await server.person(),
    await server.person(),
  ];
  const announcement = await ok(
    player.post('/announcements', { instrument: 'horn', kind: 'fill_in' }),
  );
  expect(await outcome(open(scout, 'member', player))).toBe('404 not_found');
  const conversation = await ok(open(scout, 'announcement', announcement));
  expect([await write(scout, conversation), await write(player, conversation)]).toEqual([
    '201',
    '201',
  ]);
  expect(await listOf(player)).toMatchObject([{ origin: 'announcement', subject: 'horn' }]);

  await ok(player.patch(`/announcements/${announcement.id}`, { active: false }));
  expect(await outcome(open(latecomer, 'announcement', announcement))).toBe('404 not_found');
});

it('takes a question about a position to an admin, who stays unnamed until they answer', async () => {
  const [band, stranger] = [await server.band(), await server.person({ name: 'Tove Tuba' })];
  const position = await ok(
    band.admin.post(`/ensembles/${band.id}/positions`, { roleId: band.roleId('Tuba') }),
  );
  expect(await outcome(open(stranger, 'position', position))).toBe('404 not_found');
  await ok(band.admin.patch(`/ensembles/${band.id}`, { isPublic: true }));

  const conversation = await ok(open(stranger, 'position', position));
  expect(conversation).toMatchObject({
    otherId: null,
    otherName: null,
    isWithEnsemble: true,
    ensembleName: band.name,
  });
  await write(stranger, conversation);
  expect(await listOf(stranger, '?q=ada')).toEqual([]);
  expect(await listOf(band.admin)).toMatchObject([{ otherName: 'Tove Tuba', subject: 'Tuba' }]);
  await write(band.admin, conversation);
  expect(await listOf(stranger)).toMatchObject([{ otherName: 'Ada Admin', isWithEnsemble: false }]);
});

it('lets only an admin write to someone who asks to join', async () => {
  const band = await bandWithMessages(server);
  const applicant = await band.join({ state: 'requested' });
  const request = { id: applicant.membershipId };
  expect(await outcome(open(band.horn, 'request', request))).toBe('404 not_found');
  const conversation = await ok(open(band.admin, 'request', request));
  expect([await write(band.admin, conversation), await write(applicant, conversation)]).toEqual([
    '201',
    '201',
  ]);
});

it('stops at twenty strangers a day', async () => {
  const scout = await server.person();
  const approach = async () => {
    const offer = await ok(
      (await server.person()).post('/announcements', { instrument: 'horn', kind: 'join' }),
    );
    return outcome(open(scout, 'announcement', offer));
  };
  for (let n = 0; n < 20; n++) expect(await approach()).toBe('200');
  expect(await approach()).toBe('429 too_many_conversations');
});
