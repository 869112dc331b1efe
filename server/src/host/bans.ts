import { findAccount } from '../accounts/users.queries.ts';
import { announceAccountChange, lockSoleCharges } from '../ensembles/stewardship.ts';
import { CommandError, normalizeEmail, type HostCommand } from './command.ts';

export const banAccount: HostCommand = {
  takes: ['EMAIL'],
  summary: 'Sign an account out everywhere, hide it and refuse its sign-ins',
  run: (db, email) =>
    db.transaction(async tx => {
      const account = await findAccount(tx, normalizeEmail(email));
      if (!account) throw new CommandError(`No account has the address ${email}.`);
      const ensemblesWithoutAdmin = await lockSoleCharges(tx, account.id);
      await tx.run(`UPDATE users SET state = 'banned', is_moderator = false WHERE id = $1`, [
        account.id,
      ]);
      await announceAccountChange(tx, account.id);

      const warnings = ensemblesWithoutAdmin.map(
        ({ name, ensembleId }) =>
          `${name} has no admin now. Run: appoint-admin EMAIL ${ensembleId}`,
      );
      return [`${email} is banned.`, ...warnings].join('\n');
    }),
};

export const unbanAccount: HostCommand = {
  takes: ['EMAIL'],
  summary: 'Lift a ban',
  async run(db, email) {
    // Not 'active': that would publish a profile which its owner had suspended before the ban.
    const rowCount = await db.run(
      `UPDATE users SET state = 'suspended' WHERE email = $1 AND state = 'banned'`,
      [normalizeEmail(email)],
    );
    if (rowCount === 0) throw new CommandError(`No banned account has the address ${email}.`);
    return `${email} can sign in again, and then reactivate or delete the account.`;
  },
};
