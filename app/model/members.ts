import type { MemberChanges, MemberList } from '@ripieno/contract/ensembles/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useMembershipMutation } from './mutations.ts';

export function useMembers(ensembleId: string): UseQueryResult<MemberList> {
  const api = useApi();
  return useQuery({
    queryKey: ['members', ensembleId],
    queryFn: () => api.get<MemberList>(`/ensembles/${ensembleId}/members`),
  });
}

export function useChangeMember(memberId: string): Mutation<MemberChanges> {
  return useMembershipMutation((api, changes) => api.patch(`/members/${memberId}`, changes));
}

export function useRemoveMember(): Mutation<string> {
  return useMembershipMutation((api, memberId) => api.delete(`/members/${memberId}`));
}
