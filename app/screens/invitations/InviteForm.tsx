import { inviteInput, type Ensemble } from '@ripieno/contract/ensembles/schemas';
import { LIMITS } from '@ripieno/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvite } from '../../model/inviting.ts';
import { EmailField } from '../../widgets/fields/EmailField.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { PlaceFields } from '../members/PlaceFields.tsx';

const NEXT_PERSON = { email: '', name: '', permission: 'member' } as const;

/** Stays open after sending, with the role kept, since a section is invited in one go. */
export function InviteForm({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const { t } = useTranslation('ensembles');
  const goBack = useGoBack();
  const invite = useInvite(ensemble.id);
  const form = useSchemaForm({
    schema: inviteInput,
    defaultValues: { ...NEXT_PERSON, roleId: null, status: 'permanent' },
    async onSubmit(values): Promise<void> {
      await invite.mutateAsync(values);
      form.setFocus('email');
      form.reset({ ...values, ...NEXT_PERSON }, { keepFieldsRef: true });
    },
  });

  return (
    <Form form={form}>
      {invite.data && (
        <Notice tone="yes" action={{ label: t('invite.done'), onPress: goBack }}>
          {t('invite.sent', { email: invite.data.email })}
        </Notice>
      )}
      <EmailField
        name="email"
        label={t('invite.email')}
        hint={t('invite.emailHint', { days: LIMITS.invitationDays })}
        autoComplete="off"
      />
      <TextField name="name" label={t('invite.name')} autoCapitalize="words" autoComplete="off" />
      <PlaceFields sections={ensemble.sections} />
      <FooterSubmitButton icon="email-fast-outline" label={t('invite.submit')} />
    </Form>
  );
}
