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

const VOICING = /^(?!sat$)(?=...)(s{1,3}(m|mz|c{1,2}(?=t))?)?a{0,2}t{0,3}(bar)?b{0,2}$/;
/** An ordinal such as "IIdo" or "Ière", or a division such as "IIb". */
const SUFFIXED_ROMAN_NUMERAL = /^(?!io|ie$|ida|ive)(i{1,3}|iv)([abeo]|[mdzt][oa]|ere?|eme)$/;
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

/** A name without its accents, with its umlauts spelled out, and with its accented letters lost. */
function listAsciiSpellings(name: string): string[] {
  const decomposed = name.normalize('NFD').replace(/ß/g, 'ss');
  if (decomposed === name) return [name];
  return [decomposed, decomposed.replace(/\u0308/g, 'e'), name].map(text =>
    text.replace(/[^a-z]/g, ''),
  );
}

const parseNames = (list: string): string[] => [
  ...new Set(listed(list).flatMap(listAsciiSpellings)),
];

type Spelling = [text: string, abbreviated: boolean];

export function listSpellings(meaning: Meaning): Spelling[] {
  const [names = [], abbreviations = []] = (ALIASES[meaning] ?? '').split('|').map(parseNames);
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
    const contraction = removeVowels(text);
    const isShared = meanings.has(contraction) && meanings.get(contraction) !== entry.meaning;
    meanings.set(contraction, isShared ? null : entry.meaning);
  }
  return [...meanings].flatMap(([text, meaning]): [string, Entry][] =>
    meaning && text.length >= MIN_CONTRACTION_LENGTH && !/[aeiouy]/.test(text)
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
    const modifiers = parseNames(words);
    for (const [text, abbreviated] of listSpellings(base)) {
      const entry: Entry = { kind: 'name', meaning, abbreviated };
      for (const word of modifiers)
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
  for (const [text, entry] of listContractions(loose)) if (!exact.has(text)) exact.set(text, entry);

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
  const [, roman] = SUFFIXED_ROMAN_NUMERAL.exec(text) ?? [];
  if (roman) return lookUpPhrase(roman);
  return /^[1-8][a-z]+$/.test(text)
    ? { kind: 'number', values: [parseInt(text, 10)], form: 'ordinal' }
    : undefined;
}

/** What several words mean when run together. */
export function lookUpPhrase(text: string): Entry | undefined {
  const { exact } = (lexicon ??= buildLexicon());
  const entry = exact.get(text);
  // No plural ends so: "Basson" is not one of "basso", nor "C Horn" of "Chor".
  if (entry || text.endsWith('on') || text.endsWith('rn')) return entry;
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

export function isName(text: string): boolean {
  return lookUpPhrase(text)?.kind === 'name';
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
