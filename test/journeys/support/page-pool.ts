import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** Removes what a test and the app have left in `page`, except the cache of the app's own files. */
async function resetPage(page: Page) {
  const context = page.context();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  page.removeAllListeners('request');
  page.removeAllListeners('websocket');
  context.removeAllListeners('console');
  context.removeAllListeners('weberror');

  // A page of the same origin keeps the renderer process, and with it the compiled scripts.
  await page.goto('/health');
  await context.clearCookies();
  const session = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/** Pages with one browser context each. Reusing one costs less than starting the app in a new one. */
export class PagePool {
  private readonly idlePages: Page[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly options: BrowserContextOptions,
  ) {}

  async acquirePage() {
    return this.idlePages.pop() ?? (await this.browser.newContext(this.options)).newPage();
  }

  async releasePage(page: Page) {
    await resetPage(page);
    this.idlePages.push(page);
  }
}
