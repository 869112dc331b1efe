import type { EnsembleType } from '../ensembles/terms.ts';
import type { Meaning } from './aliases.ts';
import { isVoicing } from './lexicon.ts';
import { partOf } from './mentioned-parts.ts';
import { isWhole, type Mention } from './mentions.ts';
import type { PartName, PartReading } from './readings.ts';
import { familyOf, INSTRUMENTS_BY_FAMILY, type Instrument } from './terms.ts';

export const UNSURE: PartReading = { kind: 'unsure' };

const VOICES_BY_LETTER: Record<string, Instrument[]> = {
  s: ['soprano', 'mezzo_soprano'],
  a: ['alto'],
  t: ['tenor'],
  b: ['baritone_voice', 'bass'],
};
/** Beside one of these in an orchestra, "Alto" and "Bass" are singers too. */
const SINGERS: readonly Meaning[] = ['soprano?', 'tenor?'];
/** Instruments that play from one part, which has one number. */
const TRUMPETS: readonly Instrument[] = ['trumpet', 'cornet'];

function voicesOf(choirs: readonly Mention[]): Instrument[] {
  const voicing = choirs.map(mention => mention.name.text).find(isVoicing);
  // In SAB all the men share the lowest line.
  if (!voicing || /^s.*b$/.test(voicing)) return [...INSTRUMENTS_BY_FAMILY.voice];
  return [...new Set(voicing.replace('bar', 'b'))].flatMap(
    letter => VOICES_BY_LETTER[letter] ?? [],
  );
}

function merged(parts: readonly PartName[]): PartName[] {
  const result: PartName[] = [];
  for (const part of parts) {
    const twin = result.find(
      other =>
        other.instrument === part.instrument && (!part.key || !other.key || other.key === part.key),
    );
    if (twin)
      Object.assign(twin, part, {
        numbers: [...new Set([...twin.numbers, ...part.numbers])].sort(),
      });
    else result.push({ ...part });
  }
  return result;
}

/** "Percussion 2 (Xylophone)" is for the second player; "Percussion - Timpani" for the timpanist. */
function withoutPercussionList(parts: PartName[]): PartName[] {
  if (parts.some(part => familyOf(part.instrument) !== 'percussion')) return parts;
  const numbered = parts.find(part => part.instrument === 'percussion' && part.numbers.length > 0);
  return numbered && numbered === parts[0] ? [numbered] : parts;
}

/** "Trumpet/Cornet 2" is the second part for both. */
function shareTrumpetNumbers(parts: readonly PartName[]): PartName[] {
  const trumpets = parts.filter(part => TRUMPETS.includes(part.instrument));
  const numbers = trumpets.find(part => part.numbers.length > 0)?.numbers ?? [];
  return parts.map(part =>
    trumpets.includes(part) && part.numbers.length === 0 ? { ...part, numbers } : part,
  );
}

export function isPercussionHeading({ name, details }: Mention): boolean {
  return /^(per[ck]|schlag|slagwerk)/.test(name.text) && details.numbers.length === 0;
}

/** The players of a group. In "Percussion-Bells", with no "and" or comma, the first is the section. */
function listPlayers(mentions: readonly Mention[], type: EnsembleType): Mention[] {
  const players = mentions.filter(mention => !isWhole(mention.name.meaning));
  const [first, second] = players;
  if (!first || !second || !isPercussionHeading(first)) return players;
  const isJoined = second.start > first.end || /[,&+/]/.test(second.name.separator);
  const part = partOf(second, type);
  return !isJoined && part && familyOf(part.instrument) === 'percussion'
    ? players.slice(1)
    : players;
}

/** What names that stand together say, as in "Cello & Bass" or "SATB and organ". */
export function readGroup(mentions: readonly Mention[], type: EnsembleType): PartReading {
  const meanings = mentions.map(mention => mention.name.meaning);
  if (meanings.includes('all_parts')) return UNSURE;
  if (meanings.includes('score') || meanings.includes('conductor')) return { kind: 'score' };

  const players = listPlayers(mentions, type);
  const isChoral = type === 'orchestra' && meanings.some(meaning => SINGERS.includes(meaning));
  const parts = players.flatMap(mention => partOf(mention, isChoral ? 'choir' : type) ?? []);
  if (
    meanings.includes('choir') &&
    parts.every(part => familyOf(part.instrument) === 'keyboard' || part.instrument === 'vocals')
  ) {
    return { kind: 'voices', voices: voicesOf(mentions) };
  }
  if (meanings.includes('sheet') && players.length !== 1) return { kind: 'score' };
  if (
    parts.length === 0 ||
    parts.length < players.length ||
    players.some(mention => mention.doubtful)
  )
    return UNSURE;
  if (type === 'choir' && parts.some(part => part.instrument === 'vocals')) {
    return parts.some(part => part.numbers.length > 0 || part.solo)
      ? UNSURE
      : { kind: 'voices', voices: voicesOf([]) };
  }
  return { kind: 'part', parts: withoutPercussionList(merged(shareTrumpetNumbers(parts))) };
}
