import type { User } from '@ripieno/contract/accounts/schemas';
import { tabsOf } from './places.ts';
import type { ScreenName, Visitor } from './route-table.ts';
import { ROUTES } from './routes.ts';

/** The route of the stack that holds the tabs. */
export const TABS = 'Tabs';

export const SCREEN_NAMES = Object.keys(ROUTES) as ScreenName[];

export const FIRST_SCREEN = {
  signedOut: 'SignIn',
  unconfirmed: 'ConfirmEmail',
  signedIn: TABS,
} as const;

export function visitorOf(user: User | null): Visitor {
  if (!user) return 'signedOut';
  return user.mustConfirm ? 'unconfirmed' : 'signedIn';
}

export function mayOpen(visitor: Visitor, name: ScreenName): boolean {
  const { access = 'signedIn' } = ROUTES[name];
  return access === 'open' || access === visitor;
}

export function isTab(user: User | null, name: string): boolean {
  return tabsOf(user).some(tab => tab.name === name);
}
