import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Home: { event?: string; view?: string } | undefined;
  }
}

export const homeRoutes = {
  Home: { path: 'home', load: () => import('./HomeScreen.tsx') },
} satisfies RouteTable;
