import type {
  MarkReadInput,
  NotificationPref,
  PrefChange,
} from '@ripieno/contract/accounts/notification-schemas';
import { NOTIFICATION_CATEGORIES } from '@ripieno/contract/notifications';
import type { Sql } from '../platform/database.ts';
import type { Unwritten } from '../platform/notices/letters.ts';

export interface StoredNotification extends Unwritten {
  serial: number;
  isRead: boolean;
  createdAt: string;
}

const COLUMNS = 'id AS letter_id, serial, notice, payload, is_read, created_at';

export function listBefore(
  sql: Sql,
  userId: string,
  before: number,
  limit: number,
): Promise<StoredNotification[]> {
  return sql.rows(
    `SELECT ${COLUMNS} FROM notifications WHERE user_id = $1 AND serial < $2 ORDER BY serial DESC LIMIT $3`,
    [userId, before, limit],
  );
}

export function findNotification(
  sql: Sql,
  userId: string,
  id: string,
): Promise<StoredNotification | undefined> {
  return sql.first(`SELECT ${COLUMNS} FROM notifications WHERE user_id = $1 AND id = $2`, [
    userId,
    id,
  ]);
}

/** Counts the unread notifications of the user $1, including obsolete ones until the list is read. */
export const UNREAD_NOTIFICATIONS =
  '(SELECT count(*) FROM notifications WHERE user_id = $1 AND NOT is_read)';

export async function markRead(sql: Sql, userId: string, which: MarkReadInput): Promise<void> {
  await sql.run(
    `UPDATE notifications SET is_read = true
     WHERE user_id = $1 AND NOT is_read AND (serial <= $2 OR id = ANY($3))`,
    'ids' in which ? [userId, 0, which.ids] : [userId, which.upTo, []],
  );
}

/** For when the user has read the thing itself: those whose payload has this id, or any, as `key`. */
export async function markReadAbout(
  sql: Sql,
  userId: string,
  key: string,
  id?: string,
): Promise<void> {
  await sql.run(
    `UPDATE notifications SET is_read = true
     WHERE user_id = $1 AND NOT is_read AND payload ->> $2 = coalesce($3, payload ->> $2)`,
    [userId, key, id],
  );
}

export async function deleteNotifications(sql: Sql, ids: string[]): Promise<void> {
  await sql.run('DELETE FROM notifications WHERE id = ANY($1)', [ids]);
}

export async function deleteNotificationsBefore(sql: Sql, time: Date): Promise<void> {
  await sql.run('DELETE FROM notifications WHERE created_at < $1', [time]);
}

export function listPrefs(sql: Sql, userId: string): Promise<NotificationPref[]> {
  return sql.rows(
    `SELECT c.category, p.push IS NOT FALSE AS push, p.email IS NOT FALSE AS email
     FROM unnest($2::text[]) WITH ORDINALITY c(category, position)
     LEFT JOIN notification_prefs p ON p.user_id = $1 AND p.category = c.category
     ORDER BY c.position`,
    [userId, NOTIFICATION_CATEGORIES],
  );
}

export async function savePref(sql: Sql, userId: string, change: PrefChange): Promise<void> {
  await sql.run(
    `INSERT INTO notification_prefs AS p (user_id, category, push, email)
     VALUES ($1, $2, coalesce($3, true), coalesce($4, true))
     ON CONFLICT (user_id, category) DO UPDATE SET push = coalesce($3, p.push), email = coalesce($4, p.email)`,
    [userId, change.category, change.push, change.email],
  );
}
