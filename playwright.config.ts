import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/support/chromium.ts';

export default defineConfig({
  testDir: 'test/journeys',
  // Each worker runs a server, a database and a browser of its own.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
