import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../model/use-is-online.ts';
import { Banner } from './Banner.tsx';

const TEXT_KEYS = {
  compose: 'comments:offline',
  read: 'offline:banner.read',
  upload: 'offline:banner.upload',
} as const;

/** Renders nothing while online. `reason` is the activity that the missing connection affects. */
export function OfflineBanner({
  reason = 'compose',
}: {
  reason?: keyof typeof TEXT_KEYS;
}): ReactNode {
  const { t } = useTranslation(['offline', 'comments']);
  return !useIsOnline() && <Banner icon="cloud-off-outline">{t(TEXT_KEYS[reason])}</Banner>;
}
