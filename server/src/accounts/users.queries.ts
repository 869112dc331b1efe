import type { SignUpInput, User } from '@ripieno/contract/accounts/schemas';
import type { Language } from '@ripieno/contract/languages';
import { USER_COLUMNS, type AccountState } from '../platform/auth/caller.ts';
import type { Sql } from '../platform/database.ts';

export interface Account extends User {
  state: AccountState;
  passwordHash: string | null;
}

/** A subquery for the name of the user whose id is in `column`. Null for a deleted account. */
export const selectUserName = (column: string): string =>
  `(SELECT nullif(name, '') FROM users WHERE id = ${column})`;

export function findAccount(sql: Sql, email: string): Promise<Account | undefined> {
  return sql.first(
    `SELECT ${USER_COLUMNS}, u.state, u.password_hash FROM users u WHERE u.email = $1`,
    [email],
  );
}

export function readUser(sql: Sql, userId: string): Promise<User> {
  return sql.one(`SELECT ${USER_COLUMNS} FROM users u WHERE u.id = $1`, [userId]);
}

interface NewUser extends Omit<SignUpInput, 'password'> {
  passwordHash: string | null;
  language: Language;
  /** The mailbox is proven, which displaces an account that never proved it. */
  proven: boolean;
}

/** Gives nothing when the address is taken. */
export async function insertUser(tx: Sql, user: NewUser, now: Date): Promise<string | undefined> {
  const [id] = await tx.column(
    `INSERT INTO users AS u (email, name, kind, language, password_hash, is_private, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (email) DO UPDATE SET
       name = $2, kind = $3, language = $4, is_private = $6, state = 'active'
     WHERE $8 AND NOT u.email_confirmed AND u.state <> 'banned'
     RETURNING id`,
    [
      user.email,
      user.name,
      user.kind,
      user.language,
      user.passwordHash,
      user.isPrivate ?? true,
      now,
      user.proven,
    ],
  );
  return id;
}

export async function requireConfirmation(tx: Sql, userId: string): Promise<void> {
  await tx.run('UPDATE users SET must_confirm = true WHERE id = $1', [userId]);
}

export function markConfirmed(tx: Sql, userId: string): Promise<User> {
  return tx.one(
    `UPDATE users u SET email_confirmed = true, must_confirm = false WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId],
  );
}

/** Codes that could sign someone in, or move the account, end too. */
export async function endSignIns(tx: Sql, userId: string, keptSessionId?: string): Promise<void> {
  await tx.run('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    keptSessionId,
  ]);
  await tx.run(`DELETE FROM email_codes WHERE user_id = $1 AND purpose <> 'confirm'`, [userId]);
}

/**
 * Gives the account to whoever proved its mailbox from outside: all sign-ins and open codes end.
 * If it was unconfirmed, someone else may have made it, so its feed address ends too.
 */
export async function handToMailboxOwner(
  tx: Sql,
  userId: string,
  passwordHash: string | null,
): Promise<void> {
  await tx.run('UPDATE users SET calendar_token = DEFAULT WHERE id = $1 AND NOT email_confirmed', [
    userId,
  ]);
  await tx.run('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
  await endSignIns(tx, userId);
  await markConfirmed(tx, userId);
}

/** Holds off a password change until the transaction ends; false if one came first. */
export async function holdPassword(tx: Sql, { id, passwordHash }: Account): Promise<boolean> {
  return (
    (await tx.run('SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE', [
      id,
      passwordHash,
    ])) > 0
  );
}

/** Serializes writes that concern these users. The fixed order prevents deadlocks. */
export async function lockUsers(tx: Sql, userIds: string[]): Promise<void> {
  await tx.run('SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [userIds]);
}
