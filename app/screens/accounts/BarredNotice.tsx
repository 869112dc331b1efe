import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/session.tsx';
import { Notice } from '../../widgets/Notice.tsx';

/** Says why the server turned a suspended or deleted account away. */
export function BarredNotice(): ReactNode {
  const { t } = useTranslation('accounts');
  const session = useSession();
  if (session.state !== 'barred') return null;
  return <Notice tone="danger">{t(`barred.${session.reason}`)}</Notice>;
}
