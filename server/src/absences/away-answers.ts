import { recordAnswer, undoAnswer } from '../answers/record-answer.ts';
import type { Sql } from '../platform/database.ts';
import {
  listCoveredAnswers,
  listObsoleteAwayAnswers,
  type AbsenceScope,
} from './absences.queries.ts';

const PENDING_RSVP = { answer: 'pending', note: '', via: null, answeredAt: null } as const;

/**
 * Answers no for each pending event in `scope` that an absence covers. A yes or late is replaced
 * only for `overwriteEventIds`: elsewhere it is an exception that the user made to their absence.
 */
export async function applyAbsences(
  tx: Sql,
  scope: AbsenceScope,
  now: Date,
  overwriteEventIds: string[] = [],
): Promise<void> {
  for (const { eventId, userId, answer, note } of await listCoveredAnswers(tx, scope, now)) {
    if (answer === 'pending' || overwriteEventIds.includes(eventId))
      await recordAnswer(tx, { eventId, userId, answer: 'no', note, via: 'away' }, now);
  }
}

/** Restores the earlier answer for each event in `scope` that no absence covers any longer. */
export async function revertAwayAnswers(tx: Sql, scope: AbsenceScope, now: Date): Promise<void> {
  const obsoleteAnswers = await listObsoleteAwayAnswers(tx, scope, now);
  for (const { ensembleId, replacedRsvp, ...awayRsvp } of obsoleteAnswers) {
    await undoAnswer(tx, ensembleId, awayRsvp, { ...awayRsvp, ...(replacedRsvp ?? PENDING_RSVP) });
  }
}
