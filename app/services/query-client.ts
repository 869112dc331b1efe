import { MINUTE, SECOND } from '@ripieno/contract/durations';
import type { RefusalCode } from '@ripieno/contract/refusals';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal, Refusal, SignInChanged, Unreachable } from './failures.ts';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The screen shows these refusals (or, with `true`, every failure) itself: no toast. */
      shownInPlace?: true | readonly RefusalCode[];
    };
  }
}

const RETRIES = 2;

export function createQueryClient(showFailure: (message: string) => void): QueryClient {
  return new QueryClient({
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
        // A screen that has nothing to show yet gives the reason in its error state.
        if (isRefusal(error) && query.state.data !== undefined) showFailure(error.message);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        const inPlace = mutation.meta?.shownInPlace ?? [];
        if (inPlace === true || error instanceof SignInChanged) return;
        if (error instanceof Refusal && inPlace.includes(error.code)) return;
        showFailure(error.message);
      },
    }),
  });
}
