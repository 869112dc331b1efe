import type { AnswerChange } from '@ripieno/contract/realtime';
import type { Attendance, Rsvp } from '@ripieno/contract/schedule/answers';
import type { EventDetail, EventSummary } from '@ripieno/contract/schedule/events';
import { notifyManager, type QueryClient } from '@tanstack/react-query';
import { scheduleKeys } from './query-keys.ts';

/**
 * Writes the server's record of an answer into every cached copy of its event. Resolves once the
 * queries' observers have been notified: until then, a row still renders the previous answer.
 */
export function storeAnswer(client: QueryClient, projectId: string, rsvp: Rsvp): Promise<void> {
  const answered = <Event extends EventSummary>(event: Event): Event =>
    event.id === rsvp.eventId ? { ...event, answer: rsvp.answer, answerNote: rsvp.note } : event;

  const lists = [scheduleKeys.home, scheduleKeys.events(projectId)];
  const detail = scheduleKeys.event(rsvp.eventId);
  const all = [...lists, detail];
  const outdated = all.filter(key => {
    const state = client.getQueryState(key);
    return state?.isInvalidated || state?.fetchStatus === 'fetching';
  });

  for (const key of lists) {
    client.setQueryData<{ events: EventSummary[] }>(
      key,
      list => list && { ...list, events: list.events.map(answered) },
    );
  }
  client.setQueryData<EventDetail>(detail, event => event && answered(event));

  // A read that began before the answer was saved would bring the old one back.
  for (const queryKey of [...outdated, scheduleKeys.attendance(rsvp.eventId)]) {
    void client.invalidateQueries({ queryKey });
  }
  return new Promise(resolve => notifyManager.schedule(resolve));
}

/** Writes an answer from the socket into the cached attendance, so it shows before the refetch. */
export function storeAttendeeAnswer(
  client: QueryClient,
  { eventId, userId, answer }: AnswerChange,
): void {
  const queryKey = scheduleKeys.attendance(eventId);
  const attendance = client.getQueryData<Attendance>(queryKey);
  const previous = attendance?.attendees.find(attendee => attendee.userId === userId);
  if (!attendance || !previous) return;

  const counts = { ...attendance.counts };
  counts[previous.answer] -= 1;
  counts[answer] += 1;
  const attendees = attendance.attendees.map(attendee =>
    attendee === previous ? { ...attendee, answer } : attendee,
  );

  // A request that started before the change would restore the previous answer.
  void client.cancelQueries({ queryKey, exact: true });
  client.setQueryData<Attendance>(queryKey, { ...attendance, counts, attendees });
}
