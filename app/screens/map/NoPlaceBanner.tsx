import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../widgets/Banner.tsx';

export function NoPlaceBanner(): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  return (
    <Banner
      icon="map-marker-question-outline"
      action={{ label: t('map.setCity'), onPress: () => navigation.navigate('EditProfile') }}
    >
      {t('map.noPlace')}
    </Banner>
  );
}
