import type { EventSummary } from '@ripieno/contract/schedule/events';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../formatters/use-dates.ts';
import { useUnsentAnswerOverlay } from '../../model/answers.ts';
import { Body } from '../../theme/primitives.ts';
import { Remark } from '../../widgets/Remark.tsx';
import { AnswerButtons } from '../events/answer/AnswerButtons.tsx';
import { GivenAnswer } from '../events/answer/GivenAnswer.tsx';
import { NoteButton } from '../events/answer/NoteButton.tsx';
import { EventRow } from '../events/EventRow.tsx';

interface EventCardProps {
  event: EventSummary;
  zone: string;
  /** Left out when all cards are of one ensemble. */
  ensembleName?: string;
  overlapWarning?: string;
  takesAnswers: boolean;
  selected: boolean;
  onOpen(eventId: string): void;
}

function AnswerControls({
  event: savedEvent,
  zone,
}: Pick<EventCardProps, 'event' | 'zone'>): ReactNode {
  const applyUnsentAnswer = useUnsentAnswerOverlay(savedEvent.id);
  const event = applyUnsentAnswer(savedEvent);
  // The list reuses one card for many events, so the state says which one was just answered.
  const [answeredId, setAnsweredId] = useState<string>();
  // Deferred, because making room for the note's button should not delay the answer.
  const offersNoteFor = useDeferredValue(
    event.answer === 'late' || event.answer === 'no' || event.answerNote ? answeredId : undefined,
  );
  return (
    <>
      <AnswerButtons event={event} zone={zone} onAnswer={() => setAnsweredId(event.id)} />
      {offersNoteFor === event.id && <NoteButton event={event} />}
    </>
  );
}

function AnswerRemarks({
  event,
  takesAnswers,
}: Pick<EventCardProps, 'event' | 'takesAnswers'>): ReactNode {
  const applyUnsentAnswer = useUnsentAnswerOverlay(event.id);
  const { answer, answerNote } = applyUnsentAnswer(event);
  return (
    <>
      {!takesAnswers && answer && <GivenAnswer answer={answer} />}
      {!!answerNote && (
        <Remark icon="note-text-outline" lines={2}>
          {answerNote}
        </Remark>
      )}
    </>
  );
}

/** Only its two answer components subscribe to the queue, so a tap does not render the whole row. */
export const EventCard = memo(function EventCard(props: EventCardProps): ReactNode {
  const { event, zone, ensembleName, overlapWarning, takesAnswers, selected, onOpen } = props;
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const scheduled = event.state === 'scheduled';

  return (
    <EventRow
      event={event}
      zone={zone}
      selected={selected}
      onPress={() => onOpen(event.id)}
      footer={takesAnswers && event.answer !== null && <AnswerControls event={event} zone={zone} />}
    >
      {!!ensembleName && (
        <Body $tone="muted" numberOfLines={1}>
          {ensembleName}
        </Body>
      )}
      {scheduled && !!event.callAt && (
        <Remark icon="alarm">{t('event.call', { time: dates.time(event.callAt, zone) })}</Remark>
      )}
      {!!overlapWarning && (
        <Remark icon="alert-outline" tone="late">
          {overlapWarning}
        </Remark>
      )}
      {scheduled && event.answer === null && (
        <Remark icon="account-group-outline">{t('home.otherSections')}</Remark>
      )}
      {scheduled && <AnswerRemarks event={event} takesAnswers={takesAnswers} />}
    </EventRow>
  );
});
