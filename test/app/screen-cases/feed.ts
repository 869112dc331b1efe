import { commentPageSchema } from '@ripieno/contract/comments';
import {
  blockListSchema,
  followerPageSchema,
  followListSchema,
} from '@ripieno/contract/social/follows';
import { feedPostSchema, postPageSchema } from '@ripieno/contract/social/posts';
import { publicPageSchema } from '@ripieno/contract/social/public-pages';
import { randomUUID } from 'node:crypto';
import type { Fixture, ScreenCase } from '../support/screen-case.ts';

const TIMESTAMPS = { createdAt: '2027-03-02T18:30:00.000Z', editedAt: null };
const HANNE = { id: randomUUID(), name: 'Hanne Horn' };

async function stubFeedRoutes({ server, ensemble }: Fixture) {
  const post = {
    ...TIMESTAMPS,
    id: randomUUID(),
    serial: 1,
    authorType: 'ensemble',
    authorId: ensemble.id,
    authorName: ensemble.name,
    authorPhotoKey: null,
    body: 'Tickets on sale',
    picture: null,
    reactionCounts: { like: 0, love: 2, applause: 1 },
    ownReaction: 'love',
    commentCount: 1,
    canManage: true,
  };
  const comment = {
    ...TIMESTAMPS,
    id: randomUUID(),
    serial: 1,
    authorId: HANNE.id,
    authorName: HANNE.name,
    body: 'Bravo',
  };
  server.stubRoute('GET /feed', postPageSchema, { posts: [post], next: null });
  server.stubRoute('GET /posts/:id', feedPostSchema, post);
  server.stubRoute('GET /posts/:id/comments', commentPageSchema, {
    comments: [comment],
    next: null,
  });
  server.stubRoute('GET /ensembles/:id/page', publicPageSchema, {
    id: ensemble.id,
    name: ensemble.name,
    type: ensemble.type,
    city: 'Lyon',
    description: 'Since 1901',
    followerCount: 3,
    events: [],
    positions: [],
  });
  server.stubRoute('GET /me/follows', followListSchema, {
    follows: [{ ...HANNE, type: 'user', approved: true }],
  });
  server.stubRoute('GET /me/followers', followerPageSchema, {
    followers: [{ ...HANNE, serial: 1, instruments: [] }],
    next: null,
  });
  server.stubRoute('GET /me/blocks', blockListSchema, { users: [HANNE] });
  return { postId: post.id };
}

export const feedCases: ScreenCase[] = [
  { path: '/feed', expectedText: 'Tickets on sale' },
  { path: '/network?tab=feed', expectedText: 'Tickets on sale' },
  { path: '/posts/new', expectedText: 'Publish' },
  { path: '/posts/:postId', expectedText: 'Bravo' },
  { path: '/posts/:postId/edit', expectedText: 'Save' },
  { path: '/ensembles/:ensembleId/page', expectedText: 'Since 1901' },
  { path: '/following', expectedText: HANNE.name },
  { path: '/followers', expectedText: HANNE.name },
  { path: '/follow-requests', expectedText: 'Approve' },
  { path: '/blocked', expectedText: HANNE.name },
].map(screenCase => ({ ...screenCase, setUp: stubFeedRoutes }));
