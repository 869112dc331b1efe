import type { Entry } from '@ripieno/contract/filing/review';
import type { Decision, DraftFile } from '@ripieno/contract/filing/schemas';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { useDecide, useJoinToPrevious, usePagePreview } from '../../model/filing.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Body, Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { TileList } from '../../widgets/TileList.tsx';
import { DecisionDialog } from './DecisionDialog.tsx';
import { PageTile } from './PageTile.tsx';
import { WithDraft, type Draft } from './WithDraft.tsx';

const UNDECIDED: Decision = { fate: 'roles', roleIds: [], label: '' };
const A4 = { width: 210, height: 297 };

export default function CutsScreen({ route, navigation }: ScreenProps<'Cuts'>): ReactNode {
  const { t } = useTranslation('filing');
  const { pieceId, fileId } = route.params;
  const toReview = (): void => navigation.popTo('FileParts', { pieceId });
  return (
    <WithDraft pieceId={pieceId} title={t('cuts.title')}>
      {draft => {
        const file = draft.files.find(({ id, state }) => id === fileId && state === 'read');
        if (file) return <Pages draft={draft} file={file} onDone={toReview} />;
        return (
          <Screen title={t('cuts.title')}>
            <EmptyState
              icon="content-cut"
              title={t('cuts.gone')}
              action={{ label: t('title'), onPress: toReview }}
            />
          </Screen>
        );
      }}
    </WithDraft>
  );
}

function Pages({
  draft,
  file,
  onDone,
}: {
  draft: Draft;
  file: DraftFile;
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation('filing');
  const deciding = useDecide(draft.piece.id);
  const joining = useJoinToPrevious(draft.piece.id);
  const { width, height } = usePagePreview(file.id, 1).data ?? A4;
  const [opened, setOpened] = useState<Entry>();
  const { hasLargeText } = useTheme();
  const [large, setLarge] = useState(hasLargeText);
  // Ticking a page again brings back the roles that a slip of the finger took away.
  const joined = useRef(new Map<number, Decision>());

  const pages = draft.entries
    .filter(entry => entry.file === file)
    .flatMap(entry => {
      const { firstPage, lastPage } = entry.part;
      return Array.from({ length: lastPage - firstPage + 1 }, (_, n) => ({
        entry,
        page: firstPage + n,
      }));
    });

  function toggle({ part }: Entry, page: number): void {
    const address = { fileId: file.id, firstPage: page };
    if (part.firstPage !== page)
      return deciding.mutate({ ...address, decision: joined.current.get(page) ?? UNDECIDED });
    joined.current.set(page, part);
    joining.mutate(address);
  }

  return (
    <Screen
      title={t('cuts.title')}
      subtitle={file.name}
      layout="fill"
      actions={
        <>
          <Button
            iconOnly
            icon="magnify-plus-outline"
            label={t('cuts.large')}
            chosen={large}
            onPress={() => setLarge(!large)}
          />
          <Button filled label={t('cuts.done')} onPress={onDone} />
        </>
      }
    >
      <TileList
        tileWidth={large ? 340 : 170}
        items={pages}
        keyOf={({ page }) => String(page)}
        header={
          <Padded>
            <Body $tone="muted">{t('cuts.help')}</Body>
          </Padded>
        }
        renderItem={({ entry, page }) => (
          <PageTile
            entry={entry}
            page={page}
            shape={Math.max(0.6, width / height)}
            onToggle={() => toggle(entry, page)}
            onEdit={() => setOpened(entry)}
          />
        )}
      />
      {opened && (
        <DecisionDialog draft={draft} entry={opened} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}
