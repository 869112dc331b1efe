import type { EventDetail } from '@ripieno/contract/schedule/events';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../widgets/Button.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { Shimmer } from '../../widgets/Shimmer.tsx';

const CancelEventForm = lazy(() => import('./CancelEventForm.tsx'));

interface CancelEventButtonProps {
  event: EventDetail;
  onCancelled?(): void;
}

export function CancelEventButton({ event, onCancelled }: CancelEventButtonProps): ReactNode {
  const { t } = useTranslation('schedule');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button tone="danger" label={t('cancel.action')} onPress={() => setOpen(true)} />
      <Dialog open={open} title={t('cancel.action')} onClose={() => setOpen(false)}>
        <Suspense fallback={<Shimmer />}>
          <CancelEventForm
            event={event}
            onCancelled={() => {
              setOpen(false);
              onCancelled?.();
            }}
          />
        </Suspense>
      </Dialog>
    </>
  );
}
