import type { Sql } from '../database.ts';
import type { Recipient } from './notice.ts';

/** Nothing for a suspended or deleted account, which is what stops its notifications. */
export function findRecipient(sql: Sql, userId: string): Promise<Recipient | undefined> {
  return sql.first(
    `SELECT id AS user_id, email, name, language FROM users WHERE id = $1 AND state = 'active'`,
    [userId],
  );
}

export async function devicesOf(sql: Sql, userIds: string[]): Promise<Map<string, string[]>> {
  const rows = await sql.rows<{ userId: string; tokens: string[] }>(
    'SELECT user_id, array_agg(token) AS tokens FROM device_tokens WHERE user_id = ANY($1) GROUP BY user_id',
    [userIds],
  );
  return new Map(rows.map(({ userId, tokens }) => [userId, tokens]));
}
