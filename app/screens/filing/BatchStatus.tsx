import type { DraftFile } from '@ripieno/contract/filing/schemas';
import { FILING_LIMITS } from '@ripieno/contract/filing/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isBeingRead, useRemoveDraftFile } from '../../model/filing.ts';
import { useIsOnline } from '../../model/use-is-online.ts';
import { Detail, Grow, Inline, Padded, Stack, Strong } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { BatchErrorNotice } from '../../widgets/files/BatchErrorNotice.tsx';
import { UploadList } from '../../widgets/files/UploadList.tsx';
import type { BatchUpload } from '../../widgets/files/use-batch-upload.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { ProgressBar } from '../../widgets/ProgressBar.tsx';
import type { Draft } from './WithDraft.tsx';

interface BatchStatusProps {
  draft: Draft;
  batch: BatchUpload;
  onShowPages(file: DraftFile): void;
}

function Uploading({ batch }: { batch: BatchUpload }): ReactNode {
  const { t } = useTranslation('filing');
  const { uploads, submitError } = batch;
  const isOnline = useIsOnline();
  if (uploads.length === 0) return null;
  const done = uploads.filter(({ file, error }) => file || error).length;
  const progress = t('status.uploading', { done, count: uploads.length });
  const listed =
    submitError || !isOnline
      ? uploads
      : uploads.filter(({ state, error }) => error || state === 'sending');
  return (
    <Padded>
      {batch.busy && isOnline && (
        <>
          <Strong>{progress}</Strong>
          <ProgressBar label={progress} percent={(100 * done) / uploads.length} />
        </>
      )}
      <BatchErrorNotice batch={batch} />
      <UploadList {...batch} uploads={listed} />
    </Padded>
  );
}

function Reading({
  files,
  onRemove,
}: {
  files: DraftFile[];
  onRemove(fileId: string): void;
}): ReactNode {
  const { t } = useTranslation('filing');
  const unread = files.filter(isBeingRead);
  const [current] = unread;
  if (!current) return null;
  const { id, name, pages, pagesRead } = current;
  const done = files.length - unread.length;
  const progress = t('status.reading', { number: done + 1, count: files.length });
  const page = Math.min(pagesRead + 1, pages);
  return (
    <Padded>
      <Inline>
        <Grow>
          <Strong>{progress}</Strong>
          <Detail>{pages > 0 ? t('status.page', { name, page, pages }) : name}</Detail>
        </Grow>
        <Button
          bare
          iconOnly
          icon="close"
          label={t('status.stop', { name })}
          onPress={() => onRemove(id)}
        />
      </Inline>
      <ProgressBar
        label={progress}
        percent={(100 * (done + pagesRead / (pages || 1))) / files.length}
      />
      <Detail>{t('status.mayLeave')}</Detail>
    </Padded>
  );
}

/** What there is to know about the files, above the parts found in them. */
export function BatchStatus({ draft, batch, onShowPages }: BatchStatusProps): ReactNode {
  const { t } = useTranslation('filing');
  const { files, entries, rolesWithoutMusic } = draft;
  const { mutate: remove } = useRemoveDraftFile(draft.piece.id);
  const isSettled = entries.length > 0 && !batch.isUnfinished && !files.some(isBeingRead);
  return (
    <Stack $gap={4}>
      <Uploading batch={batch} />
      <Reading files={files} onRemove={remove} />
      {files.map(
        ({ id, name, failure }) =>
          failure && (
            <Notice
              key={id}
              tone="danger"
              action={{ label: t('status.remove'), onPress: () => remove(id) }}
            >
              {t(`failure.${failure}`, { name, limit: FILING_LIMITS.pages })}
            </Notice>
          ),
      )}
      {files
        .filter(file => file.parts.length > 1)
        .map(file => (
          <Notice
            key={file.id}
            icon="content-cut"
            action={{ label: t('status.checkCuts'), onPress: () => onShowPages(file) }}
          >
            {t('status.split', { name: file.name, count: file.parts.length })}
          </Notice>
        ))}
      {isSettled && rolesWithoutMusic.length > 0 && (
        <Notice tone="late" icon="music-note-off-outline">
          <Strong>{t('status.withoutMusic', { count: rolesWithoutMusic.length })}</Strong>
          <Detail>{rolesWithoutMusic.map(role => role.name).join(', ')}</Detail>
        </Notice>
      )}
    </Stack>
  );
}
