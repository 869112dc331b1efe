import { useIsFocused } from '@react-navigation/native';
import {
  focusManager,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { refetchTopics, type Topic } from '../services/live-topics.ts';

export type InboxChange<Input> = UseMutationResult<unknown, Error, Input>;

const TOPICS: readonly Topic[] = ['home', 'inbox', 'threads', 'conversations'];

/** A write after which the inbox, its counts and whatever is open are fetched again. */
export function useInboxChange<Input = void>(
  send: (api: Api, input: Input) => Promise<unknown>,
  { topics = TOPICS, silent = false } = {},
): InboxChange<Input> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: input => send(api, input),
    onSuccess: () => void refetchTopics(client, topics),
    meta: silent ? { shownInPlace: true } : undefined,
  });
}

/** Reports a thread or conversation as read up to `upTo`, but only while the user can see it. */
export function useMarkRead(path: string, upTo: number | undefined): void {
  const isOnTop = useIsFocused();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate } = useInboxChange((api, body: object) => api.post(`${path}/read`, body), {
    silent: true,
  });
  useEffect(() => {
    if (upTo !== undefined && isOnTop && isInFront) mutate({ upTo });
  }, [path, upTo, isOnTop, isInFront, mutate]);
}
