import type { EventSummary } from '@ripieno/contract/schedule/events';

/**
 * For each event that clashes with another, one event that it clashes with. An event takes a
 * player's time from its call on, unless it is cancelled or they said no.
 */
export function findOverlaps(events: readonly EventSummary[]): Map<string, EventSummary> {
  const spans = events
    .filter(event => event.state === 'scheduled' && event.answer !== null && event.answer !== 'no')
    .map(event => ({
      event,
      from: Date.parse(event.callAt ?? event.startsAt),
      to: Date.parse(event.endsAt),
    }))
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
