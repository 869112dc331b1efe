import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { EventDetail } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../../formatters/facts.ts';
import { useDates } from '../../../formatters/use-dates.ts';
import { useEventTimeFormatter } from '../../../formatters/use-event-time-formatter.ts';
import { Body, Stack, Strong } from '../../../theme/primitives.ts';
import { Dialog } from '../../../widgets/Dialog.tsx';
import { involvedNames } from '../event-subject.ts';

interface ConflictDialogProps {
  ensemble: Ensemble;
  /** The version that the refused edit was based on. */
  outdatedEvent: EventDetail;
  latestEvent: EventDetail;
  onClose(): void;
}

/** Lists what another organizer changed between two versions of an event. */
export function ConflictDialog({
  ensemble,
  outdatedEvent,
  latestEvent,
  onClose,
}: ConflictDialogProps): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const zone = ensemble.timeZone;
  const formatTime = useEventTimeFormatter(zone);

  function formatFields(event: EventDetail): string[] {
    const timeText = joinFacts(
      formatTime(event),
      event.callAt && t('event.call', { time: dates.time(event.callAt, zone) }),
    );
    const fields: [label: string, value: string][] = [
      [t('event.title'), joinFacts(t(`types.${event.type}`), event.title)],
      [t('event.when'), timeText],
      [t('event.where'), event.venue],
      [t('event.who'), involvedNames({ event, ensemble }, t)],
      [t('event.notes'), event.notes],
      [t('event.isPublic'), t(event.isPublic ? 'answers.yes' : 'answers.no')],
    ];
    return fields.map(([label, value]) =>
      t('eventEditor.conflict.field', { label, value: value || t('eventEditor.conflict.empty') }),
    );
  }

  const outdatedFields = formatFields(outdatedEvent);
  const changedFields = formatFields(latestEvent).filter(field => !outdatedFields.includes(field));
  return (
    <Dialog
      open
      title={t('eventEditor.conflict.title')}
      onClose={onClose}
      actions={[{ filled: true, label: t('eventEditor.conflict.review'), onPress: onClose }]}
    >
      <Stack>
        {changedFields.map(field => (
          <Strong key={field} selectable>
            {field}
          </Strong>
        ))}
      </Stack>
      <Body>{t('eventEditor.conflict.text')}</Body>
    </Dialog>
  );
}
