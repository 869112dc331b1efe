import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../model/home.ts';
import { useWide } from '../../theme/use-wide.ts';
import type { Action } from '../../widgets/Button.tsx';
import { EnsembleSwitcher } from '../../widgets/EnsembleSwitcher.tsx';
import { OverflowMenu } from '../../widgets/OverflowMenu.tsx';
import { OfflineBanner } from '../../widgets/OfflineBanner.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { NotificationBell } from '../notifications/NotificationBell.tsx';
import { HomeCounts } from './HomeCounts.tsx';

/** Home's panel: the actions, and the switcher unless the sidebar shows it. */
export function HomeFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const isWide = useWide();
  const unread = useHome().data?.unreadNotifications ?? 0;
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
    <Screen
      layout="fill"
      title={t('home.title')}
      heading={isWide ? undefined : <EnsembleSwitcher allowAll />}
      header={<HomeCounts />}
      actions={
        <>
          <NotificationBell maxCount={unread} />
          <OverflowMenu items={[absencesAction, calendarAction]} />
        </>
      }
    >
      <OfflineBanner reason="read" />
      {children}
    </Screen>
  );
}
