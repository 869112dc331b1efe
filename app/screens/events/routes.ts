import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Event: { eventId: string; view?: string };
    NewEvent: { projectId: string; date?: string; time?: string };
    EditEvent: { eventId: string };
  }
}

export const eventRoutes = {
  Event: { path: 'events/:eventId', load: () => import('./EventScreen.tsx') },
  NewEvent: {
    path: 'projects/:projectId/new-event',
    under: 'Projects',
    modal: true,
    load: () => import('./NewEventScreen.tsx'),
  },
  EditEvent: {
    path: 'events/:eventId/edit',
    modal: true,
    load: () => import('./EditEventScreen.tsx'),
  },
} satisfies RouteTable;
