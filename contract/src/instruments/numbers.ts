import type { Meaning } from './aliases.ts';
import { MOVEMENT_NAMES } from './qualifiers.ts';
import { isJoiner, opensPhrase, type Token } from './tokens.ts';
import { GAP } from './words.ts';

export const USUAL_HIGHEST = 4;
/** Germans write "2. Horn" for the second horn; others write "2. Flute" for the second file. */
const GERMAN_NAME =
  /(floe?ten?|oboe|fagott|klarinetten?|saxo(f|ph)on|(alt|tenor)sax|horn|kornett|trompeten?|posaunen?|bariton|violinen?|geigen?|sopran|alt|^klar|^trp|^pos|^flg?h)$/;
/** These come late in a set, so a low number is the part's even when "1." has lost its full stop. */
const GERMAN_BAND_NAME = /^(trompete|posaune)$/;
/** These close a set, so "1." or "2." before one is no file count. */
const LOW_NAME = /^(tenor|bass|tuba)$/;
/** Others are undivided or open a numbered set, so a low number before them counts files. */
const DIVIDED_FURTHER_DOWN: readonly Meaning[] = [
  'clarinet',
  'alto_sax',
  'tenor_sax',
  'horn',
  'horn?',
  'cor?',
  'cornet',
  'trumpet',
  'flugelhorn',
  'tenor_horn',
  'baritone?',
  'trombone',
  'violin',
];
const DIVIDED: readonly Meaning[] = [...DIVIDED_FURTHER_DOWN, 'flute', 'oboe', 'bassoon'];
/** Words that take the number after them: "Act 2", "Part 2", "Suite 2". */
const NUMBERED_KINDS: readonly Token['kind'][] = ['counter', 'filler', 'genre'];
/** Words after a number that make it a quantity, as in "2 pages" or "4 hands". */
const UNIT = /^(pages|seiten|copies|hands|mains|string|cordes?|cuerdas|stimmig)$/;

/** Whether an instrument usually has several parts, so that a missed number misfiles one. */
export function isDivided(meaning: Meaning): boolean {
  return DIVIDED.includes(meaning);
}

function getUsualPartCount(meaning: Meaning): number {
  if (DIVIDED_FURTHER_DOWN.includes(meaning) || meaning === 'percussion') return USUAL_HIGHEST;
  return isDivided(meaning) ? 3 : 2;
}

/** Whether the number at `index` is a version, date, quantity, movement or file count. */
export function isOtherNumber(tokens: readonly Token[], index: number, meaning: Meaning): boolean {
  const [token, next, afterNext] = tokens.slice(index);
  if (token?.kind !== 'number') return false;
  const nextText = next?.text ?? '';
  if (token.text === 'v') return /^\d/.test(nextText);
  if (/^\d\d/.test(token.text)) {
    const isPair = token.values.length > 1;
    if (/^\d\d/.test(nextText) || token.gap >= GAP.hyphen) return true;
    if (isPair && !isDivided(meaning) && meaning !== 'percussion') return true;
  }
  const mayCountOthers =
    token.text.startsWith('0') ||
    (token.form === 'roman' && (token.gap === GAP.dash || MOVEMENT_NAMES.includes(nextText)));
  if (mayCountOthers && Math.max(...token.values) > getUsualPartCount(meaning)) return true;
  if (!next || next.gap > GAP.space) return false;
  // "Oboe 8 Songs"
  if (next.kind === 'word' && Math.min(...token.values) > USUAL_HIGHEST + 1) return true;
  const isOrdinal = token.form === 'ordinal' || next.separator === '. ';
  return UNIT.test(nextText) || (isOrdinal && next.kind === 'counter' && !isNumeric(afterNext));
}

function isNumeric(token: Token | undefined): boolean {
  return token?.kind === 'number' || /^\d/.test(token?.text ?? '');
}

function upTo(last: number, end: number): number[] {
  return Array.from({ length: end - last }, (_, step) => last + step + 1);
}

