import { defineConfig } from '@playwright/test';
import { chromiumPath, findHeadlessChromium } from './dev/support/chromium.ts';

// Chromium honors only the last --disable-features switch, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // These start an address-bar renderer for each browser context, which costs most of a second.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // Most contexts open one page, and would never use a second renderer.
  'SpareRendererForSitePerProcess',
  // Playwright also disables these. They drop early input or make requests of their own.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const args = [
  '--disable-gpu',
  `--disable-features=${DISABLED_FEATURES.join()}`,
  // Fewer processes mean fewer messages between them.
  '--in-process-gpu',
  '--enable-features=NetworkServiceInProcess2',
];

// The headless shell can neither show notifications nor install an app.
const FULL_BROWSER_TESTS = 'offline.spec.ts';
const AUDITS = ['accessibility.spec.ts', 'clipping.spec.ts'];

const headless = { launchOptions: { args, executablePath: findHeadlessChromium() } };
const fullBrowser = { launchOptions: { args, executablePath: chromiumPath() } };

export default defineConfig({
  testDir: 'test/journeys',
  // Each worker runs a server, a database and a browser of its own.
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'journeys-offline', testMatch: FULL_BROWSER_TESTS, use: fullBrowser, workers: 1 },
    { name: 'journeys', testIgnore: [FULL_BROWSER_TESTS, ...AUDITS], use: headless },
    { name: 'audits', testMatch: AUDITS, use: headless },
  ],
  use: {
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    // Animations take CPU time, and a click waits for them to end.
    reducedMotion: 'reduce',
    timezoneId: 'Europe/Paris',
    // Precaching would download the whole app in every test. offline.spec.ts allows it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
