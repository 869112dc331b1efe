import type { InvitationLink, ReceivedInvitation } from '@ripieno/contract/ensembles/schemas';
import type { Sql } from '../platform/database.ts';
import { hashToken } from '../platform/tokens.ts';

const RECEIVED_COLUMNS = `
  i.id, i.ensemble_id, e.name AS ensemble_name, r.name AS role_name, i.status,
  nullif(inviter.name, '') AS inviter_name, i.expires_at`;

/** Takes the present time as $1. */
const IS_OPEN = 'i.accepted_at IS NULL AND NOT i.declined AND i.expires_at > $1';

/** A link outlasts a sign-up that did not prove the address, so its recipient can take that account over. */
const IS_LINK_VALID = `(${IS_OPEN} OR i.expires_at > $1 AND EXISTS (
  SELECT FROM active_members m JOIN users u ON u.id = m.user_id
  WHERE m.ensemble_id = i.ensemble_id AND u.id = i.invitee_id AND u.must_confirm))`;

const FROM_INVITATIONS = `
  FROM invitations i
  JOIN ensembles e ON e.id = i.ensemble_id
  LEFT JOIN roles r ON r.id = i.role_id
  LEFT JOIN users inviter ON inviter.id = i.invited_by`;

export function listReceived(sql: Sql, email: string, now: Date): Promise<ReceivedInvitation[]> {
  return sql.rows(
    `SELECT ${RECEIVED_COLUMNS} ${FROM_INVITATIONS}
     WHERE ${IS_OPEN} AND i.email = $2 ORDER BY i.expires_at`,
    [now, email],
  );
}

export function findByLink(
  sql: Sql,
  tokenHash: string,
  now: Date,
): Promise<InvitationLink | undefined> {
  return sql.first(
    `SELECT ${RECEIVED_COLUMNS}, i.email, i.name,
            EXISTS (SELECT FROM users WHERE email = i.email AND email_confirmed) AS has_account
     ${FROM_INVITATIONS} WHERE ${IS_LINK_VALID} AND i.token_hash = $2`,
    [now, tokenHash],
  );
}

/** Uses the link up, and gives the address that it proves. */
export async function spendLink(tx: Sql, token: string, now: Date): Promise<string | undefined> {
  const [email] = await tx.column(
    `UPDATE invitations i SET token_hash = NULL WHERE ${IS_LINK_VALID} AND token_hash = $2 RETURNING email`,
    [now, hashToken(token)],
  );
  return email;
}

/** Turns one or all of a user's open invitations into memberships, and gives their ensembles. */
export function joinByInvitation(
  tx: Sql,
  userId: string,
  now: Date,
  invitationId?: string,
): Promise<string[]> {
  return tx.column(
    `WITH accepted AS (
       UPDATE invitations i SET accepted_at = $1, invitee_id = $2
       WHERE ${IS_OPEN} AND email = (SELECT email FROM users WHERE id = $2) AND id = coalesce($3, id)
       RETURNING ensemble_id, role_id, status, permission),
     joined AS (
       INSERT INTO memberships AS m (ensemble_id, user_id, role_id, status, permission, state, state_since)
       SELECT ensemble_id, $2, role_id, status, permission, 'active', $1 FROM accepted
       ON CONFLICT (user_id, ensemble_id) DO UPDATE SET
         role_id = excluded.role_id, status = excluded.status, permission = excluded.permission,
         is_leader = false, board_position = NULL, request_note = '', state = 'active', state_since = $1,
         next_state = NULL
       WHERE m.state <> 'active' OR m.next_state IS NOT NULL)
     SELECT ensemble_id FROM accepted`,
    [now, userId, invitationId],
  );
}

/** The row stays, so that admins see the answer and an import does not ask again. */
export function decline(
  tx: Sql,
  invitationId: string,
  email: string,
): Promise<{ ensembleId: string }> {
  return tx.one(
    `UPDATE invitations SET declined = true, token_hash = NULL
     WHERE id = $1 AND email = $2 AND accepted_at IS NULL AND NOT declined RETURNING ensemble_id`,
    [invitationId, email],
  );
}

export async function becomeMusician(tx: Sql, userId: string): Promise<void> {
  await tx.run(`UPDATE users SET kind = 'musician' WHERE id = $1`, [userId]);
}
