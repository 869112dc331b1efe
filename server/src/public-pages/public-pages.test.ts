import { readFileSync } from 'node:fs';
import { DAY } from '@ripieno/contract/durations';
import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import {
  createPost,
  createPublicBand,
  followEnsemble,
  getFeedBodies,
  setEnsemblePublic,
  uploadPicture,
} from '../../../test/server/social.ts';
import { testServer } from '../../../test/server/test-server.ts';
import { addLinkPreview } from './link-preview.ts';

const server = testServer();

const CONCERT = { type: 'concert', title: 'Spring gala', isPublic: true };

async function createFollowedBand(fields = {}) {
  const band = await createPublicBand(server, fields);
  const follower = await server.person({ kind: 'audience' });
  await followEnsemble(follower, band);
  const getPage = () => ok(server.anonymous.get(`/ensembles/${band.id}/page`));
  const getConcerts = async () => (await ok(follower.get('/feed/concerts'))).events;
  return { band, follower, getPage, getConcerts };
}

it('shows description, public events and open positions without an account', async () => {
  const { band, getPage } = await createFollowedBand();
  await ok(band.admin.put(`/ensembles/${band.id}/listing`, { description: 'Since 1901' }));
  await ok(band.admin.post(`/ensembles/${band.id}/positions`, { roleId: band.roleId('Tuba') }));
  await band.plan(CONCERT);

  expect(await getPage()).toMatchObject({
    name: 'Riverside Winds',
    description: 'Since 1901',
    followerCount: 1,
    events: [{ title: 'Spring gala', venue: 'School hall', timeZone: 'Europe/Paris' }],
    positions: [{ roleName: 'Tuba' }],
  });
});

it('shows news without identifying the organizer who wrote it', async () => {
  const { band } = await createFollowedBand();
  await createPost(band.admin, { authorId: band.id });
  const news = await ok(server.anonymous.get(`/ensembles/${band.id}/news`));

  expect(news.posts).toMatchObject([{ authorName: 'Riverside Winds', canManage: false }]);
  expect(JSON.stringify(news)).not.toMatch(new RegExp(`${band.admin.id}|${band.admin.name}`));
});

it('shows a cancellation without its reason or the event’s notes', async () => {
  const { band, getPage } = await createFollowedBand();
  const [event] = await band.plan({ ...CONCERT, notes: 'Door code 4711' });
  await band.cancel(event, { reason: 'Conductor ill' });
  const page = await getPage();

  expect(page.events).toMatchObject([{ state: 'cancelled' }]);
  expect(JSON.stringify(page)).not.toMatch(/Door code|Conductor ill/);
});

it('lists followed ensembles’ public concerts in the feed, but not their rehearsals', async () => {
  const { band, getConcerts } = await createFollowedBand();
  await band.plan(CONCERT);
  await band.plan({ type: 'rehearsal', isPublic: true });
  await (await createPublicBand(server)).plan(CONCERT);

  expect(await getConcerts()).toMatchObject([{ title: 'Spring gala', ensembleId: band.id }]);
});

it.each([
  ['a private event', true, false],
  ['a public event of a private project', false, true],
])('omits %s from the page and the feed', async (_, isProjectPublic, isEventPublic) => {
  const { band, getPage, getConcerts } = await createFollowedBand({
    dates: { isPublic: isProjectPublic },
  });
  await band.plan({ ...CONCERT, isPublic: isEventPublic });

  expect((await getPage()).events).toEqual([]);
  expect(await getConcerts()).toEqual([]);
});

it('omits an event that has ended', async () => {
  const { band, getPage, getConcerts } = await createFollowedBand();
  await band.plan(CONCERT);
  await server.advance(20 * DAY);

  expect((await getPage()).events).toEqual([]);
  expect(await getConcerts()).toEqual([]);
});

it('closes every open route of an ensemble that becomes private', async () => {
  const { band } = await createFollowedBand();
  const post = await createPost(band.admin, {
    authorId: band.id,
    pictureKey: await uploadPicture(band.admin),
  });
  await setEnsemblePublic(band, false);

  for (const path of [
    `/ensembles/${band.id}/page`,
    `/ensembles/${band.id}/news`,
    `/posts/${post.id}/thumbnail`,
  ])
    expect(await outcome(server.anonymous.get(path)), path).toBe('404 not_found');
});

it('hides an ensemble that becomes private from its followers', async () => {
  const { band, follower, getConcerts } = await createFollowedBand();
  await band.plan(CONCERT);
  await createPost(band.admin, { authorId: band.id });
  await setEnsemblePublic(band, false);

  expect(await getFeedBodies(follower)).toEqual([]);
  expect(await getConcerts()).toEqual([]);
  expect((await ok(follower.get('/me/follows'))).follows).toEqual([]);
});

it('refuses to follow a private ensemble', async () => {
  const band = await server.band();
  expect(await outcome((await server.person()).post(`/ensembles/${band.id}/follow`))).toBe(
    '404 not_found',
  );
});

it('serves no personal post through the open routes', async () => {
  const author = await server.person({ isPrivate: false });
  const post = await createPost(author, { pictureKey: await uploadPicture(author) });

  for (const path of [`/ensembles/${author.id}/news`, `/posts/${post.id}/thumbnail`])
    expect(await outcome(server.anonymous.get(path)), path).toBe('404 not_found');
});

describe('the link preview', () => {
  const indexHtml = readFileSync(new URL('../../../web/index.html', import.meta.url), 'utf8');

  it('has a public ensemble’s name and description, escaped', async () => {
    const band = await createPublicBand(server, { name: 'Brass "$&" <Co>', city: 'Lyon' });
    await ok(band.admin.put(`/ensembles/${band.id}/listing`, { description: 'Since\n1901' }));
    const html = await addLinkPreview(server.db, indexHtml, band.id);
    expect(html).toContain('"og:title" content="Brass &quot;$&amp;&quot; &lt;Co&gt;"');
    expect(html).toContain('"og:description" content="Lyon · Since 1901"');
  });

  it('is left out for a private ensemble', async () => {
    const band = await server.band();
    expect(await addLinkPreview(server.db, indexHtml, band.id)).toBe(indexHtml);
  });

  it('is left out for a malformed id', async () => {
    expect(await addLinkPreview(server.db, indexHtml, 'not-an-id')).toBe(indexHtml);
  });
});
