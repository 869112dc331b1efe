import { createHash } from 'node:crypto';
import type { PieceName } from '@ripieno/contract/music/catalog';

// Unicode does not take these apart into a letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ß: 'ss',
  ı: 'i',
  ς: 'σ',
  '♯': '#',
};

/** Words that people add or leave out at will: "Symphony no. 9", "Symphony 9". */
const FILLERS = new Set('no nr n op opus the in for of and by from arr'.split(' '));
const MOST_TERMS = 10;

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter);
}

/** Without case, accents, punctuation and spaces. Numbers stay apart: "op. 1, 2" is not "op. 12". */
function essenceOf(text: string): string {
  const runs = fold(text).match(/\p{N}+|[\p{L}\p{M}#♭]+/gu) ?? [text];
  return runs.map(run => (isNumber(run) ? `${run}.` : run)).join('');
}

/** Equal for two names of one piece. Hashed, since an index entry has a size limit. */
export function identityOf({ title, composer, arranger }: PieceName): string {
  const essence = JSON.stringify([title, composer, arranger].map(essenceOf));
  return createHash('sha256').update(essence).digest('base64url');
}

export const isNumber = (word: string): boolean => /^\p{N}/u.test(word);

/** The words by which a text is found. "E♭", "Eb" and "E-flat" give the same, as do "9th" and "9". */
function wordsIn(text: string): string[] {
  const spelled = fold(text)
    .replace(/\b([a-g])#/g, '$1 sharp ')
    .replace(/\b([abdeg])b\b|♭/g, '$1 flat ')
    .replace(/(\d)(st|nd|rd|th|eme|e)\b/g, '$1')
    .replace(/['’]s\b/g, 's');
  return [...new Set(spelled.match(/\p{N}{1,40}|[\p{L}\p{M}]{1,40}/gu))];
}

export const wordsOf = ({ title, composer, arranger }: PieceName): string[] =>
  wordsIn(`${title} ${composer} ${arranger}`);

/** The words of a search that are worth looking for. */
export function termsIn(text: string): string[] {
  const words = wordsIn(text);
  const telling = words.filter(word => !FILLERS.has(word));
  return (telling.length > 0 ? telling : words).slice(0, MOST_TERMS);
}
