import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { startOfflineSync } from '../model/offline-sync.ts';
import { storeAttendeeAnswer } from '../model/schedule-cache.ts';
import { createAlerts } from '../services/alerts.ts';
import { subscribeToResume } from '../services/connectivity.ts';
import { openLiveSocket } from '../services/live-socket.ts';
import { createLiveRefetcher, refetchTopics } from '../services/live-topics.ts';
import { registerForPush } from '../services/push-registration.ts';
import type { SessionKeeper } from '../services/session-keeper.ts';
import { useDevice } from './device.tsx';
import { useAdmittedUserId, useApi } from './session.tsx';

/** Keeps what is on screen current: through the socket, by push, and on return to the app. */
export function ServerLink({ keeper }: { keeper: SessionKeeper }): null {
  const { serverUrl, push, notifier, files, cacheAppFiles } = useDevice();
  const api = useApi();
  const client = useQueryClient();
  const userId = useAdmittedUserId();
  const alerts = useMemo(() => createAlerts(notifier, api), [api, notifier]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      // The address may have been confirmed elsewhere. If this fails, the known user stands.
      if (state === 'active' && keeper.snapshot().user) keeper.reloadUser().catch(() => undefined);
    });
    return () => subscription.remove();
  }, [keeper]);

  useEffect(() => {
    if (userId === null) return;
    const refetcher = createLiveRefetcher(client);
    const offlineSync = startOfflineSync({ api, client, persistent: files.persistent }, userId);
    const socket = openLiveSocket({
      serverUrl,
      session: keeper,
      onEvent(event) {
        if (event.type === 'rsvp.changed') storeAttendeeAnswer(client, event);
        refetcher.notice(event);
        offlineSync.handleLiveEvent(event);
        if (event.type === 'notification.new') alerts.fetchAndShow(event.notificationId);
        // The user's own answer takes its question off the list.
        if (event.type === 'rsvp.changed' && event.userId === userId)
          void refetchTopics(client, ['notifications']);
      },
      onGap() {
        void client.invalidateQueries();
        offlineSync.requestSync();
      },
    });
    const cleanups = [
      subscribeToResume(socket.wake),
      subscribeToResume(offlineSync.requestSync),
      socket.close,
      refetcher.stop,
      offlineSync.stop,
    ];
    return () => cleanups.forEach(cleanUp => cleanUp());
  }, [alerts, api, client, files, keeper, serverUrl, userId]);

  useEffect(() => {
    if (userId !== null) cacheAppFiles?.();
  }, [cacheAppFiles, userId]);

  useEffect(() => {
    if (userId !== null && push) return registerForPush(push, alerts, api);
  }, [alerts, api, push, userId]);

  return null;
}
