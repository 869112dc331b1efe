import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../services/failures.ts';
import { Failure } from './Failure.tsx';
import { NotFoundState } from './NotFoundState.tsx';
import { Shimmer } from './Shimmer.tsx';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A query's data, even if stale; else its failure with a retry; else a shimmer. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // A screen's queries tend to fail together, and each would otherwise need a retry of its own.
  function retryFailedQueries(): void {
    void query.refetch();
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  }

  if (query.data !== undefined) return children(query.data);
  if (query.error && isRefusal(query.error, 'not_found')) {
    return (
      <NotFoundState
        title={t('failure.title')}
        text={query.error.message}
        backButton={{ label: t('back'), icon: 'arrow-left' }}
      />
    );
  }
  if (query.isError || query.isPaused) {
    return <Failure reason={query.error?.message} onRetry={retryFailedQueries} />;
  }
  return <Shimmer />;
}
