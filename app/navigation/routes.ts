import type { RouteTable } from './route-table.ts';

/** Every screen of the app. A screen that is declared but not listed is a type error. */
export const ROUTES: Required<RouteTable> = {
  NotFound: { path: '*', access: 'open', load: () => import('./NotFoundScreen.tsx') },
};
