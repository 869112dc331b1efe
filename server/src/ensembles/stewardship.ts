import type { Handover } from '@ripieno/contract/accounts/settings';
import type { Sql } from '../platform/database.ts';
import { publish } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';

/** Tells the members, and these users too, who may have just ceased to be members. */
export function announceMembers(
  tx: Sql,
  ensembleId: string,
  userIds: string[] = [],
): Promise<void> {
  return publish(
    tx,
    { type: 'members.changed', ensembleId },
    ...userIds.map(userId => ({ type: 'standing.changed' as const, ensembleId, userId })),
  );
}

/** Announces a change of the user's account to each ensemble that lists them or their request. */
export async function announceAccountChange(tx: Sql, userId: string): Promise<void> {
  const ensembleIds = await tx.column(
    `SELECT ensemble_id FROM memberships WHERE user_id = $1 AND state IN ('active', 'requested')`,
    [userId],
  );
  for (const ensembleId of ensembleIds) await announceMembers(tx, ensembleId);
}

/** Call it after a change, with the ensemble locked. Refusing undoes the change. */
export async function requireAnAdmin(tx: Sql, ensembleId: string): Promise<void> {
  const admins = await tx.run('SELECT FROM acting_admins WHERE ensemble_id = $1', [ensembleId]);
  if (admins === 0) throw new Refusal('last_admin');
}

/** The ensembles that would have no admin without this user. Locks all of the user's ensembles. */
export async function lockSoleCharges(tx: Sql, userId: string): Promise<Handover[]> {
  await tx.run(
    `SELECT FROM ensembles WHERE id IN (SELECT ensemble_id FROM active_members WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  return tx.rows(
    `SELECT e.id AS ensemble_id, e.name, others.*
     FROM active_members mine JOIN ensembles e ON e.id = mine.ensemble_id,
     LATERAL (
       SELECT count(*) > 0 AS has_other_members, coalesce(
         json_agg(json_build_object('membershipId', m.id, 'name', u.name) ORDER BY u.name)
           FILTER (WHERE u.state = 'active' AND NOT u.must_confirm), '[]') AS successors
       FROM active_members m JOIN users u ON u.id = m.user_id
       WHERE m.ensemble_id = e.id AND u.id <> $1 AND u.state <> 'deleted') others
     WHERE mine.user_id = $1 AND mine.permission = 'admin'
       AND NOT EXISTS (SELECT FROM acting_admins WHERE ensemble_id = e.id AND user_id <> $1)
     ORDER BY e.name`,
    [userId],
  );
}

export async function appointAdmin(
  tx: Sql,
  ensembleId: string,
  membershipId: string,
): Promise<void> {
  await tx.one(
    `UPDATE memberships SET permission = 'admin', next_state = NULL
     WHERE ensemble_id = $1 AND id = $2 AND state = 'active' RETURNING id`,
    [ensembleId, membershipId],
  );
  await announceMembers(tx, ensembleId);
}

/** Takes along all that belongs to the ensemble. */
export async function deleteEnsemble(tx: Sql, ensembleId: string): Promise<void> {
  const userIds = await tx.column(
    `SELECT user_id FROM memberships WHERE ensemble_id = $1 AND state IN ('active', 'requested')`,
    [ensembleId],
  );
  await tx.run('DELETE FROM ensembles WHERE id = $1', [ensembleId]);
  await announceMembers(tx, ensembleId, userIds);
}
