import type { QueryClient } from '@tanstack/react-query';
import type { Device } from './device.ts';
import { clearOfflineCache, persistOfflineCache } from './offline-cache.ts';
import type { SessionKeeper } from './session-keeper.ts';

/**
 * Persists the signed-in user's queries, and deletes queries, files and displayed notifications when
 * the sign-in ends for any reason, so that nothing fetched for one user reaches the next.
 * Returns the cleanup function.
 */
export function bindCachesToSession(
  keeper: SessionKeeper,
  client: QueryClient,
  { files, notifier }: Pick<Device, 'files' | 'notifier'>,
): () => void {
  let ownerId: string | undefined;
  let stopPersisting: (() => void) | undefined;

  function clearStoredData(): void {
    Promise.all([
      clearOfflineCache(),
      files.persistent.clear(),
      files.temporary.clear(),
      notifier.dismissAll(),
    ]).catch(console.warn);
  }

  function handleSessionChange(): void {
    const { state, user } = keeper.snapshot();
    if (state === 'loading' || (user && user.id === ownerId)) return;

    stopPersisting?.();
    // A signed-out start clears too, which completes a sign-out that was interrupted.
    if (ownerId || !user) clearStoredData();
    if (ownerId && user) void client.resetQueries();
    if (ownerId && !user) client.clear();

    ownerId = user?.id;
    stopPersisting = user ? persistOfflineCache(client, user.id) : undefined;
  }

  handleSessionChange();
  const unsubscribe = keeper.subscribe(handleSessionChange);
  return () => {
    unsubscribe();
    stopPersisting?.();
  };
}
