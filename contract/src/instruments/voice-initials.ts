import type { EnsembleType } from '../ensembles/terms.ts';
import { lookUpPhrase } from './lexicon.ts';
import { GAP, type Word } from './words.ts';

const VOICES: Record<string, string> = { s: 'soprano', a: 'alto', t: 'tenor', b: 'bass' };

const isDivision = (word: Word | undefined): boolean => /^[12]$/.test(word?.text ?? '');

/** Choirs end a name with "S1", "A", "TB" or "T1 T2". After "in" or "version", they are no voices. */
export function spellOutVoices(words: readonly Word[], type: EnsembleType): readonly Word[] {
  const index = words.length - (isDivision(words[words.length - 1]) ? 2 : 1);
  const [previous, word] = [words[index - 1], words[index]];
  if (type !== 'choir' || !word || !/^(s|a|t|b|sa|tb)$/.test(word.text)) return words;

  const head = words.slice(0, index);
  const mayContinueList = isDivision(previous) || /[&+]/.test(word.separator);
  const spelledHead = mayContinueList ? spellOutVoices(head, type) : head;
  if (spelledHead === head && isBoundToPrevious(word, previous)) return words;
  const voices = [...word.text].map((letter, letterIndex) => ({
    text: VOICES[letter] ?? letter,
    separator: letterIndex === 0 && spelledHead === head ? word.separator : '&',
    gap: word.gap,
  }));
  return [...spelledHead, ...voices, ...words.slice(index + 1)];
}

/** Whether a letter belongs to the word before it: "23b", "in A", "version B", "S.A.T.B." */
function isBoundToPrevious({ gap }: Word, previous: Word | undefined): boolean {
  if (!previous || gap === GAP.dash) return false;
  const kind = lookUpPhrase(previous.text)?.kind;
  return gap === GAP.none || kind === 'in' || kind === 'counter' || /^[a-z]$/.test(previous.text);
}
