import type { Page } from '@playwright/test';

/** Drops `directory` on the page. A synthetic DataTransfer cannot carry a directory. */
export async function dropDirectory(page: Page, directory: string) {
  const devTools = await page.context().newCDPSession(page);
  const data = { items: [], files: [directory], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
    await devTools.send('Input.dispatchDragEvent', { type, x: 300, y: 300, data });
  await devTools.detach();
}
