import type {
  ApprovalInput,
  JoinLink,
  JoinOffer,
  JoinRequestInput,
  JoinRequestList,
  JoinTarget,
} from '@ripieno/contract/ensembles/requests';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession } from '../contexts/session.tsx';
import { appendQuery } from '../services/query-string.ts';
import { getOrNull } from './get-or-null.ts';
import { type Mutation, useMembershipMutation } from './mutations.ts';

export function useJoinTarget(token: string): UseQueryResult<JoinTarget | null> {
  const { openApi } = useSession();
  const path = `/join-links/${encodeURIComponent(token)}`;
  return useQuery({
    queryKey: ['join-target', token],
    queryFn: () => getOrNull<JoinTarget>(openApi, path, 'join_link_gone'),
  });
}

export function useJoinOffer(ensembleId: string, joinToken?: string): UseQueryResult<JoinOffer> {
  const api = useApi();
  const path = appendQuery(`/ensembles/${encodeURIComponent(ensembleId)}/joining`, { joinToken });
  return useQuery({
    queryKey: ['members', ensembleId, 'joining', joinToken],
    queryFn: () => api.get<JoinOffer>(path),
  });
}

export function useAskToJoin(ensembleId: string): Mutation<JoinRequestInput> {
  return useMembershipMutation((api, input) =>
    api.post(`/ensembles/${ensembleId}/requests`, input),
  );
}

export function useWithdrawRequest(requestId: string): Mutation {
  return useMembershipMutation(api => api.delete(`/requests/${requestId}`));
}

/** Has data for the ensemble's admins only. */
export function useRequests(ensemble: EnsembleSummary): UseQueryResult<JoinRequestList> {
  const api = useApi();
  return useQuery({
    queryKey: ['members', ensemble.id, 'requests', ensemble.permission],
    queryFn: () => api.get<JoinRequestList>(`/ensembles/${ensemble.id}/requests`),
    enabled: permits(ensemble.permission, 'admin'),
  });
}

export function useApproveRequest(requestId: string): Mutation<ApprovalInput> {
  return useMembershipMutation((api, input) => api.post(`/requests/${requestId}/approve`, input));
}

export function useRejectRequest(requestId: string): Mutation {
  return useMembershipMutation(api => api.post(`/requests/${requestId}/reject`));
}

export function useJoinLink(ensembleId: string): UseQueryResult<JoinLink> {
  const api = useApi();
  return useQuery({
    queryKey: ['members', ensembleId, 'join-link'],
    queryFn: () => api.get<JoinLink>(`/ensembles/${ensembleId}/join-link`),
  });
}

export function useSetJoinLink(ensembleId: string): Mutation<'renew' | 'revoke'> {
  const path = `/ensembles/${ensembleId}/join-link`;
  return useMembershipMutation((api, action) =>
    action === 'renew' ? api.post(path) : api.delete(path),
  );
}
