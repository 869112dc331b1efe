import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessage, useMessageComments } from '../../../model/messages.ts';
import { WaitingScreen } from '../../../widgets/WaitingScreen.tsx';
import { MessageGone } from '../MessageGone.tsx';
import { Thread } from './Thread.tsx';

/** A thread, on its own screen or beside the inbox. */
export function ThreadPane({ id, onDeleted }: { id: string; onDeleted(): void }): ReactNode {
  const { t } = useTranslation('messages');
  const message = useMessage(id);
  const comments = useMessageComments(id);
  if (message.data === null) return <MessageGone />;
  if (!message.data) return <WaitingScreen title={t('message')} queries={[message]} />;
  return (
    <Thread
      message={message.data}
      comments={comments}
      onRefresh={() => Promise.all([message.refetch(), comments.refetch()])}
      onDeleted={onDeleted}
    />
  );
}
