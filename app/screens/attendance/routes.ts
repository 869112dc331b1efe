import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Absences: undefined;
    RollCall: { eventId: string };
    AttendanceGrid: { projectId: string };
  }
}

export const attendanceRoutes = {
  Absences: { path: 'away', load: () => import('./AbsencesScreen.tsx') },
  RollCall: {
    path: 'events/:eventId/roll-call',
    modal: true,
    load: () => import('./RollCallScreen.tsx'),
  },
  AttendanceGrid: {
    path: 'projects/:projectId/attendance',
    under: 'Projects',
    load: () => import('./AttendanceGridScreen.tsx'),
  },
} satisfies RouteTable;
