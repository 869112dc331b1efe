import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { openLiveSocket } from '../services/live-socket.ts';
import { createLiveRefetcher } from '../services/live-topics.ts';
import { registerForPush } from '../services/push-registration.ts';
import type { SessionKeeper } from '../services/session-keeper.ts';
import { useDevice } from './device.tsx';
import { useAdmittedUserId, useApi } from './session.tsx';

/** Keeps what is on screen current: through the socket, by push, and on return to the app. */
export function ServerLink({ keeper }: { keeper: SessionKeeper }): null {
  const { serverUrl, push, notifier } = useDevice();
  const api = useApi();
  const client = useQueryClient();
  const userId = useAdmittedUserId();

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
    const socket = openLiveSocket({
      serverUrl,
      session: keeper,
      onEvent: refetcher.notice,
      onGap: () => void client.invalidateQueries(),
    });
    const wakeIf = (isBack: boolean): void => {
      if (isBack) socket.wake();
    };
    const endings = [
      focusManager.subscribe(wakeIf),
      onlineManager.subscribe(wakeIf),
      socket.close,
      refetcher.stop,
    ];
    return () => endings.forEach(end => end());
  }, [client, keeper, serverUrl, userId]);

  useEffect(() => {
    if (userId !== null && push) return registerForPush(push, notifier, api);
  }, [api, notifier, push, userId]);

  return null;
}
