import type { Substitution, SubstitutionInput } from '@ripieno/contract/substitutions/schemas';
import { anyId, type Sql } from '../platform/database.ts';

const formatInstant = (column: string): string =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * Each substitution's `SubstitutionSummary` and current state. Takes the current time as $1.
 * An event that has started can no longer be filled, but a filled one remains until it ends.
 */
export const SUMMARIES = `
  SELECT s.id, s.ensemble_id, e.name AS ensemble_name, e.city, e.time_zone, s.role_id,
         r.name AS role_name, s.note, s.created_at, s.state = 'active' AS is_active,
         coalesce(remaining.events, '[]') AS events,
         CASE WHEN s.state <> 'active' THEN s.state
              WHEN remaining.events IS NULL THEN 'ended'
              WHEN accepted.id IS NULL THEN 'open' ELSE 'filled' END AS state
  FROM substitutions s
  JOIN ensembles e ON e.id = s.ensemble_id
  JOIN roles r ON r.id = s.role_id
  LEFT JOIN substitution_offers accepted ON accepted.substitution_id = s.id AND accepted.state = 'accepted'
  CROSS JOIN LATERAL (
    SELECT json_agg(json_build_object(
             'id', d.id, 'type', d.type, 'startsAt', ${formatInstant('d.starts_at')},
             'endsAt', ${formatInstant('d.ends_at')}, 'callAt', ${formatInstant('d.call_at')})
           ORDER BY d.starts_at, d.id) AS events
    FROM scheduled_substitution_events d
    WHERE d.substitution_id = s.id
      AND CASE WHEN accepted.id IS NULL THEN d.starts_at ELSE d.ends_at END > $1
  ) remaining`;

/** From `(SUMMARIES) s`, without the id. */
export const SUMMARY_COLUMNS =
  's.ensemble_id, s.ensemble_name, s.city, s.time_zone, s.role_id, s.role_name, s.note, s.events';

/** Takes the current time as $1 and the organizer as $2. */
const ORGANIZED_SUBSTITUTIONS = `
  SELECT s.id, ${SUMMARY_COLUMNS}, s.state, array_to_json(ARRAY(
    SELECT json_build_object('userId', u.id, 'name', u.name, 'state', o.state)
    FROM substitution_offers o JOIN users u ON u.id = o.user_id
    WHERE o.substitution_id = s.id ORDER BY o.state <> 'accepted', u.name)) AS offers
  FROM (${SUMMARIES}) s JOIN active_members m ON m.ensemble_id = s.ensemble_id
  WHERE m.user_id = $2 AND m.organizes`;

/** Returns undefined unless `userId` organizes the substitution's ensemble. */
export function findSubstitution(
  sql: Sql,
  userId: string | null,
  substitutionId: string,
  now: Date,
): Promise<Substitution | undefined> {
  return sql.first(`${ORGANIZED_SUBSTITUTIONS} AND s.id = $3`, [now, userId, substitutionId]);
}

export function listActiveSubstitutions(
  sql: Sql,
  userId: string,
  now: Date,
): Promise<Substitution[]> {
  return sql.rows(
    `${ORGANIZED_SUBSTITUTIONS} AND s.is_active AND s.state <> 'ended' ORDER BY s.created_at, s.id`,
    [now, userId],
  );
}

/** Returns one flag for each of `eventIds` that belongs to the ensemble: scheduled and not started. */
export function checkEventsUpcoming(
  sql: Sql,
  ensembleId: string,
  eventIds: string[],
  now: Date,
): Promise<boolean[]> {
  return sql.column<boolean>(
    `SELECT state = 'scheduled' AND starts_at > $3 FROM events WHERE ensemble_id = $1 AND id = ${anyId('$2')}`,
    [ensembleId, eventIds, now],
  );
}

export async function hasOpenSubstitution(
  sql: Sql,
  { roleId, eventIds }: SubstitutionInput,
): Promise<boolean> {
  const rowCount = await sql.run(
    `SELECT FROM substitution_events d JOIN substitutions s ON s.id = d.substitution_id
     WHERE d.event_id = ${anyId('$2')} AND s.role_id = $1 AND s.state = 'active'
       AND NOT EXISTS (SELECT FROM substitution_offers WHERE substitution_id = s.id AND state = 'accepted')`,
    [roleId, eventIds],
  );
  return rowCount > 0;
}

export async function insertSubstitution(
  tx: Sql,
  ensembleId: string,
  { roleId, eventIds, note = '' }: SubstitutionInput,
  now: Date,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `WITH substitution AS (
       INSERT INTO substitutions (ensemble_id, role_id, note, created_at) VALUES ($1, $2, $3, $4) RETURNING id)
     INSERT INTO substitution_events (ensemble_id, substitution_id, event_id)
     SELECT $1, id, unnest($5::uuid[]) FROM substitution RETURNING substitution_id AS id`,
    [ensembleId, roleId, note, now, eventIds],
  );
  return id;
}

export interface SubstitutionKey {
  substitutionId: string;
  ensembleId: string;
}

/** Serializes a write with the ensemble's other substitution and membership writes. */
export function lockSubstitution(tx: Sql, substitutionId: string): Promise<SubstitutionKey> {
  return tx.one(
    `SELECT s.id AS substitution_id, s.ensemble_id
     FROM substitutions s JOIN ensembles e ON e.id = s.ensemble_id
     WHERE s.id = $1 FOR NO KEY UPDATE OF e`,
    [substitutionId],
  );
}

/** Returns false if the substitution was no longer active. */
export async function markWithdrawn(tx: Sql, substitutionId: string): Promise<boolean> {
  const rowCount = await tx.run(
    `UPDATE substitutions SET state = 'withdrawn' WHERE id = $1 AND state = 'active'`,
    [substitutionId],
  );
  return rowCount > 0;
}

/** On `substitutions s`. Takes the current time as $1. */
const IS_EXPIRED = `s.state = 'active' AND NOT EXISTS (
  SELECT FROM scheduled_substitution_events WHERE substitution_id = s.id AND ends_at > $1)`;

export function listExpiredIds(sql: Sql, now: Date): Promise<string[]> {
  return sql.column(`SELECT id FROM substitutions s WHERE ${IS_EXPIRED}`, [now]);
}

/** Returns false if the substitution is not expired, as after an event has been postponed. */
export async function markEnded(tx: Sql, substitutionId: string, now: Date): Promise<boolean> {
  const rowCount = await tx.run(
    `UPDATE substitutions s SET state = 'ended' WHERE s.id = $2 AND ${IS_EXPIRED}`,
    [now, substitutionId],
  );
  return rowCount > 0;
}

export async function hasCancelledEvent(
  sql: Sql,
  substitutionId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await sql.run(
    `SELECT FROM substitution_events d JOIN events e ON e.id = d.event_id
     WHERE d.substitution_id = $1 AND e.state = 'cancelled' AND e.starts_at > $2`,
    [substitutionId, now],
  );
  return rowCount > 0;
}
