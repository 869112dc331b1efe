import { permits } from '@ripieno/contract/ensembles/terms';
import type { Folder } from '@ripieno/contract/music/parts';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { useDownloadPersistentFiles } from '../../model/persistent-files.ts';
import { useMyParts } from '../../model/parts.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useSwitcherHeading } from '../ensembles/use-switcher-heading.tsx';
import { NoEnsemble } from '../home/NoEnsemble.tsx';
import { FolderList } from './FolderList.tsx';
import { useSavedKeys } from './use-saved-keys.ts';

export default function MyPartsScreen({ navigation }: ScreenProps<'Parts'>): ReactNode {
  const { t } = useTranslation(['music', 'common']);
  const { chosen, current, ensembles, query: choice } = useEnsembleChoice();
  const query = useMyParts();
  const folders = useMemo(
    () => query.data?.folders.filter(({ ensembleId }) => !chosen || ensembleId === chosen.id) ?? [],
    [query.data, chosen],
  );
  const shownEnsembles = chosen ? [chosen] : ensembles;
  const organizes = shownEnsembles.some(({ permission }) => permits(permission, 'organizer'));
  const title = t('mine.title');
  const heading = useSwitcherHeading({ title, allowAll: true });

  const empty = (
    <EmptyState
      icon="music-clef-treble"
      title={t('mine.empty.title')}
      text={t(organizes ? 'mine.empty.organizer' : 'mine.empty.member')}
      action={
        organizes
          ? { label: t('mine.empty.action'), onPress: () => navigation.navigate('Projects') }
          : undefined
      }
    />
  );

  return (
    <Screen
      layout="fill"
      title={title}
      heading={heading}
      subtitle={
        shownEnsembles.length > 1
          ? t('common:switcher.all')
          : joinFacts(current?.name, current?.roleName)
      }
      actions={<SaveAllButton folders={folders} />}
    >
      {current ? (
        <QueryView query={query}>
          {() => (
            <FolderList
              ensembles={shownEnsembles}
              folders={folders}
              empty={empty}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      ) : (
        <QueryView query={choice}>{() => <NoEnsemble />}</QueryView>
      )}
    </Screen>
  );
}

function SaveAllButton({ folders }: { folders: readonly Folder[] }): ReactNode {
  const { t } = useTranslation('music');
  const saved = useSavedKeys();
  const download = useDownloadPersistentFiles();
  const keys = folders.flatMap(({ pieces }) =>
    pieces.flatMap(({ parts }) => parts.map(({ fileKey }) => fileKey)),
  );
  const missing = keys.filter(key => !saved.has(key));
  const done = missing.length === 0;
  if (keys.length === 0) return null;
  return (
    <Button
      icon={done ? 'check' : 'download'}
      label={t(done ? 'mine.allSaved' : 'mine.saveAll')}
      quiet={done}
      busy={download.isPending}
      onPress={() => download.mutate(missing)}
    />
  );
}
