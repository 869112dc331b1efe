import type { Confirmation, Decision, DraftFile, Filing } from '@ripieno/contract/filing/schemas';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { Image, type ImageSize } from 'react-native';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import { fetchInto } from '../services/fetch-into.ts';
import { ON_DEVICE } from './files.ts';
import { type Mutation, type SendRequest, useApiMutation, useMusicMutation } from './mutations.ts';

type FilingMutation<Input> = Mutation<Input, Update>;
type Update = (files: DraftFile[]) => DraftFile[];

interface PartAddress {
  fileId: string;
  firstPage: number;
}

const PROGRESS_MS = 1000;

const keyOf = (pieceId: string): string[] => ['music', 'filing', pieceId];
const pathOf = (pieceId: string): string => `/pieces/${encodeURIComponent(pieceId)}/filing`;
const partPath = ({ fileId, firstPage }: PartAddress): string =>
  `/filing-files/${fileId}/parts/${firstPage}`;

export const isBeingRead = (file: DraftFile): boolean => file.state === 'reading';

export function useFiling(pieceId: string): UseQueryResult<Filing> {
  const api = useApi();
  return useQuery({
    queryKey: keyOf(pieceId),
    queryFn: () => api.get<Filing>(pathOf(pieceId)),
    // No live event tells of another organizer's corrections.
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.files.some(isBeingRead) ? PROGRESS_MS : false),
  });
}

/** A piece's changes go out in order, and each reply updates the files in the cache. */
function useFilingMutation<Input>(
  pieceId: string,
  send: SendRequest<Input, Update>,
): FilingMutation<Input> {
  const client = useQueryClient();
  const queryKey = keyOf(pieceId);
  return useApiMutation(send, {
    scope: { id: queryKey.join() },
    async onSuccess(update) {
      await client.cancelQueries({ queryKey });
      client.setQueryData<Filing>(queryKey, filing => ({ files: update(filing?.files ?? []) }));
    },
    onError: () => client.invalidateQueries({ queryKey }),
  });
}

const replacing =
  (changed: DraftFile): Update =>
  files =>
    files.map(file => (file.id === changed.id ? changed : file));

export function useAddToFiling(pieceId: string): FilingMutation<string[]> {
  return useFilingMutation(pieceId, async (api, fileKeys) => {
    const { files } = await api.post<Filing>(pathOf(pieceId), { fileKeys });
    return () => files;
  });
}

/** Cuts the file, if no part starts on that page yet. */
export function useDecide(pieceId: string): FilingMutation<PartAddress & { decision: Decision }> {
  return useFilingMutation(pieceId, async (api, { decision, ...part }) =>
    replacing(await api.put<DraftFile>(partPath(part), decision)),
  );
}

export function useJoinToPrevious(pieceId: string): FilingMutation<PartAddress> {
  return useFilingMutation(pieceId, async (api, part) =>
    replacing(await api.delete<DraftFile>(partPath(part))),
  );
}

export function useRemoveDraftFile(pieceId: string): FilingMutation<string> {
  return useFilingMutation(pieceId, async (api, fileId) => {
    await api.delete(`/filing-files/${fileId}`);
    return files => files.filter(({ id }) => id !== fileId);
  });
}

export function useDiscardFiling(pieceId: string): FilingMutation<void> {
  return useFilingMutation(pieceId, async api => {
    await api.delete(pathOf(pieceId));
    return () => [];
  });
}

export function useConfirmFiling(pieceId: string): Mutation<DraftFile[]> {
  return useMusicMutation((api, files) => {
    const seen: Confirmation = { files: files.map(({ id, revision }) => ({ id, revision })) };
    return api.post(`${pathOf(pieceId)}/confirm`, seen);
  });
}

type PreviewImage = ImageSize & { uri: string };

const SETTLE_MS = 80;

export function usePagePreview(fileId: string, page: number): UseQueryResult<PreviewImage | null> {
  const api = useApi();
  const { temporary } = useDevice().files;
  const key = `${fileId}-page-${page}`;
  return useQuery({
    queryKey: [ON_DEVICE, 'picture', key],
    async queryFn({ signal }) {
      // The server draws pages one by one, so those that only scroll past are not asked for.
      await new Promise(resume => setTimeout(resume, SETTLE_MS));
      if (signal.aborted) return null;
      const uri = await fetchInto(temporary, key, api, `/filing-files/${fileId}/pages/${page}`);
      return new Promise<PreviewImage>((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject),
      );
    },
    staleTime: Infinity,
  });
}
