import type { PieceDetail } from '@ripieno/contract/music/parts';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAddToFiling } from '../../model/filing.ts';
import { useUploads, type Uploads } from '../../model/uploads.ts';
import { useUnsavedGuard } from '../../widgets/fields/use-unsaved-guard.ts';

export interface BatchUpload extends Uploads {
  /** Some files are on their way to the review. */
  isUnfinished: boolean;
  /** Why those that arrived did not get into it. */
  failure: Error | null;
  retryHandIn(): void;
}

/** Hands files in together once all have arrived, since their names are read as a batch. */
export function useBatchUpload({ id, ensembleId }: PieceDetail): BatchUpload {
  const uploads = useUploads({ ensembleId, kinds: ['pdf'] });
  const adding = useAddToFiling(id);
  const arrived = uploads.uploads.filter(upload => upload.file);
  const isUnfinished = uploads.busy || arrived.length > 0;
  useUnsavedGuard(isUnfinished);

  const submitUploadedFiles = useLatestCallback(() =>
    adding.mutate(
      arrived.flatMap(({ file }) => file?.fileKey ?? []),
      {
        onSuccess() {
          uploads.handOver(arrived.map(upload => upload.id));
          adding.reset();
        },
      },
    ),
  );
  const unsubmittedCount = !uploads.busy && adding.isIdle ? arrived.length : 0;
  useEffect(() => {
    if (unsubmittedCount > 0) submitUploadedFiles();
  }, [unsubmittedCount, submitUploadedFiles]);

  const add: Uploads['add'] = files => {
    if (adding.isError) adding.reset();
    uploads.add(files);
  };
  return { ...uploads, add, isUnfinished, failure: adding.error, retryHandIn: adding.reset };
}
