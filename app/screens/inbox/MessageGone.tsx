import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Screen } from '../../widgets/Screen.tsx';

/** The screen of a message that was deleted, or that the user may no longer read. */
export function MessageGone(): ReactNode {
  const { t } = useTranslation('messages');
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
