import { recordAnswer } from '../answers/record-answer.ts';
import { announceMembers } from '../ensembles/stewardship.ts';
import type { Sql } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';
import * as queries from './assignments.queries.ts';

export type AnswerChannel = 'app' | 'email';

/** Gives the user the substitution's role at `eventIds`, and answers yes to each event. */
export async function assignSubstitute(
  tx: Sql,
  assignment: queries.Assignment,
  { eventIds, via }: { eventIds: string[]; via: AnswerChannel },
  now: Date,
): Promise<void> {
  const { ensembleId, userId } = assignment;
  await queries.addTemporaryMember(tx, assignment, now);
  const rowCount = await queries.insertEventSubstitutes(tx, assignment, eventIds);
  if (rowCount < eventIds.length) throw new Refusal('already_substituting');
  await queries.updateSubstituteRole(tx, assignment);
  for (const eventId of eventIds)
    await recordAnswer(tx, { eventId, userId, answer: 'yes', note: '', via }, now);
  await announceMembers(tx, ensembleId, [userId]);
}

/** Restores a regular member's own role, or ends a temporary membership. */
export async function unassignSubstitute(
  tx: Sql,
  assignment: queries.Assignment,
  now: Date,
): Promise<void> {
  await queries.deleteEventSubstitutes(tx, assignment, now);
  await queries.updateSubstituteRole(tx, assignment);
  await queries.endTemporaryMembership(tx, assignment, now);
  await announceMembers(tx, assignment.ensembleId, [assignment.userId]);
}
