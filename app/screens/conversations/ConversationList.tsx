import { useNavigation } from '@react-navigation/native';
import type { ListedConversation } from '@ripieno/contract/messages/conversations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { collapseWhitespace } from '../../formatters/text.ts';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import { useConversations } from '../../model/conversations.ts';
import { normalizeSearchText } from '../../model/search-text.ts';
import { Body, Detail, Inline } from '../../theme/primitives.ts';
import { Badge } from '../../widgets/Badge.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { NoMatch } from '../../widgets/SearchTools.tsx';
import { NO_SEARCH, SearchPanel } from '../inbox/SearchPanel.tsx';
import { useConversationWords } from './use-conversation-words.ts';

interface ConversationListProps {
  selectedId?: string;
  onOpen(conversationId: string): void;
}

function ConversationRow({
  conversation,
  selectedId,
  onOpen,
}: ConversationListProps & { conversation: ListedConversation }): ReactNode {
  const { id, unreadCount, lastAt, lastIsOwn } = conversation;
  const { t } = useTranslation('messages');
  const { name, about } = useConversationWords(conversation);
  const sentAt = useSentAt();
  const text = collapseWhitespace(conversation.lastBody);
  const isUnread = unreadCount > 0;
  return (
    <Row
      title={name}
      selected={id === selectedId}
      onPress={() => onOpen(id)}
      trailing={
        <Inline>
          <Badge count={unreadCount} />
          <Detail>{sentAt.brief(lastAt)}</Detail>
        </Inline>
      }
      summary={
        <>
          {!!about && <Detail numberOfLines={1}>{about}</Detail>}
          <Body $strong={isUnread} $tone={isUnread ? 'ink' : 'muted'} numberOfLines={2}>
            {lastIsOwn ? t('private.ownLast', { text }) : text}
          </Body>
        </>
      }
    />
  );
}

export function ConversationList(props: ConversationListProps): ReactNode {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const [search, setSearch] = useState(NO_SEARCH);
  const q = normalizeSearchText(search.text);
  const query = useConversations({ q, unread: search.unread });
  const empty =
    q || search.unread ? (
      <NoMatch searched={q !== ''} onShowAll={() => setSearch(NO_SEARCH)} />
    ) : (
      <EmptyState
        icon="message-outline"
        title={t('private.emptyTitle')}
        text={t('private.emptyText')}
        action={{ label: t('private.new'), onPress: () => navigation.navigate('NewConversation') }}
      />
    );
  return (
    <>
      <SearchPanel label={t('private.search')} search={search} onChange={setSearch} />
      <QueryView query={query}>
        {({ pages }) => (
          <List
            key={`${q} ${search.unread}`}
            items={pages.flatMap(page => page.conversations)}
            pages={query}
            keyOf={conversation => conversation.id}
            renderItem={conversation => <ConversationRow conversation={conversation} {...props} />}
            empty={empty}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </>
  );
}
