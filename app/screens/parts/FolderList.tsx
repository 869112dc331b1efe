import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { Folder } from '@ripieno/contract/music/parts';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { byComposer } from '../../formatters/piece-credit.ts';
import { Padded } from '../../theme/primitives.ts';
import type { ListProps } from '../../widgets/List.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { SearchableList } from '../../widgets/SearchableList.tsx';
import { FolderMenu } from './FolderMenu.tsx';
import { FolderRow, type FolderEntry } from './FolderRow.tsx';

interface FolderListProps extends Pick<ListProps<FolderEntry>, 'empty' | 'onRefresh'> {
  ensembles: readonly EnsembleSummary[];
  folders: readonly Folder[];
}

const entriesOf = (folder: Folder): FolderEntry[] =>
  folder.pieces.map((piece, index) => ({
    key: `${folder.projectId} ${piece.id}`,
    folder,
    piece,
    number: index + 1,
  }));

function menuOf({ folder: { projectId, theme, pieces } }: FolderEntry): ReactNode {
  if (!projectId || !theme || pieces.every(({ parts }) => parts.length === 0)) return null;
  return <FolderMenu projectId={projectId} theme={theme} />;
}

export function FolderList({ ensembles, folders, ...list }: FolderListProps): ReactNode {
  const { t } = useTranslation('music');
  const [openKey, setOpenKey] = useState<string>();
  const entries = useMemo(() => folders.flatMap(entriesOf), [folders]);
  const lacksRole = ensembles.every(({ roleId, permission }) => !roleId && permission === 'member');

  function getGroupTitle({ folder }: FolderEntry): string {
    const ensemble = ensembles.find(({ id }) => id === folder.ensembleId);
    return joinFacts(folder.theme ?? t('mine.otherPieces'), ensembles.length > 1 && ensemble?.name);
  }

  return (
    <SearchableList
      {...list}
      items={entries}
      keyOf={entry => entry.key}
      groupOf={getGroupTitle}
      groupActionOf={menuOf}
      searchKeys={['piece.title', 'piece.composer', 'piece.arranger']}
      searchLabel={t('search')}
      sorts={[
        { label: t('sorts.program'), compare: () => 0 },
        { label: t('sorts.title'), compare: (a, b) => a.piece.title.localeCompare(b.piece.title) },
        { label: t('sorts.composer'), compare: (a, b) => byComposer(a.piece, b.piece) },
      ]}
      header={
        lacksRole && (
          <Padded>
            <Notice tone="late">{t('mine.noRole')}</Notice>
          </Padded>
        )
      }
      renderItem={entry => (
        <FolderRow
          entry={entry}
          open={entry.key === openKey}
          onToggle={() => setOpenKey(entry.key === openKey ? undefined : entry.key)}
        />
      )}
    />
  );
}
