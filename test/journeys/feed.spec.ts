import type { Page } from '@playwright/test';
import { inDatabase } from '../../dev/support/postgres.ts';
import { ok } from '../server/client.ts';
import { tinyPng } from '../server/files.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { newAddress, PASSWORD } from './support/stage.ts';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const getText = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

test('an organizer’s post reaches a parent who follows from the public page', async ({
  stage,
  open,
  site,
}) => {
  const band = await stage.band({ name: 'Meadow Winds' });
  await ok(band.admin.patch(`/ensembles/${band.id}`, { isPublic: true }));

  const adminPage = await open(band.admin, '/app/network');
  await getButton(adminPage, 'New post').click();
  await adminPage.getByRole('radio', { name: 'Meadow Winds' }).click();
  await adminPage.getByLabel('What is new?').fill('Tickets are on sale');
  const fileChooser = adminPage.waitForEvent('filechooser');
  await getButton(adminPage, 'Choose a picture').click();
  await (
    await fileChooser
  ).setFiles({ name: 'poster.png', mimeType: 'image/png', buffer: await tinyPng() });
  await expect(adminPage.getByRole('img', { name: 'Picture' })).toBeVisible();
  await expect(adminPage.getByRole('img', { name: 'Picture' }).locator('img')).toBeAttached();
  await getButton(adminPage, 'Publish').click();
  await expect(adminPage.getByRole('article')).toContainText('Tickets are on sale');

  const page = await open(null, '/health', PHONE);
  const requestedOrigins = new Set<string>();
  page.on('request', request => requestedOrigins.add(new URL(request.url()).origin));
  const thumbnailResponse = page.waitForResponse(/thumbnail$/);
  await page.goto(`/app/ensembles/${band.id}/page`);
  await expect(page.getByRole('article')).toContainText('Tickets are on sale');
  expect((await thumbnailResponse).status()).toBe(200);

  await getButton(page, 'Follow').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Pat Parent');
  await page.getByRole('textbox', { name: 'Email address' }).fill(newAddress());
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('radio', { name: 'Audience' }).click();
  await getButton(page, 'Create account and follow').click();
  await expect(getButton(page, 'Following')).toBeVisible();

  const tabs = page.getByRole('navigation').getByRole('link');
  await expect(tabs).toContainText(['Feed', 'Map', 'Account']);
  await tabs.first().click();
  await expect(page).toHaveURL(/\/app\/feed$/);
  await expect(page.getByRole('article')).toContainText('Tickets are on sale');
  expect([...requestedOrigins]).toEqual([new URL(site.url).origin]);
});

test('a private profile’s posts reach a follower after approval', async ({ stage, open }) => {
  const [owner, follower] = [await stage.person(), await stage.person({ name: 'Fay Follower' })];
  await ok(owner.post('/posts', { body: 'Quartet on Sunday?' }));

  const page = await open(follower, `/app/people/${owner.id}`, PHONE);
  await getButton(page, 'Ask to follow').click();
  await expect(getButton(page, 'Requested')).toBeVisible();

  const ownerPage = await open(owner, '/app/network', PHONE);
  await getButton(ownerPage, /^Follow requests/).click();
  await getButton(ownerPage, 'Approve').click();
  await expect(getText(ownerPage, 'No requests are waiting')).toBeVisible();

  await page.goto('/app/network');
  await getButton(page, 'Applause: 0').click();
  await getButton(page, 'Write a comment').click();
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Count me in');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('listitem')).toContainText('Count me in');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Applause: 1')).toBeVisible();
  await expect(getButton(page, '1 comment')).toBeVisible();
});

test('a reported post is removed by a moderator, and its blocked author can be unblocked', async ({
  stage,
  open,
  site,
}) => {
  const spammer = await stage.person({ name: 'Sid Spammer', isPrivate: false });
  const [reporter, moderator] = [await stage.person(), await stage.person()];
  const post = await ok(spammer.post('/posts', { body: 'Cheap reeds' }));
  await inDatabase(site.database, client =>
    client.query('UPDATE users SET is_moderator = true WHERE id = $1', [moderator.id]),
  );

  const page = await open(reporter, '/app/following', PHONE);
  await page.getByRole('searchbox').fill('sid spam');
  await getButton(page, 'Follow').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Actions for the post by Sid Spammer').click();
  await page.getByRole('menuitem', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await getButton(page, 'Send report').click();
  await getButton(page, 'Actions for the post by Sid Spammer').click();
  await page.getByRole('menuitem', { name: 'Block Sid Spammer' }).click();
  await getButton(page, 'Block').click();
  await expect(getText(page, 'No news yet')).toBeVisible();
  await page.goto('/app/blocked');
  await getButton(page, 'Unblock Sid Spammer').click();
  await expect(getText(page, 'You have blocked nobody')).toBeVisible();

  const moderatorPage = await open(moderator, '/app/moderation?tab=reports');
  await expect(getText(moderatorPage, 'Cheap reeds')).toBeVisible();
  await getButton(moderatorPage, 'Remove content').click();
  await getButton(moderatorPage, 'Remove').click();
  await expect(getText(moderatorPage, 'No open reports')).toBeVisible();
  expect((await spammer.get(`/posts/${post.id}`)).status).toBe(404);
});
