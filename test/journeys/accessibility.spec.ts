import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { LOGINS } from '../../dev/sample/logins.ts';
import { samplePassword } from '../../dev/secrets.ts';
import { inDatabase } from '../../dev/support/postgres.ts';
import { signInBrowser } from '../../dev/support/sign-in-browser.ts';
import { expect, PHONE, test as base } from './support/fixtures.ts';
import { listSampleScreens, navigateInApp } from './support/sample-screens.ts';
import { startSampleSite } from './support/sample-site.ts';

const UNCONFIRMED = { name: 'Una Unconfirmed', email: 'unconfirmed@example.org' };
const ACCOUNTS = { ...LOGINS, unconfirmed: UNCONFIRMED };

/** Two passes cover both themes and both layouts. */
const VARIANTS = [
  { theme: 'dark', options: PHONE },
  { theme: 'light', options: {} },
];

const test = base.extend({
  async sampleSite({}, use) {
    const site = await startSampleSite();
    await use(site);
    await site.stop();
  },
  baseURL: ({ sampleSite }, use) => use(sampleSite.url),
});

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
  await navigateInApp(page, url);
  expect.soft(await findSeriousViolations(page), label).toEqual([]);
  expect.soft(new URL(page.url()).pathname, `${label} must not redirect`).toBe(url);

  const tabs = await page.getByRole('tablist').first().getByRole('tab').all();
  for (const [index, tab] of [...tabs.entries()].slice(1)) {
    await tab.click();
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
    for (const account of new Set(screens.map(screen => screen.account))) {
      const context = await browser.newContext(options);
      consoleWatch.watch(context);
      await context.addInitScript(value => localStorage.setItem('ripieno.theme', value), theme);
      if (account !== 'signedOut')
        await signInBrowser(context, { email: ACCOUNTS[account].email, password });
      const page = await context.newPage();
      await page.goto('/app/');
      await page.evaluate(axe.source);
      await waitUntilLoaded(page);
      for (const { name, url } of screens.filter(screen => screen.account === account))
        await checkScreen(page, url, `${name} (${theme})`);
      await context.close();
    }
  }

  await Promise.all(VARIANTS.map(checkVariant));
});
