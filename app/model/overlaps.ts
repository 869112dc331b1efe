import type { EventSummary } from '@ripieno/contract/schedule/events';

type EventTimes = Pick<EventSummary, 'id' | 'callAt' | 'startsAt' | 'endsAt'>;

/** From the call time, or else the start, to the end, in epoch milliseconds. */
const getInterval = (event: EventTimes): { from: number; to: number } => ({
  from: Date.parse(event.callAt ?? event.startsAt),
  to: Date.parse(event.endsAt),
});

/** False if `event` is cancelled, does not involve the user, or was answered with no. */
export const isUserExpected = (event: EventSummary): boolean =>
  event.state === 'scheduled' && event.answer !== null && event.answer !== 'no';

/** The first of `events`, other than `candidate` itself, that shares time with `candidate`. */
export function findOverlappingEvent(
  candidate: EventTimes,
  events: readonly EventSummary[],
): EventSummary | undefined {
  const candidateInterval = getInterval(candidate);
  return events.find(event => {
    const { from, to } = getInterval(event);
    return event.id !== candidate.id && from < candidateInterval.to && candidateInterval.from < to;
  });
}

/** Maps the id of each overlapping event to one that it overlaps. */
export function findOverlaps(events: readonly EventSummary[]): Map<string, EventSummary> {
  const spans = events
    .map(event => ({ event, ...getInterval(event) }))
    .sort((a, b) => a.from - b.from);

  const overlaps = new Map<string, EventSummary>();
  let lastToEnd: (typeof spans)[number] | undefined;
  for (const span of spans) {
    if (lastToEnd && span.from < lastToEnd.to) {
      overlaps.set(span.event.id, lastToEnd.event);
      if (!overlaps.has(lastToEnd.event.id)) overlaps.set(lastToEnd.event.id, span.event);
    }
    if (!lastToEnd || span.to > lastToEnd.to) lastToEnd = span;
  }
  return overlaps;
}
