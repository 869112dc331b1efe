import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeField } from '../../model/home.ts';
import { useWide } from '../../theme/use-wide.ts';
import type { Action } from '../../widgets/Button.tsx';
import { EnsembleSwitcher } from '../../widgets/EnsembleSwitcher.tsx';
import { OverflowMenu } from '../../widgets/OverflowMenu.tsx';
import { OfflineBanner } from '../../widgets/OfflineBanner.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { NotificationBell } from '../notifications/NotificationBell.tsx';
import { HomeCounts } from './HomeCounts.tsx';

const HomeActions = memo(function HomeActions(): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const unreadCount = useHomeField('unreadNotifications') ?? 0;
  const calendarAction: Action = {
    label: t('calendar.title'),
    icon: 'calendar-sync-outline',
    onPress: () => navigation.navigate('CalendarFeed'),
  };
  const absencesAction: Action = {
    label: t('away.title', { ns: 'attendance' }),
    icon: 'bag-suitcase-outline',
    onPress: () => navigation.navigate('Absences'),
  };
  return (
    <>
      <NotificationBell maxCount={unreadCount} />
      <OverflowMenu items={[absencesAction, calendarAction]} />
    </>
  );
});

/** Home's panel: the actions, and the switcher unless the sidebar shows it. */
export function HomeFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('schedule');
  const isWide = useWide();
  return (
    <Screen
      layout="fill"
      title={t('home.title')}
      heading={isWide ? undefined : <EnsembleSwitcher allowAll />}
      header={<HomeCounts />}
      actions={<HomeActions />}
    >
      <OfflineBanner reason="read" />
      {children}
    </Screen>
  );
}
