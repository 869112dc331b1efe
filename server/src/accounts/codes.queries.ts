import { LIMITS } from '@ripieno/contract/limits';
import type { Sql } from '../platform/database.ts';

export type CodePurpose = 'confirm' | 'reset' | 'sign_in' | 'new_address';

export interface StoredCode {
  userId: string;
  purpose: CodePurpose;
  email: string;
  codeHash: string;
}

const valuesOf = (code: StoredCode): string[] => [
  code.userId,
  code.purpose,
  code.email,
  code.codeHash,
];

export async function saveCode(tx: Sql, code: StoredCode, expiresAt: Date): Promise<void> {
  await tx.run(
    `INSERT INTO email_codes (user_id, purpose, email, code_hash, expires_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, purpose) DO UPDATE SET email = $3, code_hash = $4, expires_at = $5, tries = 0`,
    [...valuesOf(code), expiresAt],
  );
}

/** Counts a try and tells whether it was right. A right code expires in the same step. */
export async function tryCode(sql: Sql, code: StoredCode, now: Date): Promise<boolean> {
  const [right = false] = await sql.column<boolean>(
    `UPDATE email_codes SET tries = tries + 1, expires_at = CASE WHEN code_hash = $4 THEN '-infinity' ELSE expires_at END
     WHERE user_id = $1 AND purpose = $2 AND email = $3 AND expires_at > $5 AND tries < $6
     RETURNING code_hash = $4`,
    [...valuesOf(code), now, LIMITS.triesPerCode],
  );
  return right;
}

export async function deleteExpiredCodes(sql: Sql, now: Date): Promise<void> {
  await sql.run('DELETE FROM email_codes WHERE expires_at <= $1', [now]);
}
