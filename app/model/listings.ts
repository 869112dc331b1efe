import type { Listing } from '@ripieno/contract/places/listings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useNetworkMutation } from './mutations.ts';

export function useListing(ensembleId: string): UseQueryResult<Listing> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'listing', ensembleId],
    queryFn: () => api.get<Listing>(`/ensembles/${encodeURIComponent(ensembleId)}/listing`),
  });
}

export function useSaveListing(ensembleId: string): Mutation<Listing> {
  return useNetworkMutation((api, listing: Listing) =>
    api.put(`/ensembles/${ensembleId}/listing`, listing),
  );
}
