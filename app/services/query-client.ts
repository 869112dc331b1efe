import { MINUTE, SECOND } from '@ripieno/contract/durations';
import type { RefusalCode } from '@ripieno/contract/refusals';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { FIELD_BY_REFUSAL, isRefusal, Refusal, SignInChanged, Unreachable } from './failures.ts';
import { OFFLINE_KEY_PREFIXES, OFFLINE_UPDATED_AT } from './offline-cache.ts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A refetch that fails with this refusal shows no toast. */
      silentRefusal?: RefusalCode;
    };
    mutationMeta: {
      /** The screen shows these refusals (or, with `true`, every failure) itself: no toast. */
      shownInPlace?: true | readonly RefusalCode[];
    };
  }
}

const RETRIES = 2;

export function createQueryClient(showFailure: (message: string) => void): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // Without `networkMode`, an offline call would wait in silence instead of failing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 30 * SECOND,
        gcTime: 30 * MINUTE,
        retry: (failures, error) => error instanceof Unreachable && failures < RETRIES,
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // Offline data must not outlive the user's access to it.
        if (isRefusal(error, 'not_found') && query.state.dataUpdatedAt === OFFLINE_UPDATED_AT)
          query.setState({ data: undefined });
        if (error instanceof Refusal && error.code === query.meta?.silentRefusal) return;
        // A screen that has nothing to show yet gives the reason in its error state.
        if (isRefusal(error) && query.state.data !== undefined) showFailure(error.message);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        const inPlace = mutation.meta?.shownInPlace ?? [];
        if (inPlace === true || error instanceof SignInChanged) return;
        if (error instanceof Refusal && inPlace.includes(error.code)) return;
        if (error instanceof Refusal && error.code in FIELD_BY_REFUSAL) return;
        showFailure(error.message);
      },
    }),
  });
  // The offline sync evicts these queries; garbage collection would delete them from storage too.
  for (const prefix of OFFLINE_KEY_PREFIXES) client.setQueryDefaults(prefix, { gcTime: Infinity });

  return client;
}
