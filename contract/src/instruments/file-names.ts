import type { EnsembleType } from '../ensembles/terms.ts';
import { findCandidates, isRival } from './candidates.ts';
import { readGroup, UNSURE } from './groups.ts';
import type { PartReading } from './readings.ts';
import { hideSharedTitle, hideTitle } from './titles.ts';
import { toTokens, unglue } from './tokens.ts';
import { correctTypo } from './typos.ts';
import { spellOutVoices } from './voice-initials.ts';
import { toWords, type Word } from './words.ts';

interface Piece {
  title?: string;
}

function splitFileName(fileName: string): Word[] {
  // A duplicate file ends in "(1)" or "copy 2", and forms send a space as "+".
  const name = fileName.replace(/(\s?\(\d{1,2}\)| [ck]op(y|ie|ia) \d)?(\.?pdf){1,2}$/i, '');
  const plusIsSpace = !/[\s_]/.test(name) && name.split('+').length > 2;
  const words = toWords(plusIsSpace ? name.replace(/(\D)\+|\+(?=\D)/g, '$1 ') : name);
  return unglue(words.map(correctTypo));
}

function read(words: readonly Word[], type: EnsembleType): PartReading {
  const named = findCandidates(toTokens(words), type);
  const namesPlayer = named.some(({ mentions }) =>
    mentions.some(({ name }) => name.meaning !== 'choir' && name.meaning !== 'tb?'),
  );
  const [best, ...others] = namesPlayer
    ? named
    : findCandidates(toTokens(spellOutVoices(words, type)), type);
  if (!best) return UNSURE;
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
