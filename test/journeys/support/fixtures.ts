import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';
import { openSmtpInbox, type SmtpInbox } from '../../../dev/mailbox/smtp-inbox.ts';
import { startBuiltServer } from '../../../dev/support/built-server.ts';
import { signInBrowser } from '../../../dev/support/sign-in-browser.ts';
import { createThrowawayDatabase } from '../../server/throwaway-database.ts';
import { ConsoleWatch } from './console-watch.ts';
import { Mailbox } from './mailbox.ts';
import { PagePool } from './page-pool.ts';
import { PASSWORD, Stage } from './stage.ts';

export { expect };

/** For `open(person, path, PHONE)` or `test.use(PHONE)`. */
export const PHONE = { viewport: { width: 360, height: 740 }, isMobile: true, hasTouch: true };

const DESKTOP = {};

interface Site {
  url: string;
  /** Its name, for `inDatabase`. */
  database: string;
  inbox: SmtpInbox;
}

interface Fixtures {
  mailbox: Mailbox;
  stage: Stage;
  consoleWatch: ConsoleWatch;
  /**
   * A page in a browser context of its own, signed in as `person`, or as nobody. With `PHONE` or no
   * options, it is reset and reused after the test. Any other options get a new context, so pass
   * `reusePage: false` for a change that cannot be reset, such as an init script.
   */
  open(
    person: { email: string } | null,
    path?: string,
    options?: BrowserContextOptions & { reusePage?: false },
  ): Promise<Page>;
}

export const test = base.extend<Fixtures, { site: Site; pagePools: Map<object, PagePool> }>({
  site: [
    async ({}, use) => {
      const database = await createThrowawayDatabase();
      const inbox = await openSmtpInbox();
      try {
        const server = await startBuiltServer({
          DATABASE_URL: database.url,
          DATABASE_CONNECTIONS: '5',
          SMTP_URL: inbox.url,
          SIGN_UPS_PER_HOUR: '10000',
        });
        await use({ url: server.url, database: database.name, inbox });
        await server.stop();
      } finally {
        await Promise.all([inbox.close(), database.drop()]);
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  pagePools: [
    ({ browser }, use) =>
      use(new Map([DESKTOP, PHONE].map(options => [options, new PagePool(browser, options)]))),
    { scope: 'worker' },
  ],

  baseURL: ({ site }, use) => use(site.url),
  mailbox: ({ site }, use) => use(new Mailbox(site.inbox)),
  stage: ({ site, mailbox }, use) => use(new Stage(site.url, mailbox)),

  async consoleWatch({}, use) {
    const watch = new ConsoleWatch();
    await use(watch);
    expect(watch.unexpected(), 'errors in the browser console').toEqual([]);
  },

  async context({ context, consoleWatch }, use) {
    consoleWatch.watch(context);
    await use(context);
  },

  async open({ browser, consoleWatch, pagePools }, use) {
    const cleanups: (() => Promise<void>)[] = [];
    await use(async (person, path = '/app/home', options = DESKTOP) => {
      const pool = pagePools.get(options);
      const page = await (pool?.acquirePage() ?? (await browser.newContext(options)).newPage());
      const context = page.context();
      cleanups.push(() => (pool ? pool.releasePage(page) : context.close()));
      consoleWatch.watch(context);
      if (person) await signInBrowser(context, { email: person.email, password: PASSWORD });
      await page.goto(path);
      return page;
    });
    await Promise.all(cleanups.map(cleanup => cleanup()));
  },
});
