import { CommandError, normalizeEmail, type HostCommand } from './command.ts';

export const appointModerator: HostCommand = {
  takes: ['EMAIL'],
  summary: 'Let an account review catalog submissions and reports',
  async run(db, email) {
    // An unconfirmed account may belong to anyone who typed the address.
    const rowCount = await db.run(
      'UPDATE users SET is_moderator = true WHERE email = $1 AND email_confirmed',
      [normalizeEmail(email)],
    );
    if (rowCount === 0) throw new CommandError(`No account has confirmed the address ${email}.`);
    return `${email} is now a moderator.`;
  },
};

export const dismissModerator: HostCommand = {
  takes: ['EMAIL'],
  summary: 'Make a moderator an ordinary account again',
  async run(db, email) {
    const rowCount = await db.run(
      'UPDATE users SET is_moderator = false WHERE email = $1 AND is_moderator',
      [normalizeEmail(email)],
    );
    if (rowCount === 0) throw new CommandError(`No moderator has the address ${email}.`);
    return `${email} is no longer a moderator.`;
  },
};
