import { confirmEmailInput } from '@ripieno/contract/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { Body } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { CodeField } from '../../widgets/fields/CodeField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';

interface CodeFormProps {
  intro: string;
  submitLabel: string;
  onSubmit(code: string): Promise<unknown>;
  resend(onSuccess: () => void): void;
  resending: boolean;
  onOtherAddress?(): void;
}

/** Takes a code that has been emailed. */
export function CodeForm({
  intro,
  submitLabel,
  onSubmit,
  resend,
  resending,
  onOtherAddress,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm({
    schema: confirmEmailInput,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
    guard: false,
  });
  const saySent = (): void => Toast.show({ type: 'success', text1: t('code.resent') });

  return (
    <Form form={form}>
      <Body>{intro}</Body>
      <CodeField name="code" label={t('code.label')} hint={t('code.hint')} />
      <SubmitButton label={submitLabel} />
      <Button label={t('code.resend')} busy={resending} onPress={() => resend(saySent)} />
      {onOtherAddress && <Button bare label={t('reset.otherAddress')} onPress={onOtherAddress} />}
    </Form>
  );
}
