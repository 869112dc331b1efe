import { HOUR } from '@ripieno/contract/durations';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { silence, upload } from '../../../test/server/files.ts';
import {
  bandWithMessages,
  block,
  bodies,
  comment,
  inbox,
  unread,
  VENUE_POLL,
} from '../../../test/server/messages.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const read = (person, message, body = {}) => ok(person.post(`/messages/${message.id}/read`, body));

it('pages through two ensembles with the pinned message first, and each message once', async () => {
  const [band, other] = [await bandWithMessages(server), await bandWithMessages(server)];
  await other.join({ person: band.horn });
  const sent = [];
  for (let n = 0; n < 25; n++) sent.push(await (n % 3 ? band : other).send({ body: `No. ${n}` }));
  await ok(band.admin.put(`/messages/${sent[1].id}/pin`, { isPinned: true }));
  await comment(other.flute, sent[0]);

  const first = await ok(band.horn.get('/messages'));
  const second = await ok(band.horn.get(`/messages?before=${first.next}`));
  expect(bodies([...first.messages, ...second.messages])).toEqual(
    bodies([sent[1], sent[0], ...sent.slice(2).reverse()]),
  );
  expect(second.next).toBeNull();
});

it('pins five messages at most', async () => {
  const band = await bandWithMessages(server);
  const pinAnother = async () =>
    outcome(band.admin.put(`/messages/${(await band.send()).id}/pin`, { isPinned: true }));
  for (let n = 0; n < 5; n++) expect(await pinAnother()).toBe('204');
  expect(await pinAnother()).toBe('409 too_many_pinned');
});

it('searches text, comments and polls without case or accents, and takes wildcards literally', async () => {
  const band = await bandWithMessages(server);
  const texts = ['Répétition générale à 100%', 'Generalprobe', '明天排练'];
  await band.send({ body: texts[0], poll: VENUE_POLL });
  await comment(band.flute, await band.send({ body: texts[1] }), 'Who has the key?');
  await band.send({ body: texts[2] });
  const find = async q => bodies(await inbox(band.horn, { q }));
  expect(await find('GENERALE  repet')).toEqual([texts[0]]);
  expect(await find('church')).toEqual([texts[0]]);
  expect(await find('%')).toEqual([texts[0]]);
  expect(await find('probe')).toEqual([texts[1]]);
  expect(await find('key')).toEqual([texts[1]]);
  expect(await find('排练')).toEqual([texts[2]]);
  expect(await find('_ \\')).toEqual([]);
});

it('finds words of one or two characters anywhere in a text, without case or accents', async () => {
  const band = await bandWithMessages(server);
  const texts = ['Clarinet in\nBb', 'Abbey at 8', 'Où?'];
  for (const body of texts) await band.send({ body });
  const find = async q => bodies(await inbox(band.horn, { q }));
  expect(await find('BB')).toEqual([texts[1], texts[0]]);
  expect(await find('8 bb')).toEqual([texts[1]]);
  expect(await find('ou?')).toEqual([texts[2]]);
  expect(await find('nb')).toEqual([]);
});

it('pages through more matches than one page holds', async () => {
  const band = await bandWithMessages(server);
  const sent = [];
  for (let index = 0; index < 23; index++) sent.push(await band.send({ body: `Pencil ${index}` }));
  await band.send({ body: 'Mutes' });

  const first = await ok(band.horn.get('/messages?q=pencil'));
  const second = await ok(band.horn.get(`/messages?q=pencil&before=${first.next}`));
  expect(bodies([...first.messages, ...second.messages])).toEqual(bodies(sent.reverse()));
});

