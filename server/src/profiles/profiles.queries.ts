import { roundedPointOf } from '@ripieno/contract/places/points';
import type {
  OwnProfile,
  Profile,
  ProfileEntry,
  ProfileInput,
  ProfileInstrument,
} from '@ripieno/contract/places/profiles';
import type { Sql } from '../platform/database.ts';

const CARD = 'u.id, u.name, u.is_private, instruments_of(u.id) AS instruments';

const WHOLE = `${CARD}, false AS restricted, file_info(p.photo_key) AS photo, coalesce(p.about, '') AS about,
  array_to_json(ARRAY(
    SELECT json_build_object('type', type, 'title', title, 'from', from_date, 'to', to_date)
    FROM profile_entries WHERE user_id = u.id ORDER BY to_date DESC, from_date DESC, title)) AS entries`;

export function readOwnProfile(sql: Sql, userId: string): Promise<OwnProfile> {
  return sql.one(
    `SELECT ${WHOLE}, coalesce(p.city, '') AS city, p.lat, p.lng, p.hide_location IS TRUE AS hide_location
     FROM users u LEFT JOIN profiles p ON p.user_id = u.id WHERE u.id = $1`,
    [userId],
  );
}

/** Refuses with `not_found` if the viewer may see neither the full nor the restricted profile. */
export async function readProfile(
  sql: Sql,
  viewerId: string,
  userId: string,
  now: Date,
): Promise<Profile> {
  const profile = await findVisibleProfile(sql, viewerId, userId);
  return profile ?? readRestrictedProfile(sql, viewerId, userId, now);
}

function findVisibleProfile(
  sql: Sql,
  viewerId: string,
  userId: string,
): Promise<Profile | undefined> {
  return sql.first(
    `SELECT ${WHOLE}, CASE WHEN NOT p.hide_location THEN p.city ELSE '' END AS city
     FROM visible_profiles v JOIN users u ON u.id = v.user_id LEFT JOIN profiles p ON p.user_id = u.id
     WHERE v.viewer_id = $1 AND v.user_id = $2`,
    [viewerId, userId],
  );
}

/** What an announcement shows to all musicians, and a request to the ensemble's admins. */
function readRestrictedProfile(
  sql: Sql,
  viewerId: string,
  userId: string,
  now: Date,
): Promise<Profile> {
  return sql.one(
    `SELECT ${CARD}, true AS restricted, NULL AS photo, '' AS about, '' AS city, '[]'::json AS entries
     FROM users u
     WHERE u.id = $2 AND u.state = 'active'
       AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = $1 AND other_id = $2)
       AND (EXISTS (SELECT FROM listed_announcements($1, $3) WHERE user_id = $2)
         OR EXISTS (
           SELECT FROM memberships asking JOIN active_members mine USING (ensemble_id)
           WHERE asking.user_id = $2 AND asking.state = 'requested'
             AND mine.user_id = $1 AND mine.permission = 'admin'))`,
    [viewerId, userId, now],
  );
}

/** Makes the row if there is none, and holds it so that two saves do not mix. */
export function lockProfile(tx: Sql, userId: string): Promise<{ photoKey: string | null }> {
  return tx.one(
    `INSERT INTO profiles (user_id) VALUES ($1)
     ON CONFLICT (user_id) DO UPDATE SET city = profiles.city RETURNING photo_key`,
    [userId],
  );
}

export async function updateProfile(tx: Sql, userId: string, input: ProfileInput): Promise<void> {
  const { photoKey, about, city, hideLocation } = input;
  const place = input.lat !== undefined && (roundedPointOf(input) ?? { lat: null, lng: null });
  await tx.run(
    `UPDATE profiles p SET (photo_key, about, city, hide_location, lat, lng) = (
       SELECT n.photo_key, n.about, n.city, n.hide_location, n.lat, n.lng FROM json_populate_record(p, $2) n)
     WHERE user_id = $1`,
    [userId, { photo_key: photoKey, about, city, hide_location: hideLocation, ...place }],
  );
}

/** A public profile needs no approval, so going public admits those who were waiting. */
export async function setPrivate(tx: Sql, userId: string, isPrivate: boolean): Promise<void> {
  await tx.run(
    `WITH admitted AS (UPDATE follows SET approved = true WHERE user_id = $1 AND NOT approved AND NOT $2)
     UPDATE users SET is_private = $2 WHERE id = $1`,
    [userId, isPrivate],
  );
}

export async function replaceInstruments(
  tx: Sql,
  userId: string,
  instruments: ProfileInstrument[],
): Promise<void> {
  await tx.run('DELETE FROM profile_instruments WHERE user_id = $1', [userId]);
  await tx.run(
    `INSERT INTO profile_instruments (user_id, instrument, years, level, position)
     SELECT $1, value->>'instrument', (value->>'years')::int, value->>'level', ordinality
     FROM json_array_elements($2::json) WITH ORDINALITY`,
    [userId, JSON.stringify(instruments)],
  );
}

export async function replaceEntries(
  tx: Sql,
  userId: string,
  entries: ProfileEntry[],
): Promise<void> {
  await tx.run(
    `WITH removed AS (DELETE FROM profile_entries WHERE user_id = $1)
     INSERT INTO profile_entries (user_id, type, title, from_date, to_date)
     SELECT $1, * FROM json_to_recordset($2) AS (type text, title text, "from" date, "to" date)`,
    [userId, JSON.stringify(entries)],
  );
}
