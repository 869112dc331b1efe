import type { CommentPage } from '@ripieno/contract/comments';
import type { FileKind } from '@ripieno/contract/files/terms';
import type { InboxPage, ReceivedFilePage } from '@ripieno/contract/messages/inbox';
import type {
  Message,
  MessageChanges,
  MessageInput,
  RecipientList,
  TargetInput,
} from '@ripieno/contract/messages/messages';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { getOrNull, PARENT_REPORTS_NOT_FOUND } from './get-or-null.ts';
import { type Mutation, useInboxMutation } from './mutations.ts';
import { usePages, type Pages } from './pages.ts';

export const messagePath = (id: string): string => `/messages/${encodeURIComponent(id)}`;
export const messageKey = (id: string): string[] => ['threads', id];

export function useInbox(filters: { q: string; unread: boolean }): Pages<InboxPage> {
  return usePages(['inbox', 'messages'], '/messages', filters);
}

export function useReceivedFiles(filters: { q: string; kind?: FileKind }): Pages<ReceivedFilePage> {
  return usePages(['inbox', 'files'], '/messages/files', filters);
}

export function useMessage(id: string): UseQueryResult<Message | null> {
  const api = useApi();
  return useQuery({
    queryKey: messageKey(id),
    queryFn: () => getOrNull<Message>(api, messagePath(id)),
  });
}

export function useMessageComments(id: string): Pages<CommentPage> {
  return usePages([...messageKey(id), 'comments'], `${messagePath(id)}/comments`, undefined, {
    meta: PARENT_REPORTS_NOT_FOUND,
  });
}

export function useRecipients(id: string): UseQueryResult<RecipientList> {
  const api = useApi();
  return useQuery({
    queryKey: [...messageKey(id), 'recipients'],
    queryFn: () => api.get<RecipientList>(`${messagePath(id)}/recipients`),
    // No live event tells of a reading.
    staleTime: 0,
    meta: PARENT_REPORTS_NOT_FOUND,
  });
}

export function useRecipientPreview(target: TargetInput): UseQueryResult<RecipientList> {
  const api = useApi();
  return useQuery({
    queryKey: ['members', 'addressed', target],
    queryFn: () => api.post<RecipientList>('/messages/recipients', target),
    placeholderData: keepPreviousData,
  });
}

export function useSendMessage(): Mutation<MessageInput> {
  return useInboxMutation((api, input) => api.post('/messages', input), { topics: ['inbox'] });
}

export function useEditMessage(id: string): Mutation<MessageChanges> {
  return useInboxMutation((api, changes) => api.patch(messagePath(id), changes));
}

export function usePinMessage(id: string): Mutation<boolean> {
  return useInboxMutation((api, isPinned) => api.put(`${messagePath(id)}/pin`, { isPinned }));
}

export function useDeleteMessage(id: string, onDeleted: () => void): Mutation<void> {
  const client = useQueryClient();
  return useInboxMutation(async api => {
    await api.delete(messagePath(id));
    // Its screen is still open, and a refetch for it would be refused with a toast.
    client.removeQueries({ queryKey: messageKey(id) });
    onDeleted();
  });
}

export function useMarkAllRead(): Mutation<number> {
  return useInboxMutation((api, upTo) => api.post('/messages/read', { upTo }));
}
