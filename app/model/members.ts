import type { MemberChanges, MemberList } from '@ripieno/contract/ensembles/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { usePeopleChange, type PeopleChange } from './people-change.ts';

export function useMembers(ensembleId: string): UseQueryResult<MemberList> {
  const api = useApi();
  return useQuery({
    queryKey: ['members', ensembleId],
    queryFn: () => api.get<MemberList>(`/ensembles/${ensembleId}/members`),
  });
}

export function useChangeMember(memberId: string): PeopleChange<MemberChanges> {
  return usePeopleChange((api, changes) => api.patch(`/members/${memberId}`, changes));
}

export function useRemoveMember(): PeopleChange<string> {
  return usePeopleChange((api, memberId) => api.delete(`/members/${memberId}`));
}
