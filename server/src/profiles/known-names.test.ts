import { describe, expect, it } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { createComment, createPost, followUser } from '../../../test/server/social.ts';
import { testServer } from '../../../test/server/test-server.ts';

const NAME = 'Pia Private';
const server = testServer();

const listBlockedNames = async user =>
  (await ok(user.get('/me/blocks'))).users.map(({ name }) => name);
const listFollowedNames = async user =>
  (await ok(user.get('/me/follows'))).follows.map(({ name }) => name);

describe.each([
  ['follow', listFollowedNames],
  ['block', listBlockedNames],
])('a %s of a private user', (action, listNames) => {
  async function actAsStranger() {
    const [target, stranger] = [await server.person({ name: NAME }), await server.person()];
    await ok(stranger.post(`/users/${target.id}/${action}`));
    return stranger;
  }

  it('is listed without the name for a stranger', async () => {
    expect(await listNames(await actAsStranger())).toEqual([null]);
  });

  it('is exported without the name for a stranger', async () => {
    const stranger = await actAsStranger();
    expect(JSON.stringify(await ok(stranger.get('/me/export')))).not.toContain(NAME);
  });

  it('is listed with the name for a co-member', async () => {
    const band = await server.band();
    const target = await band.join({ name: NAME });
    await ok(band.admin.post(`/users/${target.id}/${action}`));
    expect(await listNames(band.admin)).toEqual([NAME]);
  });

  it('is listed with the name for a reader of their comment', async () => {
    const target = await server.person({ name: NAME });
    const author = await server.person({ isPrivate: false });
    await createComment(target, await createPost(author));
    await ok(author.post(`/users/${target.id}/${action}`));
    expect(await listNames(author)).toEqual([NAME]);
  });
});

it('lists the name once the follow request is approved', async () => {
  const [target, follower] = [await server.person({ name: NAME }), await server.person()];
  await followUser(follower, target);
  await ok(target.post(`/me/followers/${follower.id}/approve`));
  expect(await listFollowedNames(follower)).toEqual([NAME]);
});

it('lists the name of a blocked user who had asked to follow', async () => {
  const [follower, owner] = [await server.person({ name: NAME }), await server.person()];
  await followUser(follower, owner);
  await ok(owner.post(`/users/${follower.id}/block`));
  expect(await listBlockedNames(owner)).toEqual([NAME]);
});
