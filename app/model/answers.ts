import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { Answer } from '@ripieno/contract/schedule/terms';
import { useCallback, useSyncExternalStore } from 'react';
import { useAnswerQueue } from '../contexts/answer-queue.tsx';
import { isUnsent, type QueuedAnswer } from '../services/answer-queue.ts';

// The query cache holds only what the server has confirmed. Unsent answers are applied on top of
// it, so a refetch cannot undo a tap, and a refusal needs no rollback.

export function takesAnswers(event: EventSummary, now: number): boolean {
  return event.state === 'scheduled' && now < Date.parse(event.startsAt);
}

/** The answer shows immediately and is sent when possible. Omit `note` to leave it unchanged. */
export function useSubmitAnswer(event: EventSummary): (answer: Answer, note?: string) => void {
  const queue = useAnswerQueue();
  const { id, projectId, ensembleId, title, type, startsAt } = event;
  return (answer, note) =>
    queue.addAnswer({ event: { id, projectId, ensembleId, title, type, startsAt }, answer, note });
}

export function useQueuedAnswers(): readonly QueuedAnswer[] {
  const queue = useAnswerQueue();
  return useSyncExternalStore(queue.subscribe, queue.getEntries);
}

export function useIsAnswerWaiting(eventId: string): boolean {
  const queue = useAnswerQueue();
  return useSyncExternalStore(
    queue.subscribe,
    () => queue.findEntry(eventId)?.status === 'waiting',
  );
}

type EventOverlay = <Event extends EventSummary>(event: Event) => Event;

export function useUnsentAnswers(): EventOverlay {
  const entries = useQueuedAnswers();
  return useCallback<EventOverlay>(
    event => {
      const entry = entries.find(queued => queued.event.id === event.id && isUnsent(queued));
      if (!entry) return event;
      return { ...event, answer: entry.answer, answerNote: entry.note ?? event.answerNote };
    },
    [entries],
  );
}

/** A query's `select` for any reply that lists events. */
export function useUnsentAnswersInList<List extends { events: EventSummary[] }>(): (
  list: List,
) => List {
  const overlay = useUnsentAnswers();
  return useCallback(list => ({ ...list, events: list.events.map(overlay) }), [overlay]);
}
