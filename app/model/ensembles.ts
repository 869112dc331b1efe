import type {
  CreateEnsembleInput,
  Ensemble,
  EnsembleChanges,
} from '@ripieno/contract/ensembles/schemas';
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEnsembleChoice } from '../contexts/ensemble-choice.tsx';
import { useApi } from '../contexts/session.tsx';
import { refetchTopics } from '../services/live-topics.ts';
import { usePeopleChange, type PeopleChange } from './people-change.ts';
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

/** The new ensemble becomes the chosen one. */
export function useCreateEnsemble(): UseMutationResult<Ensemble, Error, CreateEnsembleInput> {
  const api = useApi();
  const client = useQueryClient();
  const { choose } = useEnsembleChoice();
  return useMutation({
    mutationFn: (input: CreateEnsembleInput) => api.post<Ensemble>('/ensembles', input),
    async onSuccess(ensemble) {
      await refetchTopics(client, ['ensembles', 'home']);
      choose(ensemble.id);
    },
  });
}

export function useChangeEnsemble(ensembleId: string): PeopleChange<EnsembleChanges> {
  return usePeopleChange((api, changes) => api.patch(`/ensembles/${ensembleId}`, changes));
}

export function useDeleteEnsemble(ensembleId: string): PeopleChange {
  return usePeopleChange(api => api.delete(`/ensembles/${ensembleId}`));
}

export function useLeaveEnsemble(ensembleId: string): PeopleChange {
  return usePeopleChange(api => api.post(`/ensembles/${ensembleId}/leave`));
}
