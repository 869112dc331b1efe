import type { PublicEventList, PublicPage } from '@ripieno/contract/social/public-pages';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession } from '../contexts/session.tsx';
import { getOrNull } from './get-or-null.ts';

export function usePublicPage(ensembleId: string): UseQueryResult<PublicPage | null> {
  const { openApi } = useSession();
  return useQuery({
    queryKey: ['network', 'public-page', ensembleId],
    queryFn: () =>
      getOrNull<PublicPage>(openApi, `/ensembles/${encodeURIComponent(ensembleId)}/page`),
  });
}

export function useFollowedConcerts(): UseQueryResult<PublicEventList> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'concerts'],
    queryFn: () => api.get<PublicEventList>('/feed/concerts'),
  });
}
