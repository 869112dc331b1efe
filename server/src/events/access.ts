import type { EventSummary } from '@ripieno/contract/schedule/events';
import { anyId, type Sql } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';

/** An event, and what it is to one user today. */
interface EventStanding extends Pick<
  EventSummary,
  'ensembleId' | 'projectId' | 'state' | 'startsAt'
> {
  involved: boolean;
  organizes: boolean;
}

/** Another section's event is `not_found` to a member, as it is to an outsider. */
export function requireVisibleEvent(
  sql: Sql,
  userId: string,
  eventId: string,
): Promise<EventStanding> {
  return sql.one(
    `SELECT ensemble_id, project_id, state, starts_at, involved, organizes
     FROM visible_events WHERE user_id = $1 AND id = $2`,
    [userId, eventId],
  );
}

export async function requireOrganizedEvent(
  sql: Sql,
  userId: string,
  eventId: string,
): Promise<EventStanding> {
  const event = await requireVisibleEvent(sql, userId, eventId);
  if (!event.organizes) throw new Refusal('organizers_only');
  return event;
}

export function viewersOf(sql: Sql, eventIds: string[]): Promise<string[]> {
  return sql.column(`SELECT DISTINCT user_id FROM visible_events WHERE id = ${anyId('$1')}`, [
    eventIds,
  ]);
}

/** Everyone whom any of these events involves, each with the ones that do. */
export function involvedIn(
  sql: Sql,
  eventIds: string[],
): Promise<{ userId: string; eventIds: string[] }[]> {
  return sql.rows(
    `SELECT user_id, json_agg(event_id) AS event_ids
     FROM involvements WHERE event_id = ${anyId('$1')} GROUP BY user_id`,
    [eventIds],
  );
}
