import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useUser } from '../../contexts/session.tsx';
import { useConfirmEmail, useResendConfirmation } from '../../model/accounts.ts';
import { CodeForm } from './CodeForm.tsx';

/** Takes the emailed code wherever a confirmed address is needed to go on. */
export function ConfirmForm({ onConfirmed }: { onConfirmed?(): void }): ReactNode {
  const { t } = useTranslation('accounts');
  const { email } = useUser();
  const confirm = useConfirmEmail();
  const resend = useResendConfirmation();

  async function submit(code: string): Promise<void> {
    await confirm.mutateAsync({ code });
    Toast.show({ type: 'success', text1: t('confirm.done') });
    onConfirmed?.();
  }

  return (
    <CodeForm
      intro={t('confirm.sentTo', { email })}
      submitLabel={t('confirm.submit')}
      onSubmit={submit}
      resend={onSuccess => resend.mutate(undefined, { onSuccess })}
      resending={resend.isPending}
    />
  );
}
