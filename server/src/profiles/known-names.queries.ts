import type { Sql } from '../platform/database.ts';

/** Whether a screen shows `userId`'s name to `viewerId` now. Holding the id alone reveals no name. */
export async function isNameKnown(
  sql: Sql,
  viewerId: string,
  userId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await sql.run(
    `SELECT WHERE EXISTS (SELECT FROM visible_profiles WHERE viewer_id = $1 AND user_id = $2)
       OR EXISTS (SELECT FROM follows WHERE user_id = $1 AND follower_id = $2)
       OR EXISTS (SELECT FROM conversation_sides WHERE user_id = $1 AND other_id = $2 AND knows_other)
       OR EXISTS (
         SELECT FROM listed_announcements($1, $3) a, users viewer
         WHERE a.user_id = $2 AND viewer.id = $1 AND viewer.kind = 'musician')
       OR EXISTS (
         SELECT FROM memberships theirs JOIN active_members mine USING (ensemble_id)
         WHERE mine.user_id = $1 AND theirs.user_id = $2
           AND (theirs.state = 'active' OR theirs.state = 'requested' AND mine.permission = 'admin'))
       OR EXISTS (
         SELECT FROM post_comments c JOIN posts p ON p.id = c.post_id, find_visible_author($1, p.author_id)
         WHERE c.author_id = $2)
       OR EXISTS (
         SELECT FROM message_comments c JOIN readable_messages g ON g.id = c.message_id
         WHERE g.user_id = $1 AND c.author_id = $2)`,
    [viewerId, userId, now],
  );
  return rowCount > 0;
}
