const MAX_WORD_COUNT = 8;

/** The longest comes first, since the trigram index can use only one. */
export function splitWords(search: string): string[] {
  return search
    .normalize('NFKC')
    .split(/\s+/)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_WORD_COUNT);
}

/** A LIKE pattern for each of `splitWords`. */
export function patternsOf(search: string): string[] {
  return splitWords(search).map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** `folded ${likeAll('$2')}`, for a parameter that holds `patternsOf`. */
export const likeAll = (parameter: `$${number}`): string =>
  `LIKE ALL (ARRAY(SELECT fold_text(unnest(${parameter}::text[]))))`;
