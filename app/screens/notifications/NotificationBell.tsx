import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useUnreadNotificationCount } from '../../model/notifications.ts';
import { Badge } from '../../widgets/Badge.tsx';
import { Button } from '../../widgets/Button.tsx';

const Corner = styled.View`
  position: absolute;
  top: -6px;
  right: -6px;
  pointer-events: none;
`;

/** `maxCount` is Home's count, for a screen that has it at hand. */
export function NotificationBell({ maxCount }: { maxCount?: number }): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadNotificationCount(maxCount);
  return (
    <View>
      <Button
        iconOnly
        icon="bell-outline"
        label={count > 0 ? t('bell', { count }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Corner aria-hidden>
        <Badge count={count} />
      </Corner>
    </View>
  );
}
