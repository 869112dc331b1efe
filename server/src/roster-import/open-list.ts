import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import { holdsAddress } from '@ripieno/contract/roster-import/cells';
import { findHeader } from '@ripieno/contract/roster-import/columns';
import type { ListRow, Sheets } from '@ripieno/contract/roster-import/schemas';
import { readHeader } from '@ripieno/contract/roster-import/words';
import { Refusal } from '../platform/refusal.ts';
import { readTables, splitCells } from '../tables/tables.ts';
import type { Table } from '../tables/workbook.ts';
import { isAddressList, splitAddressList } from './address-list.ts';

/** A spreadsheet saves its formatted but empty rows too. */
const ROWS_WITH_EMPTY = 100_000;
const COLUMNS = 500;
const CELL_LENGTH = 300;

const tooLong = (): Refusal => new Refusal('list_too_long', { limit: PEOPLE_LIMITS.listRows });

const tidy = (cell: string): string =>
  cell &&
  cell
    .trim()
    .slice(0, CELL_LENGTH)
    // Quotes stay on a cell that follows a space.
    .replace(/^"([^"]*)"$/, '$1')
    .replace(/[\0\u00ad\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

/** Whether a name title and an email title each occur twice. One mapping would read only one list. */
function hasSideBySideLists(titles: string[]): boolean {
  const repeated = titles.filter((title, index) => titles.indexOf(title) < index).map(readHeader);
  return repeated.includes('email') && (repeated.includes('name') || repeated.includes('surname'));
}

function toRows({ rows }: Table): ListRow[] {
  const filled: ListRow[] = [];
  for (const [index, row] of rows.entries()) {
    const width = row.findLastIndex(cell => cell.trim()) + 1;
    if (width > COLUMNS) throw new Refusal('workbook_too_large');
    if (width > 0) filled.push({ line: index + 1, cells: row.slice(0, width).map(tidy) });
    if (filled.length > 2 * PEOPLE_LIMITS.listRows) throw tooLong();
  }
  const headerIndex = findHeader(filled);
  if (filled.length - headerIndex - 1 > PEOPLE_LIMITS.listRows) throw tooLong();
  if (hasSideBySideLists(filled[headerIndex]?.cells ?? [])) throw new Refusal('list_side_by_side');
  return filled;
}

function toSheets(tables: Table[]): Sheets {
  const lists = tables.filter(({ rows }) => rows.some(row => row.some(holdsAddress)));
  if (lists.length === 0) throw new Refusal('list_without_addresses');
  return lists.map(table => ({ name: table.name, rows: toRows(table) }));
}

function split(text: string): string[][] {
  const rows = isAddressList(text)
    ? splitAddressList(text, ROWS_WITH_EMPTY)
    : splitCells(text, ROWS_WITH_EMPTY);
  if (rows.length >= ROWS_WITH_EMPTY) throw tooLong();
  return rows;
}

export function openText(text: string): Sheets {
  return toSheets([{ name: '', rows: split(text) }]);
}

export async function openFile(bytes: Buffer): Promise<Sheets> {
  return toSheets(await readTables(bytes, split));
}
