import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { isRefusal } from '../services/failures.ts';
import {
  MEMBERSHIP_TOPICS,
  refetchTopics,
  SCHEDULE_TOPICS,
  type Topic,
} from '../services/live-topics.ts';

export type Mutation<Input = void, Reply = void> = UseMutationResult<Reply, Error, Input>;
export type SendRequest<Input, Reply> = (api: Api, input: Input) => Promise<Reply>;

const INBOX_TOPICS: readonly Topic[] = ['home', 'inbox', 'threads', 'conversations'];

export function useApiMutation<Input = void, Reply = void>(
  send: SendRequest<Input, Reply>,
  options: Omit<UseMutationOptions<Reply, Error, Input>, 'mutationFn'>,
): Mutation<Input, Reply> {
  const api = useApi();
  return useMutation({ ...options, mutationFn: input => send(api, input) });
}

function useRefetch(topics: readonly Topic[]): () => Promise<void> {
  const client = useQueryClient();
  return () => refetchTopics(client, topics);
}

/** Refetches projects and events in the background. */
export function useScheduleMutation<Input = void, Reply = void>(
  send: SendRequest<Input, Reply>,
): Mutation<Input, Reply> {
  const refetch = useRefetch(SCHEDULE_TOPICS);
  return useApiMutation(send, { onSuccess: () => void refetch() });
}

/** Refetches `topics` in the background. With `silent`, a failure shows no toast. */
export function useInboxMutation<Input = void, Reply = void>(
  send: SendRequest<Input, Reply>,
  { topics = INBOX_TOPICS, silent = false } = {},
): Mutation<Input, Reply> {
  const refetch = useRefetch(topics);
  return useApiMutation(send, {
    onSuccess: () => void refetch(),
    meta: silent ? { shownInPlace: true } : undefined,
  });
}

/** Stays pending until `topics` have been refetched. */
export function useNetworkMutation<Input = void, Reply = void>(
  send: SendRequest<Input, Reply>,
  topics: readonly Topic[] = ['network'],
): Mutation<Input, Reply> {
  return useApiMutation(send, { onSuccess: useRefetch(topics) });
}

/** Stays pending until programs, pieces and parts have been refetched, also after a failure. */
export function useMusicMutation<Input = void, Reply = void>(
  send: SendRequest<Input, Reply>,
): Mutation<Input, Reply> {
  return useApiMutation(send, { onSettled: useRefetch(['music']) });
}

/** Stays pending until all membership-dependent queries have been refetched. A refusal refetches too. */
export function useMembershipMutation<Input = void, Reply = void>(
  send: SendRequest<Input, Reply>,
): Mutation<Input, Reply> {
  const refetch = useRefetch(MEMBERSHIP_TOPICS);
  return useApiMutation(send, {
    onSuccess: refetch,
    onError(error) {
      if (isRefusal(error)) void refetch();
    },
  });
}
