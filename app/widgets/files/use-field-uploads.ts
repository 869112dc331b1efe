import { useContext, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useUploads, type UploadOptions, type Uploads } from '../../model/uploads.ts';
import { FormScopeContext } from '../fields/Form.tsx';

/**
 * Uploads for a form's field. They reach `onArrive` in the order chosen, and until all have, the
 * form cannot be sent without them.
 */
export function useFieldUploads(
  name: string,
  options: UploadOptions,
  onArrive: (fileKeys: string[]) => void,
): Uploads {
  const { t } = useTranslation('files');
  const { clearErrors } = useFormContext();
  const hold = useContext(FormScopeContext)?.hold;
  const batch = useUploads(options);
  const { uploads, busy, handOver } = batch;
  const arrive = useLatestCallback(onArrive);

  useEffect(() => {
    const pending = uploads.findIndex(({ file }) => !file);
    const ready = pending < 0 ? uploads : uploads.slice(0, pending);
    if (ready.length === 0) return;
    arrive(ready.flatMap(({ file }) => file?.fileKey ?? []));
    handOver(ready.map(({ id }) => id));
  }, [arrive, handOver, uploads]);

  const reason = uploads.length > 0 && t(busy ? 'field.stillSending' : 'field.someFailed');
  useEffect(() => {
    if (!reason) return;
    const release = hold?.(name, reason);
    return () => {
      release?.();
      clearErrors(name);
    };
  }, [clearErrors, hold, name, reason]);

  return batch;
}
