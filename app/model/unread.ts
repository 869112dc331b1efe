import { useHomeField } from './home.ts';

/** Threads and conversations together. */
export function useUnreadMessageCount(): number {
  return (useHomeField('unreadMessages') ?? 0) + (useHomeField('unreadConversations') ?? 0);
}
