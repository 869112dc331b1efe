import type { PieceList } from '@ripieno/contract/music/pieces';
import { withPieceAt } from '@ripieno/contract/music/program-order';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { refetchTopics } from '../services/live-topics.ts';
import { type Mutation, useMusicMutation } from './mutations.ts';
import { musicKeys } from './query-keys.ts';

interface Move {
  pieceId: string;
  order: number;
}

export function useProgram(projectId: string | undefined): UseQueryResult<PieceList> {
  const api = useApi();
  const client = useQueryClient();
  const queryKey = musicKeys.program(projectId);

  async function read(id: string): Promise<PieceList> {
    const saved = await api.get<PieceList>(`/projects/${encodeURIComponent(id)}/program`);
    // The order on screen is ahead of the server's while moves are on their way.
    const isMoving = client.isMutating({ mutationKey: queryKey }) > 0;
    return (isMoving && client.getQueryData<PieceList>(queryKey)) || saved;
  }

  return useQuery({ queryKey, queryFn: projectId ? () => read(projectId) : skipToken });
}

/** The piece moves on screen at once, and quick moves reach the server in their order. */
export function useMovePiece(projectId: string): (move: Move) => void {
  const api = useApi();
  const client = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: musicKeys.program(projectId),
    scope: { id: `program ${projectId}` },
    mutationFn: ({ pieceId, order }: Move) =>
      api.put(`/projects/${projectId}/program/${pieceId}`, { order }),
    onSettled: () => void refetchTopics(client, ['music']),
  });
  return move => {
    client.setQueryData<PieceList>(
      musicKeys.program(projectId),
      program => program && { pieces: withPieceAt(program.pieces, move.pieceId, move.order) },
    );
    mutate(move);
  };
}

export function useDropPiece(projectId: string): Mutation<string> {
  return useMusicMutation((api, pieceId) =>
    api.delete(`/projects/${projectId}/program/${pieceId}`),
  );
}
