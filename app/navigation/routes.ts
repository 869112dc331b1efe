import { accountRoutes } from '../screens/accounts/routes.ts';
import { ensembleRoutes } from '../screens/ensembles/routes.ts';
import type { RouteTable } from './route-table.ts';

/** Every screen of the app. A screen that is declared but not listed is a type error. */
export const ROUTES: Required<RouteTable> = {
  ...accountRoutes,
  ...ensembleRoutes,
  NotFound: { path: '*', access: 'open', load: () => import('./NotFoundScreen.tsx') },
};
