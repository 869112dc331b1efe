import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    EditSeating: { projectId: string };
  }
}

export const seatingRoutes = {
  EditSeating: {
    path: 'projects/:projectId/seating',
    under: 'Projects',
    modal: true,
    load: () => import('./EditSeatingScreen.tsx'),
  },
} satisfies RouteTable;
