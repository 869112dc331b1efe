import type { FollowerPage, FollowList, SearchResults } from '@ripieno/contract/social/follows';
import type { AuthorType } from '@ripieno/contract/social/terms';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { appendQuery } from '../services/query-string.ts';
import { type Mutation, useNetworkMutation } from './mutations.ts';
import { usePages, type Pages } from './pages.ts';

export interface FollowTarget {
  type: AuthorType;
  id: string;
}

export function useNetworkSearch(searchText: string): UseQueryResult<SearchResults> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'search', searchText],
    queryFn: () => api.get<SearchResults>(appendQuery('/network/search', { q: searchText })),
    placeholderData: keepPreviousData,
  });
}

export function useFollows(): UseQueryResult<FollowList> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'follows'],
    queryFn: () => api.get<FollowList>('/me/follows'),
  });
}

export function useFollow(): Mutation<FollowTarget> {
  return useNetworkMutation((api, { type, id }: FollowTarget) =>
    api.post(`/${type === 'user' ? 'users' : 'ensembles'}/${encodeURIComponent(id)}/follow`),
  );
}

export function useUnfollow(): Mutation<string> {
  return useNetworkMutation((api, targetId: string) => api.delete(`/me/follows/${targetId}`));
}

export function useFollowers(pending: boolean): Pages<FollowerPage> {
  return usePages(['followers', pending], appendQuery('/me/followers', { pending }));
}

export function useApproveFollower(): Mutation<string> {
  return useNetworkMutation(
    (api, userId: string) => api.post(`/me/followers/${userId}/approve`),
    ['followers', 'notifications', 'home'],
  );
}

export function useRemoveFollower(): Mutation<string> {
  return useNetworkMutation(
    (api, userId: string) => api.delete(`/me/followers/${userId}`),
    ['followers', 'notifications', 'home'],
  );
}
