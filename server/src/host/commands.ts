import { appointEnsembleAdmin } from './appoint-admin.ts';
import { createBackup } from './backup.ts';
import { banAccount, unbanAccount } from './bans.ts';
import { CommandError, type HostCommand } from './command.ts';
import { loadRepertoire } from './load-repertoire.ts';
import { listFailedMail, retryFailedMail, sendTestMail } from './mail.ts';
import { appointModerator, dismissModerator } from './moderators.ts';

const COMMANDS = new Map<string, HostCommand>([
  ['send-test-mail', sendTestMail],
  ['list-failed-mail', listFailedMail],
  ['retry-failed-mail', retryFailedMail],
  ['appoint-admin', appointEnsembleAdmin],
  ['appoint-moderator', appointModerator],
  ['dismiss-moderator', dismissModerator],
  ['ban-account', banAccount],
  ['unban-account', unbanAccount],
  ['load-repertoire', loadRepertoire],
  ['create-backup', createBackup],
]);

const USAGE = [
  'Usage: npm run host -- COMMAND',
  ...[...COMMANDS].map(
    ([name, { takes, summary }]) => `  ${[name, ...takes].join(' ').padEnd(30)}${summary}`,
  ),
].join('\n');

export function findCommand(name: string, values: string[]): HostCommand {
  const command = COMMANDS.get(name);
  if (command?.takes.length !== values.length) throw new CommandError(USAGE);
  return command;
}
