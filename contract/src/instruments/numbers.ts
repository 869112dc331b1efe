import type { Meaning } from './aliases.ts';
import { NUMBER_WORDS } from './qualifiers.ts';
import { gapAt, isJoiner, opensPhrase, type Token } from './tokens.ts';
import { GAP } from './words.ts';

export const USUAL_HIGHEST = 4;
/** Germans write "2. Horn" for the second horn; others write "2. Flute" for the second file. */
const GERMAN_NAME =
  /(floe?ten?|oboe|fagott|klarinetten?|saxo(f|ph)on|altsax|horn|kornett|trompeten?|posaunen?|bariton|violinen?|geigen?|sopran|alt)$/;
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
  if (last?.kind !== 'number' || NUMBER_WORDS.includes(last.text)) return undefined;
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
    tokens[end]?.separator.startsWith('.') &&
    GERMAN_NAME.test(name.text)
  )
    return found;
  if (!setApart && inner > GAP.none) return undefined;
  if (
    outer === GAP.none ||
    (found.numbers.length === 1 && !DIVIDED_FURTHER_DOWN.includes(name.meaning))
  )
    return undefined;
  return { ...found, doubtful: found.numbers.length === 1 };
}
