import { StreamableFile } from '@nestjs/common';
import type { Language } from '@ripieno/contract/languages';
import Papa from 'papaparse';

type Cell = string | number | null;

// Also after a separator or line break: a spreadsheet that expects the other separator starts a
// new cell there.
const FORMULA_START = /(^|[,;\t\r\n])(?=[ "]*[=+\-@])/g;

/** Text that a spreadsheet opens with its accents intact, and in which no cell is a formula. */
export function toCsv(rows: Cell[][], language: Language): string {
  const inert = rows.map(row =>
    row.map(cell => (typeof cell === 'string' ? cell.replace(FORMULA_START, "$1'") : cell)),
  );
  // Where the comma marks decimals, Excel expects semicolons.
  return Papa.BYTE_ORDER_MARK + Papa.unparse(inert, { delimiter: language === 'en' ? ',' : ';' });
}

/** For a controller to return. `fileName` is ours and plain ASCII; the client names the saved file. */
export function csvDownload(fileName: string, rows: Cell[][], language: Language): StreamableFile {
  return new StreamableFile(Buffer.from(toCsv(rows, language)), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
}
