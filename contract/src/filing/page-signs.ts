import type { EnsembleType } from '../ensembles/terms.ts';
import { findPageName, headerOf, type PageName } from './page-names.ts';
import type { PageText, Phrase } from './page-text.ts';

/** What a page shows of its place in a part. */
export interface PageSigns {
  hasMusic: boolean;
  name?: PageName;
  /** The largest words above the music, if they are large enough for a title. */
  title?: Phrase;
  /** The page number printed on it. */
  number?: number;
}

/** 13 points on A4. */
const SMALLEST_TITLE = 0.0155;
const NUMBER =
  /^[-–—\s]*(\d{1,3})[-–—\s]*$|\b(?:p|pg|pag|page|pagina|seite|blz)\b\.?\s*(\d{1,3})\b/i;

function printedNumber({ phrases, staff }: PageText): number | undefined {
  // A bar number stands right on top of its staff.
  const headerEnd = Math.min(0.09, staff ? staff.top - 0.9 * staff.height : 0.07);
  for (const { text, baseline } of phrases) {
    const found = (baseline < headerEnd || baseline > 0.95) && NUMBER.exec(text);
    if (found) return Number(found[1] ?? found[2]);
  }
  return undefined;
}

export function readSigns(page: PageText, type: EnsembleType): PageSigns {
  const name = findPageName(page, type);
  const { staff } = page;
  const [title] = headerOf(page)
    .filter(phrase => phrase !== name?.phrase && phrase.size >= SMALLEST_TITLE)
    .filter(({ baseline }) => !staff || staff.top - baseline > staff.height)
    .filter(({ text }) => /[A-Z][A-Za-zÀ-ÿ]{2}|[\u0370-\u1fff\u3040-\ud7ff]{2}/.test(text))
    .sort((a, b) => b.size - a.size);
  return { hasMusic: staff !== null, name, title, number: printedNumber(page) };
}

function letterPairs(text: string): Set<string> {
  const letters = text.toLowerCase().replace(/[^a-z\u00c0-\u1fff\u3040-\ud7ff]/g, '');
  return new Set([...letters.slice(1)].map((letter, at) => letters[at] + letter));
}

/** Allows for OCR's slips. A running header repeats the title too, but smaller. */
export function isSameTitle(a: Phrase, b: Phrase): boolean {
  const [ours, theirs] = [letterPairs(a.text), letterPairs(b.text)];
  const shared = [...ours].filter(pair => theirs.has(pair)).length;
  return isSameSize(a, b) && 2 * shared > 0.6 * (ours.size + theirs.size);
}

const isSameSize = (a: Phrase, b: Phrase): boolean =>
  Math.min(a.size, b.size) > 0.8 * Math.max(a.size, b.size);

/** The parts of a set are laid out alike: flush left, centred or flush right at one height. */
export function isSameSpot(a: Phrase, b: Phrase): boolean {
  const [left, right] = [a.left - b.left, a.right - b.right];
  const isAligned = [left, right, (left + right) / 2].some(shift => Math.abs(shift) < 0.03);
  return isAligned && isSameSize(a, b) && Math.abs(a.baseline - b.baseline) < 0.02;
}
