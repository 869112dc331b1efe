import { isName, lookUpPhrase, lookUpWord, type Entry } from './lexicon.ts';
import { MODE } from './qualifiers.ts';
import { GAP, runTogether, type Word } from './words.ts';

/** A word or phrase with its meaning. `from` and `to` count words, `to` exclusive. */
export type Token = Entry & Word & { from: number; to: number };

const LONGEST_PHRASE = 4;
const PHRASE_KINDS: readonly Entry['kind'][] = ['key', 'clef', 'to', 'filler', 'word'];
const DETAIL_KINDS: readonly Entry['kind'][] = ['number', 'key', 'in', 'and'];
const SIZE = /^(soprano?|alto?|tenor|bass)$/;

const breaksPhrase = (word: Word): boolean =>
  word.gap === GAP.dash || /[,&+/)]/.test(word.separator);

/** Completes the first name in "Alto & Bass Clarinet" or "Bass and Snare Drum". */
export function expandSharedNouns(words: readonly Word[]): Word[] {
  return words.map((word, index) => {
    const hasJoinerWord = lookUpPhrase(words[index + 1]?.text ?? '')?.kind === 'and';
    const [modifier, noun] = words.slice(index + (hasJoinerWord ? 2 : 1));
    if (!modifier || !noun || !(hasJoinerWord || /[&+/]/.test(modifier.separator))) return word;
    const isShared =
      SIZE.test(word.text) && isName(modifier.text + noun.text) && isName(word.text + noun.text);
    return isShared ? { ...word, text: word.text + noun.text } : word;
  });
}

function phraseAt(words: readonly Word[], from: number, length: number): Entry | undefined {
  if (from + length > words.length) return undefined;
  const phrase = words.slice(from, from + length);
  const entry = lookUpPhrase(runTogether(phrase));
  if (!entry || phrase.slice(1).some(breaksPhrase)) return undefined;
  if (entry.kind !== 'name') return PHRASE_KINDS.includes(entry.kind) ? entry : undefined;

  const [first, second] = phrase;
  // The letter in "Suite in E Bass" or "Plan B-Cl" is the title's; "E-Bass" is German.
  const setOff = first?.text !== 'e' && (second?.gap ?? 0) > Math.max(first?.gap ?? 0, GAP.space);
  const opensInTitle = first?.text.length === 1 && (words[from - 1]?.text === 'in' || setOff);
  // "Violin I" is not "violini", nor "Horn Es" a plural.
  const shorter = lookUpPhrase(runTogether(phrase.slice(0, -1)));
  const ending = lookUpPhrase(runTogether(phrase.slice(-1)));
  const endsInDetail =
    shorter?.kind === 'name' &&
    shorter.meaning !== 'sax?' &&
    ending &&
    DETAIL_KINDS.includes(ending.kind);
  return opensInTitle || endsInDetail ? undefined : entry;
}

/** Neither "Trombone bass clef" nor "Trombone, Bass Drum" without its comma is a bass trombone. */
function lendsLastWord(words: readonly Word[], from: number, last: number): boolean {
  const following = phraseAt(words, last, 2)?.kind;
  if (following !== 'name') return following === 'clef' || following === 'word';
  return (
    words[last]?.text === 'bass' && isName(words[from]?.text ?? '') && !phraseAt(words, last + 1, 2)
  );
}

function longestAt(words: readonly Word[], from: number): [Entry | undefined, number] {
  for (let length = LONGEST_PHRASE; length > 1; length--) {
    const entry = phraseAt(words, from, length);
    if (entry && !lendsLastWord(words, from, from + length - 1)) return [entry, length];
  }
  return [lookUpWord(words[from]?.text ?? ''), 1];
}

export function toTokens(words: readonly Word[]): Token[] {
  const tokens: Token[] = [];
  let to = 0;
  words.forEach((word, from) => {
    if (from < to) return;
    const [match, length] = longestAt(words, from);
    to = from + length;
    const isTonality = match?.kind === 'key' && MODE.test(words[to]?.text ?? '');
    const entry: Entry = match && !isTonality ? match : { kind: 'word' };
    tokens.push({ ...word, ...entry, text: runTogether(words.slice(from, to)), from, to });
  });
  return tokens;
}

/** The gap before a token; the ends of a name count as the widest. */
export function gapAt(tokens: readonly Token[], at: number): number {
  return tokens[at]?.gap ?? GAP.dash;
}

/** Dutch "en" and Italian "e" also mean "in" and the key of E, so only their place tells. */
export function isJoiner(token: Token | undefined): boolean {
  return token?.kind === 'and' || token?.text === 'en' || token?.text === 'e';
}

/** Whether a number or key begins other words, as in "Oboe - A Little Suite" or "Horn - 3 Dances". */
export function opensPhrase(tokens: readonly Token[], at: number): boolean {
  // The bracket in "Clarinet (Bb) 2 Gala" closes the key, and sets nothing apart.
  if (/^\)[\s_]?$/.test(tokens[at]?.separator ?? '') && tokens[at - 1]?.kind === 'key')
    return false;
  const kind = tokens[at + 1]?.kind;
  return (
    (kind === 'word' || kind === 'genre' || kind === 'counter') &&
    gapAt(tokens, at + 1) < gapAt(tokens, at)
  );
}
