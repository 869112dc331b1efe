import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  MapFilter,
  MapQuery,
  NearbyQuery,
  NearbyResult,
  Pin,
} from '@ripieno/contract/places/map';
import { mapScope } from '@ripieno/contract/places/map-scope';
import { clusterDegrees, roundedPointOf, WORLD } from '@ripieno/contract/places/points';
import { NEARBY_KM, PLACE_LIMITS } from '@ripieno/contract/places/terms';
import { LISTED_ANNOUNCEMENT } from '../announcements/announcements.queries.ts';
import type { Sql } from '../platform/database.ts';
import { LISTED_POSITIONS } from '../positions/positions.queries.ts';

/** About ten centimetres. */
const ONE_POINT_DEGREES = 1e-6;

const WANTED_POSITIONS = 'open_positions WHERE open AND (instrument = $3 OR $3 IS NULL)';
const IS_RECRUITING = `id IN (SELECT ensemble_id FROM ${WANTED_POSITIONS})`;

/**
 * All that a filter finds, for the pins and the list alike. It takes `filterValues`. It has no join,
 * since a prepared statement's plan expects a handful of rows in any bounds.
 */
const FOUND = `(
  SELECT id, city, lat, lng, name, NULL AS instrument,
         CASE WHEN ${IS_RECRUITING} THEN (SELECT count(*)::int FROM ${WANTED_POSITIONS} AND ensemble_id = e.id) END AS positions
  FROM public_ensembles e
  WHERE type = ANY($4) AND (NOT $5 OR ${IS_RECRUITING})
  UNION ALL
  SELECT id, city, lat, lng, NULL, instrument, NULL
  FROM listed_announcements($1, $2) WHERE kind = ANY($6) AND ($3 IS NULL OR instrument = $3)) found`;

const EDGES = ['south', 'north', 'west', 'east'] as const;

/** Takes `edgeValues`, from the parameter with this number on. */
const inBounds = (first: number): string =>
  `lat BETWEEN $${first} AND $${first + 1} AND lng BETWEEN $${first + 2} AND $${first + 3}`;

const edgeValues = (filter: MapFilter): number[] => EDGES.map(edge => filter[edge] ?? WORLD[edge]);

export const isBounded = (filter: MapFilter): boolean =>
  EDGES.some(edge => filter[edge] !== undefined);

function filterValues(viewer: User, filter: MapFilter, now: Date): unknown[] {
  const { ensembleTypes, onlyRecruiting, announcementKinds } = mapScope(viewer.kind, filter);
  return [viewer.id, now, filter.instrument, ensembleTypes, onlyRecruiting, announcementKinds];
}

/** Gives one more than the limit if there are more. */
export function gatherPins(sql: Sql, viewer: User, query: MapQuery, now: Date): Promise<Pin[]> {
  const side = query.zoom === undefined ? ONE_POINT_DEGREES : clusterDegrees(query.zoom);
  return sql.rows(
    `SELECT round(avg(lat) * 1e6) / 1e6 AS lat, round(avg(lng) * 1e6) / 1e6 AS lng,
            min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east,
            count(name) AS ensembles, coalesce(sum(positions), 0) AS positions, count(instrument) AS announcements,
            CASE WHEN count(*) = 1 THEN min(name COLLATE "C") END AS name,
            CASE WHEN count(*) = 1 THEN min(instrument COLLATE "C") END AS instrument
     FROM ${FOUND} WHERE ${inBounds(8)}
     GROUP BY floor(lat / $7), floor(lng / $7) LIMIT ${PLACE_LIMITS.pins + 1}`,
    [...filterValues(viewer, query, now), side, ...edgeValues(query)],
  );
}

const NEARBY_ENSEMBLE = `(
  SELECT json_build_object(
    'is', 'ensemble', 'id', e.id, 'name', e.name, 'type', e.type, 'city', e.city, 'lat', e.lat, 'lng', e.lng,
    'distanceKm', round(listed.distance),
    'positions', ${LISTED_POSITIONS},
    'membership', (
      SELECT state FROM memberships WHERE user_id = $1 AND ensemble_id = e.id AND state IN ('active', 'requested')))
  FROM ensembles e WHERE e.id = listed.id)`;

/** Gives one more than a page if there are more. */
export function listNearby(
  sql: Sql,
  viewer: User,
  query: NearbyQuery,
  now: Date,
): Promise<NearbyResult[]> {
  const from = roundedPointOf(query);
  const [where, edges] = isBounded(query) ? [inBounds(10), edgeValues(query)] : ['true', []];
  return sql.column(
    `SELECT CASE WHEN listed.name IS NULL THEN ${LISTED_ANNOUNCEMENT} ELSE ${NEARBY_ENSEMBLE} END
     FROM (
       SELECT *, distance_km($7, $8, lat, lng) AS distance FROM (
         SELECT id, name, city, lat, lng, coalesce(distance_km($7, $8, lat, lng), ${NEARBY_KM + 0.5}) AS rank
         FROM ${FOUND} WHERE ${where}
         ORDER BY rank, name, id OFFSET $9 LIMIT ${PLACE_LIMITS.pageLength + 1}) page) listed
     ORDER BY rank, name, id`,
    [...filterValues(viewer, query, now), from?.lat, from?.lng, query.offset, ...edges],
  );
}
