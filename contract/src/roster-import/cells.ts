export const holdsAddress = (cell: string): boolean => /[^\s@]@[^\s@]/.test(cell);

const SUFFIX = /^(jr|sr|jun|sen|ii|iii|phd|md|[mo]be)\.?$/i;

/** "Müller, Iñaki" is "Iñaki Müller". */
export function readName(cell: string): string {
  const name = cell.replace(/^(["'])(.*)\1$/, '$2').replace(/^'(?=[=+\-@])/, '');
  const [surname, given, ...more] = name.split(',').map(part => part.trim());
  return given && more.length === 0 && !SUFFIX.test(given) ? `${given} ${surname}` : name;
}

/** As in "ann@example.org (work)". */
const TRAILING_NOTE = / \([^()]*\)$/;

/** Removes Outlook's single quotes, a link's `mailto:` and a sentence's full stop. */
function cleanAddress(address: string): string {
  return address
    .replace(/^'(.*)'$/, '$1')
    .replace(/^mailto:|\.$/gi, '')
    .toLowerCase();
}

/** Reads `Name <address>`, `Name (address)` and `mailto:`. Of several addresses it takes the first. */
export function readMailbox(cell: string): { name: string; email: string } {
  const bracketed = /[<([]([^<>()[\]@]+@[^<>()[\]]+)[>)\]]/.exec(cell);
  const text = bracketed?.[1] ?? cell.replace(TRAILING_NOTE, '');
  const pieces = text.split(/:::|[;,/\s]/).filter(Boolean);
  // "ann lee@example.org" is a slip, and must not become lee@example.org.
  const address = pieces.every(holdsAddress) ? (pieces[0] ?? '') : text;
  const name = bracketed ? readName(cell.slice(0, bracketed.index).trim()) : '';
  return {
    name: holdsAddress(name) ? '' : name,
    email: cleanAddress(address),
  };
}
