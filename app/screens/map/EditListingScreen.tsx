import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { listingSchema, type Listing } from '@ripieno/contract/places/listings';
import { pointOf, type Point } from '@ripieno/contract/places/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useListing, useSaveListing } from '../../model/listings.ts';
import { useOwnProfile } from '../../model/profiles.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultilineField } from '../../widgets/fields/MultilineField.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { PlaceField } from '../../widgets/map/PlaceField.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { AdminsOnly } from '../ensembles/AdminsOnly.tsx';
import { PrivateEnsembleNotice } from './PrivateEnsembleNotice.tsx';

interface ListingEditorProps {
  ensemble: EnsembleSummary;
  saved: Listing;
  near: Point | undefined;
}

export default function EditListingScreen({ route }: ScreenProps<'EditListing'>): ReactNode {
  const { t } = useTranslation('places');
  return (
    <AdminsOnly reachesOthers {...route.params} title={t('listing.title')}>
      {ensemble => <LoadListing ensemble={ensemble} />}
    </AdminsOnly>
  );
}

function LoadListing({ ensemble }: { ensemble: EnsembleSummary }): ReactNode {
  const { t } = useTranslation('places');
  const listing = useListing(ensemble.id);
  const profile = useOwnProfile();
  if (!listing.data || !profile.data)
    return <WaitingScreen title={t('listing.title')} queries={[listing, profile]} />;
  return <ListingEditor ensemble={ensemble} saved={listing.data} near={pointOf(profile.data)} />;
}

function ListingEditor({ ensemble, saved, near }: ListingEditorProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const goBack = useGoBack();
  const save = useSaveListing(ensemble.id);
  const form = useSchemaForm({
    schema: listingSchema,
    defaultValues: saved,
    async onSubmit(listing) {
      await save.mutateAsync(listing);
      Toast.show({ type: 'success', text1: t('listing.saved') });
      goBack();
    },
  });
  return (
    <Screen layout="form" title={t('listing.title')} subtitle={ensemble.name}>
      <PrivateEnsembleNotice ensemble={ensemble} />
      <Form form={form}>
        <MultilineField
          name="description"
          label={t('listing.description')}
          hint={t('listing.descriptionHint')}
        />
        <PlaceField exact near={near} label={t('listing.place')} hint={t('listing.placeHint')} />
        <FooterSubmitButton label={t('common:save')} />
      </Form>
    </Screen>
  );
}
