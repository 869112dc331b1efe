import type {
  ContactList,
  Conversation,
  ConversationPage,
  DirectMessagePage,
  OpeningInput,
} from '@ripieno/contract/messages/conversations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useInboxMutation } from './mutations.ts';
import { usePages, type Pages } from './pages.ts';

export const conversationPath = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

export function useConversations(filters: { q: string; unread: boolean }): Pages<ConversationPage> {
  return usePages(['conversations', 'list'], '/conversations', filters);
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  const api = useApi();
  return useQuery({
    queryKey: ['conversations', 'one', id],
    queryFn: () => api.get<Conversation>(conversationPath(id)),
  });
}

export function useDirectMessages(id: string): Pages<DirectMessagePage> {
  return usePages(['conversations', 'messages', id], `${conversationPath(id)}/messages`);
}

export function useContacts(): UseQueryResult<ContactList> {
  const api = useApi();
  return useQuery({
    queryKey: ['conversations', 'contacts'],
    queryFn: () => api.get<ContactList>('/conversations/contacts'),
  });
}

export function useOpenConversation(
  onOpen: (conversationId: string) => void,
): Mutation<OpeningInput> {
  return useInboxMutation(
    async (api, opening) => onOpen((await api.post<Conversation>('/conversations', opening)).id),
    { topics: ['conversations'] },
  );
}
