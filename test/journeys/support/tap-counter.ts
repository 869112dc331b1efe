import type { Page } from '@playwright/test';

/**
 * Counts the pointer presses that `page` receives until it is reloaded, and returns a function that
 * reads the count. `fill` and the system's file chooser cause none.
 */
export async function startTapCounter(page: Page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}
