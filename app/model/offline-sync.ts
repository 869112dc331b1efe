import { MINUTE, SECOND } from '@ripieno/contract/durations';
import type { OfflineSnapshot } from '@ripieno/contract/offline/snapshot';
import { MAX_CHECKED_FILES } from '@ripieno/contract/offline/terms';
import type { LiveEvent } from '@ripieno/contract/realtime';
import { isRefusal } from '../services/failures.ts';
import {
  downloadPersistentFile,
  removePersistentFile,
  type PersistentFileServices,
} from './persistent-files.ts';
import { applySnapshot } from './offline-snapshot.ts';

/** Gives the visible screen's requests priority. */
const SYNC_DELAY = SECOND / 2;
/** Combines a burst of live events into one sync. */
const LIVE_EVENT_DELAY = 3 * SECOND;
const RETRY_DELAY = MINUTE;

const SNAPSHOT_EVENT_TYPES: readonly LiveEvent['type'][] = [
  'schedule.changed',
  'event.cancelled',
  'music.changed',
  'members.changed',
  'standing.changed',
];

/** Maps each file key in the user's folders to its piece id, as of the last completed sync. */
const PIECE_IDS_KEY = ['offline', 'pieceIdByFileKey'];

interface OfflineSync {
  requestSync(): void;
  handleLiveEvent(event: LiveEvent): void;
  stop(): void;
}

/** Deletes each revoked file, after downloading the parts that the user now has in its piece. */
async function replaceRevokedFiles(
  services: PersistentFileServices,
  snapshot: OfflineSnapshot,
): Promise<void> {
  const parts = snapshot.parts.folders
    .flatMap(folder => folder.pieces)
    .flatMap(piece => piece.parts);
  const previousPieceIds = services.client.getQueryData<Record<string, string>>(PIECE_IDS_KEY);

  async function replaceFile(revokedKey: string): Promise<void> {
    const replacements = parts.filter(({ pieceId }) => pieceId === previousPieceIds?.[revokedKey]);
    try {
      for (const { fileKey } of replacements) await downloadPersistentFile(services, fileKey);
    } catch (error) {
      // After a network error the revoked file remains, so the next sync repeats the download.
      if (!isRefusal(error)) throw error;
    }
    await removePersistentFile(services, revokedKey);
  }

  await Promise.all(snapshot.revokedFileKeys.map(replaceFile));
  const pieceIds = Object.fromEntries(parts.map(part => [part.fileKey, part.pieceId]));
  services.client.setQueryData(PIECE_IDS_KEY, pieceIds);
}

async function syncOfflineData(services: PersistentFileServices, userId: string): Promise<void> {
  const startedAt = Date.now();
  const storedFileKeys = (await services.persistent.list()).map(({ key }) => key);
  const snapshot = await services.api.post<OfflineSnapshot>('/me/offline-snapshot', {
    fileKeys: storedFileKeys.slice(0, MAX_CHECKED_FILES),
  });
  applySnapshot(services.client, snapshot, { userId, startedAt, storedFileKeys });
  await replaceRevokedFiles(services, snapshot);
}

/** Fetches the offline data of screens that the user has not opened. Syncs never overlap. */
export function startOfflineSync(services: PersistentFileServices, userId: string): OfflineSync {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let lastSync = Promise.resolve();
  let isStopped = false;

  function scheduleSync(delay: number): void {
    if (isStopped || dueAt <= Date.now() + delay) return;
    dueAt = Date.now() + delay;
    clearTimeout(timer);
    timer = setTimeout(() => (lastSync = lastSync.then(runSync)), delay);
  }

  async function runSync(): Promise<void> {
    dueAt = Infinity;
    if (!isStopped) await syncOfflineData(services, userId).catch(() => scheduleSync(RETRY_DELAY));
  }

  scheduleSync(SYNC_DELAY);
  return {
    requestSync: () => scheduleSync(SYNC_DELAY),
    handleLiveEvent(event) {
      const isOwnAnswer = event.type === 'rsvp.changed' && event.userId === userId;
      if (isOwnAnswer || SNAPSHOT_EVENT_TYPES.includes(event.type)) scheduleSync(LIVE_EVENT_DELAY);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
