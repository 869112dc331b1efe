import type {
  NotificationSettings,
  PrefChange,
} from '@ripieno/contract/accounts/notification-schemas';
import {
  focusManager,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import type { NotifierPermission } from '../services/device.ts';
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

/** Looks again on each return to the screen or the app, as from the system's settings. */
export function useNotifierPermission(): { permission?: NotifierPermission; ask(): void } {
  const { notifier } = useDevice();
  const [permission, setPermission] = useState<NotifierPermission>();
  const look = useCallback(
    () => void notifier.permission().then(setPermission, console.warn),
    [notifier],
  );
  useFocusEffect(
    useCallback(() => {
      look();
      return focusManager.subscribe(look);
    }, [look]),
  );
  return { permission, ask: () => void notifier.requestPermission().then(look, console.warn) };
}
