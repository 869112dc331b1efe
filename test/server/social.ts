import { ok, type Client } from './client.ts';
import { tinyPng, upload } from './files.ts';
import { bandWithProject } from './schedule.ts';
import type { TestServer } from './test-server.ts';

export const setEnsemblePublic = (band, isPublic: boolean) =>
  ok(band.admin.patch(`/ensembles/${band.id}`, { isPublic }));

/** `bandWithProject`, with the ensemble and the project both public. */
export async function createPublicBand(server: TestServer, fields = {}) {
  const band = await bandWithProject(server, { dates: { isPublic: true }, ...fields });
  await setEnsemblePublic(band, true);
  return band;
}

export const createPost = (author: Client, fields = {}) =>
  ok(author.post('/posts', { body: 'New mouthpiece', ...fields }));

export const createComment = (author: Client, post, fields = {}) =>
  ok(author.post(`/posts/${post.id}/comments`, { body: 'Bravo', ...fields }));

export const uploadPicture = async (uploader: Client) =>
  (await upload(uploader, 'stage.png', await tinyPng())).fileKey;

export const followUser = (follower: Client, user: Client) =>
  ok(follower.post(`/users/${user.id}/follow`));

export const followEnsemble = (follower: Client, band) =>
  ok(follower.post(`/ensembles/${band.id}/follow`));

export const getFeedBodies = async (viewer: Client) =>
  (await ok(viewer.get('/feed'))).posts.map(post => post.body);
