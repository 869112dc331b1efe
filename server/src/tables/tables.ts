import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../platform/refusal.ts';
import { readWorkbook, type Table } from './workbook.ts';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** The comma comes after the semicolon, since it is also in "Surname, First name". */
const SEPARATORS = ['\t', ';', ',', '|'];

/** Reads CSV or TSV, and stops after `maxRows` if given. */
export function splitCells(text: string, maxRows = 0): string[][] {
  const lines = text.replace(/\r+\n?/g, '\n');
  // The one that divides most rows. Papa's own guess fails on a title above two columns.
  const divided = SEPARATORS.map(
    delimiter =>
      Papa.parse<string[]>(lines.slice(0, 50_000), { delimiter }).data.filter(row => row.length > 1)
        .length,
  );
  const delimiter = SEPARATORS[divided.indexOf(Math.max(...divided))];
  const { data, errors } = Papa.parse<string[]>(lines, {
    delimiter,
    preview: maxRows,
    fastMode: false,
  });
  // An open quote runs on to the next one, and takes the rows between into one cell.
  const runaway = errors.find(({ row = 0 }) => data[row]?.some(cell => cell.trim().includes('\n')));
  if (runaway) throw new Refusal('list_open_quote', { line: (runaway.row ?? 0) + 1 });
  return data;
}

/** The sheets of an XLSX workbook, or the one table of a text file in any encoding. */
export async function readTables(
  bytes: Buffer,
  split: (text: string) => string[][] = splitCells,
): Promise<Table[]> {
  if (bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE) return readWorkbook(bytes);
  const encoding = chardet.detect(bytes) ?? '';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : '\0';
  if (text.includes('\0') || /^(%PDF|\{\\rtf|BEGIN:VCARD)/.test(text))
    throw new Refusal('list_unreadable');
  return [{ name: '', rows: split(text) }];
}
