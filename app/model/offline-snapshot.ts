import { permits } from '@ripieno/contract/ensembles/terms';
import type { PieceDetail } from '@ripieno/contract/music/parts';
import type { OfflineSnapshot } from '@ripieno/contract/offline/snapshot';
import {
  hashKey,
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { isRefusal } from '../services/failures.ts';
import { findOfflineQueries, setOfflineData, type CacheEntry } from '../services/offline-cache.ts';
import { ensembleKeys, musicKeys, scheduleKeys } from './query-keys.ts';

/** The topic of the sync's own state, which no snapshot contains. */
const SYNC_STATE_TOPIC = 'offline';

interface SnapshotRequest {
  userId: string;
  /** Epoch milliseconds. */
  startedAt: number;
  storedFileKeys: readonly string[];
}

function listCacheEntries(snapshot: OfflineSnapshot, userId: string): CacheEntry[] {
  const summaries = snapshot.ensembles.map(({ sections: _sections, ...summary }) => summary);
  const entries: CacheEntry[] = [
    [scheduleKeys.home, snapshot.home],
    [ensembleKeys.list(userId), { ensembles: summaries }],
    [musicKeys.myParts, snapshot.parts],
  ];
  const folderPieces = snapshot.parts.folders.flatMap(({ pieces }) => pieces);

  for (const ensemble of snapshot.ensembles) {
    const isInEnsemble = (item: { ensembleId: string }): boolean => item.ensembleId === ensemble.id;
    entries.push(
      [ensembleKeys.ensemble(ensemble.id), ensemble],
      [scheduleKeys.projects(ensemble.id), { projects: snapshot.projects.filter(isInEnsemble) }],
    );
    // A folder lists only the user's own parts. An organizer's view of a piece has all parts.
    if (permits(ensemble.permission, 'organizer')) continue;
    for (const piece of folderPieces.filter(isInEnsemble))
      entries.push([musicKeys.piece(piece.id), piece]);
  }
  for (const project of snapshot.projects)
    entries.push([scheduleKeys.project(project.id), project]);
  for (const { id, schedule, program } of snapshot.currentProjects)
    entries.push([scheduleKeys.events(id), schedule], [musicKeys.program(id), program]);
  for (const event of snapshot.events) entries.push([scheduleKeys.event(event.id), event]);
  return entries;
}

/** Libraries and past programs are not synced. Once opened they remain, since they lead to stored parts. */
function listRetainedKeys({ ensembles, projects }: OfflineSnapshot): QueryKey[] {
  return [
    ...ensembles.map(({ id }) => musicKeys.library(id)),
    ...projects.map(({ id }) => musicKeys.program(id)),
  ];
}

/** Whether a mounted screen fetches the query, and the server has responded to its latest request. */
function hasOwnResponse(query: Query): boolean {
  const { fetchStatus, error } = query.state;
  return query.isActive() && fetchStatus === 'idle' && (error === null || isRefusal(error));
}

/** Writes `snapshot` to the queries that screens read, and removes those that it no longer has. */
export function applySnapshot(
  client: QueryClient,
  snapshot: OfflineSnapshot,
  { userId, startedAt, storedFileKeys }: SnapshotRequest,
): void {
  const cache = client.getQueryCache();
  const readableKeys = new Set(storedFileKeys);
  snapshot.revokedFileKeys.forEach(fileKey => readableKeys.delete(fileKey));

  const isNewer = (query: Query): boolean => query.state.dataUpdatedAt >= startedAt;
  const isPieceWithStoredFile = ({ queryKey, state }: Query): boolean =>
    partialMatchKey(queryKey, musicKeys.pieces) &&
    !!(state.data as PieceDetail | undefined)?.parts.some(({ fileKey }) =>
      readableKeys.has(fileKey),
    );

  const entries = new Map(
    listCacheEntries(snapshot, userId).map(entry => [hashKey(entry[0]), entry]),
  );
  for (const [queryHash, entry] of entries) {
    const query = cache.get(queryHash);
    if (!query || !(isNewer(query) || hasOwnResponse(query))) setOfflineData(client, entry);
  }
  const validHashes = new Set([...entries.keys(), ...listRetainedKeys(snapshot).map(hashKey)]);
  for (const query of findOfflineQueries(client)) {
    if (validHashes.has(query.queryHash) || query.queryKey[0] === SYNC_STATE_TOPIC) continue;
    const isInUse = query.getObserversCount() > 0 || isPieceWithStoredFile(query);
    if (!isInUse && !isNewer(query)) cache.remove(query);
  }
}
