import type { Meaning } from './aliases.ts';
import { gapAt, isJoiner, opensPhrase, type Token } from './tokens.ts';
import { GAP } from './words.ts';

export const USUAL_HIGHEST = 4;
/** Germans write "2. Horn" for the second horn; others write "2. Flute" for the second file. */
const GERMAN_NAME =
  /(floe?ten?|oboe|fagott|klarinetten?|saxo(f|ph)on|altsax|horn|kornett|trompeten?|posaunen?|bariton|violinen?|geigen?|sopran|alt|^klar|^trp|^pos|^flg?h)$/;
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
/** Words after a number that make it a quantity, as in "2 pages" or "4 hands". */
const UNIT = /^(pages|seiten|copies|hands|mains|string|stimmig)$/;

/** Whether an instrument usually has several parts, so that a missed number misfiles one. */
export function isDivided(meaning: Meaning): boolean {
  return DIVIDED.includes(meaning);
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
  if (!next || next.gap > GAP.space) return false;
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
  const found = { numbers: numbersFrom(tokens, start).numbers, start, doubtful: false };
  if (!inFileName) return found;

  const [outer, inner] = [gapAt(tokens, start), gapAt(tokens, end)];
  const setApart = outer > Math.max(inner, GAP.space);
  const before = tokens[start - 1];
  if (before?.kind === 'solo' && inner < GAP.comma) return found;
  const inDigits = /^\d\D/.test(last.text);
  const claimed =
    before?.kind === 'counter' ||
    ((before?.kind === 'filler' || before?.kind === 'genre') && !inDigits);
  const usual = Math.max(...found.numbers) <= USUAL_HIGHEST;
  if (inner >= GAP.comma || last.text.startsWith('0') || (claimed && !setApart)) return undefined;

  if (last.form === 'ordinal')
    return setApart || (usual && inner <= Math.max(outer, inDigits ? GAP.hyphen : GAP.space))
      ? found
      : undefined;
  if (!usual || last.values.length > 1 || (outer < GAP.dash && /^\d+$/.test(before?.text ?? '')))
    return undefined;
  if (
    last.form === 'digit' &&
    outer > GAP.none &&
    tokens[end]?.separator.startsWith('.') &&
    (GERMAN_NAME.test(name.text) || (LOW_NAME.test(name.text) && Number(last.text) <= 2))
  )
    return found;
  if (!setApart && inner > GAP.none) return undefined;
  const divided = last.form === 'roman' ? DIVIDED : DIVIDED_FURTHER_DOWN;
  if (outer === GAP.none || (found.numbers.length === 1 && !divided.includes(name.meaning)))
    return undefined;
  return { ...found, doubtful: found.numbers.length === 1 };
}
