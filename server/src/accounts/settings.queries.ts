import type { User } from '@ripieno/contract/accounts/schemas';
import type { AccountChanges } from '@ripieno/contract/accounts/settings';
import { USER_COLUMNS } from '../platform/auth/caller.ts';
import type { Sql } from '../platform/database.ts';
import type { Account } from './users.queries.ts';

export function updateAccount(sql: Sql, userId: string, changes: AccountChanges): Promise<User> {
  return sql.one(
    `UPDATE users u SET name = coalesce($2, name), language = coalesce($3, language)
     WHERE id = $1 AND state = 'active' RETURNING ${USER_COLUMNS}`,
    [userId, changes.name, changes.language],
  );
}

/** Gives nothing if the password has changed since `account` was read. */
export function replacePassword(
  tx: Sql,
  account: Account,
  passwordHash: string,
): Promise<User | undefined> {
  return tx.first(
    `UPDATE users u SET password_hash = $3
     WHERE id = $1 AND state = 'active' AND password_hash IS NOT DISTINCT FROM $2 RETURNING ${USER_COLUMNS}`,
    [account.id, account.passwordHash, passwordHash],
  );
}

export async function replaceEmail(tx: Sql, user: User, email: string): Promise<void> {
  // Or the old address would outlast the account there.
  await tx.run('DELETE FROM invitations WHERE email = $1 AND accepted_at IS NOT NULL', [
    user.email,
  ]);
  // An invitation from a user search is for the account, whatever its address.
  await tx.run(
    `UPDATE invitations i SET email = $2 WHERE invitee_id = $1
       AND NOT EXISTS (SELECT FROM invitations WHERE email = $2 AND ensemble_id = i.ensemble_id)`,
    [user.id, email],
  );
  await tx.one(`UPDATE users SET email = $2 WHERE id = $1 AND state = 'active' RETURNING id`, [
    user.id,
    email,
  ]);
}
