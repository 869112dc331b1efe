import type { MemberList } from '@ripieno/contract/ensembles/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';

export function useMembers(ensembleId: string): UseQueryResult<MemberList> {
  const api = useApi();
  return useQuery({
    queryKey: ['members', ensembleId],
    queryFn: () => api.get<MemberList>(`/ensembles/${ensembleId}/members`),
  });
}
