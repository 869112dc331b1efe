import type { FileInfo, FileLink } from '@ripieno/contract/files/schemas';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import { fetchInto } from '../services/fetch-into.ts';
import type { Mutation } from './mutations.ts';

export const fileInfoKey = (fileKey: string): string[] => ['file', fileKey];

/** Begins the keys of queries whose data means nothing after a restart. */
export const ON_DEVICE = 'onDevice';

export function useFileInfo(fileKey: string): UseQueryResult<FileInfo> {
  const api = useApi();
  return useQuery({
    queryKey: fileInfoKey(fileKey),
    queryFn: () => api.get<FileInfo>(`/files/${encodeURIComponent(fileKey)}/info`),
  });
}

/** A URI for an `Image`. */
export function usePictureUri(fileKey: string, full = false): UseQueryResult<string> {
  const api = useApi();
  const { temporary } = useDevice().files;
  const key = full ? fileKey : `${fileKey}-thumbnail`;
  return useQuery({
    queryKey: [ON_DEVICE, 'picture', key],
    queryFn: () => fetchInto(temporary, key, api, `/files/${fileKey}${full ? '' : '/thumbnail'}`),
    staleTime: Infinity,
  });
}

/** Asks for a short-lived address that a player can stream from. */
export function useMediaUrl(fileKey: string): Mutation<void, string> {
  const api = useApi();
  const { serverUrl } = useDevice();
  return useMutation({
    mutationFn: async () => serverUrl + (await api.post<FileLink>(`/files/${fileKey}/link`)).path,
  });
}

/** A stored file, or what a GET of an API path replies. */
export type Download = { name: string; mime: string } & ({ fileKey: string } | { path: string });

export interface FileActions {
  /** Downloads it in a browser, and opens the share sheet on a phone. */
  save(file: Download): void;
  /** Only where a PDF can be printed without going through `save`. */
  print?(file: Download): void;
  busy: boolean;
}

export function useFileActions(): FileActions {
  const api = useApi();
  const { t } = useTranslation('files');
  const { persistent, temporary, save, print } = useDevice().files;

  async function uriOf(file: Download): Promise<string> {
    if ('path' in file) return fetchInto(temporary, `download-${Date.now()}`, api, file.path);
    const { fileKey } = file;
    return (
      (await persistent.find(fileKey)) ?? fetchInto(temporary, fileKey, api, `/files/${fileKey}`)
    );
  }

  function inWords(cause: unknown): never {
    throw new Error(t('deviceFailed'), { cause });
  }

  const saving = useMutation({
    mutationFn: async (file: Download) => save(await uriOf(file), file).catch(inWords),
  });
  const printing = useMutation({
    mutationFn: async (file: Download) => print?.(await uriOf(file)).catch(inWords),
  });
  return {
    save: saving.mutate,
    print: print && printing.mutate,
    busy: saving.isPending || printing.isPending,
  };
}
