import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { positionInput, type Position } from '@ripieno/contract/places/positions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavePosition } from '../../model/positions.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultilineField } from '../../widgets/fields/MultilineField.tsx';
import { SelectField } from '../../widgets/fields/SelectField.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useInstrumentOptions } from '../../widgets/fields/use-instrument-options.ts';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { roleOptions } from '../line-up/options.ts';

interface PositionFormProps {
  ensemble: Ensemble;
  /** All that the ensemble has: a role holds at most one. */
  positions: readonly Position[];
  saved: Position | undefined;
  onDone(): void;
}

export function PositionForm({ ensemble, positions, saved, onDone }: PositionFormProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const save = useSavePosition(ensemble.id, saved?.id);
  const instruments = useInstrumentOptions();
  const form = useSchemaForm({
    schema: positionInput,
    defaultValues: saved ?? { roleId: '', instrument: null, text: '' },
    onSubmit: input => save.mutateAsync(input).then(onDone),
  });
  const freeRoles = roleOptions(ensemble.sections).filter(
    role => !positions.some(({ roleId }) => roleId === role.value),
  );
  const fromRole = { value: null, label: t('positions.instrumentOfRole') };

  return (
    <Form form={form}>
      {!saved && <SelectField name="roleId" label={t('positions.role')} options={freeRoles} />}
      <SelectField
        name="instrument"
        label={t('filters.instrument')}
        hint={t('positions.instrumentHint')}
        options={saved ? instruments : [fromRole, ...instruments]}
      />
      <MultilineField name="text" label={t('positions.text')} hint={t('positions.textHint')} />
      <SubmitButton label={t(saved ? 'common:save' : 'positions.create')} />
    </Form>
  );
}
