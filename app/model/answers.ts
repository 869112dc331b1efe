import type { Rsvp } from '@ripieno/contract/schedule/answers';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { Answer } from '@ripieno/contract/schedule/terms';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDevice } from '../contexts/device.tsx';
import { useApi } from '../contexts/session.tsx';
import { storeAnswer } from './schedule-cache.ts';

// The cache holds only what the server has confirmed. Answers on their way are laid over it, so a
// refetch cannot undo a tap, and a refusal has nothing to roll back.

const ANSWERING = 'answering';

interface UnsentAnswer {
  eventId: string;
  projectId: string;
  answer: Answer;
  note?: string;
}

export function takesAnswers(event: EventSummary, now: number): boolean {
  return event.state === 'scheduled' && now < Date.parse(event.startsAt);
}

interface Answering {
  /** Shows at once. The earlier note stays. */
  tap(answer: Answer): void;
  /** Settles once the server has the note, so that a form can keep the text until then. */
  sendWithNote(answer: Answer, note: string): Promise<Rsvp>;
}

export function useAnswering({ id: eventId, projectId }: EventSummary): Answering {
  const api = useApi();
  const device = useDevice();
  const client = useQueryClient();
  const { mutate, mutateAsync } = useMutation({
    mutationKey: [ANSWERING, eventId],
    // One at a time for each event, so that the last tap is the last to arrive.
    scope: { id: `${ANSWERING} ${eventId}` },
    mutationFn: (unsent: UnsentAnswer) =>
      api.post<Rsvp>(`/events/${unsent.eventId}/rsvp`, {
        answer: unsent.answer,
        note: unsent.note,
      }),
    onSuccess: (rsvp, unsent) => storeAnswer(client, unsent.projectId, rsvp),
  });
  return {
    tap(answer) {
      device.haptic('selection');
      mutate({ eventId, projectId, answer });
    },
    sendWithNote: (answer, note) => mutateAsync({ eventId, projectId, answer, note }),
  };
}

type EventOverlay = <Event extends EventSummary>(event: Event) => Event;

export function useUnsentAnswers(): EventOverlay {
  const waiting = useMutationState({
    filters: { mutationKey: [ANSWERING], status: 'pending' },
    select: mutation => mutation.state.variables as UnsentAnswer,
  });
  return useCallback<EventOverlay>(
    event =>
      waiting
        .filter(unsent => unsent.eventId === event.id)
        .reduce(
          (shown, { answer, note }) => ({ ...shown, answer, answerNote: note ?? shown.answerNote }),
          event,
        ),
    [waiting],
  );
}

/** A query's `select` for any reply that lists events. */
export function useUnsentAnswersInList<List extends { events: EventSummary[] }>(): (
  list: List,
) => List {
  const overlay = useUnsentAnswers();
  return useCallback(list => ({ ...list, events: list.events.map(overlay) }), [overlay]);
}
