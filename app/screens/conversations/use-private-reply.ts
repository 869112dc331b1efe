import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { useOpenConversation } from '../../model/conversations.ts';
import type { Action } from '../../widgets/Button.tsx';

/** Gives the action of answering a co-member in private. None for oneself or a deleted user. */
export function usePrivateReply(): (authorId: string | null) => Action[] {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const user = useUser();
  const open = useOpenConversation(conversationId =>
    navigation.navigate('Conversation', { conversationId }),
  );
  return id =>
    id && id !== user.id
      ? [
          {
            label: t('private.reply'),
            icon: 'reply-outline',
            busy: open.isPending,
            onPress: () => open.mutate({ to: 'member', id }),
          },
        ]
      : [];
}
