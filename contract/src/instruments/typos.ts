import { lookUpPhrase, lookUpWord } from './lexicon.ts';
import type { Word } from './words.ts';

/** A shorter word is too often one letter away from an instrument by chance. */
const MIN_WORD_LENGTH = 8;
const VOWELS = ['a', 'e', 'i', 'o', 'u'];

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

/** Reads "Saxaphone" and "Clarient" as the names that were meant. */
export function correctTypo(word: Word): Word {
  if (word.text.length < MIN_WORD_LENGTH || lookUpWord(word.text)) return word;
  const text = listVariants(word.text).find(variant => {
    const entry = lookUpPhrase(variant);
    return entry?.kind === 'name' && !entry.abbreviated && !entry.everyday;
  });
  return text ? { ...word, text } : word;
}
