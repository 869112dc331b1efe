import { type Ensemble, inviteInput } from '@ripieno/contract/ensembles/schemas';
import { MEMBER_STATUSES, PERMISSIONS } from '@ripieno/contract/ensembles/terms';
import { LIMITS } from '@ripieno/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvite } from '../../model/invitations.ts';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ChoiceField } from '../../widgets/fields/ChoiceField.tsx';
import { EmailField } from '../../widgets/fields/EmailField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SelectField } from '../../widgets/fields/SelectField.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';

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
  const roles = ensemble.sections.flatMap(section =>
    section.roles.map(role => ({ value: role.id, label: role.name, group: section.name })),
  );

  return (
    <Form form={form}>
      {invite.data && <Notice tone="yes">{t('invite.sent', { email: invite.data.email })}</Notice>}
      <EmailField
        name="email"
        label={t('invite.email')}
        hint={t('invite.emailHint', { days: LIMITS.invitationDays })}
        autoComplete="off"
      />
      <TextField name="name" label={t('invite.name')} autoCapitalize="words" autoComplete="off" />
      <SelectField
        name="roleId"
        label={t('invite.role')}
        hint={t('invite.roleHint')}
        options={[{ value: null, label: t('noRole') }, ...roles]}
      />
      <ChoiceField
        name="status"
        label={t('invite.status')}
        options={MEMBER_STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
      />
      <ChoiceField
        name="permission"
        label={t('invite.permission')}
        hint={t(`permissionHints.${form.watch('permission') ?? 'member'}`)}
        options={PERMISSIONS.map(value => ({ value, label: t(`permissions.${value}`) }))}
      />
      <Inline>
        <SubmitButton grow icon="email-fast-outline" label={t('invite.submit')} />
        {invite.isSuccess && <Button label={t('invite.done')} onPress={goBack} />}
      </Inline>
    </Form>
  );
}
