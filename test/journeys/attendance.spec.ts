import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { HOUR } from '@ripieno/contract/durations';
import { ok } from '../server/client.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { inDays } from './support/stage.ts';

const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name });

test('an organizer records a phoned no, and sees the role missing', async ({ stage, open }) => {
  const band = await stage.band();
  await band.join({ name: 'Hana Horn', role: 'Horn 1' });
  const event = await band.event();
  const page = await open(band.admin, `/app/projects/${event.projectId}?view=list`);

  await getButton(page, /^Horns/).click();
  await getButton(page, /^Hana Horn/).click();
  await page.getByRole('radio', { name: 'No' }).click();
  await getButton(page, 'Record answer').click();

  await expect(page.getByText('Horn 1 · Recorded by an organizer')).toBeVisible();
  await expect(page.getByRole('group', { name: '1 role with nobody coming' })).toContainText(
    'Horn 1',
  );
  await expect(getButton(page, /Rehearsal.*Nobody on Horn 1/)).toBeVisible();
});

test('a member declares an absence that replaces a yes, then withdraws it', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const player = await band.join({ role: 'Horn 1' });
  const event = await band.event();
  await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'yes' }));
  const getAnswer = async () => (await ok(player.get(`/events/${event.id}`))).answer;
  const page = await open(player, '/app/home', PHONE);

  await getButton(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Days away' }).click();
  await getButton(page, 'Add days away').click();
  await page.getByLabel('Away from').fill(inDays(5));
  await page.getByLabel('Away until').fill(inDays(9));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Rehearsal · Riverside Winds');
  expect(await getAnswer()).toBe('yes');

  await getButton(page, 'Change to No and save').click();
  await expect.poll(getAnswer).toBe('no');

  await getButton(page, /^Withdraw/).click();
  await getButton(page.getByRole('dialog'), 'Withdraw').click();
  await expect.poll(getAnswer).toBe('yes');
});

test('a roll call reaches the grid and its CSV', async ({ stage, open }) => {
  const band = await stage.band();
  await band.join({ name: 'Hana Horn', role: 'Horn 1' });
  const event = await band.event({ startsAt: new Date(Date.now() + HOUR).toISOString() });
  const page = await open(band.admin, `/app/projects/${event.projectId}?view=list`);

  await getButton(page, 'Roll call').click();
  const presences = page.getByRole('radiogroup', { name: 'Hana Horn' });
  await expect(presences.getByRole('radio', { name: 'Absent' })).toBeChecked();
  await presences.getByRole('radio', { name: 'Came late' }).click();
  await getButton(page, 'Save roll call').click();

  await getButton(page, 'Attendance').click();
  await expect(page.getByRole('group', { name: 'Hana Horn' })).toContainText('Came 100%');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Download/).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Hana Horn,Horns,Horn 1,100,,Came late',
  );
});

test('an outdated event edit is refused, and saving again keeps both edits', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const event = await band.event();
  const path = `/events/${event.id}`;
  const page = await open(band.admin, `/app${path}/edit`, PHONE);
  await page.getByLabel('Notes (optional)').fill('Bring a pencil');
  await ok(band.admin.put(path, { ...event, venue: 'Town hall' }));

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Where: Town hall');
  await getButton(page, 'Check the form').click();
  await expect(page.getByLabel('Venue')).toHaveValue('Town hall');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => ok(band.admin.get(path)))
    .toMatchObject({ venue: 'Town hall', notes: 'Bring a pencil' });
});
