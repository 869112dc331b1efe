import { signUpInput } from '@ripieno/contract/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSignUp, useSignUpPolicy } from '../../model/accounts.ts';
import { ChoiceField } from '../../widgets/fields/ChoiceField.tsx';
import { EmailField } from '../../widgets/fields/EmailField.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SwitchField } from '../../widgets/fields/SwitchField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { NewPasswordField } from './NewPasswordField.tsx';

const signUpForm = signUpInput
  .omit({ isPrivate: true, inviteToken: true })
  .extend({ isPublic: z.boolean() });

const invitedForm = signUpForm.extend({
  password: z
    .string()
    .transform(typed => typed || undefined)
    .optional()
    .pipe(signUpInput.shape.password),
});

interface SignUpFormProps {
  submitLabel: string;
  /** An invitation's link fixes the address, and signs up a musician. */
  invited?: { token: string; email: string; name: string };
  /** Does not offer an audience account. */
  asMusician?: boolean;
  onSignedUp?(): void;
}

export function SignUpForm({
  submitLabel,
  invited,
  asMusician,
  onSignedUp,
}: SignUpFormProps): ReactNode {
  const { t } = useTranslation('accounts');
  const signUp = useSignUp();
  const policy = useSignUpPolicy();
  const form = useSchemaForm({
    schema: invited ? invitedForm : signUpForm,
    defaultValues: {
      name: invited?.name ?? '',
      email: invited?.email ?? '',
      password: '',
      kind: 'musician',
      isPublic: false,
    },
    async onSubmit({ isPublic, ...values }) {
      await signUp.mutateAsync({
        ...values,
        isPrivate: !isPublic || values.kind === 'audience',
        inviteToken: invited?.token,
      });
      onSignedUp?.();
    },
    guard: false,
  });

  return (
    <Form form={form}>
      {!invited && policy.data?.requiresInvitation && (
        <Notice icon="email-outline">{t('signUp.invitationRequired')}</Notice>
      )}
      <TextField name="name" label={t('signUp.name')} autoComplete="name" autoCapitalize="words" />
      <EmailField
        name="email"
        label={t('email')}
        hint={invited && t('signUp.invitedAddress')}
        readOnly={!!invited}
      />
      <NewPasswordField
        label={t(invited ? 'signUp.optionalPassword' : 'password')}
        optional={!!invited}
      />
      {!invited && !asMusician && (
        <ChoiceField
          name="kind"
          label={t('signUp.kind')}
          hint={t(`signUp.kindHints.${form.watch('kind')}`)}
          options={[
            { value: 'musician', label: t('kinds.musician'), icon: 'music-clef-treble' },
            { value: 'audience', label: t('kinds.audience'), icon: 'ticket-outline' },
          ]}
        />
      )}
      {form.watch('kind') === 'musician' && (
        <SwitchField name="isPublic" label={t('signUp.public')} hint={t('signUp.publicHint')} />
      )}
      <FooterSubmitButton label={submitLabel} />
    </Form>
  );
}
