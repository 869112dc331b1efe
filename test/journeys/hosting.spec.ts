import { expect, PHONE, test } from './support/fixtures.ts';

test('the bare address leads a visitor to Sign in', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveURL(/\/app\//);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test("a screen's address opens that screen, also after a reload", async ({ stage, open }) => {
  const band = await stage.band();
  const player = await band.join({ role: 'Horn 2' });
  const event = await band.event({ venue: 'Old fire station' });

  const page = await open(player, `/app/events/${event.id}`, PHONE);
  const venue = page.getByText('Old fire station').filter({ visible: true }).first();
  await expect(venue).toBeVisible();
  await page.reload();
  await expect(venue).toBeVisible();
  await expect(page).toHaveURL(`/app/events/${event.id}`);
});
