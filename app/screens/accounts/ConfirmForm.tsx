import { confirmEmailInput } from '@ripieno/contract/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useUser } from '../../contexts/session.tsx';
import { useConfirmEmail, useResendConfirmation } from '../../model/accounts.ts';
import { Body } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { CodeField } from '../../widgets/fields/CodeField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';

/** Takes the emailed code wherever a confirmed address is needed to go on. */
export function ConfirmForm({ onConfirmed }: { onConfirmed?(): void }): ReactNode {
  const { t } = useTranslation('accounts');
  const { email } = useUser();
  const confirm = useConfirmEmail();
  const resend = useResendConfirmation();
  const form = useSchemaForm({
    schema: confirmEmailInput,
    defaultValues: { code: '' },
    async onSubmit(values) {
      await confirm.mutateAsync(values);
      Toast.show({ type: 'success', text1: t('confirm.done') });
      onConfirmed?.();
    },
    guard: false,
  });

  function sendNewCode(): void {
    resend.mutate(undefined, {
      onSuccess: () => Toast.show({ type: 'success', text1: t('code.resent') }),
    });
  }

  return (
    <Form form={form}>
      <Body>{t('confirm.sentTo', { email })}</Body>
      <CodeField name="code" label={t('code.label')} hint={t('code.hint')} />
      <SubmitButton label={t('confirm.submit')} />
      <Button label={t('code.resend')} busy={resend.isPending} onPress={sendNewCode} />
    </Form>
  );
}
