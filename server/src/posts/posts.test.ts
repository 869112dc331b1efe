import { SOCIAL_LIMITS } from '@ripieno/contract/social/terms';
import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { suspend } from '../../../test/server/places.ts';
import {
  createComment,
  createPost,
  createPublicBand,
  followEnsemble,
  followUser,
  getFeedBodies,
  setEnsemblePublic,
  uploadPicture,
} from '../../../test/server/social.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function createFollowedPost() {
  const author = await server.person({ isPrivate: false });
  const follower = await server.person({ name: 'Fay Follower' });
  await followUser(follower, author);
  return { author, follower, post: await createPost(author) };
}

describe('feed', () => {
  it('lists own and followed authors’ posts, newest first', async () => {
    const { follower } = await createFollowedPost();
    const band = await createPublicBand(server);
    await followEnsemble(follower, band);
    await createPost(band.admin, { authorId: band.id, body: 'Tickets on sale' });
    await createPost(await server.person({ isPrivate: false }), { body: 'Not followed' });
    await createPost(follower, { body: 'Own post' });

    expect(await getFeedBodies(follower)).toEqual([
      'Own post',
      'Tickets on sale',
      'New mouthpiece',
    ]);
  });

  it('pages without gaps or duplicates when there are more authors than posts per page', async () => {
    const viewer = await server.person();
    const authors = await Promise.all(
      Array.from({ length: 25 }, () => server.person({ isPrivate: false })),
    );
    for (const author of authors) await followUser(viewer, author);
    const expectedIds = [];
    for (const author of [...authors, ...Array(22).fill(authors[3]), ...authors.toReversed()])
      expectedIds.unshift((await createPost(author)).id);

    const actualIds = [];
    let before = Number.MAX_SAFE_INTEGER;
    while (before !== null) {
      const page = await ok(viewer.get(`/feed?before=${before}`));
      actualIds.push(...page.posts.map(post => post.id));
      before = page.next;
    }
    expect(actualIds).toEqual(expectedIds);
  });

  it('omits a suspended author', async () => {
    const { author, follower } = await createFollowedPost();
    await suspend(server, author);
    expect(await getFeedBodies(follower)).toEqual([]);
  });
});

describe('posts', () => {
  it('rejects a post with neither text nor picture', async () => {
    const reply = await (await server.person()).post('/posts', { body: '  ' });
    expect(reply.body.fields).toEqual({ body: 'Write something, or add a picture.' });
  });

  it('stores one post, with the latest text, when a request is retried', async () => {
    const author = await server.person();
    await createPost(author, { clientKey: 'key', body: 'First attempt' });
    await createPost(author, { clientKey: 'key', body: 'Second attempt' });
    expect(await getFeedBodies(author)).toEqual(['Second attempt']);
  });

  it('refuses a post past the daily limit', async () => {
    const author = await server.person();
    for (let count = 0; count < SOCIAL_LIMITS.postsPerDay; count++) await createPost(author);
    expect(await outcome(author.post('/posts', { body: 'More' }))).toBe('429 too_many_posts');
  });

  it('refuses a post for a private ensemble', async () => {
    const band = await server.band();
    const reply = band.admin.post('/posts', { authorId: band.id, body: 'News' });
    expect(await outcome(reply)).toBe('409 ensemble_not_public');
  });

  it('lets another organizer edit an ensemble’s post and keep its picture', async () => {
    const band = await createPublicBand(server);
    const pictureKey = await uploadPicture(band.admin);
    const post = await createPost(band.admin, { authorId: band.id, pictureKey });
    const organizer = await band.join({ permission: 'organizer' });

    expect(
      await ok(organizer.put(`/posts/${post.id}`, { body: 'Sold out', pictureKey })),
    ).toMatchObject({
      body: 'Sold out',
      picture: { fileKey: pictureKey },
      editedAt: server.now.toISOString(),
    });
  });

  it('does not let a plain member delete an ensemble’s post', async () => {
    const band = await createPublicBand(server);
    const post = await createPost(band.admin, { authorId: band.id });
    const member = await band.join();
    expect(await outcome(member.delete(`/posts/${post.id}`))).toBe('403 author_only');
  });

  it('refuses a picture that another user uploaded', async () => {
    const pictureKey = await uploadPicture(await server.person());
    expect(await outcome((await server.person()).post('/posts', { pictureKey }))).toBe(
      '404 not_found',
    );
  });

  it('serves a picture only while its post is visible', async () => {
    const band = await createPublicBand(server);
    const pictureKey = await uploadPicture(band.admin);
    await createPost(band.admin, { authorId: band.id, pictureKey });
    const viewer = await server.person();

    expect(await outcome(viewer.get(`/files/${pictureKey}`))).toBe('200');
    await setEnsemblePublic(band, false);
    expect(await outcome(viewer.get(`/files/${pictureKey}`))).toBe('404 not_found');
  });

  it('keeps an ensemble’s posts, but not personal ones, when their writer is deleted', async () => {
    const band = await createPublicBand(server);
    const organizer = await band.join({ permission: 'organizer' });
    const news = await createPost(organizer, { authorId: band.id });
    const personal = await createPost(organizer);
    await server.db.run('DELETE FROM users WHERE id = $1', [organizer.id]);

    const remainingIds = await server.db.column('SELECT id FROM posts WHERE id = ANY($1)', [
      [news.id, personal.id],
    ]);
    expect(remainingIds).toEqual([news.id]);
  });

  it('hides a public musician’s post from an audience account', async () => {
    const { post } = await createFollowedPost();
    const audience = await server.person({ kind: 'audience' });
    expect(await outcome(audience.get(`/posts/${post.id}`))).toBe('404 not_found');
  });
});

