import {
  type FetchQueryOptions,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import type { CachedFile, FileCache } from '../services/device-files.ts';
import { fetchInto } from '../services/fetch-into.ts';
import { ON_DEVICE } from './files.ts';
import type { Mutation } from './mutations.ts';

const LIST_KEY = [ON_DEVICE, 'keptFiles'];
const getFileQueryKey = (fileKey: string): string[] => [ON_DEVICE, 'kept', fileKey];

export interface KeptFileServices {
  api: Api;
  client: QueryClient;
  kept: FileCache;
}

function useKeptFileServices(): KeptFileServices {
  return { api: useApi(), client: useQueryClient(), kept: useDevice().files.kept };
}

function getFileQueryOptions(
  { api, client, kept }: KeptFileServices,
  fileKey: string,
): FetchQueryOptions<string> {
  return {
    queryKey: getFileQueryKey(fileKey),
    staleTime: Infinity,
    async queryFn() {
      const uri = await fetchInto(kept, fileKey, api, `/files/${fileKey}`);
      void client.invalidateQueries({ queryKey: LIST_KEY });
      return uri;
    },
  };
}

export async function downloadKeptFile(services: KeptFileServices, fileKey: string): Promise<void> {
  await services.client.fetchQuery(getFileQueryOptions(services, fileKey));
}

/** A viewer that has the file open requests it again. */
export async function removeKeptFile(
  { client, kept }: KeptFileServices,
  fileKey: string,
): Promise<void> {
  await kept.remove(fileKey);
  void client.resetQueries({ queryKey: getFileQueryKey(fileKey) });
  await client.invalidateQueries({ queryKey: LIST_KEY });
}

/** The URI of a file on this device. It is fetched once, and stays for reading offline. */
export function useKeptFile(fileKey: string): UseQueryResult<string> {
  return useQuery(getFileQueryOptions(useKeptFileServices(), fileKey));
}

/** Fetches the file that is likely to be opened next. A failure shows only once it is. */
export function useFetchAhead(fileKey: string | undefined): void {
  useQuery({ ...getFileQueryOptions(useKeptFileServices(), fileKey ?? ''), enabled: !!fileKey });
}

/** What can be read offline; each `key` is a file key. */
export function useKeptFiles(): UseQueryResult<CachedFile[]> {
  const { kept } = useDevice().files;
  return useQuery({ queryKey: LIST_KEY, queryFn: () => kept.list() });
}

/** Downloads the files sequentially, in the order of `fileKeys`. */
export function useKeepFiles(): Mutation<readonly string[]> {
  const services = useKeptFileServices();
  return useMutation({
    async mutationFn(fileKeys) {
      for (const fileKey of fileKeys) await downloadKeptFile(services, fileKey);
    },
  });
}

export function useForgetFiles(): Mutation<readonly string[]> {
  const services = useKeptFileServices();
  return useMutation({
    async mutationFn(fileKeys) {
      for (const fileKey of fileKeys) await removeKeptFile(services, fileKey);
    },
  });
}
