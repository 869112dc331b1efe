import { Database } from '../platform/database.ts';
import { migrate } from '../platform/migrate.ts';
import { Refusal } from '../platform/refusal.ts';
import { SettingsError } from '../platform/settings.ts';
import { translator } from '../platform/texts.ts';
import { CommandError } from './command.ts';
import { findCommand } from './commands.ts';

const CONNECTIONS = 4;

async function run([name = '', ...values]: string[]): Promise<string> {
  const command = findCommand(name, values);
  const url = process.env.DATABASE_URL;
  if (!url) throw new CommandError('Set DATABASE_URL to the address that the server uses.');
  const db = Database.connect(url, CONNECTIONS);
  try {
    await migrate(db);
    return await command.run(db, ...values);
  } finally {
    await db.pool.end();
  }
}

try {
  console.log(await run(process.argv.slice(2)));
} catch (error) {
  if (error instanceof Refusal)
    console.error(translator('en')(`refusals.${error.code}`, error.values));
  else if (error instanceof CommandError || error instanceof SettingsError)
    console.error(error.message);
  else console.error(error);
  process.exitCode = 1;
}
