import type { BrowserContext } from '@playwright/test';

// Chromium itself logs each refused request, and each one made while a test plays offline.
const ORDINARY = [/the server responded with a status of 4\d\d/, /ERR_INTERNET_DISCONNECTED/];

/** Collects the uncaught exceptions and console errors of every page in a test. */
export class ConsoleWatch {
  private readonly errors: string[] = [];
  private readonly allowed = [...ORDINARY];

  watch(context: BrowserContext) {
    context.on('weberror', event => this.errors.push(event.error().stack ?? event.error().message));
    context.on('console', message => {
      if (message.type() === 'error')
        this.errors.push(`${message.text()} (${message.location().url})`);
    });
  }

  /** For a test that causes an error on purpose. */
  allow(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  unexpected() {
    return this.errors.filter(error => !this.allowed.some(pattern => pattern.test(error)));
  }
}
