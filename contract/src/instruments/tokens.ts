import { lookUpPhrase, lookUpWord, type Entry } from './lexicon.ts';
import { GAP, runTogether, type Word } from './words.ts';

/** A word or phrase with its meaning. `from` and `to` count words, `to` exclusive. */
export type Token = Entry & Word & { from: number; to: number };

const LONGEST_PHRASE = 4;
const PHRASE_KINDS: readonly Entry['kind'][] = ['key', 'clef', 'filler', 'word'];
const DETAIL_KINDS: readonly Entry['kind'][] = ['number', 'key', 'in', 'and'];
const GLUED = [
  /^(solo|bes|es|bb|eb)(.{3,})$/,
  /^(.{2,}?)(solo|sib|mib|bes|bb|eb|ut|fa|tc|bc|iii|ii|iv)$/,
  /^(.{4,})(one|two|three|four|primo|secondo)$/,
  /^(.{5,})(i|f|c|b|d|part|partij|stimme)$/,
];
/** Keeps the horn out of "Matterhorn" and the flute out of "Zauberflöte". */
const SHORTEST_GLUED_NAME = 6;
const SIZE = /^(soprano?|alto?|tenor|bass)$/;

const isName = (text: string): boolean => lookUpPhrase(text)?.kind === 'name';

/** Where to cut a word such as "besbas", "violinoii" or "bolerotrompette". */
function seamOf(text: string): number | undefined {
  if (lookUpPhrase(text)) return undefined;
  for (const pattern of GLUED) {
    const [, head = '', tail = ''] = pattern.exec(text) ?? [];
    if (isName(head) || isName(tail)) return head.length;
  }
  if (lookUpWord(text)) return undefined;
  for (let index = 1; index <= text.length - SHORTEST_GLUED_NAME; index++) {
    // A single letter is a key or belongs to the word: the Swedish "valthorn" is no "althorn".
    if (index === 1 && lookUpPhrase(text.charAt(0))?.kind !== 'key') continue;
    const entry = lookUpPhrase(text.slice(index));
    if (entry?.kind === 'name' && !entry.everyday) return index;
  }
  return undefined;
}

/** Separates instruments' names from whatever was typed against them. */
export function unglue(words: readonly Word[]): Word[] {
  return words.flatMap(word => {
    const seam = seamOf(word.text);
    if (seam === undefined) return word;
    return [
      { ...word, text: word.text.slice(0, seam) },
      { text: word.text.slice(seam), separator: '', gap: GAP.none },
    ];
  });
}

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
  const phrase = words.slice(from, from + length);
  const broken = phrase
    .slice(1)
    .some(word => word.gap === GAP.dash || /[,&+/]/.test(word.separator));
  if (phrase.length < length || broken) return undefined;
  const entry = lookUpPhrase(runTogether(phrase));
  if (entry?.kind !== 'name') return entry && PHRASE_KINDS.includes(entry.kind) ? entry : undefined;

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
  if (following !== 'name') return following === 'clef';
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
    const [entry = { kind: 'word' }, length] = longestAt(words, from);
    to = from + length;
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
  const kind = tokens[at + 1]?.kind;
  return (
    (kind === 'word' || kind === 'genre' || kind === 'counter') &&
    gapAt(tokens, at + 1) < gapAt(tokens, at)
  );
}
