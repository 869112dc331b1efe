import type { EnsembleType } from '../ensembles/terms.ts';
import { findMentions, isWhole, partOf, type Mention } from './mentions.ts';
import { familyOf } from './terms.ts';
import { gapAt, isJoiner, type Token } from './tokens.ts';
import { GAP } from './words.ts';

/** Names that stand together in a file name, and may be the part's or a piece of the title. */
interface Group {
  mentions: Mention[];
  first: Mention;
  last: Mention;
}

export interface Candidate {
  mentions: Mention[];
  /** How much its place and form look like a part's name. */
  weight: number;
}

const isNumbered = (mention: Mention): boolean => mention.details.numbers.length > 0;
const isProse = (token: Token | undefined): boolean =>
  token !== undefined &&
  token.kind !== 'filler' &&
  token.kind !== 'number' &&
  !/^\d/.test(token.text);

/** Whether the name follows "for", "for two" or "for 2". */
function isScoring(tokens: readonly Token[], { start }: Mention): boolean {
  const counted = /^(\d|two|three|four|deux|trois|zwei|drei|twee|drie|dos|tres|due|tre)$/.test(
    tokens[start - 1]?.text ?? '',
  );
  const at = start - (counted ? 2 : 1);
  const before = tokens[at - 1];
  const namesSheet =
    before?.kind === 'filler' || (before?.kind === 'name' && before.meaning === 'sheet');
  return (
    tokens[at]?.kind === 'for' &&
    gapAt(tokens, at + 1) <= Math.max(GAP.space, gapAt(tokens, at)) &&
    !namesSheet
  );
}

function continues(
  group: Group,
  next: Mention,
  tokens: readonly Token[],
  type: EnsembleType,
): boolean {
  const { first, last } = group;
  if (next.start === last.end + 1) return isJoiner(tokens[last.end]);
  if (next.start !== last.end) return false;
  const separator = tokens[next.start]?.separator ?? '';
  if (/[&+/]/.test(separator)) return true;
  if (isScoring(tokens, first))
    return separator.includes(',') && !isNumbered(next) && tokens[next.end] !== undefined;

  const [outer, inner] = [gapAt(tokens, first.start), gapAt(tokens, next.start)];
  const [one, other] = [last, next]
    .map(mention => partOf(mention, type))
    .map(part => part && familyOf(part.instrument));
  if (one === 'percussion' && other === one && isNumbered(first)) return true;
  if (inner === GAP.dash || (first.name.everyday && outer <= inner)) return false;
  if (isWhole(last.name.meaning) || isWhole(next.name.meaning))
    return (
      (first.start > 0 && inner < outer) ||
      (last.name.meaning === 'choir' && inner <= GAP.space) ||
      (isNumbered(last) && inner <= GAP.hyphen)
    );
  if (inner < outer) return true;
  return (
    one === other &&
    tokens[first.start - 1]?.kind !== 'genre' &&
    (inner === outer || inner === GAP.comma || isNumbered(last))
  );
}

/** Zero for names that are surely part of the title. */
function weigh({ mentions, first, last }: Group, tokens: readonly Token[]): number {
  const [gapBefore, gapAfter] = [gapAt(tokens, first.start), gapAt(tokens, last.end)];
  const detailed = mentions.some(
    ({ details, doubtful }) =>
      (details.numbers.length > 0 && !doubtful) || details.clef || details.key?.endsWith('b'),
  );
  const opensTitle = tokens[last.end]?.kind === 'genre' && gapAfter <= GAP.space && !detailed;
  const isChoir = mentions.some(mention => mention.name.meaning === 'choir');
  const before = tokens[first.start - 1];
  const inPhrase =
    (before?.kind === 'article' || before?.text === 'la') && gapBefore <= GAP.space && !detailed;
  if (opensTitle || inPhrase) return 0;
  // A voicing describes the piece, so any part that is named beside it comes first.
  if (isScoring(tokens, first)) return isChoir ? 0.5 : 0;
  if (mentions.every(mention => mention.name.meaning === 'choir')) return 0.5;

  const startsName = !tokens.slice(0, first.start).some(isProse);
  const endsName = !tokens.slice(last.end).some(isProse);
  const opens = startsName || gapBefore >= GAP.hyphen || !isProse(tokens[first.start - 1]);
  const closes = endsName || gapAfter >= GAP.hyphen;

  if (mentions.every(({ name }) => name.everyday) && !(opens && closes)) return 0;
  const slight = mentions.every(
    ({ name }) => name.text.length <= 3 || /^(alto?|bass)\?$/.test(name.meaning),
  );
  if (slight && !closes && !detailed && !(opens && !startsName)) return 0;
  const initials =
    mentions.every(({ name }) => name.text.length <= 2 || name.everyday) && !detailed;
  if (initials) return 1;
  return (
    2 +
    (opens && closes ? 3 : 0) +
    (detailed ? 3 : 0) +
    (endsName ? 2 : 0) +
    (opens && !startsName ? 1 : 0) -
    (slight ? 0.5 : 0)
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
    .map(group => ({ mentions: group.mentions, weight: weigh(group, tokens) }))
    .filter(candidate => candidate.weight > 0)
    .sort((a, b) => b.weight - a.weight);
}
