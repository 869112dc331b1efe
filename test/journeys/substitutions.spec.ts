import type { Page } from '@playwright/test';
import { ok } from '../server/client.ts';
import { tinyPdf, upload } from '../server/files.ts';
import { announce } from '../server/places.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { startTapCounter } from './support/tap-counter.ts';

const OSLO = { lat: 59.9, lng: 10.75 };
const SKI = { lat: 59.7, lng: 10.85 };

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** A band in Oslo with a concert and its Horn 3 part, and a horn player nearby who is not a member. */
async function createFixture(stage) {
  const band = await stage.band({ city: 'Oslo' });
  const { admin } = band;
  await ok(admin.put(`/ensembles/${band.id}/listing`, { description: '', ...OSLO }));
  const event = await band.event({ type: 'concert', title: 'Spring gala' });
  const piece = await ok(
    admin.post(`/ensembles/${band.id}/submissions`, { title: 'March', composer: 'Anon' }),
  );
  await ok(admin.post(`/projects/${event.projectId}/program`, { pieceId: piece.id }));
  const { fileKey } = await upload(admin, 'Horn 3.pdf', tinyPdf(['Horn 3']));
  await ok(
    admin.post(`/pieces/${piece.id}/parts`, {
      fileKey,
      roleIds: [band.roleId('Horn 3')],
      label: '',
    }),
  );

  const stranger = await stage.person({ name: 'Olive Outsider' });
  const announcement = await announce(stranger, { ...SKI, city: 'Ski' });
  return { band, event, stranger, announcement };
}

let fixture;

test.beforeEach(async ({ stage }) => {
  fixture = await createFixture(stage);
});

// A worker's tests share one database, and so one map.
test.afterEach(() => ok(fixture.stranger.delete(`/announcements/${fixture.announcement.id}`)));

test('a horn player’s no leads to a stranger holding the part in 4 and 2 taps', async ({
  open,
}) => {
  const { band, stranger } = fixture;
  const hornPage = await open(await band.join({ role: 'Horn 3' }), '/app/home', PHONE);
  await Promise.all([
    hornPage.waitForResponse(/\/rsvp$/),
    hornPage.getByText('No', { exact: true }).click(),
  ]);

  const adminPage = await open(band.admin, '/app/home', PHONE);
  const strangerPage = await open(stranger, '/app/home', PHONE);
  const getAdminTapCount = await startTapCounter(adminPage);
  const getStrangerTapCount = await startTapCounter(strangerPage);

  await adminPage.getByText('Spring gala').click();
  await adminPage.getByRole('tab', { name: 'List' }).click();
  await pressButton(adminPage, 'Find a player for Horn 3');
  await expect(
    adminPage.getByRole('checkbox', { name: /Olive Outsider.*Ski · 23 km/ }),
  ).toBeChecked();
  await pressButton(adminPage, 'Ask 1 person');
  await expect(adminPage.getByRole('status').getByText('Waiting for 1 answer')).toBeVisible();

  await expect(strangerPage.getByText('Riverside Winds · Oslo')).toBeVisible();
  await pressButton(strangerPage, 'I can come');
  await pressButton(strangerPage, 'March · Horn 3');

  await expect(
    strangerPage.getByRole('img', { name: 'Page 1 of 1' }).locator('canvas'),
  ).toBeVisible();
  await expect(
    adminPage.getByRole('status').getByText('Olive Outsider is standing in'),
  ).toBeVisible();
  expect(await getAdminTapCount()).toBe(4);
  expect(await getStrangerTapCount()).toBe(2);
});

test('an admin approves an organizer’s request, and the stranger accepts from the email', async ({
  open,
  mailbox,
  page,
}) => {
  const { band, event, stranger } = fixture;
  const organizer = await band.join({ permission: 'organizer' });
  await ok(
    organizer.post('/substitutions', {
      roleId: band.roleId('Horn 3'),
      eventIds: [event.id],
      userIds: [stranger.id],
    }),
  );

  const adminPage = await open(band.admin, '/app/home');
  await pressButton(adminPage, /Needs an admin’s approval/);
  await pressButton(adminPage, 'Approve');

  const mail = await mailbox.take(stranger.email, /Can you stand in as Horn 3/);
  await page.goto(mail.text.match(/http\S+\/substitute\/\S+/)[0]);
  await pressButton(page, 'Confirm: I can come');

  await expect(page.getByRole('heading', { name: 'The place is yours' })).toBeVisible();
  await expect(adminPage.getByText('Olive Outsider is standing in')).toBeVisible();
});
