import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useNotifierPermission } from '../../model/use-notifier-permission.ts';
import { Banner } from '../../widgets/Banner.tsx';
import { Notice } from '../../widgets/Notice.tsx';

/** The system asks only once, so it is asked on a tap, by someone who has seen what it is for. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation('notifications');
  const { permission, ask } = useNotifierPermission();
  if (permission !== 'undecided') return null;
  return (
    <Banner tone="accent" icon="bell-ring-outline" action={{ label: t('allow'), onPress: ask }}>
      {t('permission.undecided')}
    </Banner>
  );
}

export function PermissionNotice(): ReactNode {
  const { t } = useTranslation('notifications');
  const { openSettings } = useDevice().notifier;
  const { permission, ask } = useNotifierPermission();
  if (!permission) return null;
  const action = {
    undecided: { label: t('allow'), onPress: ask },
    denied: openSettings && { label: t('openSystemSettings'), onPress: openSettings },
    granted: undefined,
    unsupported: undefined,
  }[permission];
  return (
    <Notice tone={permission === 'granted' ? 'yes' : 'accent'} action={action}>
      {t(`permission.${permission}`)}
    </Notice>
  );
}
