import { accountRoutes } from '../screens/accounts/routes.ts';
import { attendanceRoutes } from '../screens/attendance/routes.ts';
import { calendarRoutes } from '../screens/calendar/routes.ts';
import { conversationRoutes } from '../screens/conversations/routes.ts';
import { ensembleRoutes } from '../screens/ensembles/routes.ts';
import { eventRoutes } from '../screens/events/routes.ts';
import { feedRoutes } from '../screens/feed/routes.ts';
import { fileRoutes } from '../screens/files/routes.ts';
import { filingRoutes } from '../screens/filing/routes.ts';
import { homeRoutes } from '../screens/home/routes.ts';
import { inboxRoutes } from '../screens/inbox/routes.ts';
import { networkRoutes } from '../screens/network/routes.ts';
import { musicRoutes } from '../screens/program/routes.ts';
import { notificationRoutes } from '../screens/notifications/routes.ts';
import { projectRoutes } from '../screens/projects/routes.ts';
import { seatingRoutes } from '../screens/seating/routes.ts';
import { substitutionRoutes } from '../screens/substitutions/routes.ts';
import type { RouteTable } from './route-table.ts';

/** Every screen of the app. A screen that is declared but not listed is a type error. */
export const ROUTES: Required<RouteTable> = {
  ...accountRoutes,
  ...notificationRoutes,
  ...ensembleRoutes,
  ...fileRoutes,
  ...homeRoutes,
  ...projectRoutes,
  ...musicRoutes,
  ...filingRoutes,
  ...eventRoutes,
  ...seatingRoutes,
  ...substitutionRoutes,
  ...attendanceRoutes,
  ...calendarRoutes,
  ...inboxRoutes,
  ...conversationRoutes,
  ...networkRoutes,
  ...feedRoutes,
  NotFound: { path: '*', access: 'open', load: () => import('./NotFoundScreen.tsx') },
};
