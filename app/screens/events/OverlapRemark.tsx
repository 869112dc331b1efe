import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useHome } from '../../model/home.ts';
import { Remark } from '../../widgets/Remark.tsx';
import { useOverlapWarnings } from './use-overlap-warnings.ts';

export function OverlapRemark({ event }: { event: EventSummary }): ReactNode {
  const getOverlapWarning = useOverlapWarnings(useHome().data);
  const warning = getOverlapWarning(event);
  if (!warning) return null;
  return (
    <Remark icon="alert-outline" tone="late">
      {warning}
    </Remark>
  );
}
