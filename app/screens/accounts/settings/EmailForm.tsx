import { type ChangeEmailInput, changeEmailInput } from '@ripieno/contract/accounts/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useConfirmNewEmail, useRequestNewEmail } from '../../../model/account-settings.ts';
import { EmailField } from '../../../widgets/fields/EmailField.tsx';
import { Form } from '../../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';
import { CodeForm } from '../CodeForm.tsx';
import { CurrentPasswordField } from './CurrentPasswordField.tsx';
import type { SettingFormProps } from './Section.tsx';

export function EmailForm({ onDone }: SettingFormProps): ReactNode {
  const { t } = useTranslation('accounts');
  const request = useRequestNewEmail();
  const confirm = useConfirmNewEmail();
  const [requested, setRequested] = useState<ChangeEmailInput>();
  const form = useSchemaForm({
    schema: changeEmailInput,
    defaultValues: { email: '', currentPassword: '' },
    async onSubmit(values) {
      await request.mutateAsync(values);
      setRequested(values);
    },
  });

  async function apply(email: string, code: string): Promise<void> {
    await confirm.mutateAsync({ email, code });
    onDone();
    Toast.show({ type: 'success', text1: t('newEmail.done') });
  }

  if (requested) {
    return (
      <CodeForm
        intro={t('confirm.sentTo', { email: requested.email })}
        submitLabel={t('confirm.submit')}
        onSubmit={code => apply(requested.email, code)}
        resend={onSuccess => request.mutate(requested, { onSuccess })}
        resending={request.isPending}
        onOtherAddress={() => setRequested(undefined)}
      />
    );
  }
  return (
    <Form form={form}>
      <EmailField name="email" label={t('newEmail.label')} hint={t('newEmail.hint')} />
      <CurrentPasswordField />
      <SubmitButton label={t('reset.send')} />
    </Form>
  );
}
