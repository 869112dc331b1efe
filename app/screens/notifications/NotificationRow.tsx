import { useLinkTo } from '@react-navigation/native';
import type { ListedNotification } from '@ripieno/contract/accounts/notification-schemas';
import type { NotificationCategory } from '@ripieno/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useDates } from '../../formatters/use-dates.ts';
import { Detail, Inline } from '../../theme/primitives.ts';
import { Icon, type IconName } from '../../widgets/Icon.tsx';
import { Row } from '../../widgets/Row.tsx';

const ICONS: Record<NotificationCategory, IconName> = {
  messages: 'email-outline',
  invitations: 'account-group-outline',
  requests: 'account-plus-outline',
  attendance: 'calendar-month',
};

export function NotificationRow({
  notification,
  isNew,
}: {
  notification: ListedNotification;
  isNew: boolean;
}): ReactNode {
  const { t } = useTranslation('notifications');
  const dates = useDates();
  const device = useDevice();
  const linkTo = useLinkTo();
  const { title, body, category, path, createdAt } = notification;
  return (
    <Row
      wordy
      title={title}
      leading={<Icon name={ICONS[category]} tone={isNew ? 'accent' : 'muted'} />}
      onPress={() => linkTo(path)}
    >
      {!!body && !title.endsWith(body) && <Detail numberOfLines={3}>{body}</Detail>}
      <Inline>
        {isNew && (
          <Detail $strong $tone="accent">
            {t('new')}
          </Detail>
        )}
        <Detail>{dates.time(createdAt, device.timeZone())}</Detail>
      </Inline>
    </Row>
  );
}
