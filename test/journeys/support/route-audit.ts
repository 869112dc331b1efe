import type { BrowserContextOptions, Page } from '@playwright/test';
import { LOGINS } from '../../../dev/sample/logins.ts';
import { samplePassword } from '../../../dev/secrets.ts';
import { inDatabase } from '../../../dev/support/postgres.ts';
import { signInBrowser } from '../../../dev/support/sign-in-browser.ts';
import { expect, test as base } from './fixtures.ts';
import { listSampleScreens } from './sample-screens.ts';
import { startSampleSite } from './sample-site.ts';

const UNCONFIRMED = { name: 'Una Unconfirmed', email: 'unconfirmed@example.org' };
const ACCOUNTS = { ...LOGINS, unconfirmed: UNCONFIRMED };

/** Covered screens stay in the DOM and slow a check down, until a page load drops them. */
const SCREENS_PER_PAGE_LOAD = 10;

interface RouteAudit {
  language: string;
  getContextOptions(account: string): BrowserContextOptions;
  /** Called for each loaded screen, and for each of its other tabs. */
  checkView(page: Page, label: string): Promise<void>;
}

/** Opens `url` as a link within the running app, which is much faster than a page load. */
async function navigateInApp(page: Page, url: string) {
  const previousScreen = await page.evaluateHandle(target => {
    const activeScreen = document.querySelector('.screen[data-active=true]');
    history.pushState(null, '', target);
    dispatchEvent(new PopStateEvent('popstate'));
    return activeScreen;
  }, url);
  await page.waitForFunction(
    screen => !screen.isConnected || screen.dataset.active === 'false',
    previousScreen,
  );
}

async function waitUntilLoaded(page: Page) {
  await page.waitForFunction(() => {
    const hasVisible = selector =>
      [...document.querySelectorAll(selector)].some(element =>
        element.checkVisibility({ visibilityProperty: true }),
      );
    return hasVisible('h1') && !hasVisible('[role=progressbar]:not([aria-valuenow])');
  });
}

async function checkScreen(page: Page, { name, url }, { checkView }: RouteAudit) {
  await waitUntilLoaded(page);
  await checkView(page, name);
  expect.soft(new URL(page.url()).pathname, `${name} must not redirect`).toBe(url);

  const tabs = await page.getByRole('tablist').first().getByRole('tab').all();
  for (const [index, tab] of [...tabs.entries()].slice(1)) {
    await tab.dispatchEvent('click');
    await waitUntilLoaded(page);
    await checkView(page, `${name}, tab ${index}`);
  }
}

/** Adds `auditRoutes`, which visits every route with the sample band. */
export const test = base.extend({
  async sampleSite({}, use) {
    const site = await startSampleSite();
    await use(site);
    await site.stop();
  },
  baseURL: ({ sampleSite }, use) => use(sampleSite.url),

  async auditRoutes({ browser, consoleWatch, request, sampleSite }, use) {
    const password = samplePassword();
    const screens = await listSampleScreens(sampleSite.database);
    await request.post('/auth/signup', { data: { ...UNCONFIRMED, password, kind: 'musician' } });
    await inDatabase(sampleSite.database, client =>
      client.query('UPDATE users SET must_confirm = true WHERE email = $1', [UNCONFIRMED.email]),
    );

    async function checkAccountScreens(account: string, audit: RouteAudit) {
      const localStorage = [{ name: 'ripieno.theme', value: 'system' }];
      const context = await browser.newContext({
        ...audit.getContextOptions(account),
        storageState: { cookies: [], origins: [{ origin: sampleSite.url, localStorage }] },
      });
      consoleWatch.watch(context);
      if (account !== 'signedOut')
        await signInBrowser(context, { email: ACCOUNTS[account].email, password });
      const page = await context.newPage();
      const accountScreens = screens.filter(screen => screen.account === account);
      for (const [index, screen] of accountScreens.entries()) {
        if (index % SCREENS_PER_PAGE_LOAD === 0) await page.goto(screen.url);
        else await navigateInApp(page, screen.url);
        await checkScreen(page, screen, audit);
      }
      await context.close();
    }

    await use(async (audit: RouteAudit) => {
      await inDatabase(sampleSite.database, client =>
        client.query('UPDATE users SET language = $1', [audit.language]),
      );
      const accounts = [...new Set(screens.map(screen => screen.account))];
      await Promise.all(accounts.map(account => checkAccountScreens(account, audit)));
    });
  },
});
