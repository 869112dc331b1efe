import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.tsx';

export function Failure({ reason, onRetry }: { reason?: string; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('failure.title')}
      text={reason ?? t('failure.text')}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
