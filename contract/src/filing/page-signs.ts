import type { EnsembleType } from '../ensembles/terms.ts';
import type { PartReading } from '../instruments/readings.ts';
import {
  findHints,
  findPageName,
  hasMusic,
  headerOf,
  isClearOfMusic,
  PAGE_WORD,
  type PageName,
} from './page-names.ts';
import type { PageText, Phrase } from './page-text.ts';

/** What a page shows of its place in a part. */
export interface PageSigns {
  hasMusic: boolean;
  name?: PageName;
  hints: PartReading[];
  /** The largest words above the music, if they are large enough for a title. */
  title?: Phrase;
  /** The page number printed on it. */
  number?: number;
  isLaterMovement: boolean;
}

/** 13 points on A4. */
const SMALLEST_TITLE = 0.0155;
const NUMBER = /^[-–—\s]*(\d{1,3})[-–—\s]*$/;
const MOVEMENT = /^(?:N[or]\.? ?(\d{1,2})\b|(\d{1,2}|[IVX]{1,4})\. ?[A-Z])/;

function printedNumber({ phrases, staff }: PageText): number | undefined {
  // A bar number stands right on top of its staff.
  const headerEnd = Math.min(0.09, staff ? staff.top - 0.9 * staff.height : 0.07);
  for (const { text, baseline } of phrases) {
    const found =
      (baseline < headerEnd || baseline > 0.95) && (NUMBER.exec(text) ?? PAGE_WORD.exec(text));
    if (found) return Number(found[1]);
  }
  return undefined;
}

export function readSigns(page: PageText, type: EnsembleType): PageSigns {
  const name = findPageName(page, type);
  const headings = headerOf(page).filter(
    phrase => phrase !== name?.phrase && isClearOfMusic(phrase, page),
  );
  const [title] = headings
    .filter(({ size }) => size >= SMALLEST_TITLE)
    .filter(({ text }) => /[A-Z][A-Za-zÀ-ÿ]{2}|[\u0370-\u1fff\u3040-\ud7ff]{2}/.test(text))
    .sort((a, b) => b.size - a.size);
  const movement = headings.map(({ text }) => MOVEMENT.exec(text)).find(Boolean);
  return {
    hasMusic: hasMusic(page),
    name,
    hints: findHints(page, type),
    title,
    number: printedNumber(page),
    isLaterMovement: !!movement && !['1', 'I'].includes(movement[1] ?? movement[2] ?? ''),
  };
}

function letterPairs(text: string): Set<string> {
  const letters = text.toLowerCase().replace(/[^a-z\u00c0-\u1fff\u3040-\ud7ff]/g, '');
  return new Set([...letters.slice(1)].map((letter, at) => letters[at] + letter));
}

/** Allows for OCR's slips, and for more words around those of `b`. */
export function repeatsWords(a: Phrase, b: Phrase): boolean {
  const [ours, theirs] = [letterPairs(a.text), letterPairs(b.text)];
  const shared = [...ours].filter(pair => theirs.has(pair)).length;
  const holdsIt = theirs.size >= 8 && shared > 0.85 * theirs.size;
  return holdsIt || 2 * shared > 0.6 * (ours.size + theirs.size);
}

const isSameSize = (a: Phrase, b: Phrase): boolean =>
  Math.min(a.size, b.size) > 0.8 * Math.max(a.size, b.size);

/** A running header repeats the title too, but smaller. */
export const isSameTitle = (a: Phrase, b: Phrase): boolean =>
  isSameSize(a, b) && repeatsWords(a, b);

/** The parts of a set are laid out alike: flush left, centred or flush right at one height. */
export function isSameSpot(a: Phrase, b: Phrase): boolean {
  const [left, right] = [a.left - b.left, a.right - b.right];
  const isAligned = [left, right, (left + right) / 2].some(shift => Math.abs(shift) < 0.03);
  return isAligned && isSameSize(a, b) && Math.abs(a.baseline - b.baseline) < 0.02;
}
