import type {
  CreateEventsInput,
  EventDetail,
  EventSummary,
  ProjectEvent,
} from '@ripieno/contract/schedule/events';
import { anyId, type Sql } from '../platform/database.ts';
import type { LockedProject } from '../projects/projects.queries.ts';
import type { EventTimes } from './occurrences.ts';

const SUMMARY_COLUMNS = `
  e.id, e.project_id, e.ensemble_id, e.series_id, e.type, e.title, e.starts_at, e.ends_at, e.call_at,
  e.venue, e.state, e.cancel_reason,
  CASE WHEN e.involved THEN coalesce(own.answer, 'pending') END AS answer,
  coalesce(own.note, '') AS answer_note`;

const DETAIL_COLUMNS = `${SUMMARY_COLUMNS}, e.notes, e.is_public, e.reminder_sent_at,
  e.sequence, own.via AS answer_via,
  to_json(ARRAY(SELECT section_id FROM event_sections WHERE event_id = e.id ORDER BY 1)) AS section_ids,
  (SELECT count(*) FROM events later
   WHERE later.series_id = e.series_id AND later.starts_at > e.starts_at AND later.state = 'scheduled'
  ) AS following_count`;

/** Takes the viewer as $1. */
const MY_EVENTS = `
  FROM visible_events e
  LEFT JOIN rsvps own ON own.event_id = e.id AND own.user_id = e.user_id
  WHERE e.user_id = $1`;

const SOONEST_FIRST = 'ORDER BY e.starts_at, e.id';

export function readEvent(sql: Sql, userId: string, eventId: string): Promise<EventDetail> {
  return sql.one(`SELECT ${DETAIL_COLUMNS} ${MY_EVENTS} AND e.id = $2`, [userId, eventId]);
}

export function listEvents(sql: Sql, userId: string, eventIds: string[]): Promise<EventDetail[]> {
  return sql.rows(
    `SELECT ${DETAIL_COLUMNS} ${MY_EVENTS} AND e.id = ${anyId('$2')} ${SOONEST_FIRST}`,
    [userId, eventIds],
  );
}

export function listFollowing(
  sql: Sql,
  userId: string,
  event: EventSummary,
): Promise<EventDetail[]> {
  return sql.rows(
    `SELECT ${DETAIL_COLUMNS} ${MY_EVENTS}
     AND e.series_id = $2 AND e.starts_at > $3 AND e.state = 'scheduled' ${SOONEST_FIRST}`,
    [userId, event.seriesId, event.startsAt],
  );
}

export function listComingEvents(sql: Sql, userId: string, now: Date): Promise<EventSummary[]> {
  return sql.rows(`SELECT ${SUMMARY_COLUMNS} ${MY_EVENTS} AND e.ends_at > $2 ${SOONEST_FIRST}`, [
    userId,
    now,
  ]);
}

/** `OFFSET 0` keeps the `organizes` filter inside the subquery, so no summary is computed for a member. */
export function listProjectEvents(
  sql: Sql,
  userId: string,
  projectId: string,
): Promise<ProjectEvent[]> {
  return sql.rows(
    `SELECT ${SUMMARY_COLUMNS}, summary.counts, summary.missing_role_ids
     FROM visible_events e
     LEFT JOIN rsvps own ON own.event_id = e.id AND own.user_id = e.user_id
     LEFT JOIN LATERAL (SELECT * FROM summarize_answers(e.id) WHERE e.organizes OFFSET 0) summary ON true
     WHERE e.user_id = $1 AND e.project_id = $2 ${SOONEST_FIRST}`,
    [userId, projectId],
  );
}

interface NewEvents extends CreateEventsInput {
  seriesId: string | null;
  occurrences: EventTimes[];
}

export function insertEvents(
  tx: Sql,
  project: LockedProject,
  events: NewEvents,
  now: Date,
): Promise<string[]> {
  const {
    seriesId,
    type,
    title = '',
    venue = '',
    notes = '',
    isPublic = false,
    sectionIds = [],
  } = events;
  return tx.column(
    `WITH event AS (
       INSERT INTO events (ensemble_id, project_id, series_id, type, title, venue, notes, is_public,
                           whole_ensemble, revised_at, starts_at, ends_at, call_at)
       SELECT $1, $2, $3, $4, $5, $6, $7, $8, cardinality($9::uuid[]) = 0, $10, times.*
       FROM json_to_recordset($11) AS times ("startsAt" timestamptz, "endsAt" timestamptz, "callAt" timestamptz)
       RETURNING id),
     section AS (
       INSERT INTO event_sections (ensemble_id, event_id, section_id)
       SELECT DISTINCT $1::uuid, event.id, section_id FROM event, unnest($9::uuid[]) section_id)
     SELECT id FROM event`,
    [
      project.ensembleId,
      project.id,
      seriesId,
      type,
      title,
      venue,
      notes,
      isPublic,
      sectionIds,
      now,
      JSON.stringify(events.occurrences),
    ],
  );
}

export async function updateEvents(tx: Sql, events: EventDetail[], now: Date): Promise<void> {
  await tx.run(
    `WITH revised AS (
       UPDATE events e SET
         type = n.type, title = n.title, venue = n.venue, notes = n.notes, is_public = n."isPublic",
         starts_at = n."startsAt", ends_at = n."endsAt", call_at = n."callAt",
         whole_ensemble = cardinality(n."sectionIds") = 0,
         reminder_sent_at = CASE WHEN e.starts_at = n."startsAt" THEN e.reminder_sent_at END,
         sequence = e.sequence + 1, revised_at = $3
       FROM json_to_recordset($2) AS n (
         id uuid, type text, title text, venue text, notes text, "isPublic" boolean,
         "startsAt" timestamptz, "endsAt" timestamptz, "callAt" timestamptz, "sectionIds" uuid[])
       WHERE e.id = ${anyId('$1')} AND e.id = n.id
       RETURNING e.ensemble_id, e.id, n."sectionIds" AS section_ids),
     dropped AS (
       DELETE FROM event_sections s USING revised
       WHERE s.event_id = revised.id AND s.section_id <> ALL (revised.section_ids))
     INSERT INTO event_sections (ensemble_id, event_id, section_id)
     SELECT ensemble_id, id, unnest(section_ids) FROM revised
     ON CONFLICT DO NOTHING`,
    [events.map(({ id }) => id), JSON.stringify(events), now],
  );
}

export async function cancelEvents(
  tx: Sql,
  eventIds: string[],
  reason: string,
  now: Date,
): Promise<void> {
  await tx.run(
    `UPDATE events SET state = 'cancelled', cancel_reason = $2, sequence = sequence + 1, revised_at = $3
     WHERE id = ${anyId('$1')}`,
    [eventIds, reason, now],
  );
}
