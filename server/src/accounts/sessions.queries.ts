import type { AccountState } from '../platform/auth/caller.ts';
import type { Sql } from '../platform/database.ts';
import { hashToken } from '../platform/tokens.ts';

interface KnownToken {
  sessionId: string;
  userId: string;
  serial: number;
  state: AccountState;
}

export function insertSession(tx: Sql, userId: string, now: Date): Promise<{ id: string }> {
  return tx.one('INSERT INTO sessions (user_id, created_at) VALUES ($1, $2) RETURNING id', [
    userId,
    now,
  ]);
}

export async function insertRefreshToken(
  tx: Sql,
  sessionId: string,
  token: string,
  expiresAt: Date,
): Promise<void> {
  await tx.run(
    'INSERT INTO refresh_tokens (token_hash, session_id, expires_at) VALUES ($1, $2, $3)',
    [hashToken(token), sessionId, expiresAt],
  );
}

export function findRefreshToken(
  tx: Sql,
  token: string,
  now: Date,
): Promise<KnownToken | undefined> {
  return tx.first(
    `SELECT t.session_id, s.user_id, t.serial, u.state
     FROM refresh_tokens t JOIN sessions s ON s.id = t.session_id JOIN users u ON u.id = s.user_id
     WHERE t.token_hash = $1 AND t.expires_at > $2 FOR NO KEY UPDATE OF s`,
    [hashToken(token), now],
  );
}

export async function expireOlderTokens(
  tx: Sql,
  { sessionId, serial }: KnownToken,
  at: Date,
): Promise<void> {
  await tx.run(
    'UPDATE refresh_tokens SET expires_at = $3 WHERE session_id = $1 AND serial < $2 AND expires_at > $3',
    [sessionId, serial, at],
  );
}

export async function deleteSessionOf(sql: Sql, token: string): Promise<void> {
  await sql.run(
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)',
    [hashToken(token)],
  );
}

export async function deleteExpiredSessions(sql: Sql, now: Date): Promise<void> {
  await sql.run('DELETE FROM refresh_tokens WHERE expires_at <= $1', [now]);
  await sql.run(
    'DELETE FROM sessions s WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = s.id)',
  );
}

export async function saveDeviceToken(tx: Sql, sessionId: string, token: string): Promise<void> {
  // A device that changes hands stops getting its earlier user's pushes.
  await tx.run('DELETE FROM device_tokens WHERE token = $1 AND session_id <> $2', [
    token,
    sessionId,
  ]);
  await tx.run(
    `INSERT INTO device_tokens (session_id, user_id, token) SELECT id, user_id, $1 FROM sessions WHERE id = $2
     ON CONFLICT (session_id) DO UPDATE SET token = $1`,
    [token, sessionId],
  );
}

export async function deleteDeviceToken(sql: Sql, sessionId: string): Promise<void> {
  await sql.run('DELETE FROM device_tokens WHERE session_id = $1', [sessionId]);
}
