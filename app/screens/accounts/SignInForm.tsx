import { useNavigation } from '@react-navigation/native';
import { signInInput } from '@ripieno/contract/accounts/schemas';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode, useSignIn, useSignInByCode } from '../../model/accounts.ts';
import { Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmailField } from '../../widgets/fields/EmailField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { PasswordField } from '../../widgets/fields/PasswordField.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { CodeForm } from './CodeForm.tsx';

export function SignInForm({ email = '' }: { email?: string }): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const signIn = useSignIn();
  const requestCode = useRequestCode('signIn');
  const signInByCode = useSignInByCode();
  const [codeSentTo, setCodeSentTo] = useState('');
  const form = useSchemaForm({
    schema: signInInput,
    defaultValues: { email, password: '' },
    onSubmit: values => signIn.mutateAsync(values),
    guard: false,
  });

  function resetPassword(): void {
    const typed = form.getValues('email').trim();
    navigation.navigate('ResetPassword', typed ? { email: typed } : undefined);
  }

  async function emailCode(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const typed = form.getValues('email').trim();
    requestCode.mutate({ email: typed }, { onSuccess: () => setCodeSentTo(typed) });
  }

  if (codeSentTo) {
    const address = { email: codeSentTo };
    return (
      <CodeForm
        intro={t('reset.sentTo', address)}
        submitLabel={t('signIn.submit')}
        onSubmit={code => signInByCode.mutateAsync({ ...address, code })}
        resend={onSuccess => requestCode.mutate(address, { onSuccess })}
        resending={requestCode.isPending}
        onOtherAddress={() => setCodeSentTo('')}
      />
    );
  }
  return (
    <Form form={form}>
      <EmailField name="email" label={t('email')} autoComplete="username" />
      <PasswordField name="password" label={t('password')} />
      <Stack>
        <SubmitButton label={t('signIn.submit')} />
        <Button
          icon="email-outline"
          label={t('signIn.byCode')}
          busy={requestCode.isPending}
          onPress={() => void emailCode()}
        />
        <Button bare label={t('signIn.forgot')} onPress={resetPassword} />
      </Stack>
    </Form>
  );
}
