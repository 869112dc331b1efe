import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../widgets/Screen.tsx';
import { SignUpForm } from './SignUpForm.tsx';

export default function SignUpScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  return (
    <Screen title={t('signUp.title')} layout="form">
      <SignUpForm submitLabel={t('signUp.submit')} />
    </Screen>
  );
}
