import type { Message } from '@ripieno/contract/messages/messages';
import type { Poll } from '@ripieno/contract/messages/polls';
import { useQueryClient } from '@tanstack/react-query';
import { refetchTopics } from '../services/live-topics.ts';
import { storeWriteResult } from '../services/query-updates.ts';
import { messageKey } from './messages.ts';
import { type Mutation, type SendRequest, useApiMutation } from './mutations.ts';

function usePollMutation<Input>(
  messageId: string,
  send: SendRequest<Input, Poll>,
): Mutation<Input, Poll> {
  const client = useQueryClient();
  return useApiMutation(send, {
    // Quick taps reach the server in the order in which they were made.
    scope: { id: `poll:${messageId}` },
    onSuccess(poll) {
      storeWriteResult<Message>(
        client,
        messageKey(messageId),
        message => message && { ...message, poll },
      );
      void refetchTopics(client, ['inbox']);
    },
  });
}

export function useVote(messageId: string, pollId: string): Mutation<number | null, Poll> {
  return usePollMutation(messageId, (api, option) => api.post(`/polls/${pollId}/vote`, { option }));
}

export function useClosePoll(messageId: string, pollId: string): Mutation<boolean, Poll> {
  return usePollMutation(messageId, (api, isClosed) => api.patch(`/polls/${pollId}`, { isClosed }));
}
