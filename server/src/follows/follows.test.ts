import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import {
  createPost,
  createPublicBand,
  followUser,
  getFeedBodies,
} from '../../../test/server/social.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

describe('following a private profile', () => {
  async function createFollowRequest() {
    const owner = await server.person();
    const follower = await server.person({ name: 'Fay Follower' });
    await createPost(owner, { body: 'For friends' });
    await followUser(follower, owner);
    const approveRequest = () => ok(owner.post(`/me/followers/${follower.id}/approve`));
    return { owner, follower, approveRequest };
  }

  it('grants no access before approval', async () => {
    const { owner, follower } = await createFollowRequest();
    expect(await getFeedBodies(follower)).toEqual([]);
    expect(await outcome(follower.get(`/authors/${owner.id}/posts`))).toBe('404 not_found');
    expect(await outcome(follower.get(`/users/${owner.id}/profile`))).toBe('404 not_found');
  });

  it('lists the request as pending, and not as a follower', async () => {
    const { owner } = await createFollowRequest();
    expect((await ok(owner.get('/me/followers?pending=true'))).followers).toMatchObject([
      { name: 'Fay Follower' },
    ]);
    expect((await ok(owner.get('/me/followers'))).followers).toEqual([]);
  });

  it('emails the owner once, even if the request is repeated', async () => {
    const { owner, follower } = await createFollowRequest();
    await followUser(follower, owner);
    expect(await server.takeMail(owner.email)).toMatchObject([
      { subject: 'Fay Follower asks to follow you' },
    ]);
  });

  it('refuses a fourth request to the same user in one day', async () => {
    const [owner, follower] = [await server.person(), await server.person()];
    for (let count = 0; count < 3; count++) {
      await followUser(follower, owner);
      await ok(follower.delete(`/me/follows/${owner.id}`));
    }
    expect(await outcome(follower.post(`/users/${owner.id}/follow`))).toBe(
      '429 too_many_follow_requests',
    );
  });

  it('adds the posts to the feed after approval', async () => {
    const { follower, approveRequest } = await createFollowRequest();
    await approveRequest();
    expect(await getFeedBodies(follower)).toEqual(['For friends']);
  });

  it('ends access when the owner removes the follower', async () => {
    const { owner, follower, approveRequest } = await createFollowRequest();
    await approveRequest();
    await ok(owner.delete(`/me/followers/${follower.id}`));
    expect(await getFeedBodies(follower)).toEqual([]);
  });
});

describe('search', () => {
  const searchNetwork = (viewer, q: string) =>
    ok(viewer.get(`/network/search?${new URLSearchParams({ q })}`));

  it('matches a musician by word prefixes, ignoring case and accents', async () => {
    const { id } = await server.person({ name: 'Zoé D’Arcy', isPrivate: false });
    const { musicians } = await searchNetwork(await server.person(), 'ARC zoe');
    expect(musicians).toEqual([{ id, name: 'Zoé D’Arcy', instruments: [] }]);
  });

  it('matches an ensemble by its city', async () => {
    const band = await createPublicBand(server);
    await ok(band.admin.patch(`/ensembles/${band.id}`, { city: 'Besançon' }));
    expect((await searchNetwork(await server.person(), 'besanc')).ensembles).toMatchObject([
      { id: band.id },
    ]);
  });

  it('omits private profiles and private ensembles, even for a co-member', async () => {
    const band = await server.band({ name: 'Quokka Winds' });
    await band.join({ name: 'Quokka Player' });
    expect(await searchNetwork(band.admin, 'quokka')).toEqual({ ensembles: [], musicians: [] });
  });

  it('returns only ensembles to an audience account', async () => {
    await createPublicBand(server, { name: 'Wombat Winds' });
    await server.person({ name: 'Wombat Player', isPrivate: false });
    expect(await searchNetwork(await server.person({ kind: 'audience' }), 'wombat')).toMatchObject({
      ensembles: [{ name: 'Wombat Winds' }],
      musicians: [],
    });
  });

  it('returns nothing for punctuation alone', async () => {
    expect(await searchNetwork(await server.person(), `%'&:*\\`)).toEqual({
      ensembles: [],
      musicians: [],
    });
  });
});
