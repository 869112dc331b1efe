import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Network: { tab?: string } | undefined;
  }
}

export const networkRoutes = {
  Network: { path: 'network', load: () => import('./NetworkScreen.tsx') },
} satisfies RouteTable;
