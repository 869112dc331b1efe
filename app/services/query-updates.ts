import type { QueryClient, QueryKey, Updater } from '@tanstack/react-query';

/** Caches a write's reply, and restarts a fetch in flight, whose older data would overwrite it. */
export function storeWriteResult<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  updater: Updater<Data | undefined, Data | undefined>,
): void {
  void client.refetchQueries({ queryKey, exact: true, fetchStatus: 'fetching' });
  client.setQueryData<Data>(queryKey, updater);
}
