import type {
  InvitationLink,
  InviteInput,
  ReceivedInvitation,
  SentInvitation,
} from '@ripieno/contract/ensembles/schemas';
import type { Sql } from '../platform/database.ts';
import { hashToken } from '../platform/tokens.ts';

const SENT_COLUMNS = 'id, email, name, role_id, status, permission, expires_at';

const RECEIVED_COLUMNS = `
  i.id, i.ensemble_id, e.name AS ensemble_name, r.name AS role_name,
  nullif(inviter.name, '') AS inviter_name, i.expires_at`;

/** Takes the present time as $1. */
const IS_OPEN = 'i.accepted_at IS NULL AND i.expires_at > $1';

const OPEN_INVITATIONS = `
  FROM invitations i
  JOIN ensembles e ON e.id = i.ensemble_id
  LEFT JOIN roles r ON r.id = i.role_id
  LEFT JOIN users inviter ON inviter.id = i.invited_by
  WHERE ${IS_OPEN}`;

export function listReceived(sql: Sql, email: string, now: Date): Promise<ReceivedInvitation[]> {
  return sql.rows(
    `SELECT ${RECEIVED_COLUMNS} ${OPEN_INVITATIONS} AND i.email = $2 ORDER BY i.expires_at`,
    [now, email],
  );
}

export function findByLink(
  sql: Sql,
  token: string,
  now: Date,
): Promise<InvitationLink | undefined> {
  return sql.first(
    `SELECT ${RECEIVED_COLUMNS}, i.email, i.name,
            EXISTS (SELECT FROM users WHERE email = i.email AND email_confirmed) AS has_account
     ${OPEN_INVITATIONS} AND i.token_hash = $2`,
    [now, hashToken(token)],
  );
}

/** Uses the link up, and gives the address that it proves. */
export async function spendLink(tx: Sql, token: string, now: Date): Promise<string | undefined> {
  const [email] = await tx.column(
    `UPDATE invitations i SET token_hash = NULL WHERE ${IS_OPEN} AND token_hash = $2 RETURNING email`,
    [now, hashToken(token)],
  );
  return email;
}

export function listSent(sql: Sql, ensembleId: string): Promise<SentInvitation[]> {
  return sql.rows(
    `SELECT ${SENT_COLUMNS} FROM invitations WHERE ensemble_id = $1 AND accepted_at IS NULL ORDER BY email`,
    [ensembleId],
  );
}

export function findInvitee(
  sql: Sql,
  ensembleId: string,
  email: string,
): Promise<{ id: string; isMember: boolean; emailConfirmed: boolean } | undefined> {
  return sql.first(
    `SELECT id, email_confirmed,
            EXISTS (SELECT FROM active_members WHERE user_id = u.id AND ensemble_id = $1) AS is_member
     FROM users u WHERE email = $2`,
    [ensembleId, email],
  );
}

interface NewInvitation extends InviteInput {
  ensembleId: string;
  invitedBy: string;
  token: string;
  expiresAt: Date;
}

/** Inviting an address again replaces its earlier invitation and link. */
export function saveInvitation(tx: Sql, invitation: NewInvitation): Promise<SentInvitation> {
  const { name = '', roleId, status = 'permanent', permission = 'member' } = invitation;
  return tx.one(
    `INSERT INTO invitations (ensemble_id, email, name, role_id, status, permission, token_hash, invited_by, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (email, ensemble_id) DO UPDATE SET
       name = $3, role_id = $4, status = $5, permission = $6, token_hash = $7, invited_by = $8,
       expires_at = $9, accepted_at = NULL
     RETURNING ${SENT_COLUMNS}`,
    [
      invitation.ensembleId,
      invitation.email,
      name,
      roleId,
      status,
      permission,
      hashToken(invitation.token),
      invitation.invitedBy,
      invitation.expiresAt,
    ],
  );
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
       UPDATE invitations i SET accepted_at = $1, token_hash = NULL
       WHERE ${IS_OPEN} AND email = (SELECT email FROM users WHERE id = $2) AND id = coalesce($3, id)
       RETURNING ensemble_id, role_id, status, permission),
     joined AS (
       INSERT INTO memberships AS m (ensemble_id, user_id, role_id, status, permission, state, state_since)
       SELECT ensemble_id, $2, role_id, status, permission, 'active', $1 FROM accepted
       ON CONFLICT (user_id, ensemble_id) DO UPDATE SET
         role_id = excluded.role_id, status = excluded.status, permission = excluded.permission,
         is_leader = false, board_position = NULL, state = 'active', state_since = $1
       WHERE m.state <> 'active')
     SELECT ensemble_id FROM accepted`,
    [now, userId, invitationId],
  );
}

export function deleteReceived(
  tx: Sql,
  invitationId: string,
  email: string,
): Promise<{ ensembleId: string }> {
  return tx.one(
    'DELETE FROM invitations WHERE id = $1 AND email = $2 AND accepted_at IS NULL RETURNING ensemble_id',
    [invitationId, email],
  );
}

export async function becomeMusician(tx: Sql, userId: string): Promise<void> {
  await tx.run(`UPDATE users SET kind = 'musician' WHERE id = $1`, [userId]);
}
