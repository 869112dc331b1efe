import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { getI18n } from 'react-i18next';
import type { DeviceFiles } from '../services/device-files.ts';
import { createHttp } from '../services/http.ts';
import { createQueryClient } from '../services/query-client.ts';
import { SessionKeeper } from '../services/session-keeper.ts';
import { useDevice } from './device.tsx';
import { EnsembleChoiceProvider } from './ensemble-choice.tsx';
import { ServerLink } from './ServerLink.tsx';
import { SessionProvider } from './session.tsx';

/** Nothing fetched for one user may be shown to the next. */
function emptyCacheBetweenUsers(
  keeper: SessionKeeper,
  client: QueryClient,
  files: DeviceFiles,
): () => void {
  let ownerId = keeper.snapshot().user?.id;
  return keeper.subscribe(() => {
    const userId = keeper.snapshot().user?.id;
    if (ownerId && userId !== ownerId)
      for (const cache of [files.kept, files.passing]) cache.clear().catch(console.warn);
    if (ownerId && !userId) client.clear();
    else if (ownerId && userId !== ownerId) void client.resetQueries();
    ownerId = userId;
  });
}

interface Props {
  /** Shows why a request failed. */
  onFailure(message: string): void;
  children: ReactNode;
}

export function DataProviders({ onFailure, children }: Props): ReactNode {
  const { serverUrl, vault, files } = useDevice();
  const [client] = useState(() => createQueryClient(onFailure));
  const [keeper] = useState(() => {
    const http = createHttp({
      serverUrl,
      usesCookie: vault.usesCookie,
      language: () => getI18n().language,
      unreachableMessage: () => getI18n().t('unreachable', { ns: 'accounts' }),
    });
    return new SessionKeeper(http, vault);
  });

  useEffect(() => {
    const stopWatching = emptyCacheBetweenUsers(keeper, client, files);
    void keeper.restore();
    return stopWatching;
  }, [client, files, keeper]);

  return (
    <QueryClientProvider client={client}>
      <SessionProvider keeper={keeper}>
        <ServerLink keeper={keeper} />
        <EnsembleChoiceProvider>{children}</EnsembleChoiceProvider>
      </SessionProvider>
    </QueryClientProvider>
  );
}
