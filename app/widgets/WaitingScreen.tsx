import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from './QueryView.tsx';
import { Screen } from './Screen.tsx';

interface WaitingScreenProps {
  title: string;
  /** In the order in which they depend on each other. */
  queries: readonly UseQueryResult[];
}

/** Stands in for a screen whose header needs data too: a shimmer, or the failure with a retry. */
export function WaitingScreen({ title, queries }: WaitingScreenProps): ReactNode {
  const missing = queries.find(query => query.data === undefined);
  return (
    <Screen title={title}>{missing && <QueryView query={missing}>{() => null}</QueryView>}</Screen>
  );
}
