import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useInboxMutation } from './mutations.ts';

/** Marks the thread or conversation at `path` as read up to `upTo`, but only while it is visible. */
export function useReadReceipt(path: string, upTo: number | undefined): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate } = useInboxMutation((api, body: object) => api.post(`${path}/read`, body), {
    silent: true,
  });
  useEffect(() => {
    if (upTo !== undefined && isScreenFocused && isAppFocused) mutate({ upTo });
  }, [path, upTo, isScreenFocused, isAppFocused, mutate]);
}
