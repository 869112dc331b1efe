import type { AnnouncementInput, OwnAnnouncement } from '@ripieno/contract/places/announcements';
import type { ListedAnnouncement } from '@ripieno/contract/places/map';
import { roundedPointOf } from '@ripieno/contract/places/points';
import { lockUsers } from '../accounts/users.queries.ts';
import type { Sql } from '../platform/database.ts';

const OWN = `id, user_id, instrument, kind, text, radius_km AS radius, city,
  lat AS approx_lat, lng AS approx_lng, active, expires_at`;

/** A `ListedAnnouncement`, from a row `listed` that has its id, place and distance. */
export const LISTED_ANNOUNCEMENT = `(
  SELECT json_build_object(
    'is', 'announcement', 'id', a.id, 'userId', u.id, 'name', u.name, 'instruments', instruments_of(u.id),
    'instrument', a.instrument, 'kind', a.kind, 'text', a.text, 'radius', a.radius_km, 'city', listed.city,
    'approxLat', listed.lat, 'approxLng', listed.lng, 'distanceKm', round(listed.distance))
  FROM announcements a JOIN users u ON u.id = a.user_id WHERE a.id = listed.id)`;

const EDITED = 'instrument, kind, text, radius_km, city, lat, lng';

function editedValues(input: AnnouncementInput): unknown[] {
  const point = roundedPointOf(input);
  return [
    input.instrument,
    input.kind,
    input.text,
    input.radius,
    input.city ?? '',
    point?.lat,
    point?.lng,
  ];
}

export function listOwn(sql: Sql, userId: string): Promise<OwnAnnouncement[]> {
  return sql.rows(
    `SELECT ${OWN} FROM announcements WHERE user_id = $1 ORDER BY created_at DESC, id`,
    [userId],
  );
}

export function listListed(
  sql: Sql,
  viewerId: string,
  userId: string,
  now: Date,
): Promise<ListedAnnouncement[]> {
  return sql.column(
    `SELECT ${LISTED_ANNOUNCEMENT}
     FROM (SELECT *, NULL::float8 AS distance FROM listed_announcements($1, $3) WHERE user_id = $2) listed
     ORDER BY created_at DESC, id`,
    [viewerId, userId, now],
  );
}

/** Locks the user, so that requests made at once cannot pass the limit together. */
export async function countOwn(tx: Sql, userId: string): Promise<number> {
  await lockUsers(tx, [userId]);
  return tx.run('SELECT FROM announcements WHERE user_id = $1', [userId]);
}

export function findProfilePlace(
  sql: Sql,
  userId: string,
): Promise<Pick<AnnouncementInput, 'city' | 'lat' | 'lng'> | undefined> {
  return sql.first('SELECT city, lat, lng FROM profiles WHERE user_id = $1', [userId]);
}

export function insertAnnouncement(
  tx: Sql,
  userId: string,
  input: AnnouncementInput,
  now: Date,
  expiresAt: Date,
): Promise<OwnAnnouncement> {
  return tx.one(
    `INSERT INTO announcements (${EDITED}, user_id, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING ${OWN}`,
    [...editedValues(input), userId, now, expiresAt],
  );
}

export function updateAnnouncement(
  tx: Sql,
  userId: string,
  id: string,
  input: AnnouncementInput,
): Promise<OwnAnnouncement> {
  return tx.one(
    `UPDATE announcements SET (${EDITED}) = ($1, $2, $3, $4, $5, $6, $7)
     WHERE user_id = $8 AND id = $9 RETURNING ${OWN}`,
    [...editedValues(input), userId, id],
  );
}

export function updateState(
  sql: Sql,
  userId: string,
  id: string,
  state: { active: boolean; expiresAt?: Date },
): Promise<OwnAnnouncement> {
  return sql.one(
    `UPDATE announcements SET active = $3, expires_at = coalesce($4, expires_at)
     WHERE user_id = $1 AND id = $2 RETURNING ${OWN}`,
    [userId, id, state.active, state.expiresAt],
  );
}

export async function deleteAnnouncement(sql: Sql, userId: string, id: string): Promise<void> {
  await sql.one('DELETE FROM announcements WHERE user_id = $1 AND id = $2 RETURNING id', [
    userId,
    id,
  ]);
}
