import { readFileSync } from 'node:fs';
import { ENSEMBLE_TYPES } from '@ripieno/contract/ensembles/terms';
import { readPartFileName } from '@ripieno/contract/instruments/file-names';
import type { PartReading } from '@ripieno/contract/instruments/readings';
import { resolvePathArgument } from './support/path-argument.ts';

const COLUMNS = 'ensemble type, file name, instrument and numbers (such as 1+2), separated by tabs';

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function readLines(path: string): string[] {
  try {
    return readFileSync(resolvePathArgument(path), 'utf8').split(/\r\n?|\n/);
  } catch (error) {
    return stop(`Cannot read ${path}: ${(error as Error).message}`);
  }
}

/** A reading in the words of the list's labels, to which a vocal score is a score. */
function asLabel(reading: PartReading): string {
  if (reading.kind !== 'part') return reading.kind === 'unsure' ? 'unsure' : 'score';
  return reading.parts
    .map(part => `${part.instrument} ${part.numbers.join('+')}`.trim())
    .join(', ');
}

const path =
  process.argv[2] ?? stop(`Usage: npm run -s score:parts -- FILE\nEach line holds ${COLUMNS}.`);
const totals = { right: 0, wrong: 0, unsure: 0 };

readLines(path).forEach((line, at) => {
  const [ensemble = '', fileName, instrument, numbers = ''] = line
    .split('\t')
    .map(cell => cell.trim());
  if (line.trim() === '' || ensemble.toLowerCase() === 'ensemble') return;
  const type = ENSEMBLE_TYPES.find(known => known === ensemble.toLowerCase());
  if (!type || !fileName || !instrument)
    stop(`Line ${at + 1} should hold ${COLUMNS}. The types are ${ENSEMBLE_TYPES.join(', ')}.`);

  const expected = `${instrument.toLowerCase()} ${numbers}`.trim();
  const found = asLabel(readPartFileName(fileName, type));
  const verdict = found === expected ? 'right' : found === 'unsure' ? 'unsure' : 'wrong';
  totals[verdict]++;
  if (verdict !== 'right')
    console.log([verdict, type, fileName, `read as ${found}`, `labelled ${expected}`].join('\t'));
});

console.log(`right ${totals.right} wrong ${totals.wrong} unsure ${totals.unsure}`);
