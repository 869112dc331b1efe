import type { BlockList } from '@ripieno/contract/social/follows';
import type { Sql } from '../platform/database.ts';
import { isNameKnown } from '../profiles/known-names.queries.ts';

export function listBlockedUsers(sql: Sql, blockerId: string): Promise<BlockList['users']> {
  return sql.rows(
    `SELECT u.id, CASE WHEN b.is_name_known THEN u.name END AS name
     FROM blocks b JOIN users u ON u.id = b.blocked_id WHERE b.blocker_id = $1 ORDER BY 2, 1`,
    [blockerId],
  );
}

/** Refuses with `not_found` if `blockedId` is unknown, deleted or equal to `blockerId`. */
export async function upsertBlock(
  tx: Sql,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  await tx.one(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at, is_name_known)
     SELECT $1, id, $3, $4 FROM users WHERE id = $2 AND id <> $1 AND state <> 'deleted'
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at RETURNING blocked_id`,
    [blockerId, blockedId, now, await isNameKnown(tx, blockerId, blockedId, now)],
  );
}

export async function deleteBlock(sql: Sql, blockerId: string, blockedId: string): Promise<void> {
  await sql.run('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}
