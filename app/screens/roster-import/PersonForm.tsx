import { inviteInput, type Section } from '@ripieno/contract/ensembles/schemas';
import type { ListedPerson } from '@ripieno/contract/roster-import/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { editedOnly } from '../../widgets/fields/edited-only.ts';
import { EmailField } from '../../widgets/fields/EmailField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { RoleField, StatusField } from '../members/PlaceFields.tsx';

interface PersonFormProps {
  person: ListedPerson;
  sections: readonly Section[];
  onDone(changes: Partial<ListedPerson>): void;
}

export function PersonForm({ person, sections, onDone }: PersonFormProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const { name, email, roleId, status } = person;
  const form = useSchemaForm({
    schema: inviteInput,
    defaultValues: { name, email, roleId, status },
    onSubmit: values =>
      onDone({ ...editedOnly(values, person), obstacle: undefined, oddStatus: undefined }),
  });
  return (
    <Form form={form} hasOfflineBanner={false}>
      <TextField name="name" label={t('invite.name')} autoCapitalize="words" autoComplete="off" />
      <EmailField name="email" label={t('invite.email')} autoComplete="off" />
      <RoleField sections={sections} />
      <StatusField />
      <Inline>
        <Button grow label={t('import.exclude')} onPress={() => onDone({ obstacle: 'excluded' })} />
        <SubmitButton grow label={t('import.include')} />
      </Inline>
    </Form>
  );
}
