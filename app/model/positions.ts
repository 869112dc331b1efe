import type {
  PositionChange,
  PositionInput,
  PositionList,
} from '@ripieno/contract/places/positions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useNetworkMutation } from './mutations.ts';

export function usePositions(ensembleId: string): UseQueryResult<PositionList> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'positions', ensembleId],
    queryFn: () => api.get<PositionList>(`/ensembles/${encodeURIComponent(ensembleId)}/positions`),
  });
}

/** Creates the position when there is no `id` yet. */
export function useSavePosition(
  ensembleId: string,
  id?: string,
): Mutation<PositionInput | PositionChange> {
  return useNetworkMutation((api, input: PositionChange) =>
    id
      ? api.patch(`/positions/${id}`, input)
      : api.post(`/ensembles/${ensembleId}/positions`, input),
  );
}

export function useDeletePosition(id: string): Mutation {
  return useNetworkMutation(api => api.delete(`/positions/${id}`));
}
