import {
  useMutation,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import type { CachedFile } from '../services/device-files.ts';
import { fetchInto } from '../services/fetch-into.ts';
import { ON_DEVICE } from './files.ts';

const LIST_KEY = [ON_DEVICE, 'keptFiles'];
const keptKey = (fileKey: string): string[] => [ON_DEVICE, 'kept', fileKey];

function useKeptQuery(): (fileKey: string) => FetchQueryOptions<string> {
  const api = useApi();
  const client = useQueryClient();
  const { kept } = useDevice().files;
  return fileKey => ({
    queryKey: keptKey(fileKey),
    staleTime: Infinity,
    async queryFn() {
      const uri = await fetchInto(kept, fileKey, api, `/files/${fileKey}`);
      void client.invalidateQueries({ queryKey: LIST_KEY });
      return uri;
    },
  });
}

/** The URI of a file on this device. It is fetched once, and stays for reading offline. */
export function useKeptFile(fileKey: string): UseQueryResult<string> {
  return useQuery(useKeptQuery()(fileKey));
}

/** Fetches the file that is likely to be opened next. A failure shows only once it is. */
export function useFetchAhead(fileKey: string | undefined): void {
  useQuery({ ...useKeptQuery()(fileKey ?? ''), enabled: !!fileKey });
}

/** What can be read offline; each `key` is a file key. */
export function useKeptFiles(): UseQueryResult<CachedFile[]> {
  const { kept } = useDevice().files;
  return useQuery({ queryKey: LIST_KEY, queryFn: () => kept.list() });
}

/** Fetches files ahead of need, in the order given. */
export function useKeepFiles(): UseMutationResult<void, Error, readonly string[]> {
  const client = useQueryClient();
  const keptQuery = useKeptQuery();
  return useMutation({
    async mutationFn(fileKeys) {
      for (const fileKey of fileKeys) await client.fetchQuery(keptQuery(fileKey));
    },
  });
}

/** Removes files from this device. One that is open is fetched anew. */
export function useForgetFiles(): UseMutationResult<void, Error, readonly string[]> {
  const client = useQueryClient();
  const { kept } = useDevice().files;
  return useMutation({
    async mutationFn(fileKeys) {
      for (const fileKey of fileKeys) {
        await kept.remove(fileKey);
        void client.resetQueries({ queryKey: keptKey(fileKey) });
      }
    },
    onSettled: () => client.invalidateQueries({ queryKey: LIST_KEY }),
  });
}
