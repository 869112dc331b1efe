import { appointModerator } from './appoint-moderator.ts';
import { CommandError, type HostCommand } from './command.ts';
import { dismissModerator } from './dismiss-moderator.ts';
import { loadRepertoire } from './load-repertoire.ts';

const COMMANDS = new Map<string, HostCommand>([
  ['appoint-moderator', appointModerator],
  ['dismiss-moderator', dismissModerator],
  ['load-repertoire', loadRepertoire],
]);

const USAGE = [
  'Usage: npm run host -- COMMAND',
  ...[...COMMANDS].map(
    ([name, { takes, summary }]) => `  ${[name, ...takes].join(' ').padEnd(26)}${summary}`,
  ),
].join('\n');

export function findCommand(name: string, values: string[]): HostCommand {
  const command = COMMANDS.get(name);
  if (command?.takes.length !== values.length) throw new CommandError(USAGE);
  return command;
}
