import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { getI18n } from 'react-i18next';
import { monitorConnectivity } from '../services/connectivity.ts';
import { createHttp } from '../services/http.ts';
import { createQueryClient } from '../services/query-client.ts';
import { SIGN_IN_KEY } from '../services/remembered-sign-in.ts';
import { bindCachesToSession } from '../services/session-caches.ts';
import { SessionKeeper } from '../services/session-keeper.ts';
import { AnswerQueueProvider } from './answer-queue.tsx';
import { useDevice } from './device.tsx';
import { EnsembleChoiceProvider } from './ensemble-choice.tsx';
import { ServerLink } from './ServerLink.tsx';
import { SessionProvider } from './session.tsx';

interface Props {
  /** Shows why a request failed. */
  onFailure(message: string): void;
  children: ReactNode;
}

export function DataProviders({ onFailure, children }: Props): ReactNode {
  const { serverUrl, vault, files, notifier, watchNetwork, watchStorageKey } = useDevice();
  const [client] = useState(() => createQueryClient(onFailure));
  const [http] = useState(() =>
    createHttp({
      serverUrl,
      usesCookie: vault.usesCookie,
      language: () => getI18n().language,
      unreachableMessage: () => getI18n().t('unreachable', { ns: 'accounts' }),
      onReachability: isReachable => onlineManager.setOnline(isReachable),
    }),
  );
  const [keeper] = useState(() => new SessionKeeper(http, vault));

  useEffect(() => monitorConnectivity(http, watchNetwork), [http, watchNetwork]);

  useEffect(
    () => watchStorageKey?.(SIGN_IN_KEY, () => void keeper.syncWithOtherTabs()),
    [keeper, watchStorageKey],
  );

  useEffect(() => {
    const unbindCaches = bindCachesToSession(keeper, client, { files, notifier });
    void keeper.restore();
    return unbindCaches;
  }, [client, files, keeper, notifier]);

  return (
    <QueryClientProvider client={client}>
      <SessionProvider keeper={keeper}>
        <ServerLink keeper={keeper} />
        <AnswerQueueProvider onRefusal={onFailure}>
          <EnsembleChoiceProvider>{children}</EnsembleChoiceProvider>
        </AnswerQueueProvider>
      </SessionProvider>
    </QueryClientProvider>
  );
}
