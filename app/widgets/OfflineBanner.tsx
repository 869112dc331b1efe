import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner.tsx';

/** For where the user writes something that takes a connection to send. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation('comments');
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  return !online && <Banner icon="cloud-off-outline">{t('offline')}</Banner>;
}
