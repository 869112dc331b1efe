import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    CreateEnsemble: undefined;
    Settings: undefined;
    EditEnsemble: { ensembleId: string };
    LineUp: { ensembleId: string };
    Members: undefined;
    ImportMembers: { ensembleId: string };
    Requests: { ensembleId: string };
    JoinLink: { ensembleId: string };
    Join: { token: string };
    RequestToJoin: { ensembleId: string; roleId?: string };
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
  Settings: { path: 'settings', load: () => import('./SettingsScreen.tsx') },
  EditEnsemble: {
    path: 'ensembles/:ensembleId/edit',
    modal: true,
    under: 'Settings',
    load: () => import('./EditEnsembleScreen.tsx'),
  },
  LineUp: {
    path: 'ensembles/:ensembleId/line-up',
    under: 'Settings',
    load: () => import('../line-up/LineUpScreen.tsx'),
  },
  Members: { path: 'members', load: () => import('../members/MembersScreen.tsx') },
  Invite: {
    path: 'ensembles/:ensembleId/invite',
    modal: true,
    under: 'Members',
    load: () => import('../invitations/InviteScreen.tsx'),
  },
  Invitation: {
    path: 'invitation/:token',
    access: 'open',
    load: () => import('../invitations/InvitationScreen.tsx'),
  },
  ImportMembers: {
    path: 'ensembles/:ensembleId/import',
    modal: true,
    under: 'Members',
    load: () => import('../roster-import/ImportScreen.tsx'),
  },
  Requests: {
    path: 'ensembles/:ensembleId/requests',
    under: 'Members',
    load: () => import('../requests/RequestsScreen.tsx'),
  },
  JoinLink: {
    path: 'ensembles/:ensembleId/join-link',
    modal: true,
    under: 'Members',
    load: () => import('../requests/JoinLinkScreen.tsx'),
  },
  Join: { path: 'join/:token', access: 'open', load: () => import('../requests/JoinScreen.tsx') },
  RequestToJoin: {
    path: 'ensembles/:ensembleId/join',
    modal: true,
    load: () => import('../requests/RequestToJoinScreen.tsx'),
  },
} satisfies RouteTable;
