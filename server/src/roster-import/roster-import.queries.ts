import type { KnownAddress } from '@ripieno/contract/roster-import/schemas';
import type { Sql } from '../platform/database.ts';

/** Whom an import leaves out, without the addresses that the admin may not know yet. */
export function listKnownAddresses(sql: Sql, ensembleId: string): Promise<KnownAddress[]> {
  return sql.rows(
    `SELECT DISTINCT ON (email) email, standing FROM (
       SELECT u.email, 'member' AS standing
       FROM active_members m JOIN users u ON u.id = m.user_id
       WHERE m.ensemble_id = $1 AND u.email IS NOT NULL
       UNION ALL
       SELECT email, CASE WHEN accepted_at IS NULL THEN 'invited' ELSE 'former' END FROM invitations
       WHERE ensemble_id = $1 AND (invitee_id IS NULL OR accepted_at IS NOT NULL)
     ) known ORDER BY email, standing <> 'member'`,
    [ensembleId],
  );
}
