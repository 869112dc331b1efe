import {
  invitationChanges,
  type Section,
  type SentInvitation,
} from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateInvitation } from '../../model/inviting.ts';
import { editedOnly } from '../../widgets/fields/edited-only.ts';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { PlaceFields } from './PlaceFields.tsx';

interface InvitationFormProps {
  invitation: SentInvitation;
  sections: readonly Section[];
  onDone(): void;
}

export function InvitationForm({ invitation, sections, onDone }: InvitationFormProps): ReactNode {
  const { t } = useTranslation('common');
  const update = useUpdateInvitation(invitation.id);
  const { roleId, status, permission } = invitation;
  const form = useSchemaForm({
    schema: invitationChanges,
    defaultValues: { roleId, status, permission },
    async onSubmit(values): Promise<void> {
      await update.mutateAsync(editedOnly(values, form.formState.defaultValues));
      onDone();
    },
  });
  return (
    <Form form={form}>
      <PlaceFields sections={sections} />
      <FooterSubmitButton label={t('save')} />
    </Form>
  );
}
