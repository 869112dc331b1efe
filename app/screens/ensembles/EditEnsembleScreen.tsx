import { ensembleChanges, type Ensemble } from '@ripieno/contract/ensembles/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeEnsemble } from '../../model/ensembles.ts';
import { getTimeZoneOptions } from '../../model/time-zones.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { editedOnly } from '../../widgets/fields/edited-only.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { SwitchField } from '../../widgets/fields/SwitchField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';
import { AdminsOnly } from './AdminsOnly.tsx';
import { EnsembleFields } from './EnsembleFields.tsx';

function DetailsForm({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const { t, i18n } = useTranslation(['ensembles', 'common']);
  const goBack = useGoBack();
  const change = useChangeEnsemble(ensemble.id);
  const { name, type, city, timeZone, isPublic } = ensemble;
  const [zones] = useState(() => {
    const [own, ...others] = getTimeZoneOptions(timeZone, i18n.language);
    return [{ ...own, value: timeZone }, ...others];
  });
  const form = useSchemaForm({
    schema: ensembleChanges,
    defaultValues: { name, type, city, timeZone, isPublic },
    async onSubmit(values): Promise<void> {
      await change.mutateAsync(editedOnly(values, form.formState.defaultValues));
      goBack();
    },
  });

  return (
    <Screen title={t('settings.details')} subtitle={name} layout="form" header={<ConfirmBanner />}>
      <Form form={form}>
        <EnsembleFields
          zones={zones}
          typeHint={t('settings.typeHint')}
          zoneHint={t('settings.timeZoneHint')}
        />
        <SwitchField
          name="isPublic"
          label={t('settings.isPublic')}
          hint={t('settings.isPublicHint')}
        />
        <FooterSubmitButton label={t('common:save')} />
      </Form>
    </Screen>
  );
}

export default function EditEnsembleScreen({ route }: ScreenProps<'EditEnsemble'>): ReactNode {
  const { t } = useTranslation('ensembles');
  const title = t('settings.details');
  return (
    <AdminsOnly ensembleId={route.params.ensembleId} title={title}>
      {ensemble => <DetailsForm ensemble={ensemble} />}
    </AdminsOnly>
  );
}
