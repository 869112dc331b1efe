import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    File: { fileKey: string };
  }
}

export const fileRoutes = {
  File: { path: 'files/:fileKey', modal: true, load: () => import('./FileScreen.tsx') },
} satisfies RouteTable;
