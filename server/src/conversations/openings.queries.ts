import type { ContactList, OpeningInput } from '@ripieno/contract/messages/conversations';
import type { Sql } from '../platform/database.ts';

export interface Counterpart {
  userId: string;
  ensembleId: string | null;
  subject: string | null;
}

// Each gives the user, the ensemble and the subject, if `asked.user_id` may write to them this way.
const COUNTERPARTS: Record<OpeningInput['to'], string> = {
  member: `
    SELECT theirs.user_id, NULL::uuid, NULL::text
    FROM active_members mine JOIN active_members theirs USING (ensemble_id)
    WHERE mine.user_id = asked.user_id AND theirs.user_id = asked.id`,
  announcement: `
    SELECT a.user_id, NULL::uuid, a.instrument
    FROM listed_announcements(asked.user_id, asked.moment) a WHERE a.id = asked.id`,
  position: `
    SELECT admin.user_id, p.ensemble_id, p.role_name
    FROM listed_positions p JOIN acting_admins admin USING (ensemble_id) WHERE p.id = asked.id
    ORDER BY admin.user_id IS DISTINCT FROM p.created_by, admin.user_id LIMIT 1`,
  request: `
    SELECT r.user_id, r.ensemble_id, NULL::text
    FROM join_requests r JOIN acting_admins admin USING (ensemble_id)
    WHERE r.id = asked.id AND admin.user_id = asked.user_id`,
};

/** Of `users u`, for the user $1. */
const IS_REACHABLE = `u.id <> $1 AND u.state = 'active'
  AND NOT EXISTS (SELECT FROM blocked_pairs b WHERE b.user_id = $1 AND b.other_id = u.id)`;

/** Refuses with `not_found` if there is nobody whom the user may write to this way. */
export function readCounterpart(
  sql: Sql,
  userId: string,
  { to, id }: OpeningInput,
  now: Date,
): Promise<Counterpart> {
  return sql.one(
    `SELECT other.* FROM (SELECT $1::uuid, $2::uuid, $3::timestamptz) asked(user_id, id, moment),
       LATERAL (${COUNTERPARTS[to]}) other(user_id, ensemble_id, subject)
     JOIN users u ON u.id = other.user_id WHERE ${IS_REACHABLE} LIMIT 1`,
    [userId, id, now],
  );
}

/** Two people who open a conversation at the same moment take turns, and so get the same one. */
export async function lockPair(
  tx: Sql,
  userId: string,
  otherId: string,
): Promise<string | undefined> {
  await tx.run(`SELECT pg_advisory_xact_lock(hashtext('conversation'), hashtext($1))`, [
    [userId, otherId].sort().join(),
  ]);
  const [id] = await tx.column(
    'SELECT conversation_id FROM conversation_sides WHERE user_id = $1 AND other_id = $2',
    [userId, otherId],
  );
  return id;
}

export async function insertConversation(
  tx: Sql,
  userId: string,
  otherId: string,
  knowsOther: boolean,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `WITH added AS (INSERT INTO conversations DEFAULT VALUES RETURNING id)
     INSERT INTO conversation_sides (conversation_id, user_id, other_id, knows_other)
     SELECT * FROM added, (VALUES ($1::uuid, $2::uuid, $3::boolean), ($2, $1, true)) sides
     RETURNING conversation_id AS id`,
    [userId, otherId, knowsOther],
  );
  return id;
}

export async function setOrigin(
  tx: Sql,
  id: string,
  origin: string,
  { ensembleId, subject }: Counterpart,
): Promise<void> {
  await tx.run(
    'UPDATE conversations SET origin = $2, ensemble_id = $3, subject = $4 WHERE id = $1',
    [id, origin, ensembleId, subject],
  );
}

/** Lets the other side see this person's name. */
export async function introduce(tx: Sql, id: string, userId: string): Promise<void> {
  await tx.run(
    'UPDATE conversation_sides SET knows_other = true WHERE conversation_id = $1 AND other_id = $2 AND NOT knows_other',
    [id, userId],
  );
}

export function listContacts(sql: Sql, userId: string): Promise<ContactList['contacts']> {
  return sql.rows(
    `SELECT DISTINCT ON (u.name, u.id) u.id AS user_id, u.name, r.name AS role_name, e.name AS ensemble_name
     FROM active_members mine JOIN active_members theirs USING (ensemble_id)
     JOIN ensembles e ON e.id = mine.ensemble_id JOIN users u ON u.id = theirs.user_id
     LEFT JOIN roles r ON r.id = theirs.role_id
     WHERE mine.user_id = $1 AND ${IS_REACHABLE} ORDER BY u.name, u.id, e.name`,
    [userId],
  );
}
