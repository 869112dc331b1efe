import { roleInput } from '@ripieno/contract/ensembles/line-up-edits';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddToLineUp, useChangeLineUp, type Level } from '../../model/line-up.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { SelectField } from '../../widgets/fields/SelectField.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { sectionOptions } from './options.ts';

interface NameFormProps {
  ensemble: Ensemble;
  level: Level;
  /** Without one, the form adds a section or role. */
  id?: string;
  name?: string;
  sectionId?: string;
  onDone(): void;
}

const SCHEMAS = {
  sections: roleInput.partial({ sectionId: true }),
  roles: roleInput
    .partial({ sectionId: true })
    .refine(role => role.sectionId, { path: ['sectionId'], error: 'choice' }),
};

export function NameForm({
  ensemble,
  level,
  id,
  name = '',
  sectionId,
  onDone,
}: NameFormProps): ReactNode {
  const { t } = useTranslation(['ensembles', 'common']);
  const add = useAddToLineUp(ensemble.id, level);
  const change = useChangeLineUp(level);
  const form = useSchemaForm({
    schema: SCHEMAS[level],
    defaultValues: { name, sectionId },
    async onSubmit(values) {
      await (id ? change.mutateAsync({ id, ...values }) : add.mutateAsync(values));
      onDone();
    },
  });
  return (
    <Form form={form}>
      <TextField name="name" label={t('lineUp.name')} autoFocus autoComplete="off" />
      {level === 'roles' && (
        <SelectField
          name="sectionId"
          label={t('lineUp.section')}
          hint={t('lineUp.sectionHint')}
          options={sectionOptions(ensemble.sections)}
        />
      )}
      <SubmitButton label={t('common:save')} />
    </Form>
  );
}
