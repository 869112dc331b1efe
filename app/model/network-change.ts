import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { refetchTopics } from '../services/live-topics.ts';

/** A write that profiles, announcements, positions and the map have caught up with when it ends. */
export function useNetworkChange<Reply, Input = void>(
  send: (api: Api, input: Input) => Promise<Reply>,
): UseMutationResult<Reply, Error, Input> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: input => send(api, input),
    onSuccess: () => refetchTopics(client, ['network']),
  });
}
