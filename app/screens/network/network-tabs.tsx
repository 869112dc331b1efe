import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenTab } from '../../widgets/TabbedScreen.tsx';

const FeedTab = lazy(() => import('../feed/FeedTab.tsx'));
const MapTab = lazy(() => import('../map/MapTab.tsx'));
const OwnProfileTab = lazy(() => import('../profiles/OwnProfileTab.tsx'));

export function useNetworkTabs(): ScreenTab[] {
  const { t } = useTranslation(['places', 'common']);
  return [
    { value: 'feed', label: t('common:places.Feed'), content: <FeedTab /> },
    { value: 'map', label: t('map.title'), content: <MapTab /> },
    { value: 'profile', label: t('profile.title'), content: <OwnProfileTab /> },
  ];
}
