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

/** Covered screens stay in the DOM and slow axe down, until a page load drops them. */
const SCREENS_PER_PAGE_LOAD = 10;

/** The axe rules whose result depends on the theme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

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

function findSeriousViolations(page: Page, options: axe.RunOptions = {}) {
  return page.evaluate(async runOptions => {
    const { violations } = await window.axe.run(
      { exclude: '.screen[data-active=false]' },
      { resultTypes: ['violations'], preload: false, ...runOptions },
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  }, options);
}

async function toggleTheme(page: Page) {
  const current = await page.evaluate(() => document.documentElement.style.colorScheme);
  const colorScheme = current === 'dark' ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    expected => document.documentElement.style.colorScheme === expected,
    colorScheme,
  );
  return colorScheme;
}

async function checkBothThemes(page: Page, label: string) {
  await waitUntilLoaded(page);
  expect.soft(await findSeriousViolations(page), label).toEqual([]);
  const theme = await toggleTheme(page);
  expect
    .soft(await findSeriousViolations(page, { runOnly: COLOR_RULES }), `${label}, ${theme}`)
    .toEqual([]);
}

async function checkScreen(page: Page, url: string, name: string) {
  await checkBothThemes(page, name);
  expect.soft(new URL(page.url()).pathname, `${name} must not redirect`).toBe(url);

  const tabs = await page.getByRole('tablist').first().getByRole('tab').all();
  for (const [index, tab] of [...tabs.entries()].slice(1)) {
    await tab.dispatchEvent('click');
    await checkBothThemes(page, `${name}, tab ${index}`);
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

  async function checkAccountScreens(account) {
    const localStorage = [{ name: 'ripieno.theme', value: 'system' }];
    const context = await browser.newContext({
      // The member's screens cover the sidebar.
      ...(account === 'member' ? {} : PHONE),
      storageState: { cookies: [], origins: [{ origin: sampleSite.url, localStorage }] },
    });
    consoleWatch.watch(context);
    await context.addInitScript(axe.source);
    if (account !== 'signedOut')
      await signInBrowser(context, { email: ACCOUNTS[account].email, password });
    const page = await context.newPage();
    const accountScreens = screens.filter(screen => screen.account === account);
    for (const [index, { name, url }] of accountScreens.entries()) {
      await (index % SCREENS_PER_PAGE_LOAD === 0 ? page.goto(url) : navigateInApp(page, url));
      await checkScreen(page, url, name);
    }
    await context.close();
  }

  await Promise.all([...new Set(screens.map(screen => screen.account))].map(checkAccountScreens));
});
