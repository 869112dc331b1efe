import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../widgets/EmptyState.tsx';
import { Screen } from '../widgets/Screen.tsx';
import { useGoBack } from '../widgets/use-go-back.ts';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen title={t('notFound.title')} back={false}>
      <EmptyState
        icon="music-rest-quarter"
        title={t('notFound.heading')}
        text={t('notFound.text')}
        action={{ label: t('notFound.action'), onPress: goBack }}
      />
    </Screen>
  );
}
