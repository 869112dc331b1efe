import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.tsx';
import { useGoBack } from './use-go-back.ts';

/** For a `not_found` refusal, which a retry would not change. */
export function NotFoundState({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="link-off"
      title={t('failure.title')}
      text={reason}
      action={{ label: t('back'), icon: 'arrow-left', onPress: goBack }}
    />
  );
}
