import { useNavigation } from '@react-navigation/native';
import type { Message } from '@ripieno/contract/messages/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useUser } from '../../../contexts/session.tsx';
import { useDeleteMessage, usePinMessage } from '../../../model/messages.ts';
import { useConfirm } from '../../../widgets/confirm.tsx';
import { Menu, type MenuItem } from '../../../widgets/Menu.tsx';

export function MessageMenu({
  message,
  onDeleted,
}: {
  message: Message;
  onDeleted(): void;
}): ReactNode {
  const { id, isPinned, organizes } = message;
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOwn = useUser().id === message.authorId;
  const pin = usePinMessage(id);
  const remove = useDeleteMessage(id, () => {
    Toast.show({ type: 'success', text1: t('thread.deleted') });
    onDeleted();
  });

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('thread.deleteTitle'),
      text: t('thread.deleteText'),
      confirmLabel: t('thread.delete'),
    };
    if (await confirm({ ...question, danger: true })) remove.mutate();
  }

  const items: (MenuItem | false)[] = [
    organizes && {
      label: t(isPinned ? 'thread.unpin' : 'thread.pin'),
      icon: isPinned ? 'pin-off-outline' : 'pin-outline',
      onPress: () => pin.mutate(!isPinned),
    },
    isOwn && {
      label: t('thread.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditMessage', { messageId: id }),
    },
    (isOwn || organizes) && {
      label: t('thread.delete'),
      icon: 'delete-outline',
      tone: 'danger',
      onPress: () => void askToDelete(),
    },
  ];
  return <Menu label={t('thread.actions')} items={items.filter(item => item !== false)} />;
}
