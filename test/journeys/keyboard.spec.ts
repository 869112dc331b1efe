import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';

const MAX_TAB_PRESSES = 40;

async function tabTo(target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate(element => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} did not get the focus within ${MAX_TAB_PRESSES} Tab presses.`);
}

test('menus, screens, tabs, dialogs and radio groups work by keyboard', async ({ stage, open }) => {
  const band = await stage.band();
  await band.event();
  const page = await open(band.admin, '/app/home', { viewport: { width: 640, height: 800 } });
  const { keyboard } = page;
  const getButton = name => page.getByRole('button', { name, exact: true });
  const eventRow = page.getByRole('button', { name: /Band room/ });

  await test.step('a new screen takes the focus', async () => {
    await tabTo(eventRow);
    await expect(eventRow).toHaveCSS('outline-style', 'solid');
    await keyboard.press('Enter');
    await expect(getButton('Cancel event')).toBeVisible();
    await keyboard.press('Tab');
    await expect(getButton('Back')).toBeFocused();
  });

  await test.step('Escape closes a dialog and returns the focus', async () => {
    await tabTo(getButton('Cancel event'));
    await keyboard.press('Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await keyboard.press('Escape');
    await expect(getButton('Cancel event')).toBeFocused();
  });

  await test.step('arrow keys move between tabs', async () => {
    await tabTo(page.getByRole('tab', { name: 'Details' }));
    await keyboard.press('ArrowRight');
    await keyboard.press('Enter');
    await expect(page.getByRole('tab', { name: 'List', selected: true })).toBeFocused();
  });

  await test.step('going back returns the focus to the row', async () => {
    await tabTo(getButton('Back'));
    await keyboard.press('Enter');
    await expect(eventRow).toBeFocused();
  });

  await test.step('arrow keys wrap around in a menu', async () => {
    await tabTo(getButton('More'));
    await keyboard.press('Enter');
    await expect(page.getByRole('menuitem').first()).toBeFocused();
    await keyboard.press('ArrowUp');
    await keyboard.press('Enter');
    await expect(page).toHaveTitle('Account · Ripieno');
  });

  await test.step('arrow keys move between radio buttons', async () => {
    await tabTo(page.getByRole('radio', { name: 'Dark' }));
    await keyboard.press('ArrowRight');
    await keyboard.press('Space');
    await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  });
});
