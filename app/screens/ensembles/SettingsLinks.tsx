import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../widgets/Row.tsx';

/** What an admin can set up. */
export function SettingsLinks({ ensemble }: { ensemble: EnsembleSummary }): ReactNode {
  const { t } = useTranslation(['ensembles', 'places', 'social']);
  const navigation = useNavigation();
  const params = { ensembleId: ensemble.id };
  return (
    <>
      <Row
        icon="file-tree-outline"
        title={t('lineUp.title')}
        detail={t('settings.lineUpDetail')}
        onPress={() => navigation.navigate('LineUp', params)}
      />
      <Row
        icon="qrcode"
        title={t('joinLink.title')}
        detail={t('settings.joinLinkDetail')}
        onPress={() => navigation.navigate('JoinLink', params)}
      />
      <Row
        icon="account-clock-outline"
        title={t('requests.title')}
        detail={t('settings.requestsDetail')}
        onPress={() => navigation.navigate('Requests', params)}
      />
      <Row
        icon="map-marker-outline"
        title={t('places:listing.title')}
        detail={t('places:listing.summary')}
        onPress={() => navigation.navigate('EditListing', params)}
      />
      {ensemble.isPublic && (
        <Row
          icon="earth"
          title={t('social:publicPage.title')}
          detail={t('social:publicPage.summary')}
          onPress={() => navigation.navigate('PublicPage', params)}
        />
      )}
      <Row
        icon="seat"
        title={t('places:positions.title')}
        detail={t('places:positions.summary')}
        onPress={() => navigation.navigate('Positions', params)}
      />
    </>
  );
}
