import { changePasswordInput } from '@ripieno/contract/accounts/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useChangePassword } from '../../../model/account-settings.ts';
import { Detail } from '../../../theme/primitives.ts';
import { Form } from '../../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';
import { NewPasswordField } from '../NewPasswordField.tsx';
import { CurrentPasswordField } from './CurrentPasswordField.tsx';
import type { SettingFormProps } from './Section.tsx';

export function PasswordForm({ onDone }: SettingFormProps): ReactNode {
  const { t } = useTranslation('accounts');
  const change = useChangePassword();
  const form = useSchemaForm({
    schema: changePasswordInput,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(values) {
      await change.mutateAsync(values);
      onDone();
      Toast.show({ type: 'success', text1: t('newPassword.done') });
    },
  });
  return (
    <Form form={form}>
      <CurrentPasswordField />
      <NewPasswordField label={t('reset.newPassword')} />
      <Detail>{t('newPassword.effect')}</Detail>
      <SubmitButton label={t('reset.submit')} />
    </Form>
  );
}
