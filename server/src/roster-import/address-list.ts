import { holdsAddress, readName } from '@ripieno/contract/roster-import/cells';
import { readHeader } from '@ripieno/contract/roster-import/words';

const SAMPLE_LENGTH = 5000;
const FIELD_NAME = /^\s*(to|cc|bcc|cci|à|an|aan|para)\s?:/i;
/** Up to the next comma or semicolon outside quotes, with that separator. */
const PIECE = /((?:"[^"]{0,300}"|[^,;]){1,300})([,;]?)/g;
/** A line that holds one person, as in "Ann Lee, ann@example.org". */
const NAME_COMMA_ADDRESS = /^([^,;@<]+), *([^\s,;<@]+@[^\s,;@]+)$/;

// A mail program may have wrapped the line on either side of a bracket.
const unwrap = (text: string): string =>
  text.replace(/<\r?\n/g, '<').replace(/([^>,;\s] ?)\r?\n ?</g, '$1 <');

/** Whether the text lists recipients, as a mail's To line or a typed note does, and is no table. */
export function isAddressList(text: string): boolean {
  const lines = unwrap(text.slice(0, SAMPLE_LENGTH))
    .trim()
    .split(/[\r\n]+/);
  const piecesOf = (line: string): string[] =>
    line
      .replace(/"[^"@]*"\s*</g, '<')
      .split(/[,;|\t]/)
      .filter(piece => piece.trim());
  const titles = lines
    .filter(line => !holdsAddress(line))
    .flatMap(piecesOf)
    .map(readHeader);
  if (titles.includes('email') || titles.filter(Boolean).length > 1) return false;
  const addressed = lines.filter(holdsAddress);
  const listing = addressed.filter(line => {
    const pieces = piecesOf(line);
    const isMailboxes =
      !line.trim().includes('\t') && /[^,;\s]\s*<[^<>]+>\s*([,;]?\s*$|[,;].*@)/.test(line);
    return isMailboxes || pieces.filter(holdsAddress).length > 0.7 * pieces.length;
  });
  return listing.length > addressed.length / 2;
}

/** Name, address and whatever else is set apart, as in "3. Ann Lee (Flute) - ann@example.org". */
function toCells(listed: string): string[] {
  const entry = listed.replace(/^(\d+[.)]|[-–•*])\s+/, '');
  const address = /<([^<>]+@[^<>]+)>/.exec(entry) ?? /([^\s"()[\]]+@[^\s"()[\]]+)/.exec(entry);
  if (!address) return [entry];
  const piecesOf = (text: string): string[] =>
    text
      .split(/\s[-–—]\s|\s\s|[():[\]]/)
      .map(piece => piece.trim())
      .filter(piece => /[^"-]/.test(piece));
  const [name = '', ...before] = piecesOf(entry.slice(0, address.index));
  const after = piecesOf(entry.slice(address.index + address[0].length));
  return [holdsAddress(name) ? '' : readName(name), address[1] ?? '', ...before, ...after];
}

function* entriesOf(line: string): Iterable<string> {
  const [, name, address] = NAME_COMMA_ADDRESS.exec(line.trim()) ?? [];
  if (address) {
    yield `${name} <${address}>`;
    return;
  }
  // Outlook leaves "Surname, First name <address>" unquoted.
  let surname = '';
  for (const [, piece = '', separator] of line.replace(FIELD_NAME, '').matchAll(PIECE)) {
    const isGivenName = surname && /^\s*[^"<\s][^<]*</.test(piece);
    if (surname && !isGivenName) yield surname;
    const entry = (isGivenName ? `${surname},${piece}` : piece).trim();
    surname = separator === ',' && !/[@<]/.test(entry) ? entry : '';
    const words = entry.split(/\s+/);
    if (!surname) yield* !entry.includes('<') && words.every(holdsAddress) ? words : [entry];
  }
  if (surname) yield surname;
}

export function splitAddressList(text: string, maxRows: number): string[][] {
  const rows: string[][] = [];
  for (const line of unwrap(text).split(/\r\n?|\n/, maxRows)) {
    for (const entry of line.trim() ? entriesOf(line) : [''])
      if (rows.push(toCells(entry)) >= maxRows) return rows;
  }
  return rows;
}
