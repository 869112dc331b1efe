import { DAY } from '@ripieno/contract/durations';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { announce, PARIS } from '../../../test/server/places.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();
const OFFER = { instrument: 'tuba', kind: 'join' };

it('is listed until paused, and for 90 days unless renewed', async () => {
  const [author, reader] = [await server.person(), await server.person()];
  const isListed = async () =>
    (await ok(reader.get(`/users/${author.id}/announcements`))).announcements.length === 1;
  const path = `/announcements/${(await announce(author)).id}`;

  await ok(author.patch(path, { active: false }));
  expect(await isListed()).toBe(false);
  await ok(author.patch(path, { active: true }));
  await server.advance(90 * DAY - 1);
  expect(await isListed()).toBe(true);
  await server.advance(1);
  expect(await isListed()).toBe(false);

  const { expiresAt } = await ok(author.post(`${path}/renew`));
  expect(Date.parse(expiresAt) - server.now.getTime()).toBe(90 * DAY);
  expect(await isListed()).toBe(true);
  await ok(author.delete(path));
  expect(await isListed()).toBe(false);
});

it('takes the place of the profile when it gives none', async () => {
  const author = await server.person();
  await ok(author.patch('/me/profile', { city: 'Paris', ...PARIS }));
  expect(await ok(author.post('/announcements', OFFER))).toMatchObject({
    city: 'Paris',
    approxLat: 48.85,
    approxLng: 2.35,
  });
});

it('makes the profile public only when asked to', async () => {
  const author = await server.person();
  await announce(author);
  expect((await ok(author.get('/me'))).isPrivate).toBe(true);
  await announce(author, { makeProfilePublic: true });
  expect((await ok(author.get('/me'))).isPrivate).toBe(false);
});

it('lets one account have twenty, even when asked for more at once', async () => {
  const author = await server.person();
  const outcomes = await Promise.all(
    Array.from({ length: 21 }, () => outcome(author.post('/announcements', OFFER))),
  );
  expect(outcomes.sort()).toEqual([...Array(20).fill('201'), '429 too_many_announcements']);
});
