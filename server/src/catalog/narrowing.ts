import type { Sql } from '../platform/database.ts';
import { findSpellings } from './catalog.queries.ts';
import { isNumber } from './folding.ts';

/** In the syntax of PostgreSQL's tsquery. Terms hold only letters or digits, so they need no escapes. */
export type WordTest = string;

const SHORTEST_PREFIX = 2;
const SHORTEST_MISSPELLING = 4;

export const allOf = (tests: WordTest[]): WordTest => `(${tests.join('&')})`;
export const anyOf = (tests: WordTest[]): WordTest => `(${tests.join('|')})`;

export const allButOneOf = (tests: WordTest[]): WordTest =>
  anyOf(tests.map((_, left) => allOf(tests.filter((_test, index) => index !== left))));

/** Two letters in the wrong order leave a short word too few trigrams to be found by them. */
function withLettersSwapped(term: string): string[] {
  const letters = [...term];
  return letters
    .slice(1)
    .map((next, at) =>
      [...letters.slice(0, at), next, letters[at], ...letters.slice(at + 2)].join(''),
    );
}

/** For each term, the test for a word that it starts or nearly spells. A number must be exact. */
export async function wordTestsFor(sql: Sql, terms: string[]): Promise<WordTest[]> {
  const spellable = terms.filter(term => !isNumber(term) && term.length >= SHORTEST_MISSPELLING);
  const spellings = await findSpellings(sql, spellable);
  return terms.map(term => {
    if (isNumber(term) || term.length < SHORTEST_PREFIX) return `'${term}'`;
    const near = spellings.filter(found => found.term === term).map(({ word }) => word);
    const swapped = spellable.includes(term) ? withLettersSwapped(term) : [];
    return anyOf([`'${term}':*`, ...[...near, ...swapped].map(word => `'${word}'`)]);
  });
}
