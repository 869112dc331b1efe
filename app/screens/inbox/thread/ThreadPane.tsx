import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessage, useMessageComments } from '../../../model/messages.ts';
import { isRefusal } from '../../../services/failures.ts';
import { EmptyState } from '../../../widgets/EmptyState.tsx';
import { Screen } from '../../../widgets/Screen.tsx';
import { WaitingScreen } from '../../../widgets/WaitingScreen.tsx';
import { Thread } from './Thread.tsx';

/** A thread, on its own screen or beside the inbox. */
export function ThreadPane({ id, onDeleted }: { id: string; onDeleted(): void }): ReactNode {
  const { t } = useTranslation('messages');
  const message = useMessage(id);
  const comments = useMessageComments(id);
  if (isRefusal(message.error, 'not_found')) {
    return (
      <Screen title={t('message')}>
        <EmptyState
          icon="email-off-outline"
          title={t('thread.goneTitle')}
          text={t('thread.goneText')}
        />
      </Screen>
    );
  }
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
