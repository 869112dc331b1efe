import type { Message } from '@ripieno/contract/messages/messages';
import type { Poll } from '@ripieno/contract/messages/polls';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { refetchTopics } from '../services/live-topics.ts';
import { messageKey } from './messages.ts';

type PollChange<Input> = UseMutationResult<Poll, Error, Input>;

function usePollChange<Input>(
  messageId: string,
  send: (api: Api, input: Input) => Promise<Poll>,
): PollChange<Input> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: input => send(api, input),
    // Quick taps reach the server in the order in which they were made.
    scope: { id: `poll:${messageId}` },
    onSuccess(poll) {
      client.setQueryData<Message>(
        messageKey(messageId),
        message => message && { ...message, poll },
      );
      void refetchTopics(client, ['inbox']);
    },
  });
}

export function useVote(messageId: string, pollId: string): PollChange<number | null> {
  return usePollChange(messageId, (api, option) => api.post(`/polls/${pollId}/vote`, { option }));
}

export function useClosePoll(messageId: string, pollId: string): PollChange<boolean> {
  return usePollChange(messageId, (api, isClosed) => api.patch(`/polls/${pollId}`, { isClosed }));
}
