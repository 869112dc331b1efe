import type { CandidateList } from '@ripieno/contract/ensembles/candidates';
import type {
  EnsembleSummary,
  InvitationChanges,
  InviteInput,
  InviteListInput,
  InviteUserInput,
  SentCount,
  SentInvitation,
  SentInvitationList,
} from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { appendQuery } from '../services/query-string.ts';
import { type Mutation, useMembershipMutation } from './mutations.ts';

const invitationsOf = (ensembleId: string): string => `/ensembles/${ensembleId}/invitations`;

/** Has data for the ensemble's admins only. */
export function useSentInvitations(ensemble: EnsembleSummary): UseQueryResult<SentInvitationList> {
  const api = useApi();
  return useQuery({
    queryKey: ['members', ensemble.id, 'invitations', ensemble.permission],
    queryFn: () => api.get<SentInvitationList>(invitationsOf(ensemble.id)),
    enabled: permits(ensemble.permission, 'admin'),
  });
}

export function useCandidates(
  ensembleId: string,
  searchText: string,
): UseQueryResult<CandidateList> {
  const api = useApi();
  return useQuery({
    queryKey: ['members', ensembleId, 'candidates', searchText],
    queryFn: () =>
      api.get<CandidateList>(appendQuery(`/ensembles/${ensembleId}/candidates`, { q: searchText })),
    placeholderData: keepPreviousData,
  });
}

export function useInvite(ensembleId: string): Mutation<InviteInput, SentInvitation> {
  return useMembershipMutation((api, input) => api.post(invitationsOf(ensembleId), input));
}

export function useInviteUser(ensembleId: string): Mutation<InviteUserInput> {
  return useMembershipMutation((api, input) =>
    api.post(`${invitationsOf(ensembleId)}/user`, input),
  );
}

export function useInviteList(ensembleId: string): Mutation<InviteListInput, SentCount> {
  return useMembershipMutation((api, input) =>
    api.post(`${invitationsOf(ensembleId)}/list`, input),
  );
}

export function useResend(ensembleId: string): Mutation<string[], SentCount> {
  return useMembershipMutation((api, ids) =>
    api.post(`${invitationsOf(ensembleId)}/resend`, { ids }),
  );
}

export function useUpdateInvitation(invitationId: string): Mutation<InvitationChanges> {
  return useMembershipMutation((api, changes) =>
    api.patch(`/invitations/${invitationId}`, changes),
  );
}

export function useRevoke(): Mutation<string> {
  return useMembershipMutation((api, invitationId) => api.delete(`/invitations/${invitationId}`));
}
