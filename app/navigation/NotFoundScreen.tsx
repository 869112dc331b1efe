import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '../widgets/NotFoundState.tsx';
import { Screen } from '../widgets/Screen.tsx';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.title')} back={false}>
      <NotFoundState
        icon="music-rest-quarter"
        title={t('notFound.heading')}
        text={t('notFound.text')}
        backButton={{ label: t('notFound.action') }}
      />
    </Screen>
  );
}
