import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox, useMarkAllRead } from '../../model/messages.ts';
import { normalizeSearchText } from '../../model/search-text.ts';
import { Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { NoMatch } from '../../widgets/SearchTools.tsx';
import { MessageRow } from './MessageRow.tsx';
import { NO_SEARCH, SearchPanel } from './SearchPanel.tsx';
import { useComposeActions } from './use-compose-actions.ts';

interface MessageListProps {
  selectedId?: string;
  onOpen(messageId: string): void;
}

export function MessageList({ selectedId, onOpen }: MessageListProps): ReactNode {
  const { t } = useTranslation('messages');
  const [search, setSearch] = useState(NO_SEARCH);
  const q = normalizeSearchText(search.text);
  const query = useInbox({ q, unread: search.unread });
  const markAllRead = useMarkAllRead();
  const [compose] = useComposeActions();
  const isNarrowed = q !== '' || search.unread;
  const messages = query.data?.pages.flatMap(page => page.messages) ?? [];
  const [first] = messages;
  const showAll = (): void => setSearch(NO_SEARCH);

  const markAllButton = search.unread && !q && first && (
    <Padded>
      <Button
        icon="check-all"
        label={t('markAllRead')}
        busy={markAllRead.isPending}
        onPress={() =>
          markAllRead.mutate(Math.max(...messages.map(({ activity }) => activity)), {
            onSuccess: showAll,
          })
        }
      />
    </Padded>
  );

  return (
    <>
      <SearchPanel label={t('search')} search={search} onChange={setSearch} />
      <QueryView query={query}>
        {() => (
          <List
            key={`${q} ${search.unread}`}
            items={messages}
            pages={query}
            keyOf={message => message.id}
            groupOf={
              first?.isPinned && !isNarrowed
                ? ({ isPinned }) => t(isPinned ? 'pinned' : 'latest')
                : undefined
            }
            renderItem={message => (
              <MessageRow
                message={message}
                selected={message.id === selectedId}
                onPress={() => onOpen(message.id)}
              />
            )}
            header={markAllButton}
            empty={
              isNarrowed ? (
                <NoMatch searched={q !== ''} onShowAll={showAll} />
              ) : (
                <EmptyState
                  icon="email-outline"
                  title={t('empty.title')}
                  text={t(compose ? 'empty.organizer' : 'empty.member')}
                  action={compose}
                />
              )
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </>
  );
}
