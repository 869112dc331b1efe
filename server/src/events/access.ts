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

/** The users whom any of `eventIds` involves, grouped by the set of events that involve them. */
export function groupInvolvedUsers(
  sql: Sql,
  eventIds: string[],
): Promise<{ userIds: string[]; eventIds: string[] }[]> {
  return sql.rows(
    `SELECT json_agg(user_id) AS user_ids, to_json(event_ids) AS event_ids
     FROM (SELECT user_id, array_agg(event_id ORDER BY event_id) AS event_ids
           FROM involvements WHERE event_id = ${anyId('$1')} GROUP BY user_id) involved
     GROUP BY involved.event_ids`,
    [eventIds],
  );
}
