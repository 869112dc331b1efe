import type { EnsembleType } from '../ensembles/terms.ts';
import { readHeading } from '../instruments/headings.ts';
import type { PartReading } from '../instruments/readings.ts';
import { INSTRUMENTS_BY_FAMILY } from '../instruments/terms.ts';
import type { PageText, Phrase } from './page-text.ts';

export interface PageName {
  reading: PartReading;
  /** `margin` is before the first staff. `staff` is just above it, where cues stand too. */
  place: 'cover' | 'header' | 'margin' | 'staff';
  /** A score that is known by its many staves has none. */
  phrase?: Phrase;
}

interface Found {
  reading: PartReading;
  phrase: Phrase;
}

/** Stands in for the first staff on a page that was not drawn. */
const USUAL_HEADER = 0.16;
/** In staff heights: more than a piano's two staves or an organ's three. */
const SCORE_SYSTEM = 8;
/** So many names make a list of instruments. */
const MANY_NAMES = 3;
/** Nearly 12 points on A4. Cues are smaller. */
export const SMALLEST_HEADING = 0.014;

export const PAGE_WORD =
  /\b(?:p|pg|pag|page|pagina|página|seite|blz)\b\.?\s*(\d+)(?:\s*(?:of|\/)\s*\d+)?/i;
const DIVIDER = /\s[-–—|•·:]+\s|[–—•·]/;

const REMARK = /\(?\b(?:obb?ligat[oi]?|ad lib(?:itum)?|concertante|optional)\b\.?\)?/i;

/** Undoes what OCR and music fonts make of flats, ones and Roman numerals. */
const mended = (text: string): string =>
  text
    .replace(REMARK, '')
    .replace(/ u\. /, ' & ')
    .replace(/\b(Horn|Trumpet|Clarinet|Cornet)in\b/i, '$1 in')
    .trim()
    .replace(/\b([BE]) ?[♭¨›»>,)¢§hpvL6](?=\s|$)/g, '$1b')
    .replace(/\b([BE]) b\b/g, '$1b')
    .replace(/^[Il|]st\b/i, '1st')
    .replace(/ [Il|!\]]{1,3}(?= in |$)/, numeral => numeral.replace(/\S/g, 'I'))
    .replace(/\bFl[iía]{1,2}te\b/, 'Flute');

function readPhrase(phrase: Phrase, type: EnsembleType): Found[] {
  // A running header sets the name beside the title or the page's number.
  const text = phrase.text.replace(PAGE_WORD, '');
  for (const piece of new Set([text, ...text.split(DIVIDER)])) {
    const reading = readHeading(mended(piece.trim()), type);
    if (reading) return [{ reading, phrase }];
  }
  return [];
}

function isRightBelow(upper: Phrase, lower: Phrase): boolean {
  const drop = (lower.baseline - upper.baseline) / upper.size;
  const overlaps = lower.left < upper.right && lower.right > upper.left;
  return overlaps && drop > 0.7 && drop < 1.5 && Math.abs(lower.size / upper.size - 1) < 0.15;
}

/** A name may take two lines, as "1st E♭ Alto" above "Saxophone" does. */
function findNames(phrases: Phrase[], type: EnsembleType): Found[] {
  const taken = new Set<Phrase>();
  return phrases.flatMap(phrase => {
    if (taken.has(phrase)) return [];
    const below = phrases.find(other => isRightBelow(phrase, other));
    const reading = below && readHeading(mended(`${phrase.text} ${below.text}`), type);
    if (!reading) return readPhrase(phrase, type);
    taken.add(below);
    return [{ reading, phrase }];
  });
}

/** Of names about the same size, the highest. */
function mostProminent(names: Found[], place: PageName['place']): PageName | undefined {
  const largest = Math.max(...names.map(({ phrase }) => phrase.size));
  const found = names.find(({ phrase }) => phrase.size > 0.85 * largest);
  return found && { ...found, place };
}

const areMany = (names: Found[]): boolean =>
  new Set(names.map(({ reading }) => JSON.stringify(reading))).size >= MANY_NAMES;

/** Cues stand within a staff's height of it. */
export const isClearOfMusic = (phrase: Phrase, { staff }: PageText): boolean =>
  !staff || phrase.right < staff.left || staff.top - phrase.baseline > 1.2 * staff.height;

/** A cover may quote a few bars low on the page. */
export function hasMusic({ phrases, staff }: PageText): boolean {
  if (staff === undefined) return phrases.some(({ baseline }) => baseline <= USUAL_HEADER);
  return staff !== null && (staff.top < 0.5 || staff.left < 0.25);
}

/** All that stands above the music. */
export function headerOf(page: PageText): Phrase[] {
  const end = hasMusic(page) ? (page.staff?.top ?? USUAL_HEADER) : 1;
  return page.phrases.filter(({ baseline }) => baseline <= end);
}

/** Names that run on into other words: "Violoncello col Basso continuo", but also "Clarinet Polka". */
export function findHints(page: PageText, type: EnsembleType): PartReading[] {
  return headerOf(page).flatMap(phrase => {
    if (!isClearOfMusic(phrase, page) || phrase.size < SMALLEST_HEADING) return [];
    const words = phrase.text.split(' ').slice(0, 5);
    const starts = words.map((_, dropped) => words.slice(0, words.length - dropped).join(' '));
    return starts.flatMap(start => readHeading(mended(start), type) ?? []).slice(0, 1);
  });
}

/** The name that a page gives itself, leaving aside the cues and changes of instrument in its music. */
export function findPageName(page: PageText, type: EnsembleType): PageName | undefined {
  const { staff } = page;
  const header = headerOf(page);
  const above = findNames(header, type);
  if (!hasMusic(page)) {
    const own = areMany(above) ? above.filter(({ reading }) => reading.kind === 'score') : above;
    return mostProminent(own, 'cover');
  }

  const clear = above.filter(({ phrase }) => isClearOfMusic(phrase, page));
  const margin = page.phrases.filter(phrase =>
    staff ? phrase.left < staff.left - 0.02 && !header.includes(phrase) : phrase.right < 0.25,
  );
  const labels = findNames(margin, type);
  const isScore = areMany(labels) || (!!staff && staff.systemHeight > SCORE_SYSTEM * staff.height);
  if (isScore && (!staff || clear.length === 0)) {
    const voices = [...INSTRUMENTS_BY_FAMILY.voice];
    return {
      reading: type === 'choir' ? { kind: 'voices', voices } : { kind: 'score' },
      place: 'margin',
    };
  }
  // Undrawn, a list of instruments passes for music.
  const alike = page.phrases.filter(({ size }) => size === above[0]?.phrase.size);
  if (!staff && areMany(findNames(alike, type))) return undefined;

  const firstLabels = labels.filter(
    ({ phrase }) => staff && phrase.baseline < staff.top + staff.systemHeight + staff.height,
  );
  return (
    mostProminent(clear, 'header') ??
    mostProminent(firstLabels, 'margin') ??
    mostProminent(above, 'staff')
  );
}
