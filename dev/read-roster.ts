import { readFile } from 'node:fs/promises';
import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import { MEGABYTE } from '@ripieno/contract/files/terms';
import { findLayout } from '@ripieno/contract/roster-import/columns';
import { createLineUpReader } from '@ripieno/contract/roster-import/line-up-reader';
import { checkAddresses, readPeople } from '@ripieno/contract/roster-import/people';
import { Refusal } from '../server/src/platform/refusal.ts';
import { translator } from '../server/src/platform/texts.ts';
import { openFile } from '../server/src/roster-import/open-list.ts';
import { resolvePathArgument } from './support/path-argument.ts';

const windBand = createLineUpReader(
  startingLineUp('wind_band', 'en').map(section => ({
    ...section,
    roles: section.roles.map(name => ({ id: name, name })),
  })),
  'wind_band',
);

/** Prints whom a new wind band would invite. What the preview would flag goes to standard error. */
async function printPeople(path: string): Promise<void> {
  const bytes = await readFile(resolvePathArgument(path));
  const megabytes = PEOPLE_LIMITS.listMegabytes;
  if (bytes.length > megabytes * MEGABYTE) throw new Refusal('file_too_large', { megabytes });
  const [sheet, ...others] = await openFile(bytes);
  const { body, mapping } = findLayout(sheet?.rows ?? [], windBand);
  for (const person of checkAddresses(readPeople(body, mapping, windBand), [])) {
    const { line, name, email, roleId, roleText, obstacle } = person;
    if (obstacle) console.error(`Row ${line} is left out (${obstacle}): ${name} ${email}`);
    else console.log([name, email, roleId ?? ''].join('\t'));
    if (!obstacle && roleText && !roleId)
      console.error(`Row ${line} names no one role: ${roleText}`);
  }
  for (const { name } of others) console.error(`The sheet “${name}” was not read.`);
}

try {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('Usage: npm run -s read:roster -- FILE');
  await printPeople(path);
} catch (error) {
  const t = translator('en');
  console.error(
    error instanceof Refusal ? t(`refusals.${error.code}`, error.values) : (error as Error).message,
  );
  process.exitCode = 1;
}
