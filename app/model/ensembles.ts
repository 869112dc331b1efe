import type {
  CreateEnsembleInput,
  Ensemble,
  EnsembleChanges,
} from '@ripieno/contract/ensembles/schemas';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEnsembleChoice } from '../contexts/ensemble-choice.tsx';
import { useApi } from '../contexts/session.tsx';
import { refetchTopics } from '../services/live-topics.ts';
import { type Mutation, useMembershipMutation } from './mutations.ts';
import { ensembleKeys } from './query-keys.ts';

/** An ensemble with its sections and roles. Waits while the id is not known. */
export function useEnsemble(ensembleId: string | undefined): UseQueryResult<Ensemble> {
  const api = useApi();
  return useQuery({
    queryKey: ensembleKeys.ensemble(ensembleId),
    queryFn: ensembleId
      ? () => api.get<Ensemble>(`/ensembles/${encodeURIComponent(ensembleId)}`)
      : skipToken,
  });
}

/** The new ensemble becomes the current one. */
export function useCreateEnsemble(): Mutation<CreateEnsembleInput, Ensemble> {
  const api = useApi();
  const client = useQueryClient();
  const { setCurrent } = useEnsembleChoice();
  return useMutation({
    mutationFn: (input: CreateEnsembleInput) => api.post<Ensemble>('/ensembles', input),
    async onSuccess(ensemble) {
      await refetchTopics(client, ['ensembles', 'home']);
      setCurrent(ensemble.id);
    },
  });
}

export function useChangeEnsemble(ensembleId: string): Mutation<EnsembleChanges> {
  return useMembershipMutation((api, changes) => api.patch(`/ensembles/${ensembleId}`, changes));
}

export function useDeleteEnsemble(ensembleId: string): Mutation {
  return useMembershipMutation(api => api.delete(`/ensembles/${ensembleId}`));
}

/** `onLeft` runs before the refetch, which unmounts the ensemble's screens. */
export function useLeaveEnsemble(ensembleId: string, onLeft: () => void): Mutation {
  return useMembershipMutation(async api => {
    await api.post(`/ensembles/${ensembleId}/leave`);
    onLeft();
  });
}
