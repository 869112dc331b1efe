import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { useCatalogSearch } from '../../model/catalog.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { useLibrary } from '../../model/pieces.ts';
import { useProject } from '../../model/projects.ts';
import { normalizeSearchText } from '../../model/search-text.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { SearchTools } from '../../widgets/SearchTools.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { ConfirmForm } from '../accounts/ConfirmForm.tsx';
import { OrganizersOnly } from '../projects/OrganizersOnly.tsx';
import { MatchRow } from './MatchRow.tsx';
import { SubmissionForm } from './SubmissionForm.tsx';
import { usePieceAdding, type PieceAdding } from './use-piece-adding.ts';

export default function AddPieceScreen({ route }: ScreenProps<'AddPiece'>): ReactNode {
  const { t } = useTranslation('music');
  const ensemble = useEnsemble(route.params.ensembleId);
  if (!ensemble.data) return <WaitingScreen title={t('add.title')} queries={[ensemble]} />;
  return (
    <OrganizersOnly ensemble={ensemble.data}>
      <PieceFinder ensembleId={ensemble.data.id} projectId={route.params.projectId} />
    </OrganizersOnly>
  );
}

/** Stays open after each piece, since a program is entered in one go. */
function PieceFinder({
  ensembleId,
  projectId,
}: {
  ensembleId: string;
  projectId?: string;
}): ReactNode {
  const { t } = useTranslation(['music', 'common']);
  const goBack = useGoBack();
  const project = useProject(projectId).data;
  const [typed, setTyped] = useState('');
  const { emailConfirmed } = useUser();
  const [submitting, setSubmitting] = useState(false);
  const text = normalizeSearchText(typed);
  const adding = usePieceAdding(ensembleId, projectId, () => {
    setTyped('');
    setSubmitting(false);
  });

  return (
    <Screen
      centered
      layout="fill"
      title={t('add.title')}
      subtitle={projectId ? project?.theme : t('library.title')}
      actions={<Button label={t('common:done')} onPress={goBack} />}
      header={<SearchTools autoFocus label={t('search')} value={typed} onChange={setTyped} />}
    >
      {text ? (
        <Matches text={text} adding={adding} onSubmitNew={() => setSubmitting(true)} />
      ) : (
        <LibraryOffer adding={adding} />
      )}
      <Dialog open={submitting} title={t('add.newPiece')} onClose={() => setSubmitting(false)}>
        {emailConfirmed ? (
          <SubmissionForm title={text} adding={adding} />
        ) : (
          <>
            <Notice icon="email-outline">{t('add.confirmFirst')}</Notice>
            <ConfirmForm />
          </>
        )}
      </Dialog>
    </Screen>
  );
}

interface MatchesProps {
  text: string;
  adding: PieceAdding;
  onSubmitNew(): void;
}

function Matches({ text, adding, onSubmitNew }: MatchesProps): ReactNode {
  const { t } = useTranslation(['music', 'common']);
  const search = useCatalogSearch(adding.ensembleId, text);
  return (
    <QueryView query={search}>
      {({ pieces }) => (
        <List
          items={pieces}
          keyOf={piece => piece.id}
          renderItem={piece => <MatchRow piece={piece} adding={adding} />}
          empty={
            <EmptyState
              icon="magnify"
              title={t('common:list.noMatch')}
              text={t('add.noMatch', { text })}
              action={{ label: t('add.submitNew'), icon: 'plus', onPress: onSubmitNew }}
            />
          }
          footer={
            pieces.length > 0 && (
              <Padded $center>
                <Button label={t('add.notListed')} onPress={onSubmitNew} />
              </Padded>
            )
          }
        />
      )}
    </QueryView>
  );
}

/** Before anything is typed: what the ensemble already has parts for. */
function LibraryOffer({ adding }: { adding: PieceAdding }): ReactNode {
  const { t } = useTranslation('music');
  const library = useLibrary(adding.ensembleId);
  return (
    <QueryView query={library}>
      {({ pieces }) => (
        <List
          items={pieces.filter(piece => !adding.holds(piece.catalogPieceId))}
          keyOf={piece => piece.id}
          renderItem={piece => (
            <MatchRow
              piece={{ ...piece, id: piece.catalogPieceId, inLibrary: true }}
              adding={adding}
            />
          )}
          empty={
            <EmptyState icon="magnify" title={t('add.start.title')} text={t('add.start.text')} />
          }
        />
      )}
    </QueryView>
  );
}
