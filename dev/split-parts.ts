import { ENSEMBLE_TYPES } from '@ripieno/contract/ensembles/terms';
import { findCuts } from '@ripieno/contract/filing/cuts';
import type { PageSigns } from '@ripieno/contract/filing/page-signs';
import { TASKS } from '../server/src/pdf/tasks.ts';
import { resolvePathArgument } from './support/path-argument.ts';

const [file, typeName = 'orchestra'] = process.argv.slice(2);
const type = ENSEMBLE_TYPES.find(known => known === typeName);
if (!file || !type) {
  console.error(`Usage: npm run -s split:parts -- FILE [${ENSEMBLE_TYPES.join('|')}]`);
  process.exit(1);
}

const path = resolvePathArgument(file);
const pages: PageSigns[] = [];
try {
  const count = await TASKS.countPages(path);
  for (let page = 1; page <= count; page++)
    pages.push(await TASKS.readPage({ path, page, type, closely: true }));
} catch (error) {
  console.error(`Cannot read ${file}: ${(error as Error).message}`);
  process.exit(1);
}

const cuts = findCuts(pages);
const lines = cuts.map(({ firstPage, reading }, at) => {
  const lastPage = (cuts[at + 1]?.firstPage ?? pages.length + 1) - 1;
  const parts = reading.kind === 'part' ? reading.parts : [];
  const instruments = parts.map(part => part.instrument).join(',') || reading.kind;
  return [firstPage, lastPage, instruments, parts.map(part => part.numbers.join('+'))].join('\t');
});
// The OCR thread would keep the process alive.
process.stdout.write(`${lines.join('\n')}\n`, () => process.exit());
