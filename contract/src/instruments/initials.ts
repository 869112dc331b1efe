import type { EnsembleType } from '../ensembles/terms.ts';
import { lookUpPhrase } from './lexicon.ts';
import { GAP, listed, type Word } from './words.ts';

const VOICES: Record<string, string> = { s: 'soprano', a: 'alto', t: 'tenor', b: 'bass' };

const ALL_VOICES = listed('tutti todos tous allen coral unison unisson unisono');
const UPPER_VOICES = listed('women ladies femmes frauen damen vrouwen dames mujeres donne');
const LOWER_VOICES = listed('men hommes manner maenner herren mannen heren hombres uomini');

/** Unlike "V2 revised", "V2 bowed" is a string part and no version. */
const BOWING_REMARKS = listed('bowed bowings marked');

const SAXOPHONES = { as: 'altosax', ts: 'tenorsax' };
/** Short forms that one type of ensemble knows, and that are ordinary words or initials elsewhere. */
const SHORT_FORMS: Partial<Record<EnsembleType, ReadonlyMap<string, string>>> = {
  orchestra: new Map(Object.entries({ v: 'violin', bc: 'continuo' })),
  wind_band: new Map(Object.entries(SAXOPHONES)),
  fanfare: new Map(Object.entries(SAXOPHONES)),
  big_band: new Map(Object.entries({ ...SAXOPHONES, a: 'altosax' })),
  brass_band: new Map(Object.entries({ rep: 'repiano', ripieno: 'repiano' })),
};

const isDivision = (word: Word | undefined): boolean => /^([12]|ii?)$/.test(word?.text ?? '');

const replaceLastWord = (words: readonly Word[], text: string): Word[] =>
  words.map((word, index) => (index === words.length - 1 ? { ...word, text } : word));

/** Whether a short form ends before `next`: "V1 - Gala", "V1 bowed", "Rep & Flugel". */
function endsPhrase(next: Word | undefined): boolean {
  if (!next || next.gap > GAP.space || /[&+]/.test(next.separator)) return true;
  return BOWING_REMARKS.includes(next.text);
}

/** Whether a short form opens a list of players: "Rep & Flugel", "V1-V2-Cello". */
export function hasShortFormList(words: readonly Word[], type: EnsembleType): boolean {
  return words.some(({ text }, index) => {
    const next = words[index + (isDivision(words[index + 1]) ? 2 : 1)];
    return SHORT_FORMS[type]?.has(text) && (next?.text === text || next?.separator.includes('&'));
  });
}

/** Replaces the short forms that `type` knows with the names that they stand for. */
export function spellOutInitials(words: readonly Word[], type: EnsembleType): readonly Word[] {
  if (words.at(-1)?.text === 'full') return replaceLastWord(words, 'score');
  if (type === 'choir') return spellOutLastVoices(replaceVoiceGroup(spellOutFirstVoice(words)));
  return words.map((word, index) => {
    const text = SHORT_FORMS[type]?.get(word.text);
    const isNumbered = /^[1-3]$/.test(words[index + 1]?.text ?? '');
    const isLast = endsPhrase(words[index + (isNumbered ? 2 : 1)]);
    // A single letter needs its number against it: "V1", but not "Sonata a 2".
    const isDistinct = word.text.length > 1 || (isNumbered && words[index + 1]?.gap === GAP.none);
    return text && isDistinct && isLast && !isBoundToPrevious(word, words[index - 1])
      ? { ...word, text }
      : word;
  });
}

/** "S1 - Evening Hymn" */
function spellOutFirstVoice(words: readonly Word[]): readonly Word[] {
  const [first, second] = words;
  if (first?.text.length !== 1 || !isDivision(second) || second?.gap !== GAP.none) return words;
  // "A1" and "B2" also index a choir's folder.
  const text = /[st]/.test(first.text) && VOICES[first.text];
  return text ? [{ ...first, text }, ...words.slice(1)] : words;
}

/** "Evening Hymn - Men" becomes "Evening Hymn - TB". In "Three Wise Men", the word is the title's. */
function replaceVoiceGroup(words: readonly Word[]): readonly Word[] {
  const lastWord = words.at(-1);
  if (!lastWord) return words;
  if (ALL_VOICES.includes(lastWord.text)) return replaceLastWord(words, 'satb');

  const followsOneWordTitle = words.length === 2 && /[-_]/.test(lastWord.separator);
  if (lastWord.gap <= GAP.space && !followsOneWordTitle) return words;
  if (UPPER_VOICES.includes(lastWord.text)) return replaceLastWord(words, 'sa');
  return LOWER_VOICES.includes(lastWord.text) ? replaceLastWord(words, 'tb') : words;
}

/** Choirs end a name with "S1", "A", "TB" or "T1 T2". After "in" or "version", they are no voices. */
function spellOutLastVoices(words: readonly Word[]): readonly Word[] {
  const index = words.length - (isDivision(words[words.length - 1]) ? 2 : 1);
  const [previous, word] = [words[index - 1], words[index]];
  if (!word || !/^(s|a|t|b|sa|tb)$/.test(word.text)) return words;

  const head = words.slice(0, index);
  const mayContinueList = isDivision(previous) || /[&+]/.test(word.separator);
  const spelledHead = mayContinueList ? spellOutLastVoices(head) : head;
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
