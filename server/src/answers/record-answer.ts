import type { Rsvp } from '@ripieno/contract/schedule/answers';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import { requireVisibleEvent } from '../events/access.ts';
import type { Sql } from '../platform/database.ts';
import { publish } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { deleteIfUnchanged, readRsvp, saveRsvp, type GivenAnswer } from './answers.queries.ts';

/** Why an event takes no more answers, if it does not. */
export function whyClosed(
  { state, startsAt }: Pick<EventSummary, 'state' | 'startsAt'>,
  now: Date,
): 'event_cancelled' | 'event_started' | undefined {
  if (state === 'cancelled') return 'event_cancelled';
  return new Date(startsAt) <= now ? 'event_started' : undefined;
}

/** The stored answer that a queued request repeats, as it does when its first response was lost. */
async function findIdenticalRsvp(tx: Sql, given: GivenAnswer): Promise<Rsvp | undefined> {
  if (!given.answeredAt) return undefined;
  const stored = await readRsvp(tx, given.eventId, given.userId);
  const { answer, note = stored.note } = given;
  return stored.answer === answer && stored.note === note ? stored : undefined;
}

/** Every channel records its answers here. Gives the answer that stands, which may be a newer one. */
export async function recordAnswer(tx: Sql, given: GivenAnswer, now: Date): Promise<Rsvp> {
  const { eventId, userId } = given;
  const event = await requireVisibleEvent(tx, userId, eventId);
  const closed = whyClosed(event, now);
  if (closed) {
    const alreadySaved = event.involved && (await findIdenticalRsvp(tx, given));
    if (alreadySaved) return alreadySaved;
    throw new Refusal(closed);
  }
  if (!event.involved) throw new Refusal('not_involved');

  const saved = await saveRsvp(tx, given, now);
  if (!saved) return readRsvp(tx, eventId, userId);
  await publish(tx, {
    type: 'rsvp.changed',
    ensembleId: event.ensembleId,
    eventId,
    userId,
    answer: saved.answer,
  });
  return saved;
}

/** Puts back what `saved` replaced, unless the answer has changed since. */
export async function undoAnswer(
  tx: Sql,
  ensembleId: string,
  saved: Rsvp,
  replaced: Rsvp,
): Promise<void> {
  if (!(await deleteIfUnchanged(tx, saved))) return;
  const { eventId, userId, answer, note, via, answeredAt } = replaced;
  if (answer !== 'pending' && via && answeredAt)
    await saveRsvp(tx, { eventId, userId, answer, note, via }, new Date(answeredAt));
  await publish(tx, { type: 'rsvp.changed', ensembleId, eventId, userId, answer });
}
