import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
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
  if (query.data !== undefined) return children(query.data);
  if (query.error && isRefusal(query.error, 'not_found'))
    return <NotFoundState reason={query.error.message} />;
  if (query.isError || query.isPaused) {
    return <Failure reason={query.error?.message} onRetry={() => void query.refetch()} />;
  }
  return <Shimmer />;
}
