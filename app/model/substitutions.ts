import type {
  CandidateList,
  OffersInput,
  OwnSubstitutions,
  ReceivedOffer,
  Substitution,
  SubstitutionInput,
} from '@ripieno/contract/substitutions/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useUser } from '../contexts/session.tsx';
import { type Mutation, useMembershipMutation } from './mutations.ts';

export function useOwnSubstitutions(): UseQueryResult<OwnSubstitutions> {
  const api = useApi();
  return useQuery({
    queryKey: ['substitutions', 'own'],
    queryFn: () => api.get<OwnSubstitutions>('/me/substitutions'),
    enabled: useUser().kind === 'musician',
  });
}

export function useSubstitution(substitutionId: string): UseQueryResult<Substitution> {
  const api = useApi();
  return useQuery({
    queryKey: ['substitutions', 'sent', substitutionId],
    queryFn: () => api.get<Substitution>(`/substitutions/${encodeURIComponent(substitutionId)}`),
  });
}

export function useReceivedOffer(offerId: string): UseQueryResult<ReceivedOffer> {
  const api = useApi();
  return useQuery({
    queryKey: ['substitutions', 'received', offerId],
    queryFn: () => api.get<ReceivedOffer>(`/substitution-offers/${encodeURIComponent(offerId)}`),
  });
}

export function useRoleCandidates(roleId = ''): UseQueryResult<CandidateList> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'candidates', roleId],
    queryFn: () => api.get<CandidateList>(`/roles/${encodeURIComponent(roleId)}/candidates`),
    enabled: roleId !== '',
  });
}

export function useCreateSubstitution(): Mutation<SubstitutionInput, Substitution> {
  return useMembershipMutation((api, input) => api.post<Substitution>('/substitutions', input));
}

export function useAddOffers(substitutionId: string): Mutation<OffersInput> {
  return useMembershipMutation((api, input) =>
    api.post(`/substitutions/${substitutionId}/offers`, input),
  );
}

export function useDecideOffers(
  substitutionId: string,
  decision: 'approve' | 'reject',
): Mutation<OffersInput> {
  return useMembershipMutation((api, input) =>
    api.post(`/substitutions/${substitutionId}/${decision}`, input),
  );
}

export function useWithdrawSubstitution(substitutionId: string): Mutation {
  return useMembershipMutation(api => api.delete(`/substitutions/${substitutionId}`));
}

/** `onAccepted` runs before the refetch, which unmounts the caller. */
export function useAcceptOffer({ id, version }: ReceivedOffer, onAccepted?: () => void): Mutation {
  return useMembershipMutation(async api => {
    await api.post(`/substitution-offers/${id}/accept`, { version });
    onAccepted?.();
  });
}

export function useDeclineOffer(offerId: string): Mutation {
  return useMembershipMutation(api => api.post(`/substitution-offers/${offerId}/decline`));
}

export function useRetractAcceptance(offerId: string): Mutation {
  return useMembershipMutation(api => api.post(`/substitution-offers/${offerId}/back-out`));
}
