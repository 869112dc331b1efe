import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { upload } from '../../../test/server/files.ts';
import { bandWithMessages, bodies, inbox, VENUE_POLL } from '../../../test/server/messages.ts';
import { linksIn, testServer } from '../../../test/server/test-server.ts';

const server = testServer();

it('posts and mails once, however often the same draft is sent', async () => {
  const band = await bandWithMessages(server);
  const draft = {
    clientKey: 'draft',
    poll: VENUE_POLL,
    fileKeys: [(await upload(band.admin)).fileKey],
  };
  const replies = await Promise.all(Array.from({ length: 5 }, () => band.send(draft)));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(await inbox(band.horn)).toMatchObject([{ attachmentCount: 1, pollState: 'open' }]);
  expect(await server.takeMail(band.horn.email)).toHaveLength(1);
  expect(await server.takeMail(band.admin.email)).toEqual([]);
});

it('says so when a draft was changed after it had gone out', async () => {
  const band = await bandWithMessages(server);
  await band.send({ clientKey: 'draft', body: 'At seven' });
  const changed = band.message({ clientKey: 'draft', body: 'At eight' });
  expect(await outcome(band.admin.post('/messages', changed))).toBe('409 already_sent');
  expect(bodies(await inbox(band.horn))).toEqual(['At seven']);
});

it('sends no mail without the email copy', async () => {
  const band = await bandWithMessages(server);
  await band.send({ emailCopy: false });
  expect(await server.takeMail(band.horn.email)).toEqual([]);
  expect((await ok(band.horn.get('/home'))).unreadNotifications).toBe(1);
});

it('spells out a date poll’s options in the email copy', async () => {
  const band = await bandWithMessages(server);
  await band.send({
    poll: { kind: 'date', options: ['2027-03-02', '2027-03-09T19:30', 'Any day'] },
  });
  const [mail] = await server.takeMail(band.horn.email);
  expect(mail.text).toMatch(/• Tuesday,? 2 March\n +• Tuesday,? 9 March at 19:30\n +• Any day/);
});

it('names the target sections in the email copy', async () => {
  const band = await bandWithMessages(server);
  await band.toHorns();
  const [mail] = await server.takeMail(band.horn.email);
  expect(mail.text).toContain('Sent to: Horns');
});

it('refuses an empty or foreign target and a foreign file, and posts nothing', async () => {
  const [band, other] = [await bandWithMessages(server), await bandWithMessages(server)];
  const attempt = details => outcome(band.admin.post('/messages', band.message(details)));
  expect(await attempt({ targetKind: 'sections' })).toBe('400 invalid_input');
  expect(await attempt({ targetIds: band.horns.targetIds })).toBe('400 invalid_input');
  expect(await attempt({ body: ' ' })).toBe('400 invalid_input');
  expect(await attempt({ body: 'a'.repeat(10_001) })).toBe('400 invalid_input');
  expect(await attempt(other.horns)).toBe('404 not_found');
  expect(await attempt({ ...band.horns, targetKind: 'roles' })).toBe('404 not_found');
  expect(await attempt({ fileKeys: [(await upload(band.horn)).fileKey] })).toBe('404 not_found');
  expect(await inbox(band.admin)).toEqual([]);
});

it('keeps markup and header-like text as text in mail, and links to files', async () => {
  const name = '<b>Ada</b>\r\nBcc: spy@example.org';
  const body =
    '<img src=x onerror=alert(1)> {{ensemble}} $t(messages:noReply)\r\nBcc: spy@example.org';
  const band = await bandWithMessages(server, { admin: await server.person({ name }) });
  const { fileKey } = await upload(band.admin, 'Flûte & co.pdf');
  const message = await band.send({ body, fileKeys: [fileKey] });
  expect(message).toMatchObject({ body, authorName: name });

  const [mail] = await server.takeMail(band.horn.email);
  expect(mail.subject).toBe(`Riverside Winds: ${body.split('\r')[0]}`);
  expect(mail.text).toContain(body);
  expect(mail.html).toContain('&lt;img src=x');
  expect(mail.html).toContain('Flûte &amp; co.pdf</a>');
  expect(mail.html).not.toMatch(/<img|<b>/);
  expect(mail.attachments).toBeUndefined();
  expect(linksIn(mail)).toEqual([`/app/files/${fileKey}`, `/app/messages/${message.id}`]);
});

it('follows an edit with search and files, and leaves nothing after a deletion', async () => {
  const band = await bandWithMessages(server);
  const [wrong, right] = [
    await upload(band.admin, 'Wrong.pdf'),
    await upload(band.admin, 'Right.pdf'),
  ];
  const { id } = await band.send({ body: 'Tuesday', fileKeys: [wrong.fileKey] });
  const edited = await ok(
    band.admin.patch(`/messages/${id}`, { body: 'Thursday', fileKeys: [right.fileKey] }),
  );
  expect(edited).toMatchObject({ editedAt: server.now.toISOString(), attachments: [right] });
  expect(await inbox(band.horn, { q: 'tuesday' })).toEqual([]);
  expect(await inbox(band.horn, { q: 'thursday right' })).toHaveLength(1);
  expect(await outcome(band.horn.get(`/files/${wrong.fileKey}`))).toBe('404 not_found');

  await ok(band.admin.delete(`/messages/${id}`));
  expect(await inbox(band.horn)).toEqual([]);
  expect(await outcome(band.horn.get(`/files/${right.fileKey}`))).toBe('404 not_found');
  expect(await server.takeMail(band.horn.email)).toEqual([]);
});

it('keeps the message of a deleted account, without a name', async () => {
  const band = await bandWithMessages(server);
  const author = await band.join({ permission: 'organizer' });
  await ok(author.post('/messages', band.message()));
  await server.db.run('DELETE FROM users WHERE id = $1', [author.id]);
  expect(await inbox(band.horn)).toMatchObject([
    { authorId: null, authorName: null, isUnread: true },
  ]);
});
