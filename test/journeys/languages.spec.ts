import { ok } from '../server/client.ts';
import { findClippedTexts } from './support/clipped-text.ts';
import { expect, PHONE, test } from './support/fixtures.ts';

test('the main screens clip no German text at 360 px', async ({ stage, open }) => {
  const band = await stage.band();
  await band.join({ role: 'Horn 1' });
  const event = await band.event();
  await ok(band.admin.patch('/me', { language: 'de' }));
  const page = await open(band.admin, '/app/home', { ...PHONE, locale: 'de-DE' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  const expectedTextByPath = {
    '/home': 'Band room',
    [`/projects/${event.projectId}`]: 'Band room',
    [`/events/${event.id}?view=list`]: 'Horns',
    [`/events/${event.id}/edit`]: 'Treffzeit (optional)',
    '/inbox': 'Noch keine Nachrichten',
    '/members': 'Sam Player',
    '/settings': 'Register und Positionen',
    '/account': 'Meine Daten herunterladen',
  };
  for (const [path, expectedText] of Object.entries(expectedTextByPath)) {
    await page.goto(`/app${path}`);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    expect.soft(await findClippedTexts(page), path).toEqual([]);
  }
});

test('the chosen language survives an offline reload', async ({ stage, open }) => {
  const player = await stage.person();
  await ok(player.patch('/me', { language: 'fr' }));
  const page = await open(player, '/app/home', { ...PHONE, serviceWorkers: 'allow' });
  await expect(page.getByText('Commencez par votre ensemble')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('Vous êtes hors ligne')).toBeVisible();
});
