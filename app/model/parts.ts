import type { MyParts, PartGrid, PartInput, PieceDetail } from '@ripieno/contract/music/parts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useMusicMutation } from './mutations.ts';
import { musicKeys } from './query-keys.ts';

/** The user's folders in all their ensembles. */
export function useMyParts({ enabled = true } = {}): UseQueryResult<MyParts> {
  const api = useApi();
  return useQuery({
    queryKey: musicKeys.myParts,
    queryFn: () => api.get<MyParts>('/parts'),
    enabled,
  });
}

/** A piece from the cached folders, with only the user's own parts. It sends no request. */
export function useFolderPiece(pieceId: string): PieceDetail | undefined {
  const folders = useMyParts({ enabled: false }).data?.folders;
  return folders?.flatMap(({ pieces }) => pieces).find(({ id }) => id === pieceId);
}

export function usePartGrid(projectId: string): UseQueryResult<PartGrid> {
  const api = useApi();
  return useQuery({
    queryKey: ['music', 'grid', projectId],
    queryFn: () => api.get<PartGrid>(`/projects/${projectId}/part-grid`),
  });
}

/** With a `partId`, changes that part's file for every role that it serves. */
export function useSavePart(pieceId: string, partId?: string): Mutation<PartInput> {
  return useMusicMutation((api, part) =>
    partId ? api.put(`/parts/${partId}`, part) : api.post(`/pieces/${pieceId}/parts`, part),
  );
}

export function useRemovePart(): Mutation<string> {
  return useMusicMutation((api, partId) => api.delete(`/parts/${partId}`));
}

export function useLendPart(roleId: string): Mutation<string> {
  return useMusicMutation((api, partId) => api.post(`/parts/${partId}/lend`, { roleId }));
}