it('counts a thread as unread exactly while it holds something by others that was not seen', async () => {
  const band = await bandWithMessages(server);
  const step = fc.tuple(
    fc.constantFrom('send', 'read', 'read', 'comment', 'reply', 'wait', 'readAll'),
    fc.nat(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 16 }), async steps => {
      await server.advance(HOUR);
      const newcomer = await band.join();
      const threads = [await band.send(), await band.send()];
      const expected = new Set(threads.map(({ id }) => id));
      for (const [action, pick] of steps) {
        const thread = action === 'send' ? await band.send() : threads[pick % threads.length];
        if (action === 'send') threads.push(thread);
        if (action === 'comment' || action === 'reply')
          await comment(action === 'reply' ? newcomer : band.flute, thread);
        if (action === 'send' || action === 'comment') expected.add(thread.id);
        if (action === 'read') await read(newcomer, thread).then(() => expected.delete(thread.id));
        if (action === 'readAll')
          await ok(newcomer.post('/messages/read')).then(() => expected.clear());
        if (action === 'wait') await server.advance(HOUR);
        expect(await unread(newcomer)).toBe(expected.size);
      }
      expect(new Set((await inbox(newcomer, { unread: true })).map(({ id }) => id))).toEqual(
        expected,
      );
    }),
    { numRuns: 6 },
  );
});

it('leaves unread a comment that came after what the reader had on screen', async () => {
  const band = await bandWithMessages(server);
  const message = await band.send();
  await comment(band.flute, message);
  await read(band.horn, message, { upTo: message.activity });
  expect(await unread(band.horn)).toBe(1);
});

it('gives a receipt for opening a message, but not for marking all as read', async () => {
  const band = await bandWithMessages(server);
  const message = await band.send();
  await server.runJobs();
  await read(band.horn, message);
  await ok(band.flute.post('/messages/read'));
  expect((await ok(band.admin.get(`/messages/${message.id}/recipients`))).recipients).toMatchObject(
    [
      { name: 'Femi Flute', readAt: null },
      { name: 'Hana Horn', readAt: server.now.toISOString() },
    ],
  );
  for (const person of [band.horn, band.flute])
    expect(await ok(person.get('/home'))).toMatchObject({
      unreadMessages: 0,
      unreadNotifications: 0,
    });
});

it('posts a repeated comment once, and tells only those who took part', async () => {
  const band = await bandWithMessages(server);
  const message = await band.send({ emailCopy: false });
  const path = `/messages/${message.id}/comments`;
  await Promise.all(
    [1, 2, 3].map(() => ok(band.horn.post(path, { body: 'Which one?', clientKey: 'once' }))),
  );
  expect(bodies((await ok(band.flute.get(path))).comments)).toEqual(['Which one?']);
  await server.runJobs();
  const told = async person => bodies((await ok(person.get('/me/notifications'))).notifications);
  expect(await told(band.admin)).toEqual(['Which one?']);
  expect(await told(band.flute)).toEqual([message.body]);
  expect(server.mails).toEqual([]);
});

it('shows no trace of a blocked person’s comment', async () => {
  const band = await bandWithMessages(server);
  const message = await band.send();
  await block(server, band.admin, band.flute);
  await comment(band.flute, message, 'Nonsense');
  await server.runJobs();
  expect(await inbox(band.admin)).toMatchObject([
    { commentCount: 0, lastComment: null, isUnread: false },
  ]);
  expect(await inbox(band.admin, { q: 'nonsense' })).toEqual([]);
  expect((await ok(band.admin.get(`/messages/${message.id}/comments`))).comments).toEqual([]);
  expect(await ok(band.admin.get('/home'))).toMatchObject({
    unreadMessages: 0,
    unreadNotifications: 0,
  });
  expect(await inbox(band.horn)).toMatchObject([
    { commentCount: 1, lastComment: { body: 'Nonsense' } },
  ]);
});

it('lists the files sent to someone, by name and by kind', async () => {
  const band = await bandWithMessages(server);
  const files = [
    await upload(band.admin, 'Flûte.pdf'),
    await upload(band.admin, 'Take 2.wav', silence()),
  ];
  for (const { fileKey } of files) await band.send({ body: '', fileKeys: [fileKey] });
  const names = async (query = '') =>
    (await ok(band.horn.get(`/messages/files${query}`))).files.map(({ file }) => file.name);
  expect(await names()).toEqual(['Take 2.wav', 'Flûte.pdf']);
  expect(await names('?q=flute')).toEqual(['Flûte.pdf']);
  expect(await names('?kind=audio')).toEqual(['Take 2.wav']);
});
