import type { Absence, AbsenceInput, AffectedEvent } from '@ripieno/contract/attendance/absences';
import type { Rsvp } from '@ripieno/contract/schedule/answers';
import { anyId, type Sql } from '../platform/database.ts';

const ABSENCE_COLUMNS = 'id, start_date, end_date, note';

/** One row for each involved user of each event that takes answers at the instant $1. */
const OPEN_ANSWERS = `(
  SELECT e.id AS event_id, e.user_id, e.ensemble_id, e.type, e.title, e.starts_at,
         ensembles.name AS ensemble_name, (e.starts_at AT TIME ZONE ensembles.time_zone)::date AS date,
         coalesce(r.answer, 'pending') AS answer, r.note, r.via, r.answered_at, r.replaced_rsvp
  FROM visible_events e
  JOIN ensembles ON ensembles.id = e.ensemble_id
  LEFT JOIN rsvps r ON r.event_id = e.id AND r.user_id = e.user_id
  WHERE e.involved AND e.state = 'scheduled' AND e.starts_at > $1 AND e.ends_at > $1)`;

const ABSENCE_COVERS_EVENT = 'a.user_id = o.user_id AND o.date BETWEEN a.start_date AND a.end_date';

export type AbsenceScope = { userId: string } | { ensembleId: string } | { eventIds: string[] };

interface ScopeFilter {
  /** On `OPEN_ANSWERS o`. */
  condition: string;
  /** A query for a superset of the users that `condition` matches. */
  userIds: string;
  /** For $2. */
  value: string | string[];
}

const selectMemberIds = (ensembleIds: string): string =>
  `SELECT user_id FROM active_members WHERE ensemble_id = ${ensembleIds}`;

function buildScopeFilter(scope: AbsenceScope): ScopeFilter {
  if ('userId' in scope)
    return { condition: 'o.user_id = $2', userIds: 'SELECT $2', value: scope.userId };
  if ('ensembleId' in scope)
    return {
      condition: 'o.ensemble_id = $2',
      userIds: selectMemberIds('$2'),
      value: scope.ensembleId,
    };
  return {
    condition: `o.event_id = ${anyId('$2')}`,
    userIds: selectMemberIds(
      `ANY (ARRAY(SELECT ensemble_id FROM events WHERE id = ${anyId('$2')}))`,
    ),
    value: scope.eventIds,
  };
}

export function listAbsences(sql: Sql, userId: string, minEndDate: string): Promise<Absence[]> {
  return sql.rows(
    `SELECT ${ABSENCE_COLUMNS} FROM absences WHERE user_id = $1 AND end_date >= $2
     ORDER BY start_date, end_date`,
    [userId, minEndDate],
  );
}

/** A repeated range updates the note, so that a retried request adds no second row. */
export function upsertAbsence(tx: Sql, userId: string, input: AbsenceInput): Promise<Absence> {
  return tx.one(
    `INSERT INTO absences (user_id, start_date, end_date, note) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, end_date, start_date) DO UPDATE SET note = excluded.note
     RETURNING ${ABSENCE_COLUMNS}`,
    [userId, input.startDate, input.endDate, input.note ?? ''],
  );
}

export async function deleteAbsence(tx: Sql, userId: string, absenceId: string): Promise<void> {
  await tx.one('DELETE FROM absences WHERE user_id = $1 AND id = $2 RETURNING id', [
    userId,
    absenceId,
  ]);
}

/** Conflicts with `lockProject`, so a concurrent event write and absence write see each other. */
export async function lockUserProjects(tx: Sql, userId: string): Promise<void> {
  await tx.run(
    `SELECT FROM projects
     WHERE ensemble_id IN (SELECT ensemble_id FROM active_members WHERE user_id = $1) FOR SHARE`,
    [userId],
  );
}

/** The user's coming events in the range that they have not declined yet. */
export function listAffectedEvents(
  sql: Sql,
  userId: string,
  { startDate, endDate }: AbsenceInput,
  now: Date,
): Promise<AffectedEvent[]> {
  return sql.rows(
    `SELECT event_id AS id, type, title, date, ensemble_name, answer FROM ${OPEN_ANSWERS} o
     WHERE user_id = $2 AND date BETWEEN $3 AND $4 AND answer <> 'no' ORDER BY starts_at, event_id`,
    [now, userId, startDate, endDate],
  );
}

/**
 * Answers other than no, for events that an absence covers. `note` is the absence's.
 * `OFFSET 0` makes the plan start from the few current absences, not from each member at each event.
 */
export function listCoveredAnswers(
  sql: Sql,
  scope: AbsenceScope,
  now: Date,
): Promise<Pick<Rsvp, 'eventId' | 'userId' | 'answer' | 'note'>[]> {
  const { condition, userIds, value } = buildScopeFilter(scope);
  return sql.rows(
    `SELECT DISTINCT ON (o.event_id, o.user_id) o.event_id, o.user_id, o.answer, a.note
     FROM absences a, LATERAL (
       SELECT * FROM ${OPEN_ANSWERS} o
       WHERE ${condition} AND ${ABSENCE_COVERS_EVENT} AND o.answer <> 'no' OFFSET 0) o
     WHERE a.user_id IN (${userIds}) AND a.end_date >= ($1 AT TIME ZONE 'UTC')::date - 1
     ORDER BY o.event_id, o.user_id, a.start_date`,
    [now, value],
  );
}

interface ObsoleteAwayAnswer extends Rsvp {
  ensembleId: string;
  replacedRsvp: Omit<Rsvp, 'eventId' | 'userId'> | null;
}

/** Answers given by an absence, for events that no absence covers any longer. */
export function listObsoleteAwayAnswers(
  sql: Sql,
  scope: AbsenceScope,
  now: Date,
): Promise<ObsoleteAwayAnswer[]> {
  const { condition, value } = buildScopeFilter(scope);
  return sql.rows(
    `SELECT event_id, user_id, ensemble_id, answer, note, via, answered_at, replaced_rsvp
     FROM ${OPEN_ANSWERS} o
     WHERE ${condition} AND via = 'away' AND NOT EXISTS (SELECT FROM absences a WHERE ${ABSENCE_COVERS_EVENT})`,
    [now, value],
  );
}
