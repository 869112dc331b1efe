import type { Report } from '@ripieno/contract/social/reports';
import type { Sql } from '../platform/database.ts';

interface Removal extends Pick<Report, 'reason'> {
  authorId: string;
  excerpt: string;
  pictureName: string;
}

export function insertRemoval(
  tx: Sql,
  { authorId, excerpt, pictureName, reason }: Removal,
  now: Date,
): Promise<{ removalId: string }> {
  return tx.one(
    `INSERT INTO content_removals (author_id, excerpt, picture_name, reason, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id AS removal_id`,
    [authorId, excerpt, pictureName, reason, now],
  );
}

export function findRemoval(sql: Sql, id: string): Promise<Removal | undefined> {
  return sql.first(
    'SELECT author_id, excerpt, picture_name, reason FROM content_removals WHERE id = $1',
    [id],
  );
}

export async function deleteRemovalsBefore(sql: Sql, time: Date): Promise<void> {
  await sql.run('DELETE FROM content_removals WHERE created_at < $1', [time]);
}
