import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { refetchTopics, type Topic } from '../services/live-topics.ts';

/** A mutation that stays pending until the queries of `topics` have been refetched. */
export function useNetworkChange<Reply, Input = void>(
  send: (api: Api, input: Input) => Promise<Reply>,
  topics: readonly Topic[] = ['network'],
): UseMutationResult<Reply, Error, Input> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: input => send(api, input),
    onSuccess: () => refetchTopics(client, topics),
  });
}
