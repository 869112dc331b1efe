import type { Sql } from '../database.ts';
import type { Notice, Recipient } from './notice.ts';

export interface Reachable extends Recipient {
  wantsPush: boolean;
  wantsEmail: boolean;
}

/**
 * Returns undefined for an account that is not active, which stops its notifications.
 * An address that is neither confirmed nor invited may be a stranger's, so it gets account mail only.
 */
export function findRecipient(
  sql: Sql,
  userId: string,
  { category, always = false }: Partial<Notice<unknown>> = {},
): Promise<Reachable | undefined> {
  return sql.first(
    `SELECT u.id AS user_id, u.email, u.name, u.language,
            $3 OR p.push IS NOT FALSE AS wants_push,
            ($3 OR p.email IS NOT FALSE) AND (u.email_confirmed OR u.must_confirm OR $2 = 'account') AS wants_email
     FROM users u LEFT JOIN notification_prefs p ON p.user_id = u.id AND p.category = $2
     WHERE u.id = $1 AND u.state = 'active'`,
    [userId, category, always],
  );
}

export async function devicesOf(sql: Sql, userIds: string[]): Promise<Map<string, string[]>> {
  const rows = await sql.rows<{ userId: string; tokens: string[] }>(
    'SELECT user_id, array_agg(token) AS tokens FROM device_tokens WHERE user_id = ANY($1) GROUP BY user_id',
    [userIds],
  );
  return new Map(rows.map(({ userId, tokens }) => [userId, tokens]));
}

export async function saveAddressees(
  tx: Sql,
  addressees: (Recipient & { letterId: string })[],
  now: Date,
): Promise<void> {
  await tx.run(
    `INSERT INTO addressees (letter_id, user_id, email, name, language, created_at)
     SELECT *, $2 FROM json_to_recordset($1) AS a("letterId" uuid, "userId" uuid, email text, name text, language text)`,
    [JSON.stringify(addressees), now],
  );
}

export function findAddressee(sql: Sql, letterId: string): Promise<Reachable | undefined> {
  return sql.first(
    `SELECT user_id, email, name, language, false AS wants_push, true AS wants_email
     FROM addressees WHERE letter_id = $1`,
    [letterId],
  );
}

export async function deleteAddressee(sql: Sql, letterId: string): Promise<void> {
  await sql.run('DELETE FROM addressees WHERE letter_id = $1', [letterId]);
}

export async function deleteAddresseesBefore(sql: Sql, time: Date): Promise<void> {
  await sql.run('DELETE FROM addressees WHERE created_at < $1', [time]);
}

/** Gives the ids that it added: those of active accounts, and none a second time. */
export function addToLists(
  tx: Sql,
  letters: { letterId: string; to: string; notice: string; payload: unknown }[],
  now: Date,
): Promise<string[]> {
  return tx.column(
    `INSERT INTO notifications (id, user_id, notice, payload, created_at)
     SELECT l."letterId", u.id, l.notice, coalesce(l.payload, 'null'), $2
     FROM json_to_recordset($1) AS l("letterId" uuid, "to" uuid, notice text, payload json)
     JOIN users u ON u.id = l."to" AND u.state = 'active'
     ORDER BY l."letterId"
     ON CONFLICT DO NOTHING RETURNING id`,
    [JSON.stringify(letters), now],
  );
}
