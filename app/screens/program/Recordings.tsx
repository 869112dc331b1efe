import type { PieceDetail, Recording } from '@ripieno/contract/music/parts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddRecordings, useRemoveRecording } from '../../model/pieces.ts';
import { Grow, Inline, Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { BatchErrorNotice } from '../../widgets/files/BatchErrorNotice.tsx';
import { MediaPlayer } from '../../widgets/files/MediaPlayer.tsx';
import { UploadList } from '../../widgets/files/UploadList.tsx';
import { useBatchUpload } from '../../widgets/files/use-batch-upload.ts';
import { usePickers } from '../../widgets/files/use-pickers.ts';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { OfflineBanner } from '../../widgets/OfflineBanner.tsx';

export function Recordings({
  piece,
  mayChange,
}: {
  piece: PieceDetail;
  mayChange?: boolean;
}): ReactNode {
  const { t } = useTranslation('music');
  const confirm = useConfirm();
  const removal = useRemoveRecording();
  if (piece.recordings.length === 0 && !mayChange) return null;

  async function remove({ id, file }: Recording): Promise<void> {
    const title = t('recordings.removeQuestion', { name: file.name });
    if (await confirm({ title, confirmLabel: t('part.remove'), danger: true })) removal.mutate(id);
  }

  return (
    <>
      <GroupHeading>{t('recordings.title')}</GroupHeading>
      <Padded>
        {piece.recordings.map(recording => (
          <Inline key={recording.id} $top $gap={4}>
            <Grow>
              <MediaPlayer file={recording.file} />
            </Grow>
            {mayChange && (
              <Button
                bare
                iconOnly
                icon="delete-outline"
                label={t('recordings.remove', { name: recording.file.name })}
                onPress={() => void remove(recording)}
              />
            )}
          </Inline>
        ))}
        {mayChange && <RecordingUploads piece={piece} />}
      </Padded>
    </>
  );
}

function RecordingUploads({ piece }: { piece: PieceDetail }): ReactNode {
  const { t } = useTranslation('music');
  const addRecordings = useAddRecordings(piece.id);
  const batch = useBatchUpload(
    { ensembleId: piece.ensembleId, kinds: ['audio', 'video'] },
    addRecordings,
  );
  const pick = usePickers(batch.add);

  return (
    <>
      <OfflineBanner reason="upload" />
      <BatchErrorNotice batch={batch} />
      <UploadList {...batch} />
      <ButtonRow>
        <Button
          icon="music-note-plus"
          label={t('recordings.add')}
          busy={addRecordings.isPending}
          onPress={() => pick.documents({ only: 'recording', multiple: true })}
        />
      </ButtonRow>
    </>
  );
}
