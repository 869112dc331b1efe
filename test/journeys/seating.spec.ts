import type { Locator, Page } from '@playwright/test';
import { emptySeats } from '@ripieno/contract/seating/edits';
import { middleOf, touchDrag } from '../../dev/support/touch-drag.ts';
import { ok } from '../server/client.ts';
import { expect, PHONE, test } from './support/fixtures.ts';

const seat = (page: Page, name: RegExp) =>
  page.getByRole('group', { name: 'Seating chart' }).getByRole('button', { name });
const tray = (page: Page) => page.getByRole('group', { name: 'Members without a seat' });
const button = (within: Page | Locator, name: string) => within.getByRole('button', { name });

async function mouseDrag(page: Page, from: Locator, to: Locator) {
  const { x, y } = await middleOf(to);
  await from.hover();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();
}

async function trio(stage) {
  const band = await stage.band();
  const [hana] = await Promise.all([
    band.join({ name: 'Hana Horn', role: 'Horn 1' }),
    band.join({ name: 'Finn Flute', role: 'Flute 1' }),
  ]);
  return { band, hana, event: await band.event() };
}

test('an organizer seats the band by mouse and keyboard, and watches an answer arrive', async ({
  stage,
  open,
}) => {
  const { band, hana, event } = await trio(stage);
  const page = await open(band.admin, `/app/events/${event.id}?view=seating`);
  await button(page, 'Make a plan').click();
  await button(page, 'Use this plan').click();
  await expect(page.getByText('3 without a seat')).toBeVisible();

  await mouseDrag(page, button(tray(page), 'Hana Horn'), seat(page, /Row 3/));
  await expect(seat(page, /Hana Horn.*Row 3/)).toBeVisible();
  await button(page, 'Auto-fill').click();
  await expect(seat(page, /Finn Flute.*Row 1/)).toBeVisible();

  await mouseDrag(page, seat(page, /Hana Horn.*Row 3/), seat(page, /Finn Flute/));
  await expect(seat(page, /Finn Flute.*Row 3/)).toHaveAttribute('aria-pressed', 'false');
  await mouseDrag(page, seat(page, /Finn Flute/), tray(page));
  await expect(button(tray(page), 'Finn Flute')).toBeVisible();
  await button(page, 'Undo').click();

  await seat(page, /Hana Horn.*Row 1/).press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(seat(page, /Hana Horn.*Row 2/)).toBeVisible();
  await expect(page.getByText('3 seats · Saved')).toBeVisible();

  await button(page, 'Back').click();
  const disc = (name: RegExp) => seat(page, name).locator('> div').first();
  await expect(disc(/Hana Horn.*Pending.*Row 2/)).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await ok(hana.post(`/events/${event.id}/rsvp`, { answer: 'yes' }));
  await expect(disc(/Hana Horn.*Yes/)).toHaveCSS('background-color', 'rgb(88, 179, 104)');
});

test('a finger drags players, zooms and pans, and the player is told their seat', async ({
  stage,
  open,
}) => {
  const { band, hana, event } = await trio(stage);
  const path = `/projects/${event.projectId}/seating`;
  const plan = await ok(band.admin.post(path, { layout: 'lines' }));
  const seats = Array.from({ length: 120 }, (_, at) => ({
    row: Math.floor(at / 15),
    index: at % 15,
  }));
  await ok(band.admin.put(`/seating/${plan.id}`, { ...plan, seats }));

  const page = await open(band.admin, `/app${path}`, { ...PHONE, hasTouch: true });
  const drag = async (from: Locator, to: Locator) =>
    touchDrag(page, await middleOf(from), await middleOf(to));
  await drag(button(tray(page), 'Hana Horn'), seat(page, /Row 2, seat 8$/));
  await drag(seat(page, /Hana Horn.*Row 2, seat 8$/), seat(page, /Row 5, seat 8$/));
  await expect(seat(page, /Hana Horn.*Row 5, seat 8$/)).toHaveText('HH');

  await button(page, 'Zoom in').click();
  await expect(seat(page, /Hana Horn/)).toContainText('Hana');
  const before = await middleOf(seat(page, /Hana Horn/));
  await drag(seat(page, /Row 4, seat 9$/), seat(page, /Row 4, seat 6$/));
  await expect
    .poll(async () => before.x - (await middleOf(seat(page, /Hana Horn/))).x)
    .toBeGreaterThan(80);
  await drag(seat(page, /Hana Horn/), seat(page, /Row 4, seat 12$/));
  await expect(seat(page, /Hana Horn.*Row 4, seat 12$/)).toBeVisible();
  await expect(page.getByText('120 seats · Saved')).toBeVisible();

  const own = await open(hana, `/app/events/${event.id}?view=seating`, PHONE);
  await expect(own.getByText('You sit in row 4, seat 12')).toBeVisible();
});

test('arrow keys move between seats, and Enter seats the selected player', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const path = `/projects/${(await band.project()).id}/seating`;
  const plan = await ok(band.admin.post(path, { layout: 'lines' }));
  await ok(band.admin.put(`/seating/${plan.id}`, { ...plan, seats: emptySeats([3, 3, 3]) }));
  const page = await open(band.admin, `/app${path}`);

  await button(tray(page), 'Ada Admin').press('Enter');
  await seat(page, /Row 1, seat 1$/).focus();
  for (const key of ['ArrowUp', 'ArrowUp', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expect(seat(page, /Ada Admin.*Row 3, seat 2$/)).toBeVisible();
});