/** Reads "2", "1 & 2", "I-IV" or "1st, 2nd and 3rd" from a token on. */
export function numbersFrom(
  tokens: readonly Token[],
  start: number,
): { numbers: number[]; end: number } {
  const first = tokens[start];
  if (first?.kind !== 'number') return { numbers: [], end: start };
  const numbers = [...first.values];
  let end = start + 1;
  for (;;) {
    const link = tokens[end];
    const spansRange = link?.kind === 'to' || link?.text === 'a';
    const linked = spansRange || isJoiner(link);
    const next = tokens[linked ? end + 1 : end];
    if (next?.kind !== 'number' || next.text.startsWith('0')) break;
    const [value = 0, another] = next.values;
    const last = Math.max(...numbers);
    if (another || value <= last || (next.form === 'roman') !== (first.form === 'roman')) break;

    if (spansRange || (!linked && next.separator === '-')) numbers.push(...upTo(last, value));
    else if (
      linked ||
      /[&+,/]/.test(next.separator) ||
      (value === last + 1 &&
        next.form === first.form &&
        next.gap !== GAP.comma &&
        !opensPhrase(tokens, end))
    )
      numbers.push(value);
    else break;
    end += linked ? 2 : 1;
  }
  return { numbers, end };
}

export interface LeadingNumbers {
  numbers: number[];
  start: number;
  /** The number could as well be the file's or the piece's. */
  doubtful: boolean;
}

/** Reads the numbers that end just before a token, unless they belong to the title or count files. */
export function numbersBefore(
  tokens: readonly Token[],
  end: number,
  name: Token & { kind: 'name' },
  inFileName: boolean,
): LeadingNumbers | undefined {
  const last = tokens[end - 1];
  if (last?.kind !== 'number' || last.form === 'cardinal') return undefined;
  let start = Math.max(0, end - 2 * USUAL_HIGHEST);
  const opensList = (at: number): boolean => {
    const token = tokens[at];
    const sameForm =
      token?.kind === 'number' &&
      (token.form === last.form || isJoiner(tokens[at + 1]) || /[&+]/.test(last.separator));
    return sameForm && numbersFrom(tokens, at).end === end;
  };
  while (start < end - 1 && !opensList(start)) start++;
  const { numbers } = numbersFrom(tokens, start);
  const owner = inFileName ? findNumberOwner(tokens, start, name) : 'part';
  return owner === 'other' ? undefined : { numbers, start, doubtful: owner === 'either' };
}

/** Whether the numbers from `start` on, which precede `name` in a file name, are the part's. */
function findNumberOwner(
  tokens: readonly Token[],
  start: number,
  name: Token & { kind: 'name' },
): 'part' | 'other' | 'either' {
  const { numbers, end } = numbersFrom(tokens, start);
  const [before, first, last, after] = [start - 1, start, end - 1, end].map(index => tokens[index]);
  if (!first || !after || last?.kind !== 'number' || after.gap >= GAP.comma) return 'other';
  if (before?.kind === 'solo') return 'part';

  const [outer, inner] = [first.gap, after.gap];
  const setApart = outer > Math.max(inner, GAP.space);
  const inDigits = /^\d\D/.test(last.text);
  const claimed = !inDigits && before && NUMBERED_KINDS.includes(before.kind);
  const usual = Math.max(...numbers) <= USUAL_HIGHEST;
  if (last.text.startsWith('0') || (claimed && !setApart)) return 'other';
  if (last.form === 'ordinal') {
    const isAttached = inner <= Math.max(outer, inDigits ? GAP.hyphen : GAP.space);
    return setApart || (usual && isAttached) ? 'part' : 'other';
  }

  const followsNumber = /^\d+$/.test(before?.text ?? '');
  // "07 2. Flöte" has its running number already.
  const followsIndex = (start === 1 ? /^\d\d$/ : /^0\d$/).test(before?.text ?? '');
  if (!usual || last.values.length > 1 || outer === GAP.none) return 'other';
  if (followsNumber && first.separator === '.') return 'other';
  const hasFullStop = after.separator.startsWith('.');
  const isGerman =
    GERMAN_NAME.test(name.text) || (LOW_NAME.test(name.text) && Math.max(...numbers) <= 2);
  if ((hasFullStop && isGerman) || (followsIndex && isDivided(name.meaning))) return 'part';
  if (followsNumber && outer < GAP.dash) return 'other';
  if (last.form === 'digit' && GERMAN_BAND_NAME.test(name.text)) return 'part';

  // "Dances 1 & 2 Clarinet"
  const isList = numbers.length > 1 && /[&+]/.test(last.separator) && isDivided(name.meaning);
  if (!setApart && inner > GAP.none) return isList ? 'either' : 'other';
  if (numbers.length > 1) return 'part';
  const divided = last.form === 'roman' ? DIVIDED : DIVIDED_FURTHER_DOWN;
  if (!divided.includes(name.meaning)) return 'other';
  // A movement's numeral takes a full stop, and none of these instruments is the first file of a set.
  return (last.form === 'roman' ? hasFullStop : last.text !== '1') ? 'either' : 'part';
}
