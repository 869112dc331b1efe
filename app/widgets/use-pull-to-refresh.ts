import { useState } from 'react';

export type Refresh = () => unknown;

/** Spins only for a pull, not for the refetches that happen in the background. */
export function usePullToRefresh(refresh?: Refresh): {
  refreshing: boolean;
  onRefresh?: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return { refreshing };
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.resolve(refresh()).finally(() => setRefreshing(false));
    },
  };
}
