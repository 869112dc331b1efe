import { ok } from '../server/client.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { newAddress, PASSWORD } from './support/stage.ts';
import { startTapCounter } from './support/tap-counter.ts';

const button = (within, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const choose = (page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('a secretary moves 70 players in with their roles, in five taps on a phone', async ({
  stage,
  open,
  mailbox,
}) => {
  const band = await stage.band();
  const spellings = {
    '2nd clarinet': 'Clarinet 2',
    'Klarinette II': 'Clarinet 2',
    'Flûte 1': 'Flute 1',
    tuba: 'Tuba',
  };
  const players = Array.from({ length: 70 }, (_, n) => ({
    name: `Zoë Player ${n}`,
    email: newAddress(),
    role: Object.keys(spellings)[n % 4],
  }));
  const csv = [
    'Members;;',
    'Name;E-mail;Instrument',
    ...players.map(player => Object.values(player).join(';')),
  ].join('\r\n');
  const page = await open(band.admin, '/app/home', PHONE);
  const getTapCount = await startTapCounter(page);

  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Members' }).click();
  await button(page, 'Import a list').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name: 'band.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await button(page, 'Send 70 invitations').click();

  await expect(page.getByText('1 member · 70 invited')).toBeVisible();
  expect(await getTapCount()).toBe(5);
  const { invitations } = await ok(band.admin.get(`/ensembles/${band.id}/invitations`));
  for (const { role, ...player } of players)
    expect(invitations).toContainEqual(
      expect.objectContaining({ ...player, roleId: band.roleId(spellings[role]) }),
    );
  await mailbox.take(players[0].email, /Clarinet 2/);

  await test.step('a second import sends only what is new, after corrections', async () => {
    const [ann, bob] = [newAddress(), newAddress()];
    await button(page, 'More for members').click();
    await page.getByRole('menuitem', { name: 'Import a list' }).click();
    await page
      .getByLabel('Or paste it here')
      .fill(`${csv}\nAnn;${ann};Flute\nBob;bob at home;flute`);
    await button(page, 'Read pasted list').click();
    await button(page, /Row 74 · Not a valid email address/).click();
    await page.getByRole('dialog').getByLabel('Email address').fill(bob);
    await button(page, 'Keep').click();
    await button(page, /“flute” \(2 rows\)/).click();
    await choose(page, 'Flute 2');
    await button(page, 'Send 2 invitations').click();
    await expect(page.getByText('1 member · 72 invited')).toBeVisible();
    await mailbox.take(bob, /Flute 2/);
    expect(mailbox.to(players[0].email)).toHaveLength(1);
  });

  await test.step('a pending invitation gets another role', async () => {
    await page.getByPlaceholder('Name or role').fill('Bob');
    await button(page, /^Bob/).click();
    await button(page, 'Edit').click();
    await button(page, /^Role/).click();
    await choose(page, 'Piccolo');
    await button(page, 'Save').click();
    await expect(button(page, /^Bob.*Piccolo/)).toBeVisible();
  });
});

test('a newcomer follows the join link through sign-up, and is approved', async ({
  stage,
  open,
  mailbox,
}) => {
  const band = await stage.band();
  const admin = await open(band.admin, `/app/ensembles/${band.id}/join-link`);
  await button(admin, 'Create a link').click();
  const link = await admin.getByText(/\/app\/join\//).innerText();
  await admin.goto('/app/home');

  const email = newAddress();
  const newcomer = await open(null, link, PHONE);
  await newcomer.getByLabel('Your name').fill('Nina Newcomer');
  await newcomer.getByRole('textbox', { name: 'Email address' }).fill(email);
  await newcomer.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await button(newcomer, 'Create account and continue').click();
  await expect(newcomer.getByLabel('Six-digit code')).toBeVisible();
  await newcomer.reload();
  await newcomer.getByLabel('Six-digit code').fill(await mailbox.code(email));
  await button(newcomer, 'Confirm').click();
  await button(newcomer, /^Which role would you like/).click();
  await choose(newcomer, 'Flute 2');
  await newcomer.getByLabel(/^Note to the admins/).fill('I sat in last week.');
  await button(newcomer, 'Send request').click();
  await button(newcomer, 'Done').click();
  await expect(newcomer.getByText('is waiting for an answer')).toBeVisible();

  await button(admin, /1 request to join/).click();
  await expect(admin.getByText('I sat in last week.')).toBeVisible();
  await button(admin, 'Approve Nina Newcomer').click();
  await expect(admin.getByText('No requests are waiting')).toBeVisible();
  await expect(newcomer.getByText('is waiting for an answer')).toBeHidden();
  await expect(button(newcomer, /Switch ensemble/)).toBeVisible();
});

test('an admin edits a member and the line-up, stays admin, and deletes the ensemble', async ({
  stage,
  open,
  consoleWatch,
}) => {
  consoleWatch.allow(/40[49]/);
  const band = await stage.band();
  await band.join({ name: 'Pia Piper', role: 'Piccolo' });
  const page = await open(band.admin, '/app/settings');
  await button(page, /Sections and roles/).click();
  await button(page, /^Flutes/).click();
  await button(page, 'Edit Piccolo').click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await expect(page.getByRole('dialog').getByText('1 member')).toBeVisible();
  await button(page, /^Move to/).click();
  await choose(page, 'Flute 2');
  await button(page, 'Move and delete').click();

  await page.getByRole('link', { name: 'Members' }).click();
  await button(page, /^Pia Piper/).click();
  await button(page, 'Edit').click();
  await page.getByLabel(/^Board position/).fill('Treasurer');
  await button(page, 'Save').click();
  await button(page, /Flute 2 · Treasurer/).click();

  await button(page, /^Ada Admin/).click();
  await button(page, 'Edit').click();
  await choose(page, 'Member');
  await button(page, 'Save').click();
  await expect(page.getByText('An ensemble needs at least one admin.')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();

  await page.getByRole('link', { name: 'Settings' }).click();
  await button(page, 'Delete ensemble').click();
  await button(page, 'Delete for everyone').click();
  await expect(page.getByLabel(/^Type/)).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel(/^Type/).fill('Delete Riverside Winds');
  await button(page, 'Delete for everyone').click();
  await expect(page.getByText('Riverside Winds has been deleted.')).toBeVisible();
  await expect(button(page, 'Create an ensemble')).toBeVisible();
});
