import type { EnsembleType } from '../ensembles/terms.ts';
import { readGroup } from './groups.ts';
import { findMentions } from './mentions.ts';
import type { PartReading } from './readings.ts';
import { familyOf } from './terms.ts';
import { isJoiner, toTokens, unglue } from './tokens.ts';
import { toWords } from './words.ts';

/** A running header such as "Violin 1 3" ends in the page's number. */
const PAGE_AFTER_PART_NUMBER = /(\d|\b[IV]{1,3})\.?\s+\d{1,3}$/;

/**
 * Reads a line of a page that is a part's name and nothing else. Abbreviations are left alone,
 * since on a page they mark cues, and so are lower-case words such as "piano".
 */
export function readHeading(line: string, type: EnsembleType): PartReading | undefined {
  if (line === line.toLowerCase()) return undefined;
  const tokens = toTokens(unglue(toWords(line.trim().replace(PAGE_AFTER_PART_NUMBER, '$1'))));
  const mentions = findMentions(tokens, false);
  const onlyNames = tokens.every(
    (token, at) =>
      mentions.some(({ start, end }) => at >= start && at < end) ||
      (isJoiner(token) && at > 0 && at < tokens.length - 1),
  );
  if (!onlyNames || mentions.every(({ name }) => name.abbreviated)) return undefined;

  const reading = readGroup(mentions, type);
  // In a player's part, "Chorus" and "Tenor solo" head movements.
  const sung =
    reading.kind === 'voices' ||
    (reading.kind === 'part' &&
      reading.parts.some(
        ({ instrument }) => familyOf(instrument) === 'voice' && instrument !== 'vocals',
      ));
  const withChoir = mentions.some(({ name }) => name.meaning === 'choir');
  const headsMovement = (sung || withChoir) && type !== 'choir' && type !== 'custom';
  return reading.kind === 'unsure' || headsMovement ? undefined : reading;
}
