import { ALIASES, COMPOUNDS, EVERYDAY_WORDS, type Meaning } from './aliases.ts';
import { CARDINALS, CLEFS, KEYS, ORDINALS, ROMAN_NUMERALS, SMALL_WORDS } from './qualifiers.ts';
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
  | { kind: 'number'; values: number[]; form: 'digit' | 'roman' | 'ordinal' | 'cardinal' }
  | { kind: 'key'; key: Key }
  | { kind: 'clef'; clef: Clef }
  | { kind: keyof typeof SMALL_WORDS };

const VOICING = /^(?!sat$)(?=...)s{0,3}a{0,2}t{0,3}(bar)?b{0,2}$/;
const PLURAL_ENDINGS = ['s', 'es', 'n', 'en', 'ten'];
/** Shorter words are too easily something else once a letter is dropped. */
const SHORTEST_MISSPELLING = 6;
/** Shorter runs of consonants are often the initials of a title. */
const MIN_CONTRACTION_LENGTH = 4;

const withoutDoubles = (text: string): string => text.replace(/(.)\1+/g, '$1');
const removeVowels = (text: string): string => text.replace(/\B[aeiouy]/g, '');

function entriesOf<K extends string>(lists: Partial<Record<K, string>>): [K, string][] {
  return Object.entries(lists) as [K, string][];
}

type Spelling = [text: string, abbreviated: boolean];

function listSpellings(meaning: Meaning): Spelling[] {
  const [names = [], abbreviations = []] = (ALIASES[meaning] ?? '').split('|').map(listed);
  return [
    ...names.map((text): Spelling => [text, false]),
    ...abbreviations.map((text): Spelling => [text, true]),
  ];
}

/** Names without their vowels, as in "clrnt". One that two meanings share is left out. */
function listContractions(names: ReadonlyMap<string, Entry>): [string, Entry][] {
  const meanings = new Map<string, Meaning | null>();
  for (const [text, entry] of names) {
    if (entry.kind !== 'name' || entry.abbreviated || entry.everyday) continue;
    const contraction = removeVowels(withoutDoubles(text));
    const isShared = meanings.has(contraction) && meanings.get(contraction) !== entry.meaning;
    meanings.set(contraction, isShared ? null : entry.meaning);
  }
  return [...meanings].flatMap(([text, meaning]): [string, Entry][] =>
    meaning && text.length >= MIN_CONTRACTION_LENGTH && !/[aeiouy]/.test(text) && !names.has(text)
      ? [[text, { kind: 'name', meaning, abbreviated: true }]]
      : [],
  );
}

function buildLexicon(): { exact: Map<string, Entry>; loose: Map<string, Entry> } {
  const exact = new Map<string, Entry>();
  const add = (list: string, entry: Entry): void =>
    listed(list).forEach(text => exact.set(text, entry));
  const everyday = new Set(listed(EVERYDAY_WORDS));

  for (const [base, words, meaning] of COMPOUNDS) {
    for (const [text, abbreviated] of listSpellings(base)) {
      const entry: Entry = { kind: 'name', meaning, abbreviated };
      for (const word of listed(words))
        exact
          .set(word + text, entry)
          .set(text + word, entry)
          .set(`${text}s${word}`, entry);
    }
  }
  for (const [meaning] of entriesOf(ALIASES)) {
    for (const [text, abbreviated] of listSpellings(meaning)) {
      exact.set(text, { kind: 'name', meaning, abbreviated, everyday: everyday.has(text) });
    }
  }
  const loose = new Map([...exact].map(([text, entry]) => [withoutDoubles(text), entry]));
  for (const [text, entry] of listContractions(exact)) exact.set(text, entry);

  ORDINALS.forEach((list, at) => add(list, { kind: 'number', values: [at + 1], form: 'ordinal' }));
  CARDINALS.forEach((list, index) =>
    add(list, { kind: 'number', values: [index + 1], form: 'cardinal' }),
  );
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
  if (/^(0?[1-8]|12|123|1234|13|23|234|24|34)$/.test(text)) {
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
