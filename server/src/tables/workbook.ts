import { MEGABYTE } from '@ripieno/contract/files/terms';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { Refusal } from '../platform/refusal.ts';

export interface Table {
  name: string;
  /** With the empty ones, so that each keeps its number. */
  rows: string[][];
}

const UNPACKED_BYTES = 25 * MEGABYTE;
const CELLS = 3_000_000;
/** Deflate packs a thousandfold at most, so one step unpacks to a few megabytes. */
const STEP_BYTES = 4096;

/** Counts what really comes out, since the sizes that an archive states can be false. */
function unpackXml(archive: Buffer): Record<string, Buffer> {
  const files: Record<string, Buffer> = {};
  let unpacked = 0;
  const unzip = new Unzip(file => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      chunks.push(chunk);
      if (isLast) files[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += STEP_BYTES) {
    unzip.push(archive.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= archive.length);
    if (unpacked > UNPACKED_BYTES) throw new Refusal('workbook_too_large');
  }
  return files;
}

/** The reader fills a sheet's whole rectangle, so one far-off cell could take gigabytes. */
function cellsSpanned(xml: Buffer): number {
  let [height, width] = [0, 1];
  for (const [, letters = '', digits] of xml
    .toString('latin1')
    .matchAll(/\sr\s*=\s*["']([A-Z]*)([^"'<]*)/g)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    width = Math.max(width, column);
    height = Math.max(height, Number(digits));
  }
  return height * width;
}

function countCharacters(tables: Table[]): number {
  let count = 0;
  for (const row of tables.flatMap(table => table.rows))
    for (const cell of row) count += cell.length;
  return count;
}

export async function readWorkbook(archive: Buffer): Promise<Table[]> {
  try {
    const files = unpackXml(archive);
    const spans = Object.values(files)
      .filter(xml => xml.includes('sheetData'))
      .map(cellsSpanned);
    // Written so that an address that is no number is refused too.
    if (!(spans.reduce((sum, span) => sum + span, 0) <= CELLS))
      throw new Refusal('workbook_too_large');
    // Packed anew, so that the reader sees only what was measured.
    const sheets = await readXlsxFile(Buffer.from(zipSync(files, { level: 0 })), { trim: false });
    const tables = sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(cell => String(cell ?? ''))),
    }));
    // A shared string is stored once, however many cells refer to it.
    if (countCharacters(tables) > UNPACKED_BYTES) throw new Refusal('workbook_too_large');
    return tables;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('list_unreadable');
  }
}
