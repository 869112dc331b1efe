import type { Page } from '@playwright/test';
import { expect, PHONE, test } from './support/fixtures.ts';
import type { Mailbox } from './support/mailbox.ts';
import { newAddress, PASSWORD } from './support/stage.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
const switcher = (page: Page, name: string) => button(page, `Switch ensemble: ${name}`).first();

async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email address').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function signUp(page: Page, email: string) {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Noa Newcomer');
  await field(page, 'Email address').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function enterCode(page: Page, code: string) {
  await field(page, 'Six-digit code').fill(code);
  await button(page, 'Confirm').click();
}

/** Invites an address as Horn 1, and returns the link in its mail. */
async function invite(band, mailbox: Mailbox, email: string) {
  const terms = { email, name: 'Ines Invited', roleId: band.roleId('Horn 1') };
  await band.admin.post(`/ensembles/${band.id}/invitations`, terms);
  const mail = await mailbox.take(email, /\/invitation\//);
  return mail.links.find(link => link.includes('/invitation/'));
}

test('a newcomer signs up, confirms, reloads and signs out', async ({ page, mailbox }) => {
  const email = newAddress();
  await signUp(page, email);
  await button(page, 'Enter the code').click();
  await mailbox.code(email);
  await button(page, 'Send a new code').click();
  await enterCode(page, '123');
  await expect(text(page, 'Enter the six digits from the email.')).toBeVisible();
  await enterCode(page, await mailbox.code(email));
  await expect(page).toHaveURL('/app/home');
  await expect(button(page, 'Enter the code')).toBeHidden();

  await page.getByRole('link', { name: 'Account' }).click();
  await expect(page).toHaveURL('/app/account');
  await page.reload();
  await expect(text(page, email)).toBeVisible();
  const [cookie] = await page.context().cookies();
  const readable = await page.evaluate(() => JSON.stringify([document.cookie, localStorage]));
  expect(readable).not.toContain(cookie.value);
  expect(readable).not.toContain('accessToken');

  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.goto('/app/account');
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a new admin is asked for the code on the way to the first invitation', async ({
  page,
  mailbox,
}) => {
  const [email, player] = [newAddress('admin'), newAddress()];
  await signUp(page, email);
  await button(page, 'Create an ensemble').click();
  await field(page, 'Name').fill('Harbour Voices');
  await page.getByRole('radio', { name: 'Choir' }).click();
  await page.getByRole('button', { name: 'Time zone: Paris' }).click();
  await page.getByPlaceholder('Search').fill('montreal');
  await page.getByRole('radio', { name: 'Toronto' }).click();
  await button(page, 'Create ensemble').click();
  await expect(page).toHaveURL('/app/home');
  await expect(switcher(page, 'Harbour Voices')).toBeVisible();

  await page.getByRole('link', { name: 'Members' }).click();
  await expect(heading(page, 'You are the only member so far')).toBeVisible();
  await button(page, 'Invite a member').click();
  await enterCode(page, await mailbox.code(email));
  await field(page, 'Email address').fill(player);
  await button(page, 'Role: No role yet').click();
  await page.getByRole('radio', { name: 'Alto 1' }).click();
  await button(page, 'Send invitation').click();
  expect((await mailbox.take(player)).text).toContain('Alto 1');
  await expect(field(page, 'Email address')).toBeEmpty();
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: player })).toContainText('Alto 1');
});

test('a forgotten password is reset by code, which ends the other sign-ins', async ({
  page,
  open,
  stage,
  mailbox,
}) => {
  const player = await stage.person();
  const elsewhere = await open(player);
  await expect(button(elsewhere, 'Create an ensemble')).toBeVisible();

  await page.goto('/');
  await signIn(page, player.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Email me a code').click();
  await field(page, 'Six-digit code').fill(await mailbox.code(player.email));
  await field(page, 'New password').fill(`new ${PASSWORD}`);
  await button(page, 'Set the password').click();
  await expect(page).toHaveURL('/app/home');
  await expect(heading(elsewhere, 'Sign in')).toBeVisible();
});

test('the next user of a browser sees nothing of the one before', async ({ open, stage }) => {
  const [band, next] = [await stage.band(), await stage.person()];
  const page = await open(band.admin);
  await expect(switcher(page, band.name)).toBeVisible();
  await page.getByRole('link', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await signIn(page, next.email);
  await expect(button(page, 'Create an ensemble')).toBeVisible();
  await expect(page.getByText(band.name)).toHaveCount(0);
});

test.describe('an invitation', () => {
  test.use(PHONE);

  test('signs a newcomer up through its link, once', async ({ page, stage, mailbox }) => {
    const [band, email] = [await stage.band(), newAddress()];
    const link = await invite(band, mailbox, email);
    await page.goto(link);
    await expect(text(page, 'Ada Admin invites you to join as Horn 1.')).toBeVisible();
    await expect(field(page, 'Email address')).toHaveValue(email);
    await field(page, 'Password (optional)').fill(PASSWORD);
    await button(page, 'Create account and join').click();
    await expect(switcher(page, band.name)).toBeVisible();
    await expect(button(page, 'Enter the code')).toBeHidden();

    await page.goto(link);
    await expect(heading(page, 'This invitation is no longer open')).toBeVisible();
  });

  test('opens nothing to a sign-up without the link until the code is typed', async ({
    page,
    stage,
    mailbox,
  }) => {
    const [band, email] = [await stage.band(), newAddress()];
    await invite(band, mailbox, email);
    await signUp(page, email.toUpperCase());
    await expect(heading(page, 'Confirm your address')).toBeVisible();
    await page.goto('/app/members');
    await expect(heading(page, 'Confirm your address')).toBeVisible();
    await enterCode(page, await mailbox.code(email));
    await expect(page.getByRole('button', { name: 'Noa Newcomer' })).toContainText('Horn 1');
  });

  test('is accepted or declined on Home by someone with an account', async ({
    page,
    stage,
    mailbox,
  }) => {
    const [winds, brass] = [await stage.band(), await stage.band({ name: 'Valley Brass' })];
    const parent = await stage.person({ kind: 'audience' });
    await invite(winds, mailbox, parent.email);
    await invite(brass, mailbox, parent.email);
    await page.goto('/');
    await signIn(page, parent.email);

    await button(page, 'Decline the invitation to Valley Brass').click();
    await button(page, 'Decline').click();
    await expect(page.getByText('Valley Brass')).toHaveCount(0);
    await button(page, `Accept the invitation to ${winds.name}`).click();
    await button(page, 'Switch and join').click();
    await expect(switcher(page, winds.name)).toBeVisible();
  });

  test('leads from another account to the invited one', async ({ open, stage, mailbox }) => {
    const band = await stage.band();
    const [invited, other] = [await stage.person(), await stage.person()];
    const page = await open(other, await invite(band, mailbox, invited.email), PHONE);
    await expect(text(page, `you are signed in as ${other.email}`)).toBeVisible();
    await button(page, 'Sign out and continue').click();
    await expect(field(page, 'Email address')).toHaveValue(invited.email);
    await signIn(page, invited.email);
    await button(page, `Accept the invitation to ${band.name}`).click();
    await expect(switcher(page, band.name)).toBeVisible();
  });
});
