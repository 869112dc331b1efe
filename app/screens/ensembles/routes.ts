import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    CreateEnsemble: undefined;
    Members: undefined;
    Invite: { ensembleId: string };
    Invitation: { token: string };
  }
}

export const ensembleRoutes = {
  CreateEnsemble: {
    path: 'ensembles/new',
    modal: true,
    load: () => import('./CreateEnsembleScreen.tsx'),
  },
  Members: { path: 'members', load: () => import('./MembersScreen.tsx') },
  Invite: {
    path: 'ensembles/:ensembleId/invite',
    modal: true,
    under: 'Members',
    load: () => import('./InviteScreen.tsx'),
  },
  Invitation: {
    path: 'invitation/:token',
    access: 'open',
    load: () => import('./InvitationScreen.tsx'),
  },
} satisfies RouteTable;
