import { addressInput, resetPasswordInput } from '@ripieno/contract/accounts/schemas';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useRequestCode, useResetPassword } from '../../model/accounts.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Body, Detail, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { CodeField } from '../../widgets/fields/CodeField.tsx';
import { EmailField } from '../../widgets/fields/EmailField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { BarredNotice } from './BarredNotice.tsx';
import { NewPasswordField } from './NewPasswordField.tsx';

function AddressStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const { t } = useTranslation('accounts');
  const request = useRequestCode('reset');
  const form = useSchemaForm({
    schema: addressInput,
    defaultValues: { email },
    async onSubmit(values) {
      await request.mutateAsync(values);
      onSent(values.email);
    },
    guard: false,
  });
  return (
    <Form form={form}>
      <Body>{t('reset.intro')}</Body>
      <EmailField name="email" label={t('email')} />
      <SubmitButton label={t('reset.send')} />
    </Form>
  );
}

function PasswordStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { t } = useTranslation('accounts');
  const request = useRequestCode('reset');
  const reset = useResetPassword();
  const form = useSchemaForm({
    schema: resetPasswordInput,
    defaultValues: { email, code: '', password: '' },
    onSubmit: values => reset.mutateAsync(values),
    guard: false,
  });

  function sendNewCode(): void {
    request.mutate(
      { email },
      { onSuccess: () => Toast.show({ type: 'success', text1: t('code.resent') }) },
    );
  }

  return (
    <Form form={form}>
      <Notice icon="email-outline">{t('reset.sentTo', { email })}</Notice>
      <CodeField name="code" label={t('code.label')} hint={t('code.hint')} />
      <NewPasswordField label={t('reset.newPassword')} />
      <Stack $gap={4}>
        <SubmitButton label={t('reset.submit')} />
        <Detail>{t('reset.effect')}</Detail>
      </Stack>
      <Button label={t('code.resend')} busy={request.isPending} onPress={sendNewCode} />
      <Button bare label={t('reset.otherAddress')} onPress={onBack} />
    </Form>
  );
}

export default function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation('accounts');
  const [{ email, codeSent }, setStep] = useState({
    email: route.params?.email ?? '',
    codeSent: false,
  });
  return (
    <Screen title={t('reset.title')} layout="form">
      <BarredNotice />
      {codeSent ? (
        <PasswordStep email={email} onBack={() => setStep({ email, codeSent: false })} />
      ) : (
        <AddressStep email={email} onSent={sentTo => setStep({ email: sentTo, codeSent: true })} />
      )}
    </Screen>
  );
}
