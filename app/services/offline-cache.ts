import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@ripieno/contract/durations';
import {
  focusManager,
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isRefusal } from './failures.ts';

const STORAGE_KEY = 'offline-cache';
/** Increment it when screens can no longer read the responses that an earlier release stored. */
const FORMAT_VERSION = 1;
/** Batches writes, and keeps serialization out of the frame that responds to a tap. */
const WRITE_DELAY = SECOND;
/** In characters. Android reads at most 2 MB for one key, and localStorage holds 5 MB in total. */
export const MAX_CACHE_LENGTH = 1_000_000;
/** The `dataUpdatedAt` of offline data. It makes the data stale, so a screen refetches it. */
export const OFFLINE_UPDATED_AT = 0;

/** The key prefixes of the persisted queries, by descending priority. */
export const OFFLINE_KEY_PREFIXES: readonly QueryKey[] = [
  ['home'],
  ['ensembles'],
  ['music', 'mine'],
  ['offline'],
  ['projects', 'of'],
  ['projects', 'one'],
  ['music', 'program'],
  ['events', 'one'],
  ['music', 'piece'],
  ['events', 'of'],
  ['music', 'library'],
];

export type CacheEntry = readonly [queryKey: QueryKey, data: unknown];

interface StoredCache {
  version: number;
  userId: string;
  entries: CacheEntry[];
}

export function findOfflineQueries(client: QueryClient): Query[] {
  return OFFLINE_KEY_PREFIXES.flatMap(queryKey => client.getQueryCache().findAll({ queryKey }));
}

export function setOfflineData(client: QueryClient, [queryKey, data]: CacheEntry): void {
  client.setQueryData(queryKey, data, { updatedAt: OFFLINE_UPDATED_AT });
}

/** For editors: hides offline data during its first refetch, so that a form starts from current values. */
export function omitOfflineData<Data>(query: UseQueryResult<Data>): UseQueryResult<Data> {
  const isRefetching = query.isFetching && !query.isFetchedAfterMount;
  if (!isRefetching || query.dataUpdatedAt !== OFFLINE_UPDATED_AT) return query;
  return { ...query, data: undefined } as UseQueryResult<Data>;
}

export function clearOfflineCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Omits the entries that would exceed `MAX_CACHE_LENGTH`, and those whose access has ended. */
function selectEntries(client: QueryClient): CacheEntry[] {
  const entries: CacheEntry[] = [];
  let totalLength = 0;
  for (const { queryKey, state } of findOfflineQueries(client)) {
    if (state.data === undefined || isRefusal(state.error, 'not_found')) continue;
    const entry: CacheEntry = [queryKey, state.data];
    const entryLength = JSON.stringify(entry).length;
    if (totalLength + entryLength > MAX_CACHE_LENGTH) continue;
    entries.push(entry);
    totalLength += entryLength;
  }
  return entries;
}

async function readEntries(userId: string): Promise<CacheEntry[]> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  const stored = JSON.parse(json ?? 'null') as StoredCache | null;
  return stored?.version === FORMAT_VERSION && stored.userId === userId ? stored.entries : [];
}

/** Restores the user's offline queries, then stores changes until the returned function is called. */
export function persistOfflineCache(client: QueryClient, userId: string): () => void {
  let state: 'restoring' | 'running' | 'stopped' = 'restoring';
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleWrite(): void {
    if (state === 'running') writeTimer ??= setTimeout(writeCache, WRITE_DELAY);
  }

  function writeCache(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const stored: StoredCache = { version: FORMAT_VERSION, userId, entries: selectEntries(client) };
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(stored)).catch(console.warn);
  }

  function restoreEntries(entries: CacheEntry[]): void {
    if (state === 'stopped') return;
    for (const entry of entries) {
      if (client.getQueryData(entry[0]) === undefined) setOfflineData(client, entry);
    }
    state = 'running';
    scheduleWrite();
  }

  const unsubscribers = [
    client.getQueryCache().subscribe(({ type, query }) => {
      if (type !== 'updated' && type !== 'removed') return;
      const queryKey: QueryKey = query.queryKey;
      if (OFFLINE_KEY_PREFIXES.some(prefix => partialMatchKey(queryKey, prefix))) scheduleWrite();
    }),
    // A process in the background can be killed before the timer fires.
    focusManager.subscribe(isFocused => {
      if (!isFocused && writeTimer !== undefined) writeCache();
    }),
  ];
  void readEntries(userId)
    .catch(() => [])
    .then(restoreEntries);

  return () => {
    state = 'stopped';
    clearTimeout(writeTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
