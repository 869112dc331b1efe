import {
  type FetchQueryOptions,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import type { CachedFile, FileCache } from '../services/device-files.ts';
import { fetchInto } from '../services/fetch-into.ts';
import { ON_DEVICE } from './files.ts';
import type { Mutation } from './mutations.ts';

const LIST_KEY = [ON_DEVICE, 'persistentFiles'];
const getFileQueryKey = (fileKey: string): string[] => [ON_DEVICE, 'persistent', fileKey];

export interface PersistentFileServices {
  api: Api;
  client: QueryClient;
  persistent: FileCache;
}

function usePersistentFileServices(): PersistentFileServices {
  return { api: useApi(), client: useQueryClient(), persistent: useDevice().files.persistent };
}

function getFileQueryOptions(
  { api, client, persistent }: PersistentFileServices,
  fileKey: string,
): FetchQueryOptions<string> {
  return {
    queryKey: getFileQueryKey(fileKey),
    staleTime: Infinity,
    async queryFn() {
      const uri = await fetchInto(persistent, fileKey, api, `/files/${fileKey}`);
      void client.invalidateQueries({ queryKey: LIST_KEY });
      return uri;
    },
  };
}

export async function downloadPersistentFile(
  services: PersistentFileServices,
  fileKey: string,
): Promise<void> {
  await services.client.fetchQuery(getFileQueryOptions(services, fileKey));
}

/** A viewer that has the file open requests it again. */
export async function removePersistentFile(
  { client, persistent }: PersistentFileServices,
  fileKey: string,
): Promise<void> {
  await persistent.remove(fileKey);
  void client.resetQueries({ queryKey: getFileQueryKey(fileKey) });
  await client.invalidateQueries({ queryKey: LIST_KEY });
}

/** The URI of a file on this device. It is fetched once, and stays for reading offline. */
export function usePersistentFile(fileKey: string): UseQueryResult<string> {
  return useQuery(getFileQueryOptions(usePersistentFileServices(), fileKey));
}

/** Fetches the file that is likely to be opened next. A failure shows only once it is. */
export function useFetchAhead(fileKey: string | undefined): void {
  useQuery({
    ...getFileQueryOptions(usePersistentFileServices(), fileKey ?? ''),
    enabled: !!fileKey,
  });
}

/** What can be read offline; each `key` is a file key. */
export function usePersistentFiles(): UseQueryResult<CachedFile[]> {
  const { persistent } = useDevice().files;
  return useQuery({ queryKey: LIST_KEY, queryFn: () => persistent.list() });
}

/** Downloads the files sequentially, in the order of `fileKeys`. */
export function useDownloadPersistentFiles(): Mutation<readonly string[]> {
  const { t } = useTranslation('files');
  const services = usePersistentFileServices();
  return useMutation({
    async mutationFn(fileKeys) {
      for (const fileKey of fileKeys) await downloadPersistentFile(services, fileKey);

      // A browser without free storage holds a download only in memory. Removing it allows a retry.
      const storedKeys = new Set((await services.persistent.list()).map(({ key }) => key));
      const unstoredKeys = fileKeys.filter(fileKey => !storedKeys.has(fileKey));
      for (const fileKey of unstoredKeys) await removePersistentFile(services, fileKey);
      if (unstoredKeys.length > 0) throw new Error(t('notStored'));
    },
  });
}

export function useRemovePersistentFiles(): Mutation<readonly string[]> {
  const services = usePersistentFileServices();
  return useMutation({
    async mutationFn(fileKeys) {
      for (const fileKey of fileKeys) await removePersistentFile(services, fileKey);
    },
  });
}
