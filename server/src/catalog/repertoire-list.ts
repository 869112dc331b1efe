import { LIMITS } from '@ripieno/contract/limits';
import { pieceNameInput, type PieceName } from '@ripieno/contract/music/catalog';
import type { Table } from '../tables/workbook.ts';
import { termsIn } from './folding.ts';

/** Matched against a heading without its case, accents and punctuation. */
const HEADINGS: Record<keyof PieceName, RegExp> = {
  title:
    /^(work |piece |song )?(titles?|titre|titel|titulo|titolo)$|^(piece|work|oeuvre|werk|obra)$/,
  composer: /^(composers?|compositeur|komponist(in)?|componist|compositore?)( name| s| in)?$/,
  arranger:
    /^(arr|arrangers?|arranged|arrangeur|arrangement|bearbeiter|bewerker|arreglista|arrangiatore)( name| s| in)?$/,
};

export interface RepertoireList {
  pieces: PieceName[];
  /** One sentence for each row or sheet that was left out. */
  skipped: string[];
}

const columnOf = (row: string[], field: keyof PieceName): number =>
  row.findIndex(cell => HEADINGS[field].test(termsIn(cell).join(' ')));

const isHeader = (row: string[]): boolean =>
  columnOf(row, 'title') >= 0 && columnOf(row, 'composer') >= 0;

/** People write a dash or "n/a" where there is nothing to say. */
const tidy = (cell = ''): string =>
  cell
    .normalize()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([-–—]|n\/a)$/i, '');

function readTable({ name, rows }: Table): RepertoireList {
  const sheet = name && ` of the sheet “${name}”`;
  const start = rows.findIndex(isHeader);
  const header = rows[start];
  if (!header)
    return { pieces: [], skipped: [`No row${sheet} has the headings “Title” and “Composer”.`] };
  const columns = (['title', 'composer', 'arranger'] as const).map(field =>
    columnOf(header, field),
  );

  const list: RepertoireList = { pieces: [], skipped: [] };
  for (const [index, row] of rows.entries()) {
    const repeatsHeader = columns.every(column => row[column] === header[column]);
    if (index < start || repeatsHeader || row.every(cell => !tidy(cell))) continue;
    const [title, composer, arranger] = columns.map(column => tidy(row[column]));
    const piece = pieceNameInput.safeParse({ title, composer, arranger });
    const skip = (reason: string): number =>
      list.skipped.push(`Row ${index + 1}${sheet} ${reason}.`);

    // A separator inside an unquoted title would put half of it under the composer.
    if (row.slice(header.length).some(tidy)) skip('has more cells than there are headings');
    else if (!title || !composer) skip(`has no ${title ? 'composer' : 'title'}`);
    else if (!piece.success) skip(`has a cell of more than ${LIMITS.nameLength} characters`);
    else list.pieces.push(piece.data);
  }
  return list;
}

export function readRepertoire(tables: Table[]): RepertoireList {
  const lists = tables.map(readTable);
  return {
    pieces: lists.flatMap(({ pieces }) => pieces),
    skipped: lists.flatMap(({ skipped }) => skipped),
  };
}
