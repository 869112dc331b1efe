import { CommandError, type HostCommand } from './command.ts';

export const appointModerator: HostCommand = {
  takes: ['EMAIL'],
  summary: 'Let an account review catalog submissions and reports',
  async run(db, email) {
    // An unconfirmed account may belong to anyone who typed the address.
    const changed = await db.run(
      'UPDATE users SET is_moderator = true WHERE email = $1 AND email_confirmed',
      [email.trim().toLowerCase()],
    );
    if (changed === 0) throw new CommandError(`No account has confirmed the address ${email}.`);
    return `${email} is now a moderator.`;
  },
};
