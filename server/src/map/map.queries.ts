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
import { NEARBY_KM } from '@ripieno/contract/places/terms';
import { LISTED_ANNOUNCEMENT } from '../announcements/announcements.queries.ts';
import type { Sql } from '../platform/database.ts';

/** About ten centimetres. */
const ONE_POINT_DEGREES = 1e-6;

/** All that a filter finds, for the pins and the list alike. It takes `filterValues`. */
const FOUND = `(
  SELECT e.id, e.city, e.lat, e.lng, e.name, NULL AS instrument, p.positions
  FROM public_ensembles e
  LEFT JOIN (
    SELECT ensemble_id, count(*)::int AS positions FROM open_positions
    WHERE open AND (instrument = $3 OR $3 IS NULL) GROUP BY ensemble_id) p ON p.ensemble_id = e.id
  WHERE e.type = ANY($4) AND (p.positions > 0 OR NOT $5)
  UNION ALL
  SELECT id, city, lat, lng, NULL, instrument, NULL
  FROM listed_announcements($1, $2) WHERE kind = ANY($6) AND ($3 IS NULL OR instrument = $3)) found`;

const IN_BOUNDS = 'lat BETWEEN $7 AND $8 AND lng BETWEEN $9 AND $10';

const EDGES = ['south', 'north', 'west', 'east'] as const;

function filterValues(viewer: User, filter: MapFilter, now: Date): unknown[] {
  const { ensembleTypes, onlyRecruiting, announcementKinds } = mapScope(viewer.kind, filter);
  const edges = EDGES.map(edge => filter[edge] ?? WORLD[edge]);
  return [
    viewer.id,
    now,
    filter.instrument,
    ensembleTypes,
    onlyRecruiting,
    announcementKinds,
    ...edges,
  ];
}

export function gatherPins(
  sql: Sql,
  viewer: User,
  query: MapQuery,
  now: Date,
  limit: number,
): Promise<Pin[]> {
  const side = query.zoom === undefined ? ONE_POINT_DEGREES : clusterDegrees(query.zoom);
  return sql.rows(
    `SELECT round(avg(lat) * 1e6) / 1e6 AS lat, round(avg(lng) * 1e6) / 1e6 AS lng,
            min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east,
            count(name) AS ensembles, coalesce(sum(positions), 0) AS positions, count(instrument) AS announcements,
            CASE WHEN count(*) = 1 THEN min(name COLLATE "C") END AS name,
            CASE WHEN count(*) = 1 THEN min(instrument COLLATE "C") END AS instrument
     FROM ${FOUND} WHERE ${IN_BOUNDS}
     GROUP BY floor(lat / $11), floor(lng / $11) LIMIT $12`,
    [...filterValues(viewer, query, now), side, limit],
  );
}

const NEARBY_ENSEMBLE = `(
  SELECT json_build_object(
    'is', 'ensemble', 'id', e.id, 'name', e.name, 'type', e.type, 'city', e.city, 'lat', e.lat, 'lng', e.lng,
    'distanceKm', round(listed.distance),
    'positions', ARRAY(
      SELECT json_build_object('id', id, 'roleId', role_id, 'roleName', role_name, 'instrument', instrument, 'text', text)
      FROM listed_positions WHERE ensemble_id = e.id ORDER BY role_name),
    'membership', (
      SELECT state FROM memberships WHERE user_id = $1 AND ensemble_id = e.id AND state IN ('active', 'requested')))
  FROM ensembles e WHERE e.id = listed.id)`;

export function listNearby(
  sql: Sql,
  viewer: User,
  query: NearbyQuery,
  now: Date,
  limit: number,
): Promise<NearbyResult[]> {
  const from = roundedPointOf(query);
  const anywhere = EDGES.every(edge => query[edge] === undefined);
  return sql.column(
    `SELECT CASE WHEN listed.name IS NULL THEN ${LISTED_ANNOUNCEMENT} ELSE ${NEARBY_ENSEMBLE} END
     FROM (
       SELECT *, distance_km($12, $13, lat, lng) AS distance FROM (
         SELECT id, name, city, lat, lng, coalesce(distance_km($12, $13, lat, lng), ${NEARBY_KM + 0.5}) AS rank
         FROM ${FOUND} WHERE $11 OR ${IN_BOUNDS}
         ORDER BY rank, name, id OFFSET $14 LIMIT $15) page) listed
     ORDER BY rank, name, id`,
    [...filterValues(viewer, query, now), anywhere, from?.lat, from?.lng, query.offset, limit],
  );
}
