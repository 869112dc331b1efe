import { ENSEMBLE_TYPES } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../widgets/fields/ChoiceField.tsx';
import { SelectField } from '../../widgets/fields/SelectField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import type { SelectOption } from '../../widgets/Select.tsx';

interface EnsembleFieldsProps {
  zones: readonly SelectOption[];
  typeHint: string;
  zoneHint: string;
}

export function EnsembleFields({ zones, typeHint, zoneHint }: EnsembleFieldsProps): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <>
      <TextField name="name" label={t('create.name')} autoCapitalize="words" />
      <ChoiceField
        name="type"
        label={t('create.type')}
        hint={typeHint}
        options={ENSEMBLE_TYPES.map(value => ({ value, label: t(`types.${value}`) }))}
      />
      <TextField name="city" label={t('create.city')} autoCapitalize="words" />
      <SelectField name="timeZone" label={t('create.timeZone')} hint={zoneHint} options={zones} />
    </>
  );
}
