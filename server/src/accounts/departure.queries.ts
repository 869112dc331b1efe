import type { Sql } from '../platform/database.ts';

export async function setState(
  tx: Sql,
  userId: string,
  state: 'active' | 'suspended',
): Promise<void> {
  await tx.one(
    `UPDATE users SET state = $2 WHERE id = $1 AND state IN ('active', 'suspended') RETURNING id`,
    [userId, state],
  );
}

/**
 * Deletes the user's row, so that each table's own ON DELETE rule decides what goes and what stays.
 * A blank row with the old sign-ins takes its place, to tell devices why they are turned away.
 */
export async function replaceWithTombstone(tx: Sql, userId: string, now: Date): Promise<void> {
  const gone = await tx.one<
    Record<'email' | 'kind' | 'sessions' | 'tokens', string> & { emailConfirmed: boolean }
  >(
    `DELETE FROM users WHERE id = $1 AND state <> 'deleted'
     RETURNING email, kind, email_confirmed,
       (SELECT json_agg(s)::text FROM sessions s WHERE s.user_id = $1) AS sessions,
       (SELECT json_agg(t)::text FROM refresh_tokens t JOIN sessions s ON s.id = t.session_id
        WHERE s.user_id = $1) AS tokens`,
    [userId],
  );
  // Invitations to an address that the user never proved may be someone else's.
  if (gone.emailConfirmed) {
    await tx.run('DELETE FROM invitations WHERE email = $1', [gone.email]);
    await tx.run('DELETE FROM addressees WHERE email = $1', [gone.email]);
  }
  await tx.run(
    `WITH tombstone AS (
       INSERT INTO users (id, name, kind, state, created_at) VALUES ($1, '', $2, 'deleted', $3)),
     sign_ins AS (INSERT INTO sessions SELECT * FROM json_populate_recordset(NULL::sessions, $4))
     INSERT INTO refresh_tokens (token_hash, session_id, expires_at)
     SELECT token_hash, session_id, expires_at FROM json_populate_recordset(NULL::refresh_tokens, $5)`,
    [userId, gone.kind, now, gone.sessions, gone.tokens],
  );
}

/** Also deletes other users' notifications that hold a purged id. */
export async function purgeTombstones(sql: Sql, before: Date): Promise<void> {
  await sql.run(
    `WITH purged AS (DELETE FROM users WHERE state = 'deleted' AND created_at <= $1 RETURNING id::text)
     DELETE FROM notifications
     WHERE notice = 'substitution_update' AND payload::jsonb -> 'userIds' ?| ARRAY(TABLE purged)`,
    [before],
  );
}

/** For an ensemble whose other members are all suspended, so that it has an admin when they return. */
export async function promoteSeniorMember(
  tx: Sql,
  ensembleId: string,
  leaverId: string,
): Promise<void> {
  await tx.run(
    `UPDATE memberships SET permission = 'admin', next_state = NULL WHERE id = (
       SELECT id FROM active_members WHERE ensemble_id = $1 AND user_id <> $2
       ORDER BY user_id IN (SELECT id FROM users WHERE state = 'banned'),
                permission = 'admin' DESC, organizes DESC, joined_at LIMIT 1)`,
    [ensembleId, leaverId],
  );
}
