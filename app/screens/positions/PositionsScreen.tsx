import { useNavigation } from '@react-navigation/native';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { Position } from '@ripieno/contract/places/positions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListing } from '../../model/listings.ts';
import { usePositions } from '../../model/positions.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Padded } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button, type Action } from '../../widgets/Button.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { AdminsOnly } from '../ensembles/AdminsOnly.tsx';
import { PrivateEnsembleNotice } from '../map/PrivateEnsembleNotice.tsx';
import { PositionForm } from './PositionForm.tsx';
import { PositionRow } from './PositionRow.tsx';

export default function PositionsScreen({ route }: ScreenProps<'Positions'>): ReactNode {
  const { t } = useTranslation('places');
  return (
    <AdminsOnly reachesOthers {...route.params} title={t('positions.title')}>
      {ensemble => <Positions ensemble={ensemble} />}
    </AdminsOnly>
  );
}

function Positions({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const ensembleId = ensemble.id;
  const navigation = useNavigation();
  const { t } = useTranslation('places');
  const wide = useWide();
  const query = usePositions(ensembleId);
  const listing = useListing(ensembleId);
  const [editor, setEditor] = useState<{ open: boolean; saved?: Position }>({ open: false });
  if (!query.data) return <WaitingScreen title={t('positions.title')} queries={[query]} />;

  const { positions } = query.data;
  const add: Action = {
    icon: 'plus',
    label: t('positions.add'),
    onPress: () => setEditor({ open: true }),
  };
  const placePin: Action = {
    label: t('positions.placePin'),
    onPress: () => navigation.navigate('EditListing', { ensembleId }),
  };
  const close = (): void => setEditor({ ...editor, open: false });
  const lacksPin = listing.data?.lat === null;

  return (
    <Screen
      centered
      title={t('positions.title')}
      subtitle={ensemble.name}
      actions={<Button iconOnly={!wide} {...add} />}
      onRefresh={query.refetch}
    >
      {(lacksPin || !ensemble.isPublic) && (
        <Padded>
          <PrivateEnsembleNotice ensemble={ensemble} />
          {lacksPin && (
            <Notice icon="map-marker-question-outline" action={placePin}>
              {t('positions.noPin')}
            </Notice>
          )}
        </Padded>
      )}
      {positions.map(position => (
        <PositionRow
          key={position.id}
          position={position}
          onEdit={() => setEditor({ open: true, saved: position })}
        />
      ))}
      {positions.length === 0 && (
        <EmptyState
          icon="seat"
          title={t('positions.empty.title')}
          text={t('positions.empty.text')}
          action={add}
        />
      )}
      <Dialog
        open={editor.open}
        title={editor.saved?.roleName ?? t('positions.add')}
        onClose={close}
      >
        <PositionForm
          key={editor.saved?.id}
          ensemble={ensemble}
          positions={positions}
          saved={editor.saved}
          onDone={close}
        />
      </Dialog>
    </Screen>
  );
}
