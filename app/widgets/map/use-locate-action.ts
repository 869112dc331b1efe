import type { Point } from '@ripieno/contract/places/points';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDevicePoint } from '../../model/map.ts';
import type { Action } from '../Button.tsx';

/** The button that asks the device where it is. */
export function useLocateAction(onFound: (point: Point) => void): Action {
  const { t } = useTranslation('places');
  const located = useDevicePoint({ askAtOnce: false });

  async function locate(): Promise<void> {
    const { data } = await located.refetch();
    if (data) onFound(data);
    else Toast.show({ type: 'error', text1: t('place.notLocated') });
  }

  return {
    icon: 'crosshairs-gps',
    label: t('place.locate'),
    busy: located.isFetching,
    onPress: () => void locate(),
  };
}
