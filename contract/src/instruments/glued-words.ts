import { isName, lookUpPhrase, lookUpWord } from './lexicon.ts';
import { GAP, type Word } from './words.ts';

const GLUED = [
  /^(solo|bes|es|bb|eb|[be]flat)(.{3,})$/,
  /^(.{2,}?)(solo|sib|mib|bes|bb|eb|[be]flat|ut|fa|tc|bc|iii|ii|iv)$/,
  /^(f)(horn)$/,
  /^(first|second|third|fourth)(.{4,})$/,
  /^(?!.*bone$)(.{4,}|sax|vln)(in|one|two|three|four|prim(?:er)?[oa]|se[cg][ou]nd[oa])$/,
  /^(.{3,})(mvt|parts?|partij(?:en)?|stimmen?|begleitung|begeleiding)$/,
  /^(.{4,})(in)([a-g]|[be]b|es|do|re|fa|la|sib)$/,
  /^(.{5,}|oboe|horn|tuba)(i|f|c|b|d)$/,
  /^(vl|vn|vln)(i)$/,
];
/** Keeps the horn out of "Matterhorn" and the flute out of "Zauberflöte". */
const SHORTEST_GLUED_NAME = 6;
/** Shorter names that rarely end another word. */
const DISTINCT_SHORT_NAME =
  /^(.{3,})(flute|oboe|tuba|viola|piano|tenor|satb|score|mello|btone|tpt|tbn|bsn|vln)$/;

/** The pieces of a word such as "besbas", "horninf" or "bolerotrompette". */
function splitGluedWord(text: string): string[] {
  if (lookUpPhrase(text)) return [text];
  for (const pattern of GLUED) {
    const pieces = pattern.exec(text)?.slice(1);
    if (pieces?.some(isName)) return pieces;
  }
  if (lookUpWord(text)) return [text];
  for (let index = 1; index <= text.length - SHORTEST_GLUED_NAME; index++) {
    // A single letter is a key or belongs to the word: the Swedish "valthorn" is no "althorn".
    if (index === 1 && lookUpPhrase(text.charAt(0))?.kind !== 'key') continue;
    const entry = lookUpPhrase(text.slice(index));
    if (entry?.kind === 'name' && !entry.everyday) return [text.slice(0, index), text.slice(index)];
  }
  return DISTINCT_SHORT_NAME.exec(text)?.slice(1) ?? [text];
}

/** Separates instruments' names from whatever was typed against them. */
export function unglue(words: readonly Word[]): Word[] {
  return words.flatMap(word =>
    splitGluedWord(word.text).map((text, index) =>
      index === 0 ? { ...word, text } : { text, separator: '', gap: GAP.none },
    ),
  );
}
