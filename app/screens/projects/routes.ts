import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Projects: undefined;
    Project: { projectId: string; tab?: string; event?: string; piece?: string; view?: string };
    NewProject: { ensembleId: string };
    EditProject: { projectId: string };
  }
}

export const projectRoutes = {
  Projects: { path: 'projects', load: () => import('./ProjectsScreen.tsx') },
  Project: {
    path: 'projects/:projectId',
    under: 'Projects',
    load: () => import('./ProjectScreen.tsx'),
  },
  NewProject: {
    path: 'ensembles/:ensembleId/new-project',
    under: 'Projects',
    modal: true,
    load: () => import('./NewProjectScreen.tsx'),
  },
  EditProject: {
    path: 'projects/:projectId/edit',
    under: 'Projects',
    modal: true,
    load: () => import('./EditProjectScreen.tsx'),
  },
} satisfies RouteTable;
