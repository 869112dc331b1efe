import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { readRole } from '@ripieno/contract/instruments/roles';
import {
  announcementInput,
  type AnnouncementInput,
  type OwnAnnouncement,
} from '@ripieno/contract/places/announcements';
import type { OwnProfile } from '@ripieno/contract/places/profiles';
import { ANNOUNCEMENT_KINDS, PLACE_LIMITS, USUAL_RADIUS_KM } from '@ripieno/contract/places/terms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useSaveAnnouncement } from '../../model/announcements.ts';
import { ChoiceField } from '../../widgets/fields/ChoiceField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultilineField } from '../../widgets/fields/MultilineField.tsx';
import { NumberField } from '../../widgets/fields/NumberField.tsx';
import { SelectField } from '../../widgets/fields/SelectField.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { SwitchField } from '../../widgets/fields/SwitchField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useInstrumentOptions } from '../../widgets/fields/use-instrument-options.ts';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { PlaceField } from '../../widgets/map/PlaceField.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';

interface AnnouncementEditorProps {
  profile: OwnProfile;
  saved?: OwnAnnouncement;
}

function startingValues(
  { profile, saved }: AnnouncementEditorProps,
  ensembles: readonly EnsembleSummary[],
): Partial<AnnouncementInput> {
  if (saved) return { ...saved, lat: saved.approxLat, lng: saved.approxLng };
  const { city, lat, lng, instruments } = profile;
  const [ownRole] = ensembles.flatMap(({ roleName, type }) => readRole(roleName ?? '', type) ?? []);
  return {
    instrument: (instruments[0] ?? ownRole)?.instrument,
    kind: 'fill_in',
    text: '',
    radius: USUAL_RADIUS_KM,
    city,
    lat,
    lng,
  };
}

export function AnnouncementEditor({ profile, saved }: AnnouncementEditorProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const goBack = useGoBack();
  const save = useSaveAnnouncement(saved?.id);
  const instruments = useInstrumentOptions();
  const { ensembles } = useEnsembleChoice();
  const days = PLACE_LIMITS.announcementDays;
  const form = useSchemaForm({
    schema: announcementInput,
    defaultValues: { ...startingValues({ profile, saved }, ensembles), makeProfilePublic: false },
    async onSubmit(input) {
      await save.mutateAsync(input);
      if (!saved)
        Toast.show({ type: 'success', text1: t('announcementEditor.published', { days }) });
      goBack();
    },
  });
  const [kind, radius] = useWatch({ control: form.control, name: ['kind', 'radius'] });

  return (
    <Screen
      layout="form"
      title={t(saved ? 'announcementEditor.edit' : 'announcements.add')}
      header={<ConfirmBanner />}
    >
      <Form form={form}>
        <SelectField name="instrument" label={t('filters.instrument')} options={instruments} />
        <ChoiceField
          name="kind"
          label={t('announcementEditor.kind')}
          hint={t(`announcementEditor.kindHints.${kind}`)}
          options={ANNOUNCEMENT_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        />
        <MultilineField
          name="text"
          label={t('announcementEditor.text')}
          hint={t('announcementEditor.textHint')}
        />
        <NumberField name="radius" label={t('announcementEditor.radius')} />
        <TextField name="city" label={t('profileEditor.city')} />
        <PlaceField
          label={t('announcementEditor.place')}
          hint={t(profile.hideLocation ? 'announcementEditor.hidden' : 'place.rounded')}
          radiusKm={Math.min(radius ?? 0, PLACE_LIMITS.radiusKm)}
        />
        {profile.isPrivate && (
          <SwitchField
            name="makeProfilePublic"
            label={t('announcementEditor.makePublic')}
            hint={t('announcementEditor.makePublicHint')}
          />
        )}
        <Notice icon="eye-outline">{t('announcementEditor.shows', { days })}</Notice>
        <FooterSubmitButton label={t(saved ? 'common:save' : 'announcementEditor.publish')} />
      </Form>
    </Screen>
  );
}
