import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../contexts/session.tsx';
import { useSignOutEverywhere } from '../../../model/account-settings.ts';
import { useConfirm } from '../../../widgets/confirm.tsx';
import { Row } from '../../../widgets/Row.tsx';
import { useConfirmDiscardAnswers } from '../use-sign-out.ts';
import { EmailForm } from './EmailForm.tsx';
import { PasswordForm } from './PasswordForm.tsx';
import { DialogRow, Section } from './Section.tsx';

export function SignInSection(): ReactNode {
  const { t } = useTranslation('accounts');
  const { hasPassword } = useUser();
  const confirm = useConfirm();
  const confirmDiscardAnswers = useConfirmDiscardAnswers();
  const signOut = useSignOutEverywhere();

  async function signOutEverywhere(): Promise<void> {
    const question = {
      title: t('everywhere.question'),
      text: t('everywhere.text'),
      confirmLabel: t('signOut'),
    };
    if ((await confirm(question)) && (await confirmDiscardAnswers())) signOut.mutate();
  }

  return (
    <Section title={t('account.signIn')}>
      <DialogRow icon="at" title={t('newEmail.title')} content={EmailForm} />
      <DialogRow
        icon="key-outline"
        title={t(hasPassword ? 'newPassword.change' : 'newPassword.set')}
        detail={hasPassword ? null : t('newPassword.none')}
        content={PasswordForm}
      />
      <Row icon="devices" title={t('everywhere.title')} onPress={() => void signOutEverywhere()} />
    </Section>
  );
}
