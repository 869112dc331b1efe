import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, PHONE } from './support/fixtures.ts';
import { test } from './support/route-audit.ts';

/** The axe rules whose result depends on the theme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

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
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  expect.soft(await findSeriousViolations(page), label).toEqual([]);
  const theme = await toggleTheme(page);
  expect
    .soft(await findSeriousViolations(page, { runOnly: COLOR_RULES }), `${label}, ${theme}`)
    .toEqual([]);
}

test('axe finds nothing serious on any route', async ({ auditRoutes }) => {
  test.slow();
  await auditRoutes({
    language: 'en',
    // The member's screens cover the sidebar.
    getContextOptions: account => (account === 'member' ? {} : PHONE),
    checkView: checkBothThemes,
  });
});
