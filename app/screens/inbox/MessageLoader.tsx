import type { Message } from '@ripieno/contract/messages/messages';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '../../widgets/NotFoundState.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';

interface MessageLoaderProps {
  query: UseQueryResult<Message | null>;
  loadingTitle: string;
  children(message: Message): ReactNode;
}

/** Renders a message's screen, or its loading, error or not-found state. */
export function MessageLoader({ query, loadingTitle, children }: MessageLoaderProps): ReactNode {
  const { t } = useTranslation('messages');
  if (query.data) return children(query.data);
  if (query.data === undefined) return <WaitingScreen title={loadingTitle} queries={[query]} />;
  return (
    <Screen title={t('message')}>
      <NotFoundState
        icon="email-off-outline"
        title={t('thread.goneTitle')}
        text={t('thread.goneText')}
      />
    </Screen>
  );
}
