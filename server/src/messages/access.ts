import type { Sql } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';

interface Reading {
  ensembleId: string;
  authorId: string | null;
  organizes: boolean;
}

/** Refuses with `not_found` unless the user may read the message today. */
export function requireReader(sql: Sql, userId: string, messageId: string): Promise<Reading> {
  return sql.one(
    'SELECT ensemble_id, author_id, organizes FROM readable_messages WHERE user_id = $1 AND id = $2',
    [userId, messageId],
  );
}

export async function requireOrganizer(
  sql: Sql,
  userId: string,
  messageId: string,
): Promise<Reading> {
  const reading = await requireReader(sql, userId, messageId);
  if (!reading.organizes) throw new Refusal('organizers_only');
  return reading;
}

export function readersOf(sql: Sql, messageId: string): Promise<string[]> {
  return sql.column('SELECT user_id FROM readable_messages WHERE id = $1', [messageId]);
}

export function readersOfComment(
  sql: Sql,
  messageId: string,
  commentId: string,
): Promise<string[]> {
  return sql.column(
    'SELECT g.user_id FROM readable_messages g, comments_for(g.user_id, g.id) c WHERE g.id = $1 AND c.id = $2',
    [messageId, commentId],
  );
}
