import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDevice } from '../contexts/device.tsx';
import type { NotifierPermission } from '../services/device.ts';

/** Rereads the permission when the screen or the app regains focus, since system settings can change it. */
export function useNotifierPermission(): { permission?: NotifierPermission; ask(): void } {
  const { notifier } = useDevice();
  const [permission, setPermission] = useState<NotifierPermission>();
  const refreshPermission = useCallback(
    () => void notifier.permission().then(setPermission, console.warn),
    [notifier],
  );
  useFocusEffect(
    useCallback(() => {
      refreshPermission();
      return focusManager.subscribe(refreshPermission);
    }, [refreshPermission]),
  );
  return {
    permission,
    ask: () => void notifier.requestPermission().then(refreshPermission, console.warn),
  };
}
