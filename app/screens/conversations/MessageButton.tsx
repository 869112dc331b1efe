import { useNavigation } from '@react-navigation/native';
import type { OpeningInput } from '@ripieno/contract/messages/conversations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenConversation } from '../../model/conversations.ts';
import { Button } from '../../widgets/Button.tsx';

interface MessageButtonProps extends OpeningInput {
  /** For screen readers: the person, or a position's role. */
  name: string;
}

/** Leads from a member, an announcement, a position or a request to the private conversation. */
export function MessageButton({ to, id, name }: MessageButtonProps): ReactNode {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const open = useOpenConversation(conversationId =>
    navigation.navigate('Conversation', { conversationId }),
  );
  return (
    <Button
      icon="message-outline"
      label={t(to === 'position' ? 'private.ask' : 'private.message')}
      spokenLabel={t(to === 'position' ? 'private.askAbout' : 'private.messageTo', { name })}
      busy={open.isPending}
      onPress={() => open.mutate({ to, id })}
    />
  );
}
