import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/session.tsx';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { TabbedScreen } from '../../widgets/TabbedScreen.tsx';
import { useModerationTabs } from './moderation-tabs.tsx';

export default function ModerationScreen({
  route,
  navigation,
}: ScreenProps<'Moderation'>): ReactNode {
  const { t } = useTranslation('music');
  const { user } = useSession();
  const tabs = useModerationTabs();
  if (!user?.isModerator) {
    return (
      <Screen title={t('moderation.title')}>
        <EmptyState
          icon="lock-outline"
          title={t('moderation.closed.title')}
          text={t('moderation.closed.text')}
        />
      </Screen>
    );
  }
  return (
    <TabbedScreen
      centered
      title={t('moderation.title')}
      tabs={tabs}
      tab={route.params?.tab}
      onTab={tab => navigation.setParams({ tab })}
    />
  );
}
