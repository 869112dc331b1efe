import type { Locator, Page } from '@playwright/test';

export interface Place {
  x: number;
  y: number;
}

export async function middleOf(target: Locator): Promise<Place> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags a finger in a straight line. Playwright's own touchscreen can only tap. */
export async function touchDrag(page: Page, from: Place, to: Place, steps = 8): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= steps; step++) {
    const along = (axis: keyof Place): number =>
      from[axis] + ((to[axis] - from[axis]) * step) / steps;
    const touchPoints = [{ x: along('x'), y: along('y') }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
