import type { CatalogPiece } from '@ripieno/contract/music/catalog';
import Fuse from 'fuse.js';
import type { Candidate } from './catalog.queries.ts';
import { isNumber } from './folding.ts';

const COST = { missing: 1, inexact: 0.2, notInLibrary: 0.1, eachWord: 0.002 };

/** How badly each word stands for the term. Words that are nothing like it are left out. */
function costsOf(term: string, vocabulary: Fuse<string>): Map<string, number> {
  const near = isNumber(term) ? [] : vocabulary.search(term);
  return new Map(near.map(({ item, score = 0 }) => [item, COST.inexact + score])).set(term, 0);
}

/** Best first. Each term is matched on its own, so the order of words does not count. */
export function rank(candidates: Candidate[], terms: string[]): CatalogPiece[] {
  const vocabulary = new Fuse([...new Set(candidates.flatMap(({ words }) => words))], {
    includeScore: true,
    shouldSort: false,
    threshold: 0.5,
    distance: 6,
  });
  const termCosts = terms
    // A term that all of them hold tells none apart.
    .filter(term => !candidates.every(({ words }) => words.includes(term)))
    .map(term => costsOf(term, vocabulary));
  return candidates
    .map(({ words, ...piece }) => ({
      piece,
      cost: termCosts.reduce(
        (sum, costs) => sum + Math.min(...words.map(word => costs.get(word) ?? COST.missing)),
        words.length * COST.eachWord + (piece.inLibrary ? 0 : COST.notInLibrary),
      ),
    }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ piece }) => piece);
}
