import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button, type Action } from '../../widgets/Button.tsx';
import { OverflowMenu } from '../../widgets/OverflowMenu.tsx';
import { TabbedScreen } from '../../widgets/TabbedScreen.tsx';
import { useAnnounceAction } from '../announcements/use-announce-action.ts';
import { useNetworkTabs } from './network-tabs.tsx';

export default function NetworkScreen({ route, navigation }: ScreenProps<'Network'>): ReactNode {
  const { t } = useTranslation(['common', 'places']);
  const wide = useWide();
  const announce = useAnnounceAction();
  const positions = useEnsembleChoice()
    .ensembles.filter(({ permission }) => permits(permission, 'admin'))
    .map(({ id, name }): Action => ({
      icon: 'seat',
      label: t('places:positions.of', { ensemble: name }),
      onPress: () => navigation.navigate('Positions', { ensembleId: id }),
    }));
  return (
    <TabbedScreen
      title={t('places.Network')}
      actions={
        <>
          <Button iconOnly={!wide} {...announce} />
          <OverflowMenu items={positions} />
        </>
      }
      tabs={useNetworkTabs()}
      tab={route.params?.tab}
      onTab={tab => navigation.setParams({ tab })}
    />
  );
}
