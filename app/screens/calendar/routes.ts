import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    CalendarFeed: undefined;
  }
}

export const calendarRoutes = {
  CalendarFeed: { path: 'calendar', load: () => import('./CalendarFeedScreen.tsx') },
} satisfies RouteTable;
