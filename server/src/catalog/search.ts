import type { CatalogPiece, PieceName } from '@ripieno/contract/music/catalog';
import type { Sql } from '../platform/database.ts';
import { findCandidates } from './catalog.queries.ts';
import { termsIn } from './folding.ts';
import { allButOneOf, allOf, anyOf, wordTestsFor, type WordTest } from './narrowing.ts';
import { rank } from './ranking.ts';

const MOST_MATCHES = 25;
const MOST_NEAR_MATCHES = 5;

/** Null searches approved pieces alone; an ensemble also finds what it submitted. */
type Seeker = string | null;

/** Tries each test in turn, from the strictest, and ranks what the first fruitful one finds. */
async function firstMatches(
  sql: Sql,
  ensembleId: Seeker,
  terms: string[],
  tests: (WordTest | false)[],
): Promise<CatalogPiece[]> {
  for (const test of tests) {
    const candidates = test ? await findCandidates(sql, ensembleId, test, terms) : [];
    if (candidates.length > 0) return rank(candidates, terms);
  }
  return [];
}

export async function searchCatalog(
  sql: Sql,
  ensembleId: Seeker,
  text: string,
): Promise<CatalogPiece[]> {
  const terms = termsIn(text);
  if (terms.length === 0) return [];
  const words = await wordTestsFor(sql, terms);
  const tests = [allOf(words), words.length > 2 && allButOneOf(words)];
  return (await firstMatches(sql, ensembleId, terms, tests)).slice(0, MOST_MATCHES);
}

/** The pieces that a new one may well be, under another spelling or a longer or shorter name. */
export async function findNearMatches(
  sql: Sql,
  ensembleId: Seeker,
  { title, composer }: PieceName,
): Promise<CatalogPiece[]> {
  const titleTerms = termsIn(title);
  // "Holst, Gustav", "Gustav Holst" or "G. Holst".
  const names = termsIn(composer.replace(/,.*/s, ''));
  const surname = names.findLast(name => name.length > 2) ?? names.at(-1);
  if (titleTerms.length === 0 || !surname) return [];

  const [byComposer = '', ...words] = await wordTestsFor(sql, [surname, ...titleTerms]);
  const tests = [
    allOf([byComposer, words.length > 2 ? allButOneOf(words) : allOf(words)]),
    anyOf([allOf([byComposer, anyOf(words)]), allOf(words)]),
  ];
  const terms = [...titleTerms, ...termsIn(composer)];
  return (await firstMatches(sql, ensembleId, terms, tests)).slice(0, MOST_NEAR_MATCHES);
}
