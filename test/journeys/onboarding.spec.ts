import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { engrave, firstPage, TITLE } from '../server/engraving.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { inDays, newAddress, PASSWORD } from './support/stage.ts';
import { startTapCounter } from './support/tap-counter.ts';

const MAX_TAP_COUNT = 30;
const ROLE_NAMES = ['Flute 1', 'Clarinet 2', 'Trumpet 1', 'Horn 2', 'Tuba'];

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const fillField = (page: Page, name: string, value: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(value);

async function chooseFile(page: Page, buttonName: string, file) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}

test('sign-up to 70 invitations, a term of rehearsals and filed parts takes at most 30 taps', async ({
  open,
  mailbox,
}) => {
  const secretaryAddress = newAddress('secretary');
  const players = Array.from({ length: 70 }, (_, index) => ({
    name: `Player ${index}`,
    email: newAddress(),
    role: ROLE_NAMES[index % ROLE_NAMES.length],
  }));
  const page = await open(null, '/', PHONE);
  const getTapCount = await startTapCounter(page);

  await test.step('sign up', async () => {
    await pressButton(page, 'Create an account');
    await fillField(page, 'Your name', 'Sue Secretary');
    await fillField(page, 'Email address', secretaryAddress);
    await fillField(page, 'Password', PASSWORD);
    await pressButton(page, 'Create account');
  });

  await test.step('create the band', async () => {
    await pressButton(page, 'Create an ensemble');
    await fillField(page, 'Name', 'Thornby Wind Band');
    await page.getByRole('radio', { name: 'Wind band' }).click();
    await pressButton(page, 'Create ensemble');
  });

  await test.step('create a project with weekly rehearsals', async () => {
    await pressButton(page, 'Add a project');
    await fillField(page, 'Theme', 'Spring term');
    await fillField(page, 'Last day', inDays(86));
    await pressButton(page, 'Create project');
    await pressButton(page, 'Add events');
    await fillField(page, 'Date', inDays(7));
    await fillField(page, 'Venue', 'School hall');
    await page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await pressButton(page, 'Create 12 events');
  });

  await test.step('confirm the address and add a piece that is not in the catalog', async () => {
    await page.getByRole('tab', { name: 'Program' }).click();
    await pressButton(page, 'Add piece');
    await page.getByRole('searchbox', { name: 'Title or composer' }).fill(TITLE);
    await pressButton(page, 'Submit a new piece');
    await fillField(page, 'Six-digit code', await mailbox.code(secretaryAddress));
    await pressButton(page, 'Confirm');
    // A worker's tests share one catalog, which refuses duplicates.
    await fillField(page, 'Composer', randomUUID());
    await pressButton(page, 'Submit and add');
    await pressButton(page, 'Done');
  });

  await test.step('file its parts from one PDF', async () => {
    const buffer = await engrave(ROLE_NAMES.map(roleName => firstPage(roleName)));
    await pressButton(page, new RegExp(TITLE));
    await pressButton(page, 'Upload parts');
    await chooseFile(page, 'Choose PDFs', {
      name: 'Parts.pdf',
      mimeType: 'application/pdf',
      buffer,
    });
    await pressButton(page, 'Publish 5 parts');
  });

  await test.step('import the member list', async () => {
    const rows = players.map(({ name, email, role }) => `${name},${email},${role}`);
    const buffer = Buffer.from(['Name,Email,Instrument', ...rows].join('\n'));
    await page.getByRole('link', { name: 'Home' }).click();
    await pressButton(page, 'Invite members');
    await pressButton(page, 'Import a list');
    await chooseFile(page, 'Choose a file', { name: 'band.csv', mimeType: 'text/csv', buffer });
    await pressButton(page, 'Send 70 invitations');
    await expect(page.getByText('70 invitations sent')).toBeVisible();
    await expect(page).toHaveURL('/app/home');
  });

  const tapCount = await getTapCount();
  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);

  await test.step('an invited player finds the rehearsals and their own part', async () => {
    const invitation = await mailbox.take(players[0].email, /\/invitation\//);
    const playerPage = await open(null, invitation.links[0], PHONE);
    await pressButton(playerPage, 'Create account and join');
    await expect(playerPage.getByText('School hall').first()).toBeVisible();
    await playerPage.getByRole('link', { name: 'Parts' }).click();
    await pressButton(playerPage, new RegExp(TITLE));
    await expect(playerPage.getByRole('button', { name: 'Open Flute 1' })).toBeVisible();
  });
});
