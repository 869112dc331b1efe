import type {
  ListedNotification,
  MarkReadInput,
  NotificationPage,
} from '@ripieno/contract/accounts/notification-schemas';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useInboxMutation } from './mutations.ts';
import { type Pages, usePages } from './pages.ts';

const LIST_KEY = ['notifications'];

export function listNotifications(data?: InfiniteData<NotificationPage>): ListedNotification[] {
  return data?.pages.flatMap(page => page.notifications) ?? [];
}

export function useNotifications(enabled = true): Pages<NotificationPage> {
  return usePages(LIST_KEY, '/me/notifications', undefined, { enabled });
}

/** Home's count costs little but may be too high. The list is fetched only when it is above zero. */
export function useUnreadNotificationCount(maxCount?: number): number {
  const { data, hasNextPage } = useNotifications(maxCount !== 0);
  const notifications = listNotifications(data);
  const unreadCount = notifications.filter(({ isRead }) => !isRead).length;
  const mayHaveMoreUnread = hasNextPage && !notifications.at(-1)?.isRead;
  return maxCount === 0 || mayHaveMoreUnread ? (maxCount ?? unreadCount) : unreadCount;
}

export function getCachedUnreadNotifications(client: QueryClient): ListedNotification[] {
  const cached = client.getQueryData<InfiniteData<NotificationPage>>(LIST_KEY);
  return listNotifications(cached).filter(({ isRead }) => !isRead);
}

export function useMarkNotificationsRead(): (input: MarkReadInput) => void {
  // Silent, because the user did not trigger it and a failure only leaves the badge unchanged.
  return useInboxMutation(
    (api, input: MarkReadInput) => api.post('/me/notifications/read', input),
    { topics: ['notifications', 'home'], silent: true },
  ).mutate;
}
