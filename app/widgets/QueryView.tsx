import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Failure } from './Failure.tsx';
import { Shimmer } from './Shimmer.tsx';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A query's data, even if stale; else its failure with a retry; else a shimmer. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.isPaused) {
    return <Failure reason={query.error?.message} onRetry={() => void query.refetch()} />;
  }
  return <Shimmer />;
}
