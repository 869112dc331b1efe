import type { EnsembleType } from '../ensembles/terms.ts';
import { GAP, type Word } from './words.ts';

const VOICES: Record<string, string> = { s: 'soprano', a: 'alto', t: 'tenor', b: 'bass' };

/** Choirs end a name with "S1", "A" or "TB". Elsewhere, or after "in", these letters are keys. */
export function spellOutVoices(words: readonly Word[], type: EnsembleType): readonly Word[] {
  const at = words.length - (/^[12]$/.test(words[words.length - 1]?.text ?? '') ? 2 : 1);
  const word = words[at];
  if (type !== 'choir' || !word || word.gap === GAP.none || !/^(s|a|t|b|sa|tb)$/.test(word.text))
    return words;
  // A lone letter before it makes a list, as in "S.A.T.B."
  if (word.gap < GAP.dash && /^(in|en|[a-z])$/.test(words[at - 1]?.text ?? '')) return words;
  const voices = [...word.text].map((letter, place) => ({
    text: VOICES[letter] ?? letter,
    separator: place === 0 ? word.separator : '&',
    gap: word.gap,
  }));
  return [...words.slice(0, at), ...voices, ...words.slice(at + 1)];
}
