import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { MainMenu } from '../../widgets/MainMenu.tsx';
import { TabbedScreen } from '../../widgets/TabbedScreen.tsx';
import { useNetworkTabs } from './network-tabs.tsx';

export default function NetworkScreen({ route, navigation }: ScreenProps<'Network'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TabbedScreen
      title={t('places.Network')}
      actions={<MainMenu />}
      tabs={useNetworkTabs()}
      tab={route.params?.tab}
      onTab={tab => navigation.setParams({ tab })}
    />
  );
}
