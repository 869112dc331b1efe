import type { EnsembleType } from '../ensembles/terms.ts';
import type { Meaning } from './aliases.ts';
import { unglue } from './glued-words.ts';
import { readGroup } from './groups.ts';
import { findMentions, type Mention } from './mentions.ts';
import type { PartReading } from './readings.ts';
import { isJoiner, toTokens } from './tokens.ts';
import { toWords } from './words.ts';

/** A running header such as "Violin 1 3" ends in the page's number. */
const PAGE_AFTER_PART_NUMBER = /(\d|\b[IV]{1,3})\.?\s+\d{1,3}$/;

const VOICES: readonly Meaning[] = ['soprano?', 'alto?', 'tenor?', 'bass?'];

/** In a player's part, "Chorus", "Bass solo" and "Alto and Tenor" say who sings the movement. */
function headsMovement(mentions: readonly Mention[], type: EnsembleType): boolean {
  if (mentions.some(({ name }) => name.meaning === 'choir')) return true;
  if (type !== 'orchestra' || !mentions.every(({ name }) => VOICES.includes(name.meaning)))
    return false;
  // A lone "Alto" or "Bass" also heads the violas' or the double basses' part.
  return (
    mentions.length > 1 ||
    mentions.some(
      ({ name, details }) =>
        details.solo || name.meaning === 'soprano?' || name.meaning === 'tenor?',
    )
  );
}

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
  if (type !== 'choir' && headsMovement(mentions, type)) return undefined;

  const reading = readGroup(mentions, type);
  return reading.kind === 'unsure' ? undefined : reading;
}
