import type { EnsembleType } from '../ensembles/terms.ts';
import type { Meaning } from './aliases.ts';
import type { Candidate } from './candidates.ts';
import { findMentions, isWhole, type Mention } from './mentions.ts';
import { isDivided, USUAL_HIGHEST } from './numbers.ts';
import { PART_WORD } from './qualifiers.ts';
import { gapAt, type Token } from './tokens.ts';
import { GAP } from './words.ts';

// Signs that the words around the likeliest name change its meaning, so the librarian is asked.

/** How many tokens after a name its number may be, as in "Tromba da tirarsi 2". */
const MAX_NUMBER_DISTANCE = 3;
const SIZES: readonly Meaning[] = ['soprano?', 'alto?', 'alt?', 'tenor?', 'bass?'];
/** Beside one of these, "bass" may be a drum or a keyboard sound. */
const BASS_MODIFIERS: readonly Meaning[] = ['percussion', 'keyboard'];
const CONSORT = /^(trio|quartet|quatuor|quintet|sextet|ensemble)/;
const CONSORT_FAMILIES: readonly Meaning[] = ['flute', 'recorder', 'clarinet', 'trombone'];
const PARTS_WORD = /^(parts|stimmen|auszuge|parties|partijen|particellas|partes|parti)$/;
const SUBSTITUTION_WORD = /^(for|from|to|as|pour|fur|statt|als|voor|para|per)$/;

const isPartNumber = (token: Token | undefined): boolean =>
  token?.kind === 'number' &&
  token.form !== 'cardinal' &&
  !/^\d\d/.test(token.text) &&
  Math.max(...token.values) <= USUAL_HIGHEST;

const lacksNumber = ({ name, details }: Mention): boolean =>
  isDivided(name.meaning) && details.numbers.length === 0 && !details.solo;

/** "Trumpet easy 2": unknown words separate the name from what may be its number. */
function hasDetachedNumber(mention: Mention, tokens: readonly Token[]): boolean {
  for (const token of tokens.slice(mention.end, mention.end + MAX_NUMBER_DISTANCE)) {
    if (token.gap === GAP.dash || token.kind === 'counter' || token.kind === 'name') return false;
    if (token.kind === 'number' || /^\d/.test(token.text))
      return token !== tokens[mention.end] && isPartNumber(token);
  }
  return false;
}

/** "Part 3 - Clarinet": a flexible arrangement numbers its lines, not its instruments. */
function hasFlexibleLine(tokens: readonly Token[]): boolean {
  return tokens.some(
    (token, index) =>
      PART_WORD.test(token.text) &&
      ((isPartNumber(tokens[index + 1]) && gapAt(tokens, index + 1) <= GAP.space) ||
        (isPartNumber(tokens[index - 1]) && token.gap <= GAP.space)),
  );
}

/** "B. Trombone", "E. Horn": the letter is a key, or the initial of "bass" or "English". */
function hasInitial({ name }: Mention, tokens: readonly Token[]): boolean {
  const previous = tokens.find(token => token.to === name.from);
  if (!previous || name.separator !== '. ') return false;
  return /^[abce]$/.test(previous.text) && previous.gap > GAP.space;
}

/** "Bass Trumpet", "Flute tenor", "Synth Bass": two known names that make one unknown instrument. */
function isUnknownCompound({ name: first }: Mention, next: Mention | undefined): boolean {
  if (!next) return false;
  const second = next.name;
  if (second.meaning === 'bass?' && BASS_MODIFIERS.includes(first.meaning)) return true;
  const isAdjacent = first.to === second.from && /^[\s_]?$/.test(second.separator);
  // "Cello Bass" is the part that the two share.
  if (!isAdjacent || first.meaning === 'cello') return false;
  const meanings = [first.meaning, second.meaning];
  return (
    meanings.some(meaning => SIZES.includes(meaning)) &&
    meanings.some(meaning => !meaning.endsWith('?') && !isWhole(meaning))
  );
}

/** A choir's "Tenor B": voices have no key, so the letter names a division or a second choir. */
function hasLetteredVoice({ name, end }: Mention, tokens: readonly Token[]): boolean {
  const [previous, last] = [tokens[end - 2], tokens[end - 1]];
  return SIZES.includes(name.meaning) && previous === name && /^[ab]$/.test(last?.text ?? '');
}

/** "Piccolo Mi♭" is an Italian band's E♭ clarinet, and elsewhere a flute. */
function isEFlatPiccolo({ name, details }: Mention): boolean {
  return name.text === 'piccolo' && details.key === 'Eb';
}

/** "Horn 1 for Alto Sax": one instrument's part, written out for another. */
function hasSubstitution(tokens: readonly Token[]): boolean {
  const players = findMentions(tokens, true).filter(
    ({ name }) => !isWhole(name.meaning) && !name.everyday,
  );
  return players.some(
    ({ end }, index) =>
      SUBSTITUTION_WORD.test(tokens[end]?.text ?? '') && players[index + 1]?.start === end + 1,
  );
}

/** An orchestra's "Chorus - Bass" is for singers, its "Anvil Chorus - Bass" for the strings. */
function followsChorus({ name, start }: Mention, tokens: readonly Token[]): boolean {
  const previous = tokens[start - 1];
  const isStringOrVoice = name.meaning === 'alto?' || name.meaning === 'bass?';
  return isStringOrVoice && previous?.kind === 'name' && previous.meaning === 'choir';
}

/** The bass of a "Clarinet Quartet" is a clarinet, and the baritone of a "Sax Trio" a saxophone. */
function followsConsort({ name, start }: Mention, tokens: readonly Token[]): boolean {
  const family = tokens[start - 2];
  if (family?.kind !== 'name' || !CONSORT.test(tokens[start - 1]?.text ?? '')) return false;
  if (family.meaning === 'sax?') return name.meaning === 'baritone?' || name.meaning === 'bass?';
  return CONSORT_FAMILIES.includes(family.meaning) && SIZES.includes(name.meaning);
}

/** In "Oboe - TR4 Rally - Composer", the name that opens may be the part and `candidate` the title. */
export function followsLeadingPart(
  candidate: Candidate,
  other: Candidate,
  tokens: readonly Token[],
): boolean {
  const isNumbered = other.mentions.some(({ details }) => details.numbers.length > 0);
  const leads = other.start === 0 && (isNumbered || gapAt(tokens, other.end) === GAP.dash);
  return leads && tokens.slice(candidate.end).some(token => token.kind === 'word');
}

export function isDoubtful(
  { mentions }: Candidate,
  tokens: readonly Token[],
  type: EnsembleType,
): boolean {
  if (mentions.every(({ name }) => name.meaning === 'score' || name.meaning === 'sheet'))
    return tokens.some(token => PARTS_WORD.test(token.text));
  const unnumbered = mentions.filter(lacksNumber);
  return (
    unnumbered.some(mention => hasDetachedNumber(mention, tokens)) ||
    (type !== 'orchestra' && unnumbered.length > 0 && hasFlexibleLine(tokens)) ||
    (type === 'orchestra' && mentions.some(mention => followsChorus(mention, tokens))) ||
    (type === 'choir' && mentions.some(mention => hasLetteredVoice(mention, tokens))) ||
    mentions.some(mention => hasInitial(mention, tokens) || followsConsort(mention, tokens)) ||
    mentions.some((mention, index) => isUnknownCompound(mention, mentions[index + 1])) ||
    mentions.some(isEFlatPiccolo) ||
    hasSubstitution(tokens)
  );
}
