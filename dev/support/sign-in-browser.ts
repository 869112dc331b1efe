import type { BrowserContext } from '@playwright/test';
import type { SignInInput } from '@ripieno/contract/accounts/schemas';
import { COOKIE_SESSION_HEADER } from '@ripieno/contract/accounts/terms';

/** Gives a browser the cookie of a sign-in, without going through the form. */
export async function signInBrowser(context: BrowserContext, login: SignInInput): Promise<void> {
  await context.request.post('/auth/login', {
    headers: { [COOKIE_SESSION_HEADER]: '1' },
    data: login,
    failOnStatusCode: true,
  });
}
