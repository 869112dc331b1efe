import type { BlockList } from '@ripieno/contract/social/follows';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Topic } from '../services/live-topics.ts';
import { type Mutation, useNetworkMutation } from './mutations.ts';

const AFFECTED_TOPICS: readonly Topic[] = [
  'network',
  'followers',
  'postComments',
  'conversations',
  'threads',
  'inbox',
  'notifications',
  'home',
];

export function useBlockedUsers(): UseQueryResult<BlockList> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'blocks'],
    queryFn: () => api.get<BlockList>('/me/blocks'),
  });
}

/** `onBlocked` runs before the refetch, which unmounts the blocked user's content. */
export function useBlockUser(onBlocked: () => void): Mutation<string> {
  return useNetworkMutation(
    (api, userId: string) => api.post(`/users/${userId}/block`).then(onBlocked),
    AFFECTED_TOPICS,
  );
}

export function useUnblockUser(): Mutation<string> {
  return useNetworkMutation(
    (api, userId: string) => api.delete(`/me/blocks/${userId}`),
    AFFECTED_TOPICS,
  );
}
