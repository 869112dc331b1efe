import { CommandError, type HostCommand } from './command.ts';

export const dismissModerator: HostCommand = {
  takes: ['EMAIL'],
  summary: 'Make a moderator an ordinary account again',
  async run(db, email) {
    const changed = await db.run(
      'UPDATE users SET is_moderator = false WHERE email = $1 AND is_moderator',
      [email.trim().toLowerCase()],
    );
    if (changed === 0) throw new CommandError(`No moderator has the address ${email}.`);
    return `${email} is no longer a moderator.`;
  },
};
