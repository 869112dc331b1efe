import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { LOGINS } from '../../dev/sample/logins.ts';
import { samplePassword } from '../../dev/secrets.ts';
import { inDatabase } from '../../dev/support/postgres.ts';
import { signInBrowser } from '../../dev/support/sign-in-browser.ts';
import { expect, PHONE, test as base } from './support/fixtures.ts';
import { listSampleScreens } from './support/sample-screens.ts';
import { startSampleSite } from './support/sample-site.ts';

const UNCONFIRMED = { name: 'Una Unconfirmed', email: 'unconfirmed@example.org' };
const ACCOUNTS = { ...LOGINS, unconfirmed: UNCONFIRMED };

/** Two passes cover both themes and both layouts. */
const VARIANTS = [
  { theme: 'dark', options: PHONE },
  { theme: 'light', options: {} },
];

/** Covered screens stay in the DOM and slow axe down, until a page load drops them. */
const SCREENS_PER_PAGE_LOAD = 10;

const test = base.extend({
  async sampleSite({}, use) {
    const site = await startSampleSite();
    await use(site);
    await site.stop();
  },
  baseURL: ({ sampleSite }, use) => use(sampleSite.url),
});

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

async function findSeriousViolations(page: Page) {
  await waitUntilLoaded(page);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run(
      { exclude: '.screen[data-active=false]' },
      { resultTypes: ['violations'], preload: false },
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  });
}

async function checkScreen(page: Page, url: string, label: string) {
  expect.soft(await findSeriousViolations(page), label).toEqual([]);
  expect.soft(new URL(page.url()).pathname, `${label} must not redirect`).toBe(url);

  const tabs = await page.getByRole('tablist').first().getByRole('tab').all();
  for (const [index, tab] of [...tabs.entries()].slice(1)) {
    await tab.dispatchEvent('click');
    expect.soft(await findSeriousViolations(page), `${label}, tab ${index}`).toEqual([]);
  }
}

test('axe finds nothing serious on any route', async ({
  browser,
  consoleWatch,
  request,
  sampleSite,
}) => {
  test.slow();
  const password = samplePassword();
  const screens = await listSampleScreens(sampleSite.database);
  await request.post('/auth/signup', { data: { ...UNCONFIRMED, password, kind: 'musician' } });
  await inDatabase(sampleSite.database, client =>
    client.query('UPDATE users SET must_confirm = true WHERE email = $1', [UNCONFIRMED.email]),
  );

  async function checkVariant({ theme, options }) {
    const origins = [
      { origin: sampleSite.url, localStorage: [{ name: 'ripieno.theme', value: theme }] },
    ];
    for (const account of new Set(screens.map(screen => screen.account))) {
      const context = await browser.newContext({
        ...options,
        storageState: { cookies: [], origins },
      });
      consoleWatch.watch(context);
      await context.addInitScript(axe.source);
      if (account !== 'signedOut')
        await signInBrowser(context, { email: ACCOUNTS[account].email, password });
      const page = await context.newPage();
      const accountScreens = screens.filter(screen => screen.account === account);
      for (const [index, { name, url }] of accountScreens.entries()) {
        await (index % SCREENS_PER_PAGE_LOAD === 0 ? page.goto(url) : navigateInApp(page, url));
        await checkScreen(page, url, `${name} (${theme})`);
      }
      await context.close();
    }
  }

  await Promise.all(VARIANTS.map(checkVariant));
});
