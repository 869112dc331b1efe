import type { EventSummary } from '@ripieno/contract/schedule/events';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { Dialog } from '../../../widgets/Dialog.tsx';
import { Shimmer } from '../../../widgets/Shimmer.tsx';

// Forms bring zod along, which Home's first load does without.
const NoteForm = lazy(() => import('./NoteForm.tsx'));

/** A note goes with an answer, so there is no button before one is given. */
export function NoteButton({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation('schedule');
  const [open, setOpen] = useState(false);
  if (event.answer === null || event.answer === 'pending') return null;

  const close = (): void => setOpen(false);
  return (
    <Inline>
      <Button
        bare
        icon="note-edit-outline"
        label={t(event.answerNote ? 'answer.editNote' : 'answer.addNote')}
        onPress={() => setOpen(true)}
      />
      <Dialog open={open} title={t('answer.noteTitle')} onClose={close}>
        <Suspense fallback={<Shimmer />}>
          <NoteForm event={event} answer={event.answer} onSaved={close} />
        </Suspense>
      </Dialog>
    </Inline>
  );
}
