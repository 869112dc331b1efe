import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessage, useMessageComments } from '../../../model/messages.ts';
import { MessageLoader } from '../MessageLoader.tsx';
import { Thread } from './Thread.tsx';

/** A thread, on its own screen or beside the inbox. */
export function ThreadPane({ id, onDeleted }: { id: string; onDeleted(): void }): ReactNode {
  const { t } = useTranslation('messages');
  const query = useMessage(id);
  const comments = useMessageComments(id);
  return (
    <MessageLoader query={query} loadingTitle={t('message')}>
      {message => (
        <Thread
          message={message}
          comments={comments}
          onRefresh={() => Promise.all([query.refetch(), comments.refetch()])}
          onDeleted={onDeleted}
        />
      )}
    </MessageLoader>
  );
}
