import type { EnsembleType } from '../ensembles/terms.ts';
import { findCandidates, isRival } from './candidates.ts';
import { isDoubtful } from './doubts.ts';
import { readGroup, UNSURE } from './groups.ts';
import type { PartReading } from './readings.ts';
import { hideSharedTitle, hideTitle } from './titles.ts';
import { expandSharedNouns, toTokens, unglue } from './tokens.ts';
import { correctTypo } from './typos.ts';
import { spellOutVoices } from './voice-initials.ts';
import { GAP, LONGEST_NAME, toWords, type Word } from './words.ts';

interface Piece {
  title?: string;
}

/** Text that would be misread as a part number or an abbreviation, removed in this order. */
const NOISE_PATTERNS = [
  /(\.?pdf){1,2}$/i,
  // Duplicates: "(1)", "copy 2", "scan 3"
  /(\s?\(\d{1,2}\)|[\s_]([ck]op(y|ie|ia)|scan|revised)[\s_]?\d)+$/i,
  // Dates that start with the day or month: "1.2.2031", "3-4-31"
  /[\s_(]\d{1,2}([-.])\d{1,2}\1\d{2,4}/g,
  // Scanner serials: "HP0001"
  /^[A-Z]{2}[-_]?\d{4,}/,
  // A garbled accented letter, as in "FlÃ¶te". The aliases list such names without the letter.
  /Ã[\u0080-\u00bf]/g,
];

/** Removes "A3", "A4" or "A5", except as a key and number: "Horn in A4", "hornA3". */
function removePaperSize(words: readonly Word[]): readonly Word[] {
  const start = words.findIndex((word, index) => {
    const [previous, next] = [words[index - 1], words[index + 1]];
    const isSize = word.text === 'a' && next?.gap === GAP.none && /^[345]$/.test(next.text);
    return isSize && word.gap > GAP.none && previous?.text !== 'in';
  });
  return start < 0 ? words : [...words.slice(0, start), ...words.slice(start + 2)];
}

function splitFileName(fileName: string): Word[] {
  if (fileName.length > LONGEST_NAME) return [];
  const name = NOISE_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), fileName);
  // Forms send a space as "+".
  const plusIsSpace = !/[\s_]/.test(name) && name.split('+').length > 2;
  const words = toWords(plusIsSpace ? name.replace(/(\D)\+|\+(?=\D)/g, '$1 ') : name);
  return expandSharedNouns(unglue(removePaperSize(words).map(correctTypo)));
}

function read(words: readonly Word[], type: EnsembleType): PartReading {
  const literalTokens = toTokens(words);
  const named = findCandidates(literalTokens, type);
  const namesPlayer = named.some(({ mentions }) =>
    mentions.some(({ name }) => name.meaning !== 'choir' && name.meaning !== 'tb?'),
  );
  const tokens = namesPlayer ? literalTokens : toTokens(spellOutVoices(words, type));
  const [best, ...others] = namesPlayer ? named : findCandidates(tokens, type);
  if (!best || isDoubtful(best, tokens, type)) return UNSURE;
  const reading = readGroup(best.mentions, type);
  const contested = others.some(
    other =>
      isRival(best, other) &&
      JSON.stringify(readGroup(other.mentions, type)) !== JSON.stringify(reading),
  );
  return contested ? UNSURE : reading;
}

/** Reads the names of one piece's files, in order. Together they show which words are the title. */
export function readPartFileNames(
  fileNames: readonly string[],
  type: EnsembleType,
  { title = '' }: Piece = {},
): PartReading[] {
  const titleWords = toWords(title);
  const names = fileNames.map(name => hideTitle(splitFileName(name), titleWords));
  return hideSharedTitle(names, type).map(words => read(words, type));
}

export function readPartFileName(
  fileName: string,
  type: EnsembleType,
  { title = '' }: Piece = {},
): PartReading {
  return read(hideTitle(splitFileName(fileName), toWords(title)), type);
}
