import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useHome } from '../../model/home.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useWide } from '../../theme/use-wide.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { Split } from '../../widgets/Split.tsx';
import { Tabs } from '../../widgets/Tabs.tsx';
import { ConversationList } from '../conversations/ConversationList.tsx';
import { ConversationPane } from '../conversations/ConversationPane.tsx';
import { MessageList } from './MessageList.tsx';
import { ReceivedFiles } from './ReceivedFiles.tsx';
import { ThreadPane } from './thread/ThreadPane.tsx';
import { WriteButton } from './WriteButton.tsx';

const TABS = ['messages', 'private', 'files'] as const;

const TabsContainer = styled.View`
  padding-bottom: 10px;
`;

export default function InboxScreen({ route, navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation('messages');
  const wide = useWide();
  const home = useHome().data;
  const tab = TABS.find(name => name === route.params?.tab) ?? 'messages';
  // Nothing opens by itself, since that would tell the organizers that it has been read.
  const { message, conversation } = (wide && route.params) || {};
  const badges = { messages: home?.unreadMessages, private: home?.unreadConversations, files: 0 };

  function openMessage(messageId: string): void {
    if (wide) navigation.setParams({ message: messageId });
    else navigation.navigate('Thread', { messageId });
  }

  function openConversation(conversationId: string): void {
    if (wide) navigation.setParams({ conversation: conversationId });
    else navigation.navigate('Conversation', { conversationId });
  }

  const tabs = (
    <Tabs
      tabs={TABS.map(value => ({ value, label: t(`tabs.${value}`), badge: badges[value] }))}
      value={tab}
      onChange={chosen => navigation.setParams({ tab: chosen })}
    />
  );

  return (
    <Split
      list={
        <Screen
          layout="fill"
          title={t('inbox')}
          actions={<WriteButton />}
          header={<TabsContainer>{tabs}</TabsContainer>}
        >
          {tab === 'messages' && <MessageList selectedId={message} onOpen={openMessage} />}
          {tab === 'private' && (
            <ConversationList selectedId={conversation} onOpen={openConversation} />
          )}
          {tab === 'files' && <ReceivedFiles onOpenMessage={openMessage} />}
        </Screen>
      }
      detail={
        tab === 'private'
          ? conversation && <ConversationPane key={conversation} id={conversation} />
          : message && (
              <ThreadPane
                key={message}
                id={message}
                onDeleted={() => navigation.setParams({ message: undefined })}
              />
            )
      }
      placeholder={<EmptyState icon="email-open-outline" title={t(`choose.${tab}`)} />}
    />
  );
}
