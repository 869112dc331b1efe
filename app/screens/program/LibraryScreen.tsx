import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { byComposer, pieceCredit } from '../../formatters/piece-credit.ts';
import { useLibrary, useRemovePiece } from '../../model/pieces.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button, type Action } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { useGuardedSetParams } from '../../widgets/fields/use-unsaved-guard.ts';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { SearchableList } from '../../widgets/SearchableList.tsx';
import { Split } from '../../widgets/Split.tsx';
import { SubmissionState } from '../catalog/SubmissionState.tsx';
import { CurrentEnsemble } from '../ensembles/CurrentEnsemble.tsx';
import { useGuardedEnsemble } from '../ensembles/use-guarded-ensemble.ts';
import { useSwitcherHeading } from '../ensembles/use-switcher-heading.tsx';
import { PiecePane } from './PiecePane.tsx';

export default function LibraryScreen(props: ScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation('music');
  return (
    <CurrentEnsemble title={t('library.title')}>
      {ensemble => <Library {...props} currentEnsemble={ensemble} />}
    </CurrentEnsemble>
  );
}

function Library({
  currentEnsemble,
  route,
  navigation,
}: ScreenProps<'Library'> & { currentEnsemble: EnsembleSummary }): ReactNode {
  const ensemble = useGuardedEnsemble(currentEnsemble);
  const { t } = useTranslation('music');
  const wide = useWide();
  const heading = useSwitcherHeading({ title: t('library.title') });
  const query = useLibrary(ensemble.id);
  const setParams = useGuardedSetParams(navigation.setParams);
  const removal = useRemovePiece();
  const leavingId = removal.isPending ? removal.variables : undefined;
  const pieces = query.data?.pieces.filter(({ id }) => id !== leavingId) ?? [];
  const selected = pieces.find(({ id }) => id === route.params?.piece) ?? pieces[0];
  const organizes = permits(ensemble.permission, 'organizer');
  const add: Action = {
    label: t('add.title'),
    icon: 'plus',
    onPress: () => navigation.navigate('AddPiece', { ensembleId: ensemble.id }),
  };

  const open = (pieceId: string): void =>
    wide ? setParams({ piece: pieceId }) : navigation.navigate('Piece', { pieceId });

  const list = (
    <Screen
      layout="fill"
      title={t('library.title')}
      subtitle={joinFacts(
        ensemble.name,
        query.data && t('library.count', { count: pieces.length }),
      )}
      heading={heading}
      actions={organizes && <Button iconOnly {...add} />}
    >
      <QueryView query={query}>
        {() => (
          <SearchableList
            items={pieces}
            keyOf={piece => piece.id}
            searchKeys={['title', 'composer', 'arranger']}
            searchLabel={t('search')}
            sorts={[
              { label: t('sorts.title'), compare: (a, b) => a.title.localeCompare(b.title) },
              { label: t('sorts.composer'), compare: (a, b) => byComposer(a, b) },
            ]}
            renderItem={piece => (
              <Row
                title={piece.title}
                detail={pieceCredit(piece, t)}
                selected={wide && piece === selected}
                onPress={() => open(piece.id)}
              >
                {organizes && <SubmissionState state={piece.state} />}
              </Row>
            )}
            empty={
              <EmptyState
                icon="bookshelf"
                title={t('library.empty.title')}
                text={t('library.empty.text')}
                action={organizes ? add : undefined}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
  const detail = selected && (
    <PiecePane
      key={selected.id}
      pieceId={selected.id}
      onRemove={() => removal.mutate(selected.id)}
    />
  );
  return pieces.length > 0 ? <Split list={list} detail={detail} /> : list;
}
