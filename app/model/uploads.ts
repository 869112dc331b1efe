import type { FileInfo } from '@ripieno/contract/files/schemas';
import { FILE_LIMITS, MEGABYTE, type FileKind } from '@ripieno/contract/files/terms';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { getI18n } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import type { LocalFile } from '../services/device-files.ts';
import { isRefusal, Refusal } from '../services/failures.ts';
import { appendQuery } from '../services/query-string.ts';
import { UploadQueue, type Upload } from '../services/upload-queue.ts';
import { fileInfoKey } from './files.ts';

export interface UploadOptions {
  /** Counts the files against this ensemble's storage, not the user's. For its organizers. */
  ensembleId?: string;
  /** A file of any other kind fails, with the reason. */
  kinds?: readonly FileKind[];
}

export interface Uploads {
  uploads: readonly Upload[];
  /** Some are waiting or on their way. */
  busy: boolean;
  add(files: readonly LocalFile[]): void;
  retry(id: number): void;
  /** Cancels an upload, or takes it back from the server if it has arrived. */
  remove(id: number): void;
  /** Takes uploads off the list and leaves their files on the server, to be attached. */
  handOver(ids: readonly number[]): void;
  /** Takes back a file that was handed over, unless something holds it. */
  withdraw(fileKey: string): void;
  clear(): void;
}

/** Whether the upload failed for a reason that can be temporary. */
export const isRetryable = ({ error }: Upload): boolean =>
  !!error &&
  (!isRefusal(error) ||
    isRefusal(error, 'email_unconfirmed', 'account_storage_full', 'ensemble_storage_full'));

// If this fails, the server's sweep removes the file later.
const withdraw = (api: Api, fileKey: string): void =>
  void api.delete(`/uploads/${fileKey}`).catch(() => {});

function refuseIfTooLarge({ size }: LocalFile): void {
  if ((size ?? 0) <= FILE_LIMITS.bytes) return;
  const message = getI18n().t('upload.tooLarge', {
    ns: 'files',
    limit: FILE_LIMITS.bytes / MEGABYTE,
  });
  throw new Refusal({ code: 'file_too_large', message });
}

function wrongKind({ mime }: FileInfo, kinds: string): Refusal {
  const isUncleaned = kinds.includes('image') && mime.startsWith('image/');
  const message = getI18n().t(isUncleaned ? 'upload.uncleaned' : 'upload.wrongKind', {
    ns: 'files',
  });
  return new Refusal({ code: 'wrong_file_kind', message });
}

/** A batch of uploads, which lasts as long as its component. */
export function useUploads({ ensembleId, kinds }: UploadOptions = {}): Uploads {
  const api = useApi();
  const client = useQueryClient();
  const device = useDevice();
  // As text, so that a list written in place does not start a new batch on each render.
  const allowedKinds = kinds?.join();

  const queue = useMemo(() => {
    const path = appendQuery('/uploads', { ensembleId });
    return new UploadQueue(async (local, transfer) => {
      refuseIfTooLarge(local);
      const file = await api.upload<FileInfo>(path, local, transfer);
      if (allowedKinds && !allowedKinds.includes(file.kind)) {
        withdraw(api, file.fileKey);
        throw wrongKind(file, allowedKinds);
      }
      client.setQueryData(fileInfoKey(file.fileKey), file);
      return file;
    });
  }, [api, client, ensembleId, allowedKinds]);

  const uploads = useSyncExternalStore(queue.subscribe, queue.snapshot);
  const busy = uploads.some(({ state }) => state === 'waiting' || state === 'sending');
  useEffect(() => queue.clear, [queue]);
  useEffect(() => onlineManager.subscribe(queue.startWaiting), [queue]);
  useEffect(() => (busy ? device.warnBeforeClose?.() : undefined), [busy, device]);

  const actions = useMemo((): Omit<Uploads, 'uploads' | 'busy'> => {
    const handedOver = new Set<string | undefined>();
    const keyOf = (id: number): string | undefined =>
      queue.snapshot().find(upload => upload.id === id)?.file?.fileKey;
    return {
      retry: queue.retry,
      clear: queue.clear,
      add(files) {
        if (queue.snapshot().length + files.length <= FILE_LIMITS.batch) return queue.add(files);
        const text1 = getI18n().t('upload.tooMany', { ns: 'files', count: FILE_LIMITS.batch });
        Toast.show({ type: 'error', text1 });
      },
      remove(id) {
        const fileKey = keyOf(id);
        if (fileKey) withdraw(api, fileKey);
        queue.drop([id]);
      },
      handOver(ids) {
        ids.forEach(id => handedOver.add(keyOf(id)));
        queue.drop(ids);
      },
      withdraw(fileKey) {
        if (handedOver.delete(fileKey)) withdraw(api, fileKey);
      },
    };
  }, [api, queue]);
  return { uploads, busy, ...actions };
}
