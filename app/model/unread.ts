import { useHome } from './home.ts';

/** Threads and conversations together. */
export function useUnreadMessageCount(): number {
  const { data } = useHome();
  return data ? data.unreadMessages + data.unreadConversations : 0;
}
