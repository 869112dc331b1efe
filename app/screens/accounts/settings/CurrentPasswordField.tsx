import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../contexts/session.tsx';
import { PasswordField } from '../../../widgets/fields/PasswordField.tsx';

export function CurrentPasswordField(): ReactNode {
  const { t } = useTranslation('accounts');
  if (!useUser().hasPassword) return null;
  return <PasswordField name="currentPassword" label={t('currentPassword')} />;
}
