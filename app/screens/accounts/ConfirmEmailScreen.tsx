import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/session.tsx';
import { Button } from '../../widgets/Button.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { ConfirmForm } from './ConfirmForm.tsx';

/** The only screen for someone who signed up with an invited address but without its link. */
export default function ConfirmEmailScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const { signOut } = useSession();
  return (
    <Screen title={t('confirm.title')} back={false} layout="form">
      <Notice icon="email-outline">{t('confirm.invited')}</Notice>
      <ConfirmForm />
      <Button bare label={t('signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}
