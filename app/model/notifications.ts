import type {
  ListedNotification,
  MarkReadInput,
  NotificationPage,
} from '@ripieno/contract/accounts/notification-schemas';
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { refetchTopics } from '../services/live-topics.ts';

const LIST_KEY = ['notifications'];

const flatten = ({ pages }: InfiniteData<NotificationPage>): ListedNotification[] =>
  pages.flatMap(page => page.notifications);

export function useNotifications(enabled = true): UseInfiniteQueryResult<ListedNotification[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) => api.get<NotificationPage>(`/me/notifications${pageParam}`),
    initialPageParam: '',
    getNextPageParam: ({ next }) => (next === null ? null : `?before=${next}`),
    select: flatten,
    enabled,
  });
}

/** Home's count costs little but may be too high. The list is fetched only when it is above zero. */
export function useUnreadNotificationCount(atMost?: number): number {
  const { data = [], hasNextPage } = useNotifications(atMost !== 0);
  const unread = data.filter(({ isRead }) => !isRead).length;
  const goesOn = hasNextPage && !data.at(-1)?.isRead;
  return atMost === 0 || goesOn ? (atMost ?? unread) : unread;
}

export function cachedUnread(client: QueryClient): ListedNotification[] {
  const cached = client.getQueryData<InfiniteData<NotificationPage>>(LIST_KEY);
  return cached ? flatten(cached).filter(({ isRead }) => !isRead) : [];
}

export function useMarkNotificationsRead(): (which: MarkReadInput) => void {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (which: MarkReadInput) => api.post('/me/notifications/read', which),
    onSuccess: () => refetchTopics(client, ['notifications', 'home']),
    // The user asked for nothing, and a failure only leaves the badge standing.
    meta: { shownInPlace: true },
  }).mutate;
}
