import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Inbox: { tab?: string; message?: string; conversation?: string } | undefined;
    Thread: { messageId: string };
    Compose: { ensembleId: string };
    EditMessage: { messageId: string };
  }
}

export const inboxRoutes = {
  Inbox: { path: 'inbox', load: () => import('./InboxScreen.tsx') },
  Thread: {
    path: 'messages/:messageId',
    under: 'Inbox',
    load: () => import('./thread/ThreadScreen.tsx'),
  },
  Compose: {
    path: 'ensembles/:ensembleId/new-message',
    under: 'Inbox',
    modal: true,
    load: () => import('./compose/ComposeScreen.tsx'),
  },
  EditMessage: {
    path: 'messages/:messageId/edit',
    under: 'Inbox',
    modal: true,
    load: () => import('./compose/EditMessageScreen.tsx'),
  },
} satisfies RouteTable;
