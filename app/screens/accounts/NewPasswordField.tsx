import { LIMITS } from '@ripieno/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../widgets/fields/PasswordField.tsx';

export function NewPasswordField({
  label,
  optional,
}: {
  label: string;
  optional?: boolean;
}): ReactNode {
  const { t } = useTranslation('accounts');
  const hint = t(optional ? 'signUp.optionalPasswordHint' : 'passwordHint', {
    length: LIMITS.passwordMinLength,
  });
  return <PasswordField isNew name="password" label={label} hint={hint} />;
}
