import { useTranslation } from 'react-i18next';
import type { ScreenTab } from '../../widgets/TabbedScreen.tsx';

export function useNetworkTabs(): ScreenTab[] {
  const { t } = useTranslation('places');
  return [{ value: 'map', label: t('map.title'), content: null }];
}
