import { useNavigation } from '@react-navigation/native';
import { MESSAGE_LIMITS } from '@ripieno/contract/messages/terms';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useHomeField } from '../../model/home.ts';
import { useUnreadMessageCount } from '../../model/unread.ts';
import { GUTTER, TOUCH_TARGET } from '../../theme/measures.ts';
import { Detail, Inline } from '../../theme/primitives.ts';
import type { Action } from '../../widgets/Button.tsx';
import { Icon } from '../../widgets/Icon.tsx';
import { Touchable } from '../../widgets/Touchable.tsx';

const Line = styled(Inline)`
  padding: 0px ${GUTTER / 2}px;
`;

const CountFrame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${TOUCH_TARGET}px;
  padding: 0px ${GUTTER / 2}px;
`;

function Count({ label, icon, tone, onPress }: Action): ReactNode {
  return (
    <CountFrame onPress={onPress}>
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Detail $tone="ink">{label}</Detail>
    </CountFrame>
  );
}

function UnreadCount(): ReactNode {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  const tab = useHomeField('unreadMessages') ? 'messages' : 'private';
  if (count === 0) return null;
  return (
    <Count
      icon="email-outline"
      tone="accent"
      label={count < MESSAGE_LIMITS.unread ? t('unreadCount', { count }) : t('manyUnread')}
      onPress={() => navigation.navigate('Inbox', { tab })}
    />
  );
}

/** What waits for the user in any of their ensembles, below Home's title. */
export const HomeCounts = memo(function HomeCounts(): ReactNode {
  const { t } = useTranslation('ensembles');
  const navigation = useNavigation();
  const asked = useHomeField('ensembles')?.filter(({ requestCount }) => requestCount > 0) ?? [];
  return (
    <Line $wrap $gap={0}>
      <UnreadCount />
      {asked.map(({ id, name, requestCount: count }) => (
        <Count
          key={id}
          icon="account-plus-outline"
          tone="late"
          label={t(asked.length > 1 ? 'requests.countIn' : 'requests.count', { count, name })}
          onPress={() => navigation.navigate('Requests', { ensembleId: id })}
        />
      ))}
    </Line>
  );
});
