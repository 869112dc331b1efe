import { LIMITS } from '../limits.ts';

// Control characters, halves of surrogate pairs, and the marks that make "fdp.exe" read "exe.pdf".
// eslint-disable-next-line no-control-regex
const UNSEEN = /[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]/gu;
const ENDING_KEPT = 20;

/** A name without slashes or unseen characters. A long one loses its middle, not its extension. */
export function cleanFileName(given: string): string {
  const base = given.replace(/[/\\]/g, '-');
  // macOS spells û as u and a combining accent.
  const letters = [...base.replace(UNSEEN, '').normalize('NFC').trim()];
  const excess = Math.max(0, letters.length - LIMITS.nameLength);
  letters.splice(LIMITS.nameLength - ENDING_KEPT, excess);
  const name = letters.join('');
  return /^\.*$/.test(name) ? 'file' : name;
}

/** In lower case and without the dot; empty if there is none. */
export function extensionOf(name: string): string {
  return /\.([a-z0-9]{1,8})$/i.exec(name)?.[1]?.toLowerCase() ?? '';
}
