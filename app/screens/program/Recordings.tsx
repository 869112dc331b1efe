import type { PieceDetail, Recording } from '@ripieno/contract/music/parts';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddRecordings, useRemoveRecording } from '../../model/pieces.ts';
import { useUploads } from '../../model/uploads.ts';
import { Grow, Inline, Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { MediaPlayer } from '../../widgets/files/MediaPlayer.tsx';
import { UploadList } from '../../widgets/files/UploadList.tsx';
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

/** Each recording joins the piece as soon as it has arrived. */
function RecordingUploads({ piece }: { piece: PieceDetail }): ReactNode {
  const { t } = useTranslation('music');
  const batch = useUploads({ ensembleId: piece.ensembleId, kinds: ['audio', 'video'] });
  const pick = usePickers(batch.add);
  const { mutate: attach, isPending } = useAddRecordings(piece.id);
  const { uploads, handOver } = batch;

  useEffect(() => {
    const arrived = uploads.filter(({ file }) => file);
    if (arrived.length === 0) return;
    attach(arrived.flatMap(({ file }) => file?.fileKey ?? []));
    handOver(arrived.map(({ id }) => id));
  }, [uploads, attach, handOver]);

  return (
    <>
      <OfflineBanner reason="upload" />
      <UploadList {...batch} />
      <Inline>
        <Button
          icon="music-note-plus"
          label={t('recordings.add')}
          busy={isPending}
          onPress={() => pick.documents({ only: 'audio', multiple: true })}
        />
      </Inline>
    </>
  );
}
