import type { Page } from '@playwright/test';
import { ok } from '../server/client.ts';
import { tinyPng } from '../server/files.ts';
import { expect, PHONE, test } from './support/fixtures.ts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function choose(page: Page, field: RegExp, option: string) {
  await button(page, field).click();
  await page.getByRole('dialog').last().getByLabel('Search', { exact: true }).fill(option);
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('a musician fills in a profile and offers to play, and their exact place never leaves the browser', async ({
  stage,
  open,
  site,
}) => {
  const hornist = await stage.person({ name: 'Hanne Horn' });
  const oboist = await stage.person({ name: 'Odile Oboe' });
  const lyon = { city: 'Lyon', lat: 45.75, lng: 4.85 };
  await ok(oboist.patch('/me/profile', lyon));
  await ok(oboist.post('/announcements', { instrument: 'oboe', kind: 'join' }));

  const geolocation = { latitude: 45.7640437, longitude: 4.8356591 };
  const page = await open(hornist, '/app/home', {
    ...PHONE,
    geolocation,
    permissions: ['geolocation'],
  });
  const sent: string[] = [];
  page.on('request', request =>
    sent.push(`${request.url().replace('blob:', '')} ${request.postData()}`),
  );
  await page.getByText('Network', { exact: true }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Edit profile').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a picture').click();
  await (
    await chooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await tinyPng() });
  await page.getByLabel('City', { exact: true }).fill('Lyon');
  await button(page, 'Use my location').click();
  await button(page, 'Add an instrument or voice').click();
  await choose(page, /^Instrument\/voice:/, 'Horn');
  await page.getByLabel('Years of practice').fill('12');
  await button(page, 'Add education').click();
  await page.getByLabel('School, course or teacher').fill('Conservatoire');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a year such as 2019.')).toBeVisible();
  await page.getByLabel('From year').fill('2015');
  await button(page, 'Save').click();
  await expect(page.getByText('Since 2015')).toBeVisible();
  expect((await ok(hornist.get('/me/profile'))).photo).toMatchObject({ name: 'me.png' });

  await button(page, 'New announcement').first().click();
  await button(page, 'Publish').click();
  await expect(page.getByText(/^Shown until/)).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('Vienne')).toBeVisible();
  await expect(button(page, '2 announcements')).toBeVisible();
  expect(
    sent.filter(request => !request.startsWith(site.url) || /45\.76|4\.83/.test(request)),
  ).toEqual([]);

  // Her browser gives no location, so her map opens on her city.
  const other = await open(oboist, '/app/network?tab=map', PHONE);
  await button(other, '2 announcements').click();
  await expect(button(other, /^Odile Oboe/)).toBeVisible();
  await button(other, /^Hanne Horn/).click();
  await button(other, 'Profile').click();
  await expect(other.getByText('This profile is private.')).toBeVisible();
  await expect(other.getByText('Conservatoire')).toHaveCount(0);
});

test('an admin places the ensemble and opens a position, to which a stranger applies', async ({
  stage,
  open,
}) => {
  const band = await stage.band({ name: 'Harbour Winds' });
  const stranger = await stage.person({ name: 'Tom Tuba' });
  await ok(band.admin.patch(`/ensembles/${band.id}`, { isPublic: true }));
  for (const person of [band.admin, stranger])
    await ok(person.patch('/me/profile', { lat: 53.55, lng: 10 }));

  const admin = await open(band.admin, '/app/settings');
  await button(admin, /^Open positions/).click();
  await button(admin, 'Add a position').first().click();
  await choose(admin, /^Role:/, 'Tuba');
  await button(admin, 'Open the position').click();
  await expect(admin.getByText('Open for applications')).toBeVisible();
  await button(admin, 'Place it').click();
  await admin.getByRole('group', { name: 'Where you rehearse' }).click();
  await button(admin, 'Save').click();
  await expect(admin.getByText('The pin and description are saved.')).toBeVisible();

  const page = await open(stranger, '/app/network?tab=map');
  await choose(page, /^Instrument\/voice:/, 'Tuba');
  await button(page, 'Harbour Winds · 1 open position').click();
  await button(page, 'Apply for Tuba').click();
  await button(page, 'Send request').click();
  await expect(page.getByText('Your request has been sent')).toBeVisible();
  expect((await ok(band.admin.get(`/ensembles/${band.id}/requests`))).requests).toMatchObject([
    { name: 'Tom Tuba', roleId: band.roleId('Tuba') },
  ]);
});
