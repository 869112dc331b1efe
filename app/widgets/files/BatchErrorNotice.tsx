import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice.tsx';
import type { BatchUpload } from './use-batch-upload.ts';

/** Offers to submit a batch's uploaded files again, after that has failed. */
export function BatchErrorNotice({ batch }: { batch: BatchUpload }): ReactNode {
  const { t } = useTranslation();
  if (!batch.submitError || !batch.isUnfinished) return null;
  return (
    <Notice tone="danger" action={{ label: t('retry'), onPress: batch.retrySubmit }}>
      {batch.submitError.message}
    </Notice>
  );
}
