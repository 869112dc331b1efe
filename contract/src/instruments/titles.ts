import type { EnsembleType } from '../ensembles/terms.ts';
import { findCandidates } from './candidates.ts';
import { USUAL_HIGHEST } from './numbers.ts';
import { toTokens } from './tokens.ts';
import { GAP, runTogether, type Word } from './words.ts';

/** Stands where a title was, so that what follows is not taken for the start of the name. */
const TITLE: Word = { text: 'title', separator: '', gap: GAP.dash };

function withTitleAt(words: readonly Word[], from: number, to: number): Word[] {
  const after = words
    .slice(to)
    .map((word, at) => (at === 0 ? { ...word, separator: '', gap: GAP.dash } : word));
  return from === to ? [...words] : [...words.slice(0, from), TITLE, ...after];
}

/** Hides a known title, so that the instruments and numbers in it are not read. */
export function hideTitle(words: readonly Word[], title: readonly Word[]): Word[] {
  const wanted = runTogether(title);
  for (let from = 0; wanted && from < words.length; from++) {
    let text = '';
    for (let to = from; to < words.length && wanted.startsWith(text); to++) {
      text += words[to]?.text;
      if (text === wanted) return withTitleAt(words, from, to + 1);
    }
  }
  return [...words];
}

/** A name seen from one of its ends: its words, and where instruments are named among them. */
interface Outline {
  texts: string[];
  spans: [from: number, to: number][];
}

function outline(words: readonly Word[], type: EnsembleType, fromEnd: boolean): Outline {
  const tokens = toTokens(words);
  const texts = words.map(word => word.text);
  const spans = findCandidates(tokens, type).map(({ start, end }): [number, number] => {
    const [from, to] = [tokens[start]?.from ?? 0, tokens[end - 1]?.to ?? 0];
    return fromEnd ? [words.length - to, words.length - from] : [from, to];
  });
  return { texts: fromEnd ? texts.reverse() : texts, spans };
}

function largestGroup(names: readonly Outline[], at: number): Outline[] {
  const groups = new Map<string | undefined, Outline[]>();
  for (const name of names) {
    const group = groups.get(name.texts[at]) ?? [];
    group.push(name);
    groups.set(name.texts[at], group);
  }
  groups.delete(undefined);
  return [...groups.values()].reduce(
    (best, group) => (group.length > best.length ? group : best),
    [],
  );
}

/**
 * How many words of each name are a title that most of the batch shares. "Trumpet 1" and
 * "Trumpet 2" share a word too, so it counts only if some file names its part clear of those words.
 */
function sharedLengths(names: readonly Outline[]): number[] {
  const lengths = new Map<Outline, number>();
  let sharers = largestGroup(names, 0);
  for (let length = 1; sharers.length > Math.max(1, names.length / 2); length++) {
    const isTitle = sharers.some(
      ({ spans }) =>
        spans.some(([from]) => from >= length) &&
        !spans.some(([from, to]) => from < length && to > length),
    );
    if (isTitle) sharers.forEach(name => lengths.set(name, length));
    sharers = largestGroup(sharers, length);
  }
  return names.map(name => lengths.get(name) ?? 0);
}

/** Leading numbers that all differ and run past the fourth count files, not parts. */
function withoutTrackNumbers(names: readonly Word[][]): Word[][] {
  const places = names.map(words => words.findIndex(word => word !== TITLE));
  const leading = names.map((words, at) => Number(words[places[at] ?? 0]?.text));
  const numbers = leading.filter(Number.isInteger);
  const inTurn =
    numbers.length > Math.max(2, names.length / 2) &&
    Math.max(...numbers) > USUAL_HIGHEST &&
    new Set(numbers).size === numbers.length;
  return names.map((words, at) => {
    const place = places[at] ?? 0;
    return inTurn && Number.isInteger(leading[at]) ? withTitleAt(words, 0, place + 1) : words;
  });
}

/** Hides what the names of one piece's files share at either end, and their running numbers. */
export function hideSharedTitle(names: readonly Word[][], type: EnsembleType): Word[][] {
  const heads = sharedLengths(names.map(words => outline(words, type, false)));
  const beheaded = names.map((words, at) => withTitleAt(words, 0, heads[at] ?? 0));
  const tails = sharedLengths(beheaded.map(words => outline(words, type, true)));
  return withoutTrackNumbers(
    beheaded.map((words, at) => withTitleAt(words, words.length - (tails[at] ?? 0), words.length)),
  );
}
