import type {
  Follower,
  FollowerPage,
  FollowerQuery,
  FollowList,
} from '@ripieno/contract/social/follows';
import type { Sql } from '../platform/database.ts';
import { toPage } from '../platform/paging.ts';

const PAGE_SIZE = 50;

/** Omits suspended users and ensembles that are no longer public. */
export function listFollows(sql: Sql, followerId: string): Promise<FollowList['follows']> {
  return sql.rows(
    `SELECT 'ensemble' AS type, e.id, e.name, f.approved
     FROM follows f JOIN public_ensembles e ON e.id = f.ensemble_id WHERE f.follower_id = $1
     UNION ALL
     SELECT 'user', u.id, CASE WHEN f.approved OR f.is_name_known THEN u.name END, f.approved
     FROM follows f JOIN users u ON u.id = f.user_id AND u.state = 'active' WHERE f.follower_id = $1
     ORDER BY type, name`,
    [followerId],
  );
}

export async function listFollowers(
  sql: Sql,
  userId: string,
  query: FollowerQuery,
): Promise<FollowerPage> {
  const rows = await sql.rows<Follower>(
    `SELECT u.id, u.name, instruments_of(u.id) AS instruments, f.serial
     FROM follows f JOIN users u ON u.id = f.follower_id AND u.state = 'active'
     WHERE f.user_id = $1 AND f.approved = $2 AND f.serial < $3 ORDER BY f.serial DESC LIMIT ${PAGE_SIZE + 1}`,
    [userId, !query.pending, query.before],
  );
  const [followers, next] = toPage(rows, PAGE_SIZE, row => row.serial);
  return { followers, next };
}

export function countFollows(sql: Sql, followerId: string): Promise<number> {
  return sql.run('SELECT FROM follows WHERE follower_id = $1', [followerId]);
}

/** A private profile is followable by anyone who has its id, as from a link that its owner shared. */
export function readFollowableUser(
  sql: Sql,
  followerId: string,
  userId: string,
): Promise<{ isPrivate: boolean }> {
  return sql.one(
    `SELECT is_private FROM users
     WHERE id = $2 AND id <> $1 AND state = 'active' AND kind = 'musician' AND email_confirmed
       AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = $1 AND other_id = $2)`,
    [followerId, userId],
  );
}

export interface NewFollow {
  followerId: string;
  userId?: string;
  ensembleId?: string;
  approved: boolean;
  isNameKnown: boolean;
}

/** Returns the new row's id, or undefined if the follow already exists. */
export async function insertFollow(
  tx: Sql,
  follow: NewFollow,
  now: Date,
): Promise<string | undefined> {
  const [followId] = await tx.column(
    `INSERT INTO follows (follower_id, user_id, ensemble_id, approved, is_name_known, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id`,
    [follow.followerId, follow.userId, follow.ensembleId, follow.approved, follow.isNameKnown, now],
  );
  return followId;
}

export async function deleteFollow(sql: Sql, followerId: string, targetId: string): Promise<void> {
  await sql.run('DELETE FROM follows WHERE follower_id = $1 AND $2 IN (user_id, ensemble_id)', [
    followerId,
    targetId,
  ]);
}

export async function approveFollow(sql: Sql, followerId: string, userId: string): Promise<void> {
  await sql.one(
    'UPDATE follows SET approved = true WHERE follower_id = $1 AND user_id = $2 RETURNING id',
    [followerId, userId],
  );
}

export function findPendingFollower(
  sql: Sql,
  followId: string,
): Promise<{ name: string } | undefined> {
  return sql.first(
    `SELECT u.name FROM follows f JOIN users u ON u.id = f.follower_id AND u.state = 'active'
     WHERE f.id = $1 AND NOT f.approved`,
    [followId],
  );
}
