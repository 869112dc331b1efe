import { useNavigation } from '@react-navigation/native';
import { signInInput } from '@ripieno/contract/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../model/accounts.ts';
import { Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmailField } from '../../widgets/fields/EmailField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { PasswordField } from '../../widgets/fields/PasswordField.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';

export function SignInForm({ email = '' }: { email?: string }): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const signIn = useSignIn();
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

  return (
    <Form form={form}>
      <EmailField name="email" label={t('email')} autoComplete="username" />
      <PasswordField name="password" label={t('password')} />
      <Stack $gap={4}>
        <SubmitButton label={t('signIn.submit')} />
        <Button bare label={t('signIn.forgot')} onPress={resetPassword} />
      </Stack>
    </Form>
  );
}
