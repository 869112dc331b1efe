import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Button } from '../../widgets/Button.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import MapTab from './MapTab.tsx';

/** The map by itself, as audience accounts have it. */
export default function MapScreen({ navigation }: ScreenProps<'Map'>): ReactNode {
  const { t } = useTranslation('places');
  return (
    <Screen
      layout="fill"
      title={t('map.title')}
      actions={
        <Button
          icon="home-city-outline"
          label={t('profileEditor.ownCity')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    >
      <MapTab />
    </Screen>
  );
}
