import type { EnsembleType } from '../ensembles/terms.ts';
import { EVERYDAY_PART_WORDS, type Meaning } from './aliases.ts';
import { isPercussionHeading } from './groups.ts';
import { isVoicing } from './lexicon.ts';
import { partOf } from './mentioned-parts.ts';
import { findMentions, isWhole, type Mention } from './mentions.ts';
import { PART_WORD, TITLE_NOUNS } from './qualifiers.ts';
import { familyOf } from './terms.ts';
import { gapAt, isJoiner, type Token } from './tokens.ts';
import { GAP, listed } from './words.ts';

/** Names that stand together in a file name, and may be the part's or a piece of the title. */
interface Group {
  mentions: Mention[];
  first: Mention;
  last: Mention;
}

export interface Candidate {
  mentions: Mention[];
  start: number;
  end: number;
  gapBefore: number;
  /** How much its place and form look like a part's name. */
  weight: number;
}

const isNumbered = (mention: Mention): boolean => mention.details.numbers.length > 0;
/** A key such as "in D" is no sign, since titles have those too. */
const hasDetails = (mention: Mention): boolean =>
  (isNumbered(mention) && !mention.doubtful) ||
  Boolean(mention.details.clef ?? mention.details.key?.endsWith('b'));
const isProse = (token: Token | undefined): boolean =>
  token !== undefined &&
  token.kind !== 'filler' &&
  token.kind !== 'remark' &&
  (token.kind !== 'number' || token.form === 'cardinal') &&
  !/^\d/.test(token.text);

const COUNT = /^(\d|two|three|four|deux|trois|zwei|drei|twee|drie|dos|tres|due|tre)$/;
/** Also "high", "old" and "low" in Spanish, German and French. */
const ALSO_ADJECTIVES: readonly Meaning[] = ['alto?', 'alt?', 'bass?'];
/** Slight names that titles rarely use, which are therefore read in any position. */
const RARE_IN_TITLES = /^(alti|altos?|bass|bassus|[^aeiouy]{3}|vla|sop|v[cnl]|fl|c[lb]|fg|hn)$/;
const PART_ENDINGS = listed(EVERYDAY_PART_WORDS);
const WITH_OR_WITHOUT = /^(with|avec|mit|met|con|no|without|sans|ohne|zonder|sin|senza)$/;

/** What each sign adds to a candidate's weight. */
const WEIGHT = {
  none: 0,
  /** A voicing describes the piece, so any part that is named beside it comes first. */
  voicing: 1,
  initials: 2,
  slightName: 3,
  name: 4,
  opensAfterTitle: 2,
  endsName: 4,
  standsAlone: 6,
  hasDetails: 6,
};

/** "Partitura para trompeta" and "partie de flûte" are those players' parts. */
function namesSheet(token: Token | undefined): boolean {
  return PART_WORD.test(token?.text ?? '') || (token?.kind === 'name' && token.meaning === 'sheet');
}

/** Whether the name is in a list such as "for two oboes, strings and continuo". */
function isScoring(tokens: readonly Token[], mention: Mention): boolean {
  const { start, end } = mention;
  // "Hymn for Trumpet 2" is a part, and "Sonata for Trumpet No. 2" a piece.
  const endsInNumber = isNumbered(mention) && end === tokens.length;
  if (endsInNumber && !tokens.slice(start).some(token => token.kind === 'counter')) return false;
  let at = start - (COUNT.test(tokens[start - 1]?.text ?? '') ? 2 : 1);
  const afterComma = tokens[at + 1]?.separator.includes(',') && end < tokens.length;
  if ((afterComma || isJoiner(tokens[at])) && !isNumbered(mention)) {
    while (tokens[at]?.kind !== 'for' && gapAt(tokens, at) < GAP.dash) at--;
  }

  const preposition = tokens[at];
  if (!preposition || gapAt(tokens, at + 1) > Math.max(GAP.space, preposition.gap)) return false;
  return namesSheet(tokens[at - 1])
    ? WITH_OR_WITHOUT.test(preposition.text)
    : preposition.kind === 'for';
}

