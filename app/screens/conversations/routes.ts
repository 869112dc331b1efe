import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Conversation: { conversationId: string };
    NewConversation: undefined;
  }
}

export const conversationRoutes = {
  Conversation: {
    path: 'conversations/:conversationId',
    under: 'Inbox',
    load: () => import('./ConversationScreen.tsx'),
  },
  NewConversation: {
    path: 'new-conversation',
    under: 'Inbox',
    load: () => import('./NewConversationScreen.tsx'),
  },
} satisfies RouteTable;