describe('reactions', () => {
  const setReaction = (user, post, kind) => ok(user.put(`/posts/${post.id}/reaction`, { kind }));

  it('counts only each user’s latest reaction', async () => {
    const { author, follower, post } = await createFollowedPost();
    await setReaction(author, post, 'applause');
    await setReaction(follower, post, 'like');
    expect(await setReaction(follower, post, 'applause')).toMatchObject({
      reactionCounts: { like: 0, love: 0, applause: 2 },
      ownReaction: 'applause',
    });
  });

  it('removes a reaction that is set to null', async () => {
    const { follower, post } = await createFollowedPost();
    await setReaction(follower, post, 'like');
    expect(await setReaction(follower, post, null)).toMatchObject({
      reactionCounts: { like: 0 },
      ownReaction: null,
    });
  });
});

describe('comments', () => {
  it('stores one comment for concurrent retries', async () => {
    const { follower, post } = await createFollowedPost();
    await Promise.all([1, 2, 3].map(() => createComment(follower, post, { clientKey: 'key' })));
    expect((await ok(follower.get(`/posts/${post.id}`))).commentCount).toBe(1);
  });

  it('notifies the post’s author of other users’ comments', async () => {
    const { author, follower, post } = await createFollowedPost();
    await createComment(follower, post);
    await createComment(author, post, { body: 'Thanks' });
    await server.runJobs();

    expect((await ok(author.get('/me/notifications'))).notifications).toMatchObject([
      { title: 'Fay Follower commented on your post', body: 'Bravo', path: `/posts/${post.id}` },
    ]);
  });
});

it('hides the post comments of a suspended user', async () => {
  const [author, commenter] = [await server.person({ isPrivate: false }), await server.person()];
  const post = await createPost(author);
  await createComment(commenter, post);
  await ok(commenter.post('/me/suspend'));
  expect((await ok(author.get(`/posts/${post.id}/comments`))).comments).toEqual([]);
});

it('refuses a removed organizer’s retry of an ensemble’s post', async () => {
  const band = await createPublicBand(server);
  const organizer = await band.join({ permission: 'organizer' });
  const clientKey = crypto.randomUUID();
  await createPost(organizer, { authorId: band.id, clientKey });
  await ok(band.admin.delete(`/members/${organizer.membershipId}`));
  expect(await outcome(organizer.post('/posts', { body: 'Mine', clientKey }))).toBe(
    '404 not_found',
  );
});
