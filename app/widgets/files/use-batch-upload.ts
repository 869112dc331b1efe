import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { isRetryable, useUploads, type UploadOptions, type Uploads } from '../../model/uploads.ts';
import { useUnsavedGuard } from '../fields/use-unsaved-guard.ts';

export interface BatchUpload extends Uploads {
  /** Some files are still uploading, or are uploaded but not yet submitted. */
  isUnfinished: boolean;
  submitError: Error | null;
  retrySubmit(): void;
}

/** Uploads outside a form. Once none is in progress, their file keys go to `submission` together. */
export function useBatchUpload<Reply>(
  options: UploadOptions,
  submission: UseMutationResult<Reply, Error, string[]>,
): BatchUpload {
  const uploads = useUploads(options);
  const completed = uploads.uploads.filter(upload => upload.file);
  const isUnfinished = uploads.busy || completed.length > 0;
  useUnsavedGuard(isUnfinished || uploads.uploads.some(isRetryable));

  const submitUploadedFiles = useLatestCallback(() =>
    submission.mutate(
      completed.flatMap(({ file }) => file?.fileKey ?? []),
      {
        onSuccess() {
          uploads.handOver(completed.map(upload => upload.id));
          submission.reset();
        },
      },
    ),
  );
  const unsubmittedCount = !uploads.busy && submission.isIdle ? completed.length : 0;
  useEffect(() => {
    if (unsubmittedCount > 0) submitUploadedFiles();
  }, [unsubmittedCount, submitUploadedFiles]);

  const add: Uploads['add'] = files => {
    if (submission.isError) submission.reset();
    uploads.add(files);
  };
  return {
    ...uploads,
    add,
    isUnfinished,
    submitError: submission.error,
    retrySubmit: submission.reset,
  };
}
