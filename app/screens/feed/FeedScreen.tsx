import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../model/home.ts';
import { OverflowMenu } from '../../widgets/OverflowMenu.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { HomeNotices } from '../home/HomeNotices.tsx';
import { NotificationBell } from '../notifications/NotificationBell.tsx';
import FeedTab from './FeedTab.tsx';

/** An audience account's first tab. It replaces Home, so it also shows invitations and the bell. */
export default function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useHome().data;
  return (
    <Screen
      centered
      layout="fill"
      title={t('places.Feed')}
      actions={
        <>
          <NotificationBell maxCount={home?.unreadNotifications ?? 0} />
          <OverflowMenu />
        </>
      }
    >
      <FeedTab
        notices={
          home && <HomeNotices invitations={home.invitations} ownRequests={home.ownRequests} />
        }
      />
    </Screen>
  );
}
