import { useNavigation } from '@react-navigation/native';
import type { Entry } from '@ripieno/contract/filing/review';
import type { DraftFile } from '@ripieno/contract/filing/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useAddToFiling, useDiscardFiling } from '../../model/filing.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Detail } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { DropZone } from '../../widgets/files/DropZone.tsx';
import { useBatchUpload } from '../../widgets/files/use-batch-upload.ts';
import { usePickers } from '../../widgets/files/use-pickers.ts';
import { OfflineBanner } from '../../widgets/OfflineBanner.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { TileList } from '../../widgets/TileList.tsx';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';
import { BatchStatus } from './BatchStatus.tsx';
import { DecisionDialog } from './DecisionDialog.tsx';
import { EntryRow } from './EntryRow.tsx';
import { PublishBar } from './PublishBar.tsx';
import { WithDraft, type Draft } from './WithDraft.tsx';

const GROUPS = ['undecided', 'ready', 'left_out'] as const;

const groupOf = ({ outcome }: Entry): (typeof GROUPS)[number] =>
  outcome === 'clash' ? 'undecided' : outcome;

export default function FilePartsScreen({ route }: ScreenProps<'FileParts'>): ReactNode {
  const { t } = useTranslation('filing');
  return (
    <WithDraft pieceId={route.params.pieceId} title={t('title')}>
      {draft => <Review draft={draft} />}
    </WithDraft>
  );
}

function Review({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation('filing');
  const { piece, files, entries } = draft;
  const navigation = useNavigation();
  const wide = useWide();
  const { watchDrops } = useDevice().files;
  const confirm = useConfirm();
  const discarding = useDiscardFiling(piece.id);
  const addToFiling = useAddToFiling(piece.id);
  const batch = useBatchUpload({ ensembleId: piece.ensembleId, kinds: ['pdf'] }, addToFiling);
  const pickers = usePickers(batch.add);
  const [opened, setOpened] = useState<Entry>();

  const isEmpty = files.length === 0 && batch.uploads.length === 0;
  const inGroup = (group: string): Entry[] => entries.filter(entry => groupOf(entry) === group);
  const headings = new Map(
    GROUPS.map(group => [group, t(`group.${group}`, { count: inGroup(group).length })]),
  );
  const choose = (): void => pickers.documents({ only: 'pdf', multiple: true });

  function showPages(file: DraftFile): void {
    setOpened(undefined);
    navigation.navigate('Cuts', { pieceId: piece.id, fileId: file.id });
  }

  async function discard(): Promise<void> {
    const question = { title: t('discard.question'), text: t('discard.text') };
    if (await confirm({ ...question, confirmLabel: t('discard.button'), danger: true }))
      discarding.mutate();
  }

  return (
    <Screen
      title={t('title')}
      subtitle={piece.title}
      layout={isEmpty ? 'scroll' : 'fill'}
      actions={
        <>
          {!isEmpty && (
            <Button iconOnly={!wide} icon="plus" label={t('addMore')} onPress={choose} />
          )}
          {files.length > 0 && (
            <Button
              iconOnly
              icon="delete-outline"
              tone="danger"
              label={t('discard.button')}
              onPress={() => void discard()}
            />
          )}
        </>
      }
      footer={entries.length > 0 && <PublishBar draft={draft} isUploading={batch.isUnfinished} />}
    >
      <ConfirmBanner />
      <OfflineBanner reason="upload" />
      <DropZone fill onFiles={batch.add}>
        {isEmpty ? (
          <EmptyState
            icon="file-multiple-outline"
            title={t('empty.title')}
            text={t('empty.text')}
            action={{ label: t('empty.choose'), icon: 'tray-arrow-up', onPress: choose }}
          >
            {wide && watchDrops && <Detail $center>{t('empty.drop')}</Detail>}
          </EmptyState>
        ) : (
          <TileList
            tileWidth={500}
            items={GROUPS.flatMap(inGroup)}
            keyOf={({ file, part }) => `${file.id} ${part.firstPage}`}
            groupOf={entry => headings.get(groupOf(entry))}
            renderItem={entry => <EntryRow entry={entry} onPress={() => setOpened(entry)} />}
            header={<BatchStatus draft={draft} batch={batch} onShowPages={showPages} />}
          />
        )}
      </DropZone>
      {opened && (
        <DecisionDialog
          draft={draft}
          entry={opened}
          onClose={() => setOpened(undefined)}
          onShowPages={() => showPages(opened.file)}
        />
      )}
    </Screen>
  );
}
