import type { Conversation, DirectMessagePage } from '@ripieno/contract/messages/conversations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { conversationPath, useConversation, useDirectMessages } from '../../model/conversations.ts';
import { useReadReceipt } from '../../model/use-read-receipt.ts';
import type { Pages } from '../../model/pages.ts';
import { useReplying } from '../../model/replies.ts';
import { CommentComposer } from '../../widgets/comments/CommentComposer.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { MoreButton } from '../../widgets/MoreButton.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { RefreshScrollView } from '../../widgets/RefreshScrollView.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';
import { useFollowingScroll } from '../../widgets/comments/use-following-scroll.ts';
import { Bubbles } from './Bubbles.tsx';
import { useConversationWords } from './use-conversation-words.ts';

interface ExchangeProps {
  conversation: Conversation;
  pages: Pages<DirectMessagePage>;
}

function Exchange({ conversation, pages }: ExchangeProps): ReactNode {
  const { id, canWrite, unreadCount } = conversation;
  const { t } = useTranslation('messages');
  const { name, about } = useConversationWords(conversation);
  const { scrollProps, scrollToEnd, preservePosition } = useFollowingScroll(true);
  const { send, ...commentActions } = useReplying(
    `${conversationPath(id)}/messages`,
    '/direct-messages',
  );
  const messages = pages.data?.pages.flatMap(page => page.messages).reverse() ?? [];
  useReadReceipt(conversationPath(id), unreadCount > 0 ? messages.at(-1)?.serial : undefined);

  const footer = canWrite ? (
    <CommentComposer
      draftName={`conversation:${id}`}
      label={t('private.write')}
      onSend={input => send(input).then(scrollToEnd)}
    />
  ) : (
    <Remark icon="lock-outline">{t('private.closed')}</Remark>
  );

  return (
    <Screen
      centered
      layout="fill"
      title={name}
      subtitle={about ?? t('private.subtitle')}
      footer={footer}
    >
      <ConfirmBanner />
      <RefreshScrollView {...scrollProps} onRefresh={pages.refetch}>
        <MoreButton pages={pages} label={t('private.earlier')} onPress={preservePosition} />
        <QueryView query={pages}>
          {() =>
            messages.length > 0 ? (
              <Bubbles subjectType="direct_message" messages={messages} {...commentActions} />
            ) : (
              <EmptyState
                icon="message-outline"
                title={t('writeTo', { name })}
                text={t(conversation.isWithEnsemble ? 'private.goesToAdmin' : 'private.onlyYouTwo')}
              />
            )
          }
        </QueryView>
      </RefreshScrollView>
    </Screen>
  );
}

/** A conversation, on its own screen or beside the inbox. */
export function ConversationPane({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('messages');
  const conversation = useConversation(id);
  const pages = useDirectMessages(id);
  if (!conversation.data)
    return <WaitingScreen title={t('private.subtitle')} queries={[conversation]} />;
  return <Exchange conversation={conversation.data} pages={pages} />;
}
