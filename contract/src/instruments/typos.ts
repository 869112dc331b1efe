import type { Meaning } from './aliases.ts';
import { listSpellings, lookUpPhrase, lookUpWord } from './lexicon.ts';
import type { Word } from './words.ts';

/** A shorter word is too often one letter away from an instrument by chance. */
const MIN_WORD_LENGTH = 8;
const MIN_INCOMPLETE_LENGTH = 6;
const VOWELS = ['a', 'e', 'i', 'o', 'u'];
/** Instruments whose names resemble no ordinary word, unlike "recorder" or "director". */
const DISTINCTIVE_NAMES: readonly Meaning[] = [
  'clarinet',
  'sax?',
  'trumpet',
  'flugelhorn',
  'baritone?',
  'trombone',
  'euphonium',
  'harpsichord',
  'cello',
];

/** Each swap of adjacent letters, and each change of a vowel but the last letter ("continue"). */
function listVariants(text: string): string[] {
  const variants: string[] = [];
  for (let index = 1; index < text.length - 1; index++) {
    const [head, letter, tail] = [text.slice(0, index), text.charAt(index), text.slice(index + 1)];
    variants.push(head + tail.charAt(0) + letter + tail.slice(1));
    if (VOWELS.includes(letter)) variants.push(...VOWELS.map(vowel => head + vowel + tail));
  }
  return variants;
}

/** `name` with one letter missing, and cut short after each letter. */
function listIncompleteSpellings(name: string): string[] {
  return [...name]
    .flatMap((_, index) => [name.slice(0, index + 1) + name.slice(index + 2), name.slice(0, index)])
    .filter(text => text.length >= MIN_INCOMPLETE_LENGTH);
}

function indexIncompleteSpellings(): Map<string, string> {
  const names = DISTINCTIVE_NAMES.flatMap(listSpellings).map(([name]) => name);
  return new Map(
    [...names, 'percussion'].flatMap(name =>
      listIncompleteSpellings(name).map(text => [text, name] as const),
    ),
  );
}

let namesByIncompleteSpelling: Map<string, string> | undefined;

function findIntendedName(text: string): string | undefined {
  const completeName = (namesByIncompleteSpelling ??= indexIncompleteSpellings()).get(text);
  if (completeName || text.length < MIN_WORD_LENGTH) return completeName;
  return listVariants(text).find(variant => {
    const entry = lookUpPhrase(variant);
    return entry?.kind === 'name' && !entry.abbreviated && !entry.everyday;
  });
}

/** Reads "Saxaphone", "Clarient", "Trumpt" and "Percuss" as the names that were meant. */
export function correctTypo(word: Word): Word {
  if (word.text.length < MIN_INCOMPLETE_LENGTH || lookUpWord(word.text)) return word;
  const text = findIntendedName(word.text);
  return text ? { ...word, text } : word;
}
