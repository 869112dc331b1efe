import { findAccount, type Account } from '../accounts/users.queries.ts';
import { announceMembers } from '../ensembles/stewardship.ts';
import type { Sql } from '../platform/database.ts';
import { CommandError, normalizeEmail, type HostCommand } from './command.ts';

interface EnsembleMatch {
  id: string;
  name: string;
  memberCount: number;
}

async function requireEnsemble(sql: Sql, nameOrId: string): Promise<EnsembleMatch> {
  const matches = await sql.rows<EnsembleMatch>(
    `SELECT id, name, (SELECT count(*) FROM active_members WHERE ensemble_id = e.id) AS member_count
     FROM ensembles e WHERE lower($1) IN (id::text, lower(name)) ORDER BY created_at`,
    [nameOrId.trim()],
  );
  if (!matches[0]) throw new CommandError(`No ensemble has the name or id “${nameOrId}”.`);
  if (matches.length === 1) return matches[0];
  const lines = matches.map(({ id, memberCount }) => `  ${id} (members: ${memberCount})`);
  throw new CommandError(
    [`Several ensembles are named “${nameOrId}”. Pass one of these ids:`, ...lines].join('\n'),
  );
}

async function requireActiveMusician(sql: Sql, email: string): Promise<Account> {
  const account = await findAccount(sql, normalizeEmail(email));
  if (!account?.emailConfirmed)
    throw new CommandError(`No account has confirmed the address ${email}.`);
  if (account.state !== 'active') throw new CommandError(`${email} is ${account.state}.`);
  if (account.kind !== 'musician') throw new CommandError(`${email} is not a musician account.`);
  return account;
}

/** A current member keeps their role and status. Anyone else joins without a role. */
async function upsertAdminMembership(tx: Sql, ensembleId: string, userId: string): Promise<void> {
  await tx.run(
    `INSERT INTO memberships AS m (ensemble_id, user_id, state, state_since)
     VALUES ($1, $2, 'active', $3)
     ON CONFLICT (user_id, ensemble_id) DO UPDATE SET
       role_id = NULL, status = DEFAULT, is_leader = false, board_position = NULL, request_note = '',
       state = 'active', state_since = $3
     WHERE m.state <> 'active'`,
    [ensembleId, userId, new Date()],
  );
  await tx.run(
    `UPDATE memberships SET permission = 'admin', next_state = NULL WHERE ensemble_id = $1 AND user_id = $2`,
    [ensembleId, userId],
  );
}

export const appointEnsembleAdmin: HostCommand = {
  takes: ['EMAIL', 'ENSEMBLE'],
  summary: 'Make an account an admin of the ensemble with that name or id',
  run: (db, email, nameOrId) =>
    db.transaction(async tx => {
      const account = await requireActiveMusician(tx, email);
      const ensemble = await requireEnsemble(tx, nameOrId);
      await upsertAdminMembership(tx, ensemble.id, account.id);
      await announceMembers(tx, ensemble.id, [account.id]);
      return `${email} is now an admin of ${ensemble.name}.`;
    }),
};
