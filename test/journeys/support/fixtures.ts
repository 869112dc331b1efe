import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { openSmtpInbox, type SmtpInbox } from '../../../dev/mailbox/smtp-inbox.ts';
import { startBuiltServer } from '../../../dev/support/built-server.ts';
import { signInBrowser } from '../../../dev/support/sign-in-browser.ts';
import { createThrowawayDatabase } from '../../server/throwaway-database.ts';
import { ConsoleWatch } from './console-watch.ts';
import { Mailbox } from './mailbox.ts';
import { PASSWORD, Stage } from './stage.ts';

export { expect };

/** For `open(person, path, PHONE)` or `test.use(PHONE)`. */
export const PHONE = { viewport: { width: 360, height: 740 }, isMobile: true, hasTouch: true };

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
  /** A page in a browser of its own, signed in as `person`, or as nobody. */
  open(
    person: { email: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures, { site: Site }>({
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

  async open({ browser, consoleWatch }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (person, path = '/app/home', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      consoleWatch.watch(context);
      if (person) await signInBrowser(context, { email: person.email, password: PASSWORD });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
