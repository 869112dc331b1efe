import type { OwnProfile } from '@ripieno/contract/places/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { profileForm, profileFormValues } from '../../model/profile-form.ts';
import { useOwnProfile, useSaveProfile } from '../../model/profiles.ts';
import { RowTitle } from '../../theme/primitives.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultilineField } from '../../widgets/fields/MultilineField.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { SwitchField } from '../../widgets/fields/SwitchField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { PictureField } from '../../widgets/files/PictureField.tsx';
import { PlaceField } from '../../widgets/map/PlaceField.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { MusicianFields } from './MusicianFields.tsx';

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation('places');
  const profile = useOwnProfile();
  if (!profile.data) return <WaitingScreen title={t('profileEditor.title')} queries={[profile]} />;
  return <ProfileEditor saved={profile.data} />;
}

/** An audience account sets only its city, where the map then opens. */
function ProfileEditor({ saved }: { saved: OwnProfile }): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const isMusician = useUser().kind === 'musician';
  const goBack = useGoBack();
  const save = useSaveProfile();
  const form = useSchemaForm({
    schema: profileForm,
    defaultValues: profileFormValues(saved),
    onSubmit: input => save.mutateAsync(input).then(goBack),
  });
  return (
    <Screen layout="form" title={t(isMusician ? 'profileEditor.title' : 'profileEditor.ownCity')}>
      <Form form={form}>
        {isMusician && (
          <>
            <PictureField name="photoKey" label={t('profileEditor.photo')} />
            <MultilineField name="about" label={t('profileEditor.about')} />
          </>
        )}
        <TextField name="city" label={t('profileEditor.city')} />
        <PlaceField label={t('profileEditor.place')} hint={t('place.rounded')} />
        {isMusician && (
          <>
            <MusicianFields />
            <RowTitle role="heading" aria-level={2}>
              {t('profileEditor.privacy')}
            </RowTitle>
            <SwitchField
              name="isPrivate"
              label={t('profileEditor.isPrivate')}
              hint={t('profileEditor.isPrivateHint')}
            />
            <SwitchField
              name="hideLocation"
              label={t('profileEditor.hideLocation')}
              hint={t('profileEditor.hideLocationHint')}
            />
          </>
        )}
        <FooterSubmitButton label={t('common:save')} />
      </Form>
    </Screen>
  );
}
