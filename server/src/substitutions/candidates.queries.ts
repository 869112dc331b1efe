import type { EnsembleType } from '@ripieno/contract/ensembles/terms';
import type { Instrument } from '@ripieno/contract/instruments/terms';
import { boundsAround, type Point } from '@ripieno/contract/places/points';
import { PLACE_LIMITS } from '@ripieno/contract/places/terms';
import type { MemberCandidate, NetworkCandidate } from '@ripieno/contract/substitutions/schemas';
import { SUBSTITUTION_LIMITS } from '@ripieno/contract/substitutions/terms';
import { anyId, type Sql } from '../platform/database.ts';

export interface VacantRole {
  id: string;
  name: string;
  ensembleId: string;
  ensembleType: EnsembleType;
  lat: number | null;
  lng: number | null;
}

export function readVacantRole(sql: Sql, roleId: string): Promise<VacantRole> {
  return sql.one(
    `SELECT r.id, r.name, r.ensemble_id, e.type AS ensemble_type, e.lat, e.lng
     FROM roles r JOIN ensembles e ON e.id = r.ensemble_id WHERE r.id = $1`,
    [roleId],
  );
}

export interface ReserveMember extends MemberCandidate {
  roleId: string | null;
  profileInstruments: Instrument[];
}

/** The ensemble's substitutes and extras. A temporary member still counts as an outsider. */
export function listReserveMembers(
  sql: Sql,
  viewerId: string,
  ensembleId: string,
  now: Date,
): Promise<ReserveMember[]> {
  return sql.rows(
    `SELECT m.user_id, u.name, m.status, r.id AS role_id, r.name AS role_name,
            ARRAY(SELECT instrument FROM profile_instruments WHERE user_id = m.user_id) AS profile_instruments,
            ARRAY(SELECT e.id FROM events e JOIN rsvps a ON a.event_id = e.id
                  WHERE e.ensemble_id = $2 AND e.ends_at > $3 AND a.user_id = m.user_id AND a.answer = 'no'
                  UNION SELECT event_id FROM event_substitutes WHERE user_id = m.user_id AND ensemble_id = $2
            ) AS unavailable_event_ids
     FROM active_members m
     JOIN users u ON u.id = m.user_id AND u.state = 'active'
     LEFT JOIN roles r ON r.id = m.own_role_id
     WHERE m.ensemble_id = $2 AND m.status <> 'permanent' AND NOT m.is_temporary
       AND NOT EXISTS (SELECT FROM blocked_pairs b WHERE b.user_id = $1 AND b.other_id = m.user_id)
     ORDER BY m.status = 'extra', u.name`,
    [viewerId, ensembleId, now],
  );
}

export interface NetworkSearch {
  viewerId: string;
  now: Date;
  instruments: Instrument[];
  origin: Point;
}

const FROM_INSTRUMENT_ANNOUNCEMENTS = `
  FROM listed_announcements($1, $2) WHERE kind <> 'join' AND instrument = searched`;

/**
 * An announcement without a visible location matches on its instrument alone. Testing its radius
 * would let an admin locate its author by moving the ensemble's pin.
 * OFFSET 0 keeps one scan per instrument, so that the index filters on it.
 */
const MATCHING_ANNOUNCEMENTS = `
  SELECT matching.* FROM unnest($3::text[]) searched, LATERAL (
    SELECT *, distance_km(lat, lng, $4, $5) AS distance_km ${FROM_INSTRUMENT_ANNOUNCEMENTS}
      AND lat BETWEEN $6 AND $7 AND lng BETWEEN $8 AND $9 AND distance_km(lat, lng, $4, $5) <= radius_km
    UNION ALL
    SELECT *, NULL ${FROM_INSTRUMENT_ANNOUNCEMENTS} AND lat IS NULL
    OFFSET 0) matching`;

function toParameters({ viewerId, now, instruments, origin }: NetworkSearch): unknown[] {
  const { south, north, west, east } = boundsAround(origin, PLACE_LIMITS.radiusKm);
  return [viewerId, now, instruments, origin.lat, origin.lng, south, north, west, east];
}

/** Nearest first, with one row for each musician who is not a regular member of `ensembleId`. */
export function listNetworkCandidates(
  sql: Sql,
  search: NetworkSearch,
  ensembleId: string,
): Promise<NetworkCandidate[]> {
  return sql.rows(
    `WITH musicians AS (
       SELECT DISTINCT ON (user_id) * FROM (${MATCHING_ANNOUNCEMENTS}) a
       WHERE user_id NOT IN (SELECT user_id FROM active_members WHERE ensemble_id = $10 AND NOT is_temporary)
       ORDER BY user_id, distance_km, created_at DESC
     ), nearest AS (
       SELECT * FROM musicians ORDER BY distance_km, created_at DESC, user_id
       LIMIT ${SUBSTITUTION_LIMITS.listedMusicians}
     )
     SELECT user_id, u.name, instrument, p.years, p.level, a.kind, a.text, a.city,
            round(a.distance_km)::int AS distance_km
     FROM nearest a LEFT JOIN profile_instruments p USING (user_id, instrument)
     JOIN users u ON u.id = user_id
     ORDER BY a.distance_km, a.created_at DESC, user_id`,
    [...toParameters(search), ensembleId],
  );
}

export function filterNetworkCandidates(
  sql: Sql,
  search: NetworkSearch,
  userIds: string[],
): Promise<string[]> {
  return sql.column(
    `SELECT DISTINCT user_id FROM (${MATCHING_ANNOUNCEMENTS}) a WHERE user_id = ${anyId('$10')}`,
    [...toParameters(search), userIds],
  );
}
