import type { EnsembleType } from '../ensembles/terms.ts';
import { findCandidates, isRival } from './candidates.ts';
import { cleanFileName } from './cleanup.ts';
import { followsLeadingPart, isDoubtful } from './doubts.ts';
import { unglue } from './glued-words.ts';
import { readGroup, UNSURE } from './groups.ts';
import { hasShortFormList, spellOutInitials } from './initials.ts';
import type { PartReading } from './readings.ts';
import { hideSharedTitle, hideTitle } from './titles.ts';
import { expandSharedNouns, toTokens } from './tokens.ts';
import { correctTypo } from './typos.ts';
import { GAP, LONGEST_NAME, toWords, type Word } from './words.ts';

interface Piece {
  title?: string;
}

/** Removes "A3", "A4" or "A5", except as a key and number: "Horn in A4", "hornA3". */
function removePaperSize(words: readonly Word[]): readonly Word[] {
  const start = words.findIndex((word, index) => {
    const [previous, next] = [words[index - 1], words[index + 1]];
    const isSize = word.text === 'a' && next?.gap === GAP.none && /^[345]$/.test(next.text);
    const isKey = word.gap === GAP.none && /^(horn|cor)/.test(previous?.text ?? '');
    return isSize && !isKey && previous?.text !== 'in';
  });
  return start < 0 ? words : [...words.slice(0, start), ...words.slice(start + 2)];
}

function splitFileName(fileName: string): Word[] {
  if (fileName.length > LONGEST_NAME) return [];
  const words = toWords(cleanFileName(fileName));
  return expandSharedNouns(unglue(removePaperSize(words).map(correctTypo)));
}

function read(words: readonly Word[], type: EnsembleType): PartReading {
  const literalTokens = toTokens(words);
  const named = findCandidates(literalTokens, type);
  const namesPlayer = named.some(({ mentions }) =>
    mentions.some(({ name }) => name.meaning !== 'choir' && name.meaning !== 'tb?'),
  );
  const isLiteral = namesPlayer && !hasShortFormList(words, type);
  const tokens = isLiteral ? literalTokens : toTokens(spellOutInitials(words, type));
  const [best, ...others] = isLiteral ? named : findCandidates(tokens, type);
  if (!best || isDoubtful(best, tokens, type)) return UNSURE;
  const reading = readGroup(best.mentions, type);
  const contested = others.some(
    other =>
      (isRival(best, other) || followsLeadingPart(best, other, tokens)) &&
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
