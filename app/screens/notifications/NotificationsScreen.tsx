import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ListedNotification } from '@ripieno/contract/accounts/notification-schemas';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import {
  listNotifications,
  useMarkNotificationsRead,
  useNotifications,
} from '../../model/notifications.ts';
import { type Action, Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { NotificationRow } from './NotificationRow.tsx';
import { PermissionBanner } from './PermissionNotice.tsx';

/** Seeing the list clears the badge. What was unread stays marked as new until the user leaves. */
function useNewThisVisit(notifications: ListedNotification[]): readonly string[] {
  const markRead = useMarkNotificationsRead();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<readonly string[]>([]);
  const unread = notifications.filter(({ isRead }) => !isRead);
  const arrivals = unread.map(({ id }) => id).filter(id => !newIds.includes(id));
  if (arrivals.length > 0) setNewIds([...newIds, ...arrivals]);

  const upTo = notifications[0]?.serial;
  useEffect(() => {
    if (isFocused && upTo) markRead({ upTo });
  }, [isFocused, markRead, upTo]);
  return newIds;
}

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const dates = useDates();
  const zone = useDevice().timeZone();
  const query = useNotifications();
  const notifications = listNotifications(query.data);
  const newIds = useNewThisVisit(notifications);
  const settings: Action = {
    label: t('settings.title'),
    icon: 'cog-outline',
    onPress: () => navigation.navigate('NotificationSettings'),
  };

  return (
    <Screen layout="fill" title={t('title')} actions={<Button iconOnly {...settings} />}>
      <QueryView query={query}>
        {() => (
          <List
            items={notifications}
            keyOf={({ id }) => id}
            groupOf={({ createdAt }) => dates.longDay(toWallClock(createdAt, zone).date)}
            renderItem={item => (
              <NotificationRow notification={item} isNew={newIds.includes(item.id)} />
            )}
            header={<PermissionBanner />}
            pages={query}
            empty={
              <EmptyState
                icon="bell-outline"
                title={t('empty')}
                text={t('emptyText')}
                action={{ ...settings, label: t('choose') }}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
