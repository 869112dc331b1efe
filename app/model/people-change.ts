import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { isRefusal } from '../services/failures.ts';
import { MEMBERSHIP, refetchTopics } from '../services/live-topics.ts';

export type PeopleChange<Input = void, Reply = void> = UseMutationResult<Reply, Error, Input>;

/** A write after which all that depends on who plays what is read again, also if it was refused. */
export function usePeopleChange<Input = void, Reply = void>(
  send: (api: Api, input: Input) => Promise<Reply>,
): PeopleChange<Input, Reply> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    onSuccess: () => refetchTopics(client, MEMBERSHIP),
    onError: error => void (isRefusal(error) && refetchTopics(client, MEMBERSHIP)),
  });
}