function precedesGenre(tokens: readonly Token[], mention: Mention): boolean {
  const next = tokens[mention.end];
  if (!next || next.gap > GAP.space || hasDetails(mention)) return false;
  const endsTitle = TITLE_NOUNS.includes(next.text) && gapAt(tokens, mention.end + 1) > GAP.space;
  return next.kind === 'genre' || endsTitle;
}

function continues(
  { first, last }: Group,
  next: Mention,
  tokens: readonly Token[],
  type: EnsembleType,
): boolean {
  if (next.start === last.end + 1) return isJoiner(tokens[last.end]);
  if (next.start !== last.end || precedesGenre(tokens, next)) return false;
  if (/[&+/]/.test(tokens[next.start]?.separator ?? '')) return true;
  if (isScoring(tokens, first) || tokens[first.start - 1]?.kind === 'article') return false;

  const [outer, inner] = [gapAt(tokens, first.start), gapAt(tokens, next.start)];
  const [family, nextFamily] = [last, next]
    .map(mention => partOf(mention, type))
    .map(part => part && familyOf(part.instrument));
  const listsPercussion = family === 'percussion' && nextFamily === family;
  if (listsPercussion && (isNumbered(first) || isPercussionHeading(first))) return true;
  if (inner === GAP.dash || (first.name.everyday && outer <= inner)) return false;
  const before = tokens[first.start - 1];
  const endsTitle = before?.kind === 'genre' || before?.kind === 'name' || isJoiner(before);
  if (last.name.meaning === 'choir') return inner <= GAP.space;
  if (isWhole(last.name.meaning) || isWhole(next.name.meaning)) {
    if (isNumbered(last) || hasDetails(last)) return inner <= GAP.hyphen;
    // "Cello score" is the cellist's part, unless the cello ends a title.
    if (next.name.meaning === 'sheet' && !endsTitle) return inner <= Math.min(outer, GAP.space);
    return first.start > 0 && inner < outer;
  }
  if (inner < outer) return true;
  if (before?.kind === 'genre' && !isNumbered(last)) return false;
  if (family === nextFamily) return inner === outer || inner === GAP.comma || isNumbered(last);
  return inner === outer && !endsTitle && isSlugPair(last, next);
}

/** "gala-flute-harp" is for both players. In "mozart-clarinet-violin1", the first is the soloist. */
function isSlugPair(previous: Mention, next: Mention): boolean {
  const { meaning, abbreviated } = previous.name;
  const isAlike = !meaning.endsWith('?') && abbreviated === next.name.abbreviated;
  return isAlike && /^[-_]$/.test(next.name.separator) && !isNumbered(next);
}

/** Whether a name is so short or so common a word that its position has to confirm it. */
function isSlight({ name }: Mention): boolean {
  return name.text.length <= 3 || ALSO_ADJECTIVES.includes(name.meaning);
}

/** Where no viola plays, "va" is a word of the title, as in "Va, pensiero". */
function isViolaLookalike({ name }: Mention, type: EnsembleType): boolean {
  const hasViolas = type === 'orchestra' || type === 'custom';
  return !hasViolas && name.meaning === 'viola' && name.text.length <= 2;
}

