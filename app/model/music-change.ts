import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { refetchTopics } from '../services/live-topics.ts';

export type MusicChange<Input, Reply = void> = UseMutationResult<Reply, Error, Input>;

/** A write after which programs, pieces and parts are read again, also if it was refused. */
export function useMusicChange<Input, Reply = void>(
  send: (api: Api, input: Input) => Promise<Reply>,
): MusicChange<Input, Reply> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    onSettled: () => refetchTopics(client, ['music']),
  });
}
