import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { ok } from '../server/client.ts';
import { tinyPdf, upload } from '../server/files.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { newAddress, PASSWORD } from './support/stage.ts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const text = (page: Page, words: string) => page.getByText(words).filter({ visible: true });

test('a player joins without a password, and a mailed part signs them in by code', async ({
  open,
  stage,
  mailbox,
}) => {
  const [band, email, newEmail] = [await stage.band(), newAddress(), newAddress()];
  const { projectId } = await band.event();
  const roleId = band.roleId('Horn 1');
  await band.admin.post(`/ensembles/${band.id}/invitations`, {
    email,
    name: 'Ines Invited',
    roleId,
  });
  const first = await open(null, (await mailbox.take(email)).links[0], PHONE);
  await button(first, 'Create account and join').click();
  await expect(button(first, 'Yes')).toBeVisible();

  const piece = await ok(
    band.admin.post(`/ensembles/${band.id}/submissions`, {
      title: 'Harbour March',
      composer: email,
    }),
  );
  await ok(band.admin.post(`/projects/${projectId}/program`, { pieceId: piece.id }));
  const { fileKey } = await upload(band.admin, 'Horn 1.pdf', tinyPdf());
  await ok(band.admin.post(`/pieces/${piece.id}/parts`, { fileKey, roleIds: [roleId] }));
  const [partLink] = (await mailbox.take(email, /Harbour March/)).links;
  const page = await open(null, partLink, PHONE);
  await field(page, 'Email address').fill(email);
  await button(page, 'Email me a code instead').click();
  await field(page, 'Six-digit code').fill(await mailbox.code(email));
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(partLink);
  await expect(page.locator('canvas').first()).toBeVisible();

  await page.goto('/app/account');
  await button(page, /^Set a password/).click();
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Set the password').click();
  await button(page, 'Change email address').click();
  await field(page, 'New email address').fill(newEmail);
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Email me a code').click();
  await field(page, 'Six-digit code').fill(await mailbox.code(newEmail));
  await button(page, 'Confirm').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data).toMatchObject({
    account: { email: newEmail },
    memberships: [{ ensemble: band.name }],
  });
});

test('a last admin hands over, suspends, returns and deletes the account', async ({
  open,
  stage,
}) => {
  const band = await stage.band();
  const heir = await band.join({ name: 'Hana Heir' });
  const page = await open(band.admin, '/app/account', PHONE);
  await button(page, 'Suspend account').click();
  await button(page, 'Suspend my account').click();
  await expect(text(page, 'Choose one of the options.')).toBeVisible();
  await button(page, /^Next admin of/).click();
  await page.getByRole('radio', { name: 'Hana Heir' }).click();
  await button(page, 'Suspend my account').click();
  await button(page, 'Reactivate').click();
  await expect(page).toHaveURL('/app/home');
  expect((await heir.get(`/ensembles/${band.id}`)).body.permission).toBe('admin');

  await band.admin.post('/me/suspend');
  await button(page, 'Delete').click();
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Type the words exactly as shown.')).toBeVisible();
  await field(page, 'To confirm').fill('Delete my account ');
  await button(page, 'Delete for good').click();
  await expect(text(page, 'This account has been deleted.')).toBeVisible();
  expect((await band.admin.get('/me')).body.code).toBe('account_deleted');
});

test('a notice shows in the browser and under the bell, and its mail can be stopped', async ({
  open,
  stage,
  mailbox,
}) => {
  const band = await stage.band();
  const player = await band.join();
  const event = await band.event();
  const page = await open(player, '/app/home', { ...PHONE, reusePage: false });
  // Headless Chromium has nowhere to show a notification.
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'default';
      static shown = [];
      static requestPermission = async () => (Notification.permission = 'granted');
      constructor(title: string) {
        if (Notification.permission === 'granted')
          Notification.shown.push(Object.assign(this, { title }));
      }
      close() {}
    };
  });
  await page.reload();
  await button(page, 'Notifications').click();
  await button(page, 'Allow notifications').click();
  await page.goBack();

  await band.admin.post(`/events/${event.id}/ask`);
  await expect(button(page, 'Notifications, 1 new')).toBeVisible();
  await page.waitForFunction(() => Notification.shown[0]?.title.startsWith('Are you coming?'));
  await page.evaluate(() => Notification.shown[0].onclick());
  await expect(page).toHaveURL(`/app/events/${event.id}`);
  await page.goBack();
  await button(page, 'Notifications').click();
  await button(page, /^Are you coming/).click();
  await expect(page).toHaveURL(`/app/events/${event.id}`);

  await page.goto((await mailbox.take(player.email, /Are you coming/)).links.at(-1));
  await button(page, /^Stop emails about attendance/).click();
  await page.getByRole('link', { name: 'All notification settings' }).click();
  const byEmail = page.getByRole('switch', { name: 'Attendance: Email' });
  await expect(byEmail).not.toBeChecked();
  await byEmail.click();
  await expect
    .poll(async () => (await player.get('/me/notification-settings')).body.prefs)
    .toContainEqual({ category: 'attendance', push: true, email: true });
});
