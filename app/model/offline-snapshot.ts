import { permits } from '@ripieno/contract/ensembles/terms';
import type { PieceDetail } from '@ripieno/contract/music/parts';
import type { OfflineSnapshot } from '@ripieno/contract/offline/snapshot';
import { hashKey, partialMatchKey, type Query, type QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../services/failures.ts';
import { findOfflineQueries, setOfflineData, type CacheEntry } from '../services/offline-cache.ts';
import { ensembleKeys, musicKeys, scheduleKeys } from './query-keys.ts';

const TOPICS_OUTSIDE_SNAPSHOT: readonly unknown[] = ['home', 'offline'];

interface SnapshotRequest {
  userId: string;
  /** Epoch milliseconds. */
  startedAt: number;
  storedFileKeys: readonly string[];
}

function listCacheEntries(snapshot: OfflineSnapshot, userId: string): CacheEntry[] {
  const summaries = snapshot.ensembles.map(({ sections: _sections, ...summary }) => summary);
  const entries: CacheEntry[] = [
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

/** Whether the query's own request is still pending, or failed without a response from the server. */
function lacksResponse({ state }: Query): boolean {
  return state.data === undefined && !isRefusal(state.error);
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

  // An observed query refetches itself, and data that arrived after `startedAt` may be newer.
  const isUpToDate = (query: Query): boolean =>
    query.getObserversCount() > 0 || query.state.dataUpdatedAt >= startedAt;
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
    if (!query || lacksResponse(query) || !isUpToDate(query)) setOfflineData(client, entry);
  }
  for (const query of findOfflineQueries(client)) {
    if (entries.has(query.queryHash) || TOPICS_OUTSIDE_SNAPSHOT.includes(query.queryKey[0]))
      continue;
    if (!isUpToDate(query) && !isPieceWithStoredFile(query)) cache.remove(query);
  }
}