function weigh(
  { mentions, first, last }: Group,
  tokens: readonly Token[],
  type: EnsembleType,
): number {
  const before = tokens[first.start - 1];
  const gapBefore = gapAt(tokens, first.start);
  const startsName = !tokens.slice(0, first.start).some(isProse);
  const endsName = !tokens.slice(last.end).some(isProse);
  const opens = gapBefore >= GAP.hyphen || !isProse(before);
  const closes = endsName || gapAt(tokens, last.end) >= GAP.hyphen;
  const detailed = mentions.some(hasDetails);
  const all = (test: (name: Mention['name']) => unknown): boolean =>
    mentions.every(({ name }) => test(name));

  if (
    mentions.some(({ name }) => name.meaning === 'choir') &&
    (mentions.length === 1 || isScoring(tokens, first))
  ) {
    return closes || isVoicing(first.name.text) ? WEIGHT.voicing : WEIGHT.none;
  }
  const afterArticle =
    (before?.kind === 'article' || before?.text === 'la') &&
    (gapBefore <= GAP.space || (gapBefore === GAP.hyphen && before.gap === GAP.hyphen)) &&
    !namesSheet(tokens[first.start - 2]);
  if (isScoring(tokens, first) || precedesGenre(tokens, last) || (afterArticle && !detailed))
    return WEIGHT.none;
  if (mentions.length === 1 && isViolaLookalike(first, type)) return WEIGHT.none;
  // A choir's titles often end in "voice" or "bells".
  const isChoralTitle = type === 'choir' && last.name.meaning !== 'mezzo_soprano';
  const endsAsPart = endsName && !isChoralTitle && PART_ENDINGS.includes(last.name.text);
  if (all(name => name.everyday) && !(opens && closes) && !endsAsPart) return WEIGHT.none;

  const slight = mentions.every(isSlight);
  const isConfirmed = closes || all(name => RARE_IN_TITLES.test(name.text));
  if (slight && !isConfirmed && !detailed && !(opens && first.start > 0)) return WEIGHT.none;
  if (!detailed && all(name => name.text.length <= 2 || name.everyday))
    return isConfirmed ? WEIGHT.initials : WEIGHT.none;
  return (
    (slight ? WEIGHT.slightName : WEIGHT.name) +
    (opens && !startsName ? WEIGHT.opensAfterTitle : 0) +
    (endsName ? WEIGHT.endsName : 0) +
    (opens && closes ? WEIGHT.standsAlone : 0) +
    (detailed ? WEIGHT.hasDetails : 0)
  );
}

/** The names in a file name that could be the part's, likeliest first. */
export function findCandidates(tokens: readonly Token[], type: EnsembleType): Candidate[] {
  const groups: Group[] = [];
  for (const mention of findMentions(tokens, true)) {
    const group = groups[groups.length - 1];
    if (group && continues(group, mention, tokens, type)) {
      group.mentions.push(mention);
      group.last = mention;
    } else {
      groups.push({ mentions: [mention], first: mention, last: mention });
    }
  }
  return groups
    .map(group => ({
      mentions: group.mentions,
      start: group.first.start,
      end: group.last.end,
      gapBefore: gapAt(tokens, group.first.start),
      weight: weigh(group, tokens, type),
    }))
    .filter(candidate => candidate.weight > 0)
    .sort((a, b) => b.weight - a.weight);
}

/** A bare "score" is not: "concerto-cello-score" may be the cello's part. */
function isUnmistakable(mention: Mention): boolean {
  const { meaning } = mention.name;
  return isNumbered(mention) || (isWhole(meaning) && meaning !== 'sheet');
}

/**
 * Whether `other` is as likely as `best`. Besides a tie, that is a name directly before an
 * unnumbered one (the harp in "Gala_harp-timpani" may end the title or share the part), and any
 * player beside a name that is embedded in other words, as in "Piano Lesson - Bells".
 */
export function isRival(best: Candidate, other: Candidate): boolean {
  const mentions = [...best.mentions, ...other.mentions];
  const isPlayer = other.mentions.some(({ name }) => name.meaning !== 'sheet');
  const isAdjacent = isPlayer && other.end === best.start && best.gapBefore <= GAP.hyphen;
  const isEmbedded = best.weight <= WEIGHT.name && other.weight > WEIGHT.voicing;
  return (
    other.weight === best.weight || isEmbedded || (isAdjacent && !mentions.some(isUnmistakable))
  );
}
