import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { upload } from '../../../test/server/files.ts';
import {
  bandWithMessages,
  comment,
  inbox,
  openSocket,
  unread,
  VENUE_POLL,
} from '../../../test/server/messages.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

/** By which ways this person gets at a message that says "mallets" and has a poll and a file. */
async function waysTo(message, person) {
  const works = async call => {
    const result = await outcome(call);
    expect(result).toMatch(/^20\d$|^404 not_found$/);
    return result.startsWith('2');
  };
  const path = `/messages/${message.id}`;
  return {
    inbox: (await inbox(person)).length > 0,
    search: (await inbox(person, { q: 'mallets' })).length > 0,
    unreadFilter: (await inbox(person, { unread: true })).length > 0,
    unreadCount: (await unread(person)) > 0,
    notifications: (await ok(person.get('/me/notifications'))).notifications.length > 0,
    fileList: (await ok(person.get('/messages/files'))).files.length > 0,
    url: await works(person.get(path)),
    attachment: await works(person.get(`/files/${message.attachments[0].fileKey}`)),
    readComments: await works(person.get(`${path}/comments`)),
    comment: await works(person.post(`${path}/comments`, { body: 'Here' })),
    vote: await works(person.post(`/polls/${message.poll.id}/vote`, { option: 0 })),
  };
}

const those = (ways, open: boolean) => Object.keys(ways).filter(way => ways[way] === open);

async function orchestraWithMessage(beforeSending = async _people => {}) {
  const band = await server.band({ type: 'orchestra' });
  const timpanist = await band.join({ role: 'Timpani' });
  const violinist = await band.join({ role: 'Violin 1' });
  await beforeSending([timpanist, violinist]);
  const message = await ok(
    band.admin.post('/messages', {
      ensembleId: band.id,
      targetKind: 'sections',
      targetIds: [band.sectionIdOf('Timpani')],
      body: 'Soft mallets, please',
      poll: VENUE_POLL,
      fileKeys: [(await upload(band.admin)).fileKey],
    }),
  );
  return { band, timpanist, violinist, message };
}

it('brings a message for Percussion to a timpanist by every way, and to a violinist by none', async () => {
  const sockets = new Map();
  const { band, timpanist, violinist, message } = await orchestraWithMessage(async people => {
    for (const person of people) {
      sockets.set(person, await openSocket(server, person));
      await ok(person.put('/me/device-token', { token: person.id }));
    }
  });
  await comment(band.admin, message, 'The felt mallets');
  await server.runJobs();
  await expect
    .poll(sockets.get(timpanist).heard)
    .toEqual(expect.arrayContaining(['message.new', 'comment.new']));

  const allWays = async person => ({
    ...(await waysTo(message, person)),
    socket: (await sockets.get(person).heard()).length > 0,
    push: server.pushes.some(push => push.token === person.id),
    email: (await server.takeMail(person.email)).length > 0,
  });
  expect(those(await allWays(timpanist), false)).toEqual([]);
  expect(those(await allWays(violinist), true)).toEqual([]);
});

it('closes every way to someone who is removed, even for mail that was already waiting', async () => {
  const { band, timpanist, message } = await orchestraWithMessage();
  server.beforeMail = () => {
    throw new Error('The mail server is down');
  };
  await server.runJobs();
  server.beforeMail = undefined;
  await ok(band.admin.delete(`/members/${timpanist.membershipId}`));
  await server.advance(60_000);
  expect(await server.takeMail(timpanist.email)).toEqual([]);
  expect(those(await waysTo(message, timpanist), true)).toEqual([]);
});

it('never passes a message on when its section is deleted', async () => {
  const { band, violinist, message } = await orchestraWithMessage();
  await ok(
    band.admin.delete(
      `/sections/${band.sectionIdOf('Timpani')}?moveTo=${band.sectionIdOf('Violin 1')}`,
    ),
  );
  expect(those(await waysTo(message, violinist), true)).toEqual([]);
  expect(await inbox(band.admin)).toMatchObject([{ targetKind: 'sections', targetNames: [] }]);
});

it('reaches exactly those targeted and the organizers, as the preview said', async () => {
  const band = await bandWithMessages(server);
  const roles = ['Horn 1', 'Flute 1', 'Horn 2', ''];
  const players = [band.horn, band.flute, await band.join({ role: 'Horn 2' }), await band.join()];
  const organizer = await band.join({ permission: 'organizer' });
  const idsOf = reply => reply.recipients.map(({ userId }) => userId).sort();

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('all', 'sections', 'roles'),
      fc.subarray(['Horn 1', 'Horn 2', 'Flute 2', 'Tuba'], { minLength: 1 }),
      async (targetKind, picked) => {
        const idOf = targetKind === 'roles' ? band.roleId : band.sectionIdOf;
        const targetIds = targetKind === 'all' ? [] : picked.map(idOf);
        const targeted = players.filter(
          (_, n) => targetKind === 'all' || (roles[n] && targetIds.includes(idOf(roles[n]))),
        );
        const expected = [...targeted, organizer].map(({ id }) => id).sort();

        const preview = await ok(
          band.admin.post('/messages/recipients', band.message({ targetKind, targetIds })),
        );
        const { id } = await band.send({ targetKind, targetIds });
        expect(idsOf(preview)).toEqual(expected);
        expect(idsOf(await ok(band.admin.get(`/messages/${id}/recipients`)))).toEqual(expected);
        for (const player of players)
          expect((await inbox(player))[0]?.id === id).toBe(targeted.includes(player));
      },
    ),
    { numRuns: 12 },
  );
});
