import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import { createEnsembleInput } from '@ripieno/contract/ensembles/schemas';
import type { EnsembleType } from '@ripieno/contract/ensembles/terms';
import { pickLanguage } from '@ripieno/contract/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useUser } from '../../contexts/session.tsx';
import { useCreateEnsemble } from '../../model/ensembles.ts';
import { getTimeZoneOptions } from '../../model/time-zones.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { EnsembleFields } from './EnsembleFields.tsx';

function useTypeHint(type: EnsembleType | undefined): string {
  const { t, i18n } = useTranslation('ensembles');
  if (!type) return t('create.typeHint');
  const sections = startingLineUp(type, pickLanguage([i18n.language]));
  return t('create.sections', { sections: sections.map(section => section.name).join(', ') });
}

function EnsembleForm(): ReactNode {
  const { t, i18n } = useTranslation('ensembles');
  const device = useDevice();
  const goBack = useGoBack();
  const create = useCreateEnsemble();
  const [zones] = useState(() => getTimeZoneOptions(device.timeZone(), i18n.language));
  const form = useSchemaForm({
    schema: createEnsembleInput,
    defaultValues: { name: '', city: '', timeZone: zones[0].value },
    async onSubmit(values) {
      await create.mutateAsync(values);
      goBack();
    },
  });
  const typeHint = useTypeHint(form.watch('type'));

  return (
    <Form form={form}>
      <EnsembleFields zones={zones} typeHint={typeHint} zoneHint={t('create.timeZoneHint')} />
      <SubmitButton label={t('create.submit')} />
    </Form>
  );
}

export default function CreateEnsembleScreen(): ReactNode {
  const { t } = useTranslation('ensembles');
  const { kind } = useUser();
  return (
    <Screen title={t('create.title')} layout="form">
      {kind === 'musician' ? (
        <EnsembleForm />
      ) : (
        <EmptyState
          icon="music-clef-treble"
          title={t('create.musiciansOnly')}
          text={t('create.musiciansOnlyText')}
        />
      )}
    </Screen>
  );
}
