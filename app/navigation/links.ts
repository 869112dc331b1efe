import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import type { User } from '@ripieno/contract/accounts/schemas';
import { APP_BASE } from '@ripieno/contract/screen-paths';
import { FIRST_SCREEN, isTab, mayOpen, SCREEN_NAMES, TABS, visitorOf } from './access.ts';
import { isMusicianOnly } from './places.ts';
import type { ScreenName } from './route-table.ts';
import { ROUTES } from './routes.ts';

export interface Target {
  name: ScreenName;
  params?: object;
  path?: string;
}

type StackState = PartialState<NavigationState>;

// Flat, so that a screen's URL does not depend on which navigator holds it.
const PATHS = { screens: Object.fromEntries(SCREEN_NAMES.map(name => [name, ROUTES[name].path])) };
const BASE = new RegExp(`^/?${APP_BASE.slice(1)}(?=$|[/?])`);

/** The screen at a path, with or without `/app` before it. The bare address names none. */
export function targetOf(path: string): Target | undefined {
  const below = path.replace(BASE, '');
  if (/^\/?(\?|$)/.test(below)) return undefined;
  const { name = 'NotFound', params } = getStateFromPath(below, PATHS)?.routes[0] ?? {};
  return name === 'NotFound' ? { name, path } : { name: name as ScreenName, params };
}

export function pathOf({ name, params }: Target): string {
  return APP_BASE + getPathFromState({ routes: [{ name, params }] }, PATHS);
}

/** The screen on top. There is none in the moment before the tabs have mounted. */
export function focusedTarget(state: NavigationState | StackState): Target | undefined {
  const route = findFocusedRoute(state);
  return route && route.name !== TABS
    ? { name: route.name as ScreenName, params: route.params }
    : undefined;
}

export function hasModalOnTop(state: NavigationState): boolean {
  const top = focusedTarget(state);
  return !!top && !!ROUTES[top.name].modal;
}

/** The stack that a link opens: its screen, above those that Back should lead to. */
export function stackFor(target: Target | undefined, user: User | null): StackState {
  const visitor = visitorOf(user);
  const first = { name: FIRST_SCREEN[visitor] };
  if (!target || !mayOpen(visitor, target.name)) return { routes: [first] };
  if (visitor !== 'signedIn')
    return { routes: target.name === first.name ? [target] : [first, target] };
  if (user?.kind === 'audience' && isMusicianOnly(target.name)) return { routes: [first] };

  const tabsAt = (tab: Target): StackState['routes'][number] => ({
    name: TABS,
    state: { routes: [tab] },
  });
  if (isTab(user, target.name)) return { routes: [tabsAt(target)] };
  const { under } = ROUTES[target.name];
  if (!under || under === target.name) return { routes: [first, target] };
  return { routes: [...stackFor({ name: under }, user).routes, target] };
}
