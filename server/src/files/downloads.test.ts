import { MINUTE } from '@ripieno/contract/durations';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { silence, upload } from '../../../test/server/files.ts';
import { testServer } from '../../../test/server/test-server.ts';
import { Files } from './files.ts';

const server = testServer();

async function recording() {
  const me = await server.person();
  const { fileKey } = await upload(me, 'Take 1.wav', silence(1000));
  const { path } = await ok(me.post(`/files/${fileKey}/link`));
  return { me, fileKey, link: path };
}

it.each([
  ['bytes=8-11', 8, 11],
  ['bytes=990-', 990, 999],
  ['bytes=-4', 996, 999],
  ['bytes=0-5000', 0, 999],
])('serves the range %s, by header and by link', async (range, first, last) => {
  const { me, fileKey, link } = await recording();
  for (const reply of [
    await me.get(`/files/${fileKey}`, { range }),
    await server.anonymous.get(link, { range }),
  ]) {
    expect([reply.status, reply.headers.get('content-range')]).toEqual([
      206,
      `bytes ${first}-${last}/1000`,
    ]);
    expect(reply.bytes).toEqual(silence(1000).subarray(first, last + 1));
  }
});

it('refuses a range past the end', async () => {
  const { me, fileKey } = await recording();
  const reply = await me.get(`/files/${fileKey}`, { range: 'bytes=1000-' });
  expect([reply.status, reply.headers.get('content-range')]).toEqual([416, 'bytes */1000']);
});

it('gives nothing for knowing a key', async () => {
  const { fileKey } = await recording();
  expect(await outcome((await server.person()).get(`/files/${fileKey}`))).toBe('404 not_found');
});

it('ends a link after a quarter of an hour', async () => {
  const { link } = await recording();
  await server.advance(16 * MINUTE);
  expect(await outcome(server.anonymous.get(link))).toBe('404 not_found');
});

it('ends a link with its sign-in', async () => {
  const { me, link } = await recording();
  await ok(me.post('/auth/logout', { refreshToken: me.session.refreshToken }));
  expect(await outcome(server.anonymous.get(link))).toBe('401 not_signed_in');
});

it('ends a link when its user may no longer open the file', async () => {
  const { me, fileKey, link } = await recording();
  await server.db.transaction(tx =>
    server.app.get(Files).attach(tx, { userId: me.id, fileKeys: [fileKey] }),
  );
  expect(await outcome(server.anonymous.get(link))).toBe('404 not_found');
});

it('takes neither a link for an access token, nor the reverse', async () => {
  const { me, link } = await recording();
  const authorization = `Bearer ${link.split('/').at(-1)}`;
  expect(await outcome(server.anonymous.get('/me', { authorization }))).toBe('401 not_signed_in');
  expect(await outcome(me.get(`/file-links/${me.session.accessToken}`))).toBe('404 not_found');
});
