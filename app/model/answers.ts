import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { Answer } from '@ripieno/contract/schedule/terms';
import { useCallback, useSyncExternalStore } from 'react';
import { useAnswerQueue } from '../contexts/answer-queue.tsx';
import { isUnsent, type QueuedAnswer } from '../services/answer-queue.ts';
import { isUserExpected } from './overlaps.ts';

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

export function useFirstRejectedAnswer(): QueuedAnswer | undefined {
  const queue = useAnswerQueue();
  return useSyncExternalStore(queue.subscribe, () =>
    queue.getEntries().find(({ status }) => status === 'rejected'),
  );
}

function useQueuedAnswer(eventId: string): QueuedAnswer | undefined {
  const queue = useAnswerQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.findEntry(eventId));
}

export function useIsAnswerWaiting(eventId: string): boolean {
  return useQueuedAnswer(eventId)?.status === 'waiting';
}

function applyUnsentAnswer<Event extends EventSummary>(event: Event, entry?: QueuedAnswer): Event {
  if (!entry || !isUnsent(entry)) return event;
  return { ...event, answer: entry.answer, answerNote: entry.note ?? event.answerNote };
}

type EventOverlay = <Event extends EventSummary>(event: Event) => Event;

/** Subscribes to one event's queue entry, so that an answer renders its own row and not the list. */
export function useUnsentAnswerOverlay(eventId: string): EventOverlay {
  const entry = useQueuedAnswer(eventId);
  return useCallback<EventOverlay>(event => applyUnsentAnswer(event, entry), [entry]);
}

/** Those of `events` that expect the user, with unsent answers taken into account. */
export function useExpectedEvents(events: readonly EventSummary[]): EventSummary[] {
  const queue = useAnswerQueue();
  // A string compares by value, so only an answer that changes the result renders the caller.
  const joinedIds = useSyncExternalStore(queue.subscribe, () =>
    events
      .filter(event => isUserExpected(applyUnsentAnswer(event, queue.findEntry(event.id))))
      .map(({ id }) => id)
      .join(),
  );
  const expectedIds = new Set(joinedIds.split(','));
  return events.filter(({ id }) => expectedIds.has(id));
}
