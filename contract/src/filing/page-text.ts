/** Words that stand together. Across, the page's width is 1; down and for `size`, its height. */
export interface Phrase {
  text: string;
  left: number;
  right: number;
  baseline: number;
  /** The font's size. */
  size: number;
}

export interface FirstStaff {
  top: number;
  left: number;
  height: number;
  /** Of the line that joins it to the staves below, as in a score. */
  systemHeight: number;
}

/** What was read from one page, from its text or by OCR. */
export interface PageText {
  phrases: Phrase[];
  /** Null on a page without music, and absent if the page was not drawn. */
  staff?: FirstStaff | null;
}

/** In font sizes. A page number stands further than this from the header beside it. */
const WIDEST_SPACE = 1.1;
const NARROWEST_SPACE = 0.12;

function continues(phrase: Phrase, word: Phrase): boolean {
  const size = Math.max(phrase.size, word.size);
  const gap = word.left - phrase.right;
  // A flat or an ordinal's ending is often small and raised.
  const isAlike = Math.min(phrase.size, word.size) > 0.6 * size || word.text.length <= 2;
  return (
    isAlike &&
    Math.abs(word.baseline - phrase.baseline) < 0.5 * size &&
    gap > -0.5 * size &&
    gap < WIDEST_SPACE * size
  );
}

/** Joins words or letters, measured in the same unit as the page, into phrases from the top down. */
export function toPhrases(words: Phrase[], page: { width: number; height: number }): Phrase[] {
  const phrases: Phrase[] = [];
  for (const word of [...words].sort((a, b) => a.left - b.left)) {
    const phrase = phrases.find(other => continues(other, word));
    if (!phrase) {
      phrases.push({ ...word });
      continue;
    }
    if (word.text.length > 2)
      phrase.size = phrase.text.length > 2 ? Math.max(phrase.size, word.size) : word.size;
    phrase.text +=
      (word.left - phrase.right > NARROWEST_SPACE * phrase.size ? ' ' : '') + word.text;
    phrase.right = word.right;
  }
  return phrases
    .map(({ text, left, right, baseline, size }) => ({
      text,
      left: left / page.width,
      right: right / page.width,
      baseline: baseline / page.height,
      size: size / page.height,
    }))
    .sort((a, b) => a.baseline - b.baseline);
}
