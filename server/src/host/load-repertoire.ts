import { readFile } from 'node:fs/promises';
import { insertPieces } from '../catalog/catalog.queries.ts';
import { readRepertoire } from '../catalog/repertoire-list.ts';
import { readTables } from '../tables/tables.ts';
import { CommandError, type HostCommand } from './command.ts';

const BATCH = 2000;

export const loadRepertoire: HostCommand = {
  takes: ['FILE'],
  summary: 'Add the pieces of a CSV, TSV or XLSX list to the catalog',
  async run(db, file) {
    const bytes = await readFile(file).catch((error: Error) => {
      throw new CommandError(error.message);
    });
    const { pieces, skipped } = readRepertoire(await readTables(bytes));
    if (pieces.length === 0) throw new CommandError([...skipped, 'No piece was found.'].join('\n'));

    let added = 0;
    for (let start = 0; start < pieces.length; start += BATCH)
      added += (await insertPieces(db, pieces.slice(start, start + BATCH), 'approved', new Date()))
        .length;
    // Until then, PostgreSQL would plan searches for the size that the catalog had before.
    await db.run('ANALYZE catalog_pieces, catalog_words');
    const totals = `Added: ${added}. Already listed or submitted: ${pieces.length - added}. Skipped: ${skipped.length}.`;
    return [...skipped, totals].join('\n');
  },
};
