import type { Candidate } from '@ripieno/contract/ensembles/candidates';
import type {
  InvitationChanges,
  InviteInput,
  SentInvitation,
} from '@ripieno/contract/ensembles/schemas';
import type { Sql } from '../platform/database.ts';
import { hashToken } from '../platform/tokens.ts';

export interface Invitee extends InviteInput {
  /** Set for someone picked from a search. */
  inviteeId?: string | null;
}

/** Of `invitations i`. Takes the present time as $2. */
const SENT_COLUMNS = `
  i.id, CASE WHEN i.invitee_id IS NULL THEN i.email END AS email,
  coalesce((SELECT name FROM users WHERE id = i.invitee_id), i.name) AS name,
  i.role_id, i.status, i.permission, i.expires_at,
  CASE WHEN i.declined THEN 'declined' WHEN i.mail_failed THEN 'undelivered'
       WHEN i.expires_at <= $2 THEN 'expired' ELSE 'open' END AS state`;

/** The confirmed account that has the address of `invitations i`, or null. */
const CONFIRMED_USER_ID = '(SELECT id FROM users WHERE email = i.email AND email_confirmed)';

export function listSent(sql: Sql, ensembleId: string, now: Date): Promise<SentInvitation[]> {
  return sql.rows(
    `SELECT ${SENT_COLUMNS} FROM invitations i WHERE ensemble_id = $1 AND accepted_at IS NULL ORDER BY 2, 3`,
    [ensembleId, now],
  );
}

export function readInvitees(sql: Sql, ensembleId: string, ids: string[]): Promise<Invitee[]> {
  return sql.rows(
    `SELECT email, name, role_id, status, permission, invitee_id FROM invitations
     WHERE ensemble_id = $1 AND id = ANY($2) AND accepted_at IS NULL`,
    [ensembleId, ids],
  );
}

/** Searches only public profiles and the viewer's contacts, since no other can be visible. */
export function findCandidates(
  sql: Sql,
  viewerId: string,
  ensembleId: string,
  searchText: string,
): Promise<Candidate[]> {
  const isMatch = 'name_words(name) @@ (SELECT build_prefix_query($3))';
  const memberIds = 'SELECT user_id FROM active_members WHERE ensemble_id = $2';
  return sql.rows(
    `SELECT u.id AS user_id, u.name, instruments_of(u.id) AS instruments
     FROM (
       SELECT name, id FROM users WHERE NOT is_private AND ${isMatch}
       UNION ALL
       SELECT name, id FROM users WHERE is_private AND ${isMatch} AND id = ANY (ARRAY(
         SELECT user_id FROM profile_contacts WHERE viewer_id = $1 EXCEPT ${memberIds}))
       ORDER BY name
     ) u, LATERAL (SELECT FROM visible_profiles WHERE viewer_id = $1 AND user_id = u.id LIMIT 1) visible
     WHERE u.id NOT IN (${memberIds})
     ORDER BY u.name LIMIT 20`,
    [viewerId, ensembleId, searchText],
  );
}

export function readCandidateAddress(
  sql: Sql,
  viewerId: string,
  userId: string,
): Promise<{ email: string }> {
  return sql.one(
    `SELECT u.email FROM users u JOIN visible_profiles v ON v.user_id = u.id
     WHERE v.viewer_id = $1 AND u.id = $2`,
    [viewerId, userId],
  );
}

interface Batch {
  ensembleId: string;
  invitedBy: string;
  now: Date;
  expiresAt: Date;
  /** Whether an address that was invited before gets a new invitation and link. */
  again: boolean;
}

interface Saved extends SentInvitation {
  address: string;
  /** The confirmed account that has this address. */
  userId: string | null;
}

/** Leaves out members. Each address may occur once. */
export function saveInvitations(
  tx: Sql,
  batch: Batch,
  invitees: (Invitee & { token: string })[],
): Promise<Saved[]> {
  const rows = invitees.map(({ token, ...invitee }) => ({ ...invitee, hash: hashToken(token) }));
  return tx.rows(
    `INSERT INTO invitations AS i
       (ensemble_id, email, name, role_id, status, permission, invitee_id, token_hash, invited_by, expires_at)
     SELECT $1, email, coalesce(name, ''), "roleId", coalesce(status, 'permanent'),
            coalesce(permission, 'member'), "inviteeId", hash, $3, $4
     FROM json_to_recordset($5) AS listed (
       email text, name text, "roleId" uuid, status text, permission text, "inviteeId" uuid, hash text)
     WHERE email NOT IN (
       SELECT u.email FROM active_members m JOIN users u ON u.id = m.user_id
       WHERE m.ensemble_id = $1 AND u.email IS NOT NULL)
     ON CONFLICT (email, ensemble_id) DO UPDATE SET
       name = excluded.name, role_id = excluded.role_id, status = excluded.status,
       permission = excluded.permission, invitee_id = excluded.invitee_id, token_hash = excluded.token_hash,
       invited_by = $3, expires_at = $4, accepted_at = NULL, declined = false, mail_failed = false
     WHERE $6
     RETURNING ${SENT_COLUMNS}, i.email AS address,
               ${CONFIRMED_USER_ID} AS user_id`,
    [
      batch.ensembleId,
      batch.now,
      batch.invitedBy,
      batch.expiresAt,
      JSON.stringify(rows),
      batch.again,
    ],
  );
}

export function updateInvitation(
  tx: Sql,
  id: string,
  { roleId, status, permission }: InvitationChanges,
): Promise<{ userId: string | null }> {
  return tx.one(
    `UPDATE invitations i SET role_id = CASE WHEN $2 THEN $3 ELSE role_id END,
       status = coalesce($4, status), permission = coalesce($5, permission)
     WHERE id = $1 AND accepted_at IS NULL
     RETURNING ${CONFIRMED_USER_ID} AS user_id`,
    [id, roleId !== undefined, roleId, status, permission],
  );
}

export function deleteSent(tx: Sql, id: string): Promise<{ userId: string | null }> {
  return tx.one(
    `DELETE FROM invitations i WHERE id = $1 AND accepted_at IS NULL
     RETURNING ${CONFIRMED_USER_ID} AS user_id`,
    [id],
  );
}

/** Gives its ensemble, unless a newer link has replaced this one. */
export function markUndelivered(sql: Sql, token: string): Promise<string[]> {
  return sql.column(
    'UPDATE invitations SET mail_failed = true WHERE token_hash = $1 RETURNING ensemble_id',
    [hashToken(token)],
  );
}
