import type { PieceDetail } from '@ripieno/contract/music/parts';
import type { PieceList } from '@ripieno/contract/music/pieces';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useMusicMutation } from './mutations.ts';
import { musicKeys } from './query-keys.ts';

export function useLibrary(ensembleId: string): UseQueryResult<PieceList> {
  const api = useApi();
  return useQuery({
    queryKey: musicKeys.library(ensembleId),
    queryFn: () => api.get<PieceList>(`/ensembles/${ensembleId}/pieces`),
  });
}

/** A piece with its recordings and the parts that the user may see. Waits without an id. */
export function usePiece(pieceId: string | undefined): UseQueryResult<PieceDetail> {
  const api = useApi();
  return useQuery({
    queryKey: musicKeys.piece(pieceId),
    queryFn: pieceId
      ? () => api.get<PieceDetail>(`/pieces/${encodeURIComponent(pieceId)}`)
      : skipToken,
  });
}

export function useRemovePiece(): Mutation<string> {
  return useMusicMutation((api, pieceId) => api.delete(`/pieces/${pieceId}`));
}

export function useAddRecordings(pieceId: string): Mutation<string[]> {
  return useMusicMutation((api, fileKeys) =>
    api.post(`/pieces/${pieceId}/recordings`, { fileKeys }),
  );
}

export function useRemoveRecording(): Mutation<string> {
  return useMusicMutation((api, id) => api.delete(`/recordings/${id}`));
}
