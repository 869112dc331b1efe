import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { converse } from '../../../test/server/messages.ts';
import {
  createComment,
  createPost,
  followUser,
  getFeedBodies,
} from '../../../test/server/social.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

/** Two co-members with public profiles who follow each other. */
async function createPair() {
  const band = await server.band();
  const blocker = await band.join({ isPrivate: false });
  const other = await band.join({ isPrivate: false, name: 'Otto Other' });
  await followUser(blocker, other);
  await followUser(other, blocker);
  return { band, blocker, other, blockOther: () => ok(blocker.post(`/users/${other.id}/block`)) };
}

it('hides the blocked user’s posts', async () => {
  const { blocker, other, blockOther } = await createPair();
  const post = await createPost(other);
  await blockOther();

  expect(await getFeedBodies(blocker)).toEqual([]);
  expect(await outcome(blocker.get(`/posts/${post.id}`))).toBe('404 not_found');
});

it('hides the blocked user’s comments from the blocker only', async () => {
  const { band, blocker, other, blockOther } = await createPair();
  const post = await createPost(band.admin);
  await createComment(other, post);
  await blockOther();

  expect((await ok(blocker.get(`/posts/${post.id}/comments`))).comments).toEqual([]);
  expect((await ok(blocker.get(`/posts/${post.id}`))).commentCount).toBe(0);
  expect((await ok(band.admin.get(`/posts/${post.id}/comments`))).comments).toHaveLength(1);
});

it('refuses the blocked user’s comments on the blocker’s posts', async () => {
  const { blocker, other, blockOther } = await createPair();
  const post = await createPost(blocker);
  await blockOther();
  expect(await outcome(other.post(`/posts/${post.id}/comments`, { body: 'Hey' }))).toBe(
    '404 not_found',
  );
});

it('refuses the blocked user’s private messages', async () => {
  const { blocker, other, blockOther } = await createPair();
  const conversation = await converse(other, blocker);
  await blockOther();
  const reply = other.post(`/conversations/${conversation.id}/messages`, { body: 'Hey' });
  expect(await outcome(reply)).toBe('403 conversation_closed');
});

it('refuses a new follow by the blocked user', async () => {
  const { blocker, other, blockOther } = await createPair();
  await blockOther();
  expect(await outcome(other.post(`/users/${blocker.id}/follow`))).toBe('404 not_found');
});

it('deletes the follows in both directions', async () => {
  const { blocker, other, blockOther } = await createPair();
  await blockOther();
  for (const user of [blocker, other])
    expect((await ok(user.get('/me/follows'))).follows).toEqual([]);
});

it('lists a block for the blocker only', async () => {
  const { blocker, other, blockOther } = await createPair();
  await blockOther();
  expect((await ok(blocker.get('/me/blocks'))).users).toEqual([
    { id: other.id, name: 'Otto Other' },
  ]);
  expect((await ok(other.get('/me/blocks'))).users).toEqual([]);
});

it('lets only the blocker remove a block', async () => {
  const { blocker, other, blockOther } = await createPair();
  const post = await createPost(blocker);
  await blockOther();

  await ok(other.delete(`/me/blocks/${blocker.id}`));
  expect(await outcome(other.get(`/posts/${post.id}`))).toBe('404 not_found');
  await ok(blocker.delete(`/me/blocks/${other.id}`));
  expect(await outcome(other.get(`/posts/${post.id}`))).toBe('200');
});
