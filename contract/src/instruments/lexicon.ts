import { ALIASES, COMPOUNDS, EVERYDAY_WORDS, type Meaning } from './aliases.ts';
import { CLEFS, KEYS, ORDINALS, ROMAN_NUMERALS, SMALL_WORDS } from './qualifiers.ts';
import type { Clef, Key } from './readings.ts';
import { listed } from './words.ts';

export interface NameEntry {
  kind: 'name';
  meaning: Meaning;
  abbreviated: boolean;
  /** Could as well be an ordinary word of a title. */
  everyday?: boolean;
}

export type Entry =
  | NameEntry
  | { kind: 'number'; values: number[]; form: 'digit' | 'roman' | 'ordinal' }
  | { kind: 'key'; key: Key }
  | { kind: 'clef'; clef: Clef }
  | { kind: keyof typeof SMALL_WORDS };

const VOICING = /^(?!sat$)(?=...)s{0,3}a{0,2}t{0,3}(bar)?b{0,2}$/;
const PLURAL_ENDINGS = ['s', 'es', 'n', 'en', 'ten'];
/** Shorter words are too easily something else once a letter is dropped. */
const SHORTEST_MISSPELLING = 6;

const withoutDoubles = (text: string): string => text.replace(/(.)\1+/g, '$1');

function entriesOf<K extends string>(lists: Partial<Record<K, string>>): [K, string][] {
  return Object.entries(lists) as [K, string][];
}

function spellings(meaning: Meaning): [text: string, abbreviated: boolean][] {
  const halves = (ALIASES[meaning] ?? '').split('|');
  return halves.flatMap((half, side) =>
    listed(half).map((text): [string, boolean] => [text, side === 1]),
  );
}

function buildLexicon(): { exact: Map<string, Entry>; loose: Map<string, Entry> } {
  const exact = new Map<string, Entry>();
  const add = (list: string, entry: Entry): void =>
    listed(list).forEach(text => exact.set(text, entry));
  const everyday = new Set(listed(EVERYDAY_WORDS));

  for (const [base, words, meaning] of COMPOUNDS) {
    for (const [text, abbreviated] of spellings(base)) {
      const entry: Entry = { kind: 'name', meaning, abbreviated };
      for (const word of listed(words))
        exact
          .set(word + text, entry)
          .set(text + word, entry)
          .set(`${text}s${word}`, entry);
    }
  }
  for (const [meaning] of entriesOf(ALIASES)) {
    for (const [text, abbreviated] of spellings(meaning)) {
      exact.set(text, { kind: 'name', meaning, abbreviated, everyday: everyday.has(text) });
    }
  }
  const loose = new Map([...exact].map(([text, entry]) => [withoutDoubles(text), entry]));

  ORDINALS.forEach((list, at) => add(list, { kind: 'number', values: [at + 1], form: 'ordinal' }));
  ROMAN_NUMERALS.forEach((text, at) =>
    add(text, { kind: 'number', values: [at + 1], form: 'roman' }),
  );
  for (const [key, list] of entriesOf(KEYS)) add(list, { kind: 'key', key });
  for (const [clef, list] of entriesOf(CLEFS)) add(list, { kind: 'clef', clef });
  for (const [kind, list] of entriesOf(SMALL_WORDS)) add(list, { kind });
  return { exact, loose };
}

let lexicon: ReturnType<typeof buildLexicon> | undefined;

function numeral(text: string): Entry | undefined {
  if (/^(0?[1-8]|12|123|1234|23|34)$/.test(text)) {
    return { kind: 'number', values: [...text].map(Number).filter(Boolean), form: 'digit' };
  }
  return /^[1-8][a-z]+$/.test(text)
    ? { kind: 'number', values: [parseInt(text, 10)], form: 'ordinal' }
    : undefined;
}

/** What several words mean when run together. */
export function lookUpPhrase(text: string): Entry | undefined {
  const { exact } = (lexicon ??= buildLexicon());
  const entry = exact.get(text);
  if (entry) return entry;
  for (const ending of PLURAL_ENDINGS) {
    const singular = text.endsWith(ending) && exact.get(text.slice(0, -ending.length));
    if (
      singular &&
      singular.kind === 'name' &&
      (!singular.abbreviated || (ending === 's' && text.length > 3))
    )
      return singular;
  }
  return undefined;
}

/** What one word means, forgiving doubled letters as in "Picollo". */
export function lookUpWord(text: string): Entry | undefined {
  const entry = lookUpPhrase(text) ?? numeral(text);
  if (entry) return entry;
  if (isVoicing(text)) return { kind: 'name', meaning: 'choir', abbreviated: false };
  const plain = withoutDoubles(text);
  return plain.length >= SHORTEST_MISSPELLING ? lexicon?.loose.get(plain) : undefined;
}

/** Whether a word lists a choir's voices, as SATB or TTBB do. */
export function isVoicing(text: string): boolean {
  return VOICING.test(text);
}
