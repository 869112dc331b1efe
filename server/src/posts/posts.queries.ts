import type { FeedPost, PostContent, PostInput, PostPage } from '@ripieno/contract/social/posts';
import { REACTION_KINDS, SOCIAL_LIMITS, type ReactionKind } from '@ripieno/contract/social/terms';
import type { Sql } from '../platform/database.ts';
import { toPage } from '../platform/paging.ts';

/** One more than a page, to detect whether a next page exists. */
const ROW_LIMIT = SOCIAL_LIMITS.postsPerPage + 1;

const REACTION_COUNTS = REACTION_KINDS.map(
  kind => `'${kind}', count(*) FILTER (WHERE kind = '${kind}')`,
).join(', ');

/** The `FeedPost` rows that the viewer $1 may see. */
const SELECT_VISIBLE_POSTS = `
  SELECT p.id, p.serial, a.author_type, p.author_id, a.author_name, p.body, p.created_at, p.edited_at,
         file_info(p.picture_key) AS picture, r.reaction_counts, r.own_reaction,
         (SELECT photo_key FROM profiles WHERE user_id = p.user_id) AS author_photo_key,
         (SELECT count(*) FROM list_post_comments($1, p.id)) AS comment_count,
         (p.author_id = $1 OR p.author_id IN (
           SELECT ensemble_id FROM active_members WHERE user_id = $1 AND organizes)) IS TRUE AS can_manage
  FROM posts p, find_visible_author($1, p.author_id) a, LATERAL (
    SELECT json_build_object(${REACTION_COUNTS}) AS reaction_counts,
           min(kind) FILTER (WHERE user_id = $1) AS own_reaction
    FROM reactions WHERE post_id = p.id) r`;

function buildPostPage(rows: FeedPost[]): PostPage {
  const [posts, next] = toPage(rows, SOCIAL_LIMITS.postsPerPage, row => row.serial);
  return { posts, next };
}

/**
 * A page can only contain posts by the ROW_LIMIT authors who posted most recently. So the cost is one
 * index lookup per followed author plus a constant, whatever the size of `posts`.
 */
export async function listFeed(sql: Sql, viewerId: string, before: number): Promise<PostPage> {
  const rows = await sql.rows<FeedPost>(
    `WITH followed_authors (id) AS (
       SELECT coalesce(user_id, ensemble_id) FROM follows WHERE follower_id = $1 AND approved
       UNION SELECT ensemble_id FROM active_members WHERE user_id = $1
       UNION SELECT $1
     ), sorted_authors AS (
       SELECT id, (SELECT max(serial) FROM posts WHERE author_id = f.id AND serial < $2) AS latest_serial
       FROM followed_authors f ORDER BY latest_serial DESC NULLS LAST
     ), recent_authors AS (
       SELECT s.id FROM sorted_authors s, find_visible_author($1, s.id)
       ORDER BY latest_serial DESC NULLS LAST LIMIT ${ROW_LIMIT}
     )
     ${SELECT_VISIBLE_POSTS}
     WHERE p.id = ANY (ARRAY(
       SELECT recent.id FROM recent_authors author, LATERAL (
         SELECT id, serial FROM posts WHERE author_id = author.id AND serial < $2
         ORDER BY serial DESC LIMIT ${ROW_LIMIT}) recent
       ORDER BY recent.serial DESC LIMIT ${ROW_LIMIT}))
     ORDER BY p.serial DESC`,
    [viewerId, before],
  );
  return buildPostPage(rows);
}

/** A null `viewerId` is an anonymous visitor. */
export async function listPostsByAuthor(
  sql: Sql,
  viewerId: string | null,
  authorId: string,
  before: number,
): Promise<PostPage> {
  await sql.one('SELECT author_type FROM find_visible_author($1, $2)', [viewerId, authorId]);
  const rows = await sql.rows<FeedPost>(
    `${SELECT_VISIBLE_POSTS} WHERE p.id = ANY (ARRAY(
       SELECT id FROM posts WHERE author_id = $2 AND serial < $3 ORDER BY serial DESC LIMIT ${ROW_LIMIT}))
     ORDER BY p.serial DESC`,
    [viewerId, authorId, before],
  );
  return buildPostPage(rows);
}

/** Refuses with `not_found` unless the viewer may see the post. */
export function readPost(sql: Sql, viewerId: string | null, postId: string): Promise<FeedPost> {
  return sql.one(`${SELECT_VISIBLE_POSTS} WHERE p.id = $2`, [viewerId, postId]);
}

/** A retry with the same `clientKey` overwrites the first attempt instead of adding a post. */
export function upsertPost(
  tx: Sql,
  { userId, ensembleId }: { userId: string; ensembleId?: string },
  input: PostInput,
  now: Date,
): Promise<{ id: string }> {
  return tx.one(
    `INSERT INTO posts (created_by, user_id, ensemble_id, body, picture_key, client_key, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (created_by, client_key) DO UPDATE SET (user_id, ensemble_id, body, picture_key) = ($2, $3, $4, $5)
     WHERE posts.user_id = $1
        OR posts.ensemble_id IN (SELECT ensemble_id FROM active_members WHERE user_id = $1 AND organizes)
     RETURNING id`,
    [
      userId,
      ensembleId ? null : userId,
      ensembleId,
      input.body,
      input.pictureKey,
      input.clientKey,
      now,
    ],
  );
}

export async function updatePost(
  tx: Sql,
  postId: string,
  content: PostContent,
  now: Date,
): Promise<void> {
  await tx.run('UPDATE posts SET body = $2, picture_key = $3, edited_at = $4 WHERE id = $1', [
    postId,
    content.body,
    content.pictureKey,
    now,
  ]);
}

export async function deletePost(sql: Sql, postId: string): Promise<void> {
  await sql.run('DELETE FROM posts WHERE id = $1', [postId]);
}

export async function upsertReaction(
  sql: Sql,
  userId: string,
  postId: string,
  kind: ReactionKind,
): Promise<void> {
  await sql.run(
    `INSERT INTO reactions (user_id, post_id, kind) VALUES ($1, $2, $3)
     ON CONFLICT (post_id, user_id) DO UPDATE SET kind = $3`,
    [userId, postId, kind],
  );
}

export async function deleteReaction(sql: Sql, userId: string, postId: string): Promise<void> {
  await sql.run('DELETE FROM reactions WHERE user_id = $1 AND post_id = $2', [userId, postId]);
}
