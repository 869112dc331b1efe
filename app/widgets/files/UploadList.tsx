import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable, type Uploads } from '../../model/uploads.ts';
import type { Upload } from '../../services/upload-queue.ts';
import { Detail, Stack } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';
import { ProgressBar } from '../ProgressBar.tsx';
import { FileLine } from './FileLine.tsx';

type Handlers = Pick<Uploads, 'retry' | 'remove'>;

const UploadLine = memo(function UploadLine({
  upload,
  retry,
  remove,
}: Handlers & { upload: Upload }): ReactNode {
  const { t } = useTranslation('files');
  const { id, state, progress, file, error } = upload;
  const { name } = upload.local;
  const percent = Math.floor(progress * 100);
  const removal = file || error ? 'upload.remove' : 'upload.cancel';
  return (
    <FileLine
      file={file}
      name={name}
      trailing={
        <>
          {isRetryable(upload) && (
            <Button
              iconOnly
              icon="refresh"
              label={t('upload.retry', { name })}
              onPress={() => retry(id)}
            />
          )}
          <Button
            bare
            iconOnly
            icon="close"
            label={t(removal, { name })}
            onPress={() => remove(id)}
          />
        </>
      }
    >
      {state === 'waiting' && <Detail>{t('upload.waiting')}</Detail>}
      {state === 'sending' && (
        <>
          <Detail>{t('upload.sending', { percent })}</Detail>
          <ProgressBar label={name} percent={percent} />
        </>
      )}
      {error && (
        <Detail $tone="danger" role="alert">
          {error.message}
        </Detail>
      )}
    </FileLine>
  );
});

/** The progress of `useUploads`, with cancel and retry: `<UploadList {...uploads} />`. */
export function UploadList({
  uploads,
  retry,
  remove,
}: Handlers & Pick<Uploads, 'uploads'>): ReactNode {
  const { t } = useTranslation('files');
  const failed = uploads.filter(isRetryable);
  if (uploads.length === 0) return null;
  return (
    <Stack>
      {failed.length > 1 && (
        <Button
          icon="refresh"
          label={t('upload.retryAll', { count: failed.length })}
          onPress={() => failed.forEach(({ id }) => retry(id))}
        />
      )}
      {uploads.map(upload => (
        <UploadLine key={upload.id} upload={upload} retry={retry} remove={remove} />
      ))}
    </Stack>
  );
}
