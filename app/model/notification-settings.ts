import type {
  NotificationSettings,
  PrefChange,
} from '@ripieno/contract/accounts/notification-schemas';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Mutation } from './mutations.ts';

const SETTINGS_KEY = ['notification-settings'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const api = useApi();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => api.get<NotificationSettings>('/me/notification-settings'),
    // A link in an email changes them too.
    staleTime: 0,
  });
}

export function useChangePref(): Mutation<PrefChange> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: (change: PrefChange) => api.patch('/me/notification-settings', change),
    onSuccess: () => client.invalidateQueries({ queryKey: SETTINGS_KEY }),
  });
}
