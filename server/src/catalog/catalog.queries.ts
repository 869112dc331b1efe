import type { CatalogPiece, PieceName } from '@ripieno/contract/music/catalog';
import type { Sql } from '../platform/database.ts';
import { identityOf, wordsOf } from './folding.ts';

const SPELLINGS_PER_TERM = 5;
const CANDIDATES = 40;

/** Both take the ensemble as $1. */
const IN_LIBRARY = 'c.id IN (SELECT catalog_piece_id FROM library_pieces WHERE ensemble_id = $1)';
const IS_VISIBLE = `(c.state = 'approved' OR ${IN_LIBRARY})`;

const COLUMNS = `c.id, c.title, c.composer, c.arranger, c.state, ${IN_LIBRARY} AS in_library`;

export function findSpellings(
  sql: Sql,
  terms: string[],
): Promise<{ term: string; word: string }[]> {
  return sql.rows(
    `SELECT term, word FROM unnest($1::text[]) term, LATERAL (
       SELECT word FROM catalog_words WHERE word % term AND NOT starts_with(word, term)
       ORDER BY word <-> term, word LIMIT ${SPELLINGS_PER_TERM}) near`,
    [terms],
  );
}

export interface Candidate extends CatalogPiece {
  words: string[];
}

/** Of those that pass the test, the ones that hold most terms to the letter. */
export function findCandidates(
  sql: Sql,
  ensembleId: string | null,
  wordTest: string,
  terms: string[],
): Promise<Candidate[]> {
  return sql.rows(
    `SELECT id, title, composer, arranger, state, in_library, to_json(tsvector_to_array(words)) AS words
     FROM (
       SELECT ${COLUMNS}, c.words FROM catalog_pieces c WHERE c.words @@ $2::tsquery AND ${IS_VISIBLE}
       ORDER BY ts_rank(c.words, $3::tsquery) DESC, in_library DESC, length(c.words), c.title
       LIMIT ${CANDIDATES}) best`,
    [ensembleId, wordTest, terms.map(term => `'${term}'`).join('|')],
  );
}

export async function requireVisible(sql: Sql, ensembleId: string, id: string): Promise<void> {
  await sql.one(`SELECT id FROM catalog_pieces c WHERE id = $2 AND ${IS_VISIBLE}`, [
    ensembleId,
    id,
  ]);
}

/** The same piece under any spelling. Another ensemble's rejected piece does not count. */
export function lockTwin(
  tx: Sql,
  ensembleId: string | null,
  piece: PieceName,
): Promise<CatalogPiece | undefined> {
  return tx.first(
    `SELECT ${COLUMNS} FROM catalog_pieces c
     WHERE (c.identity = $2 AND c.state <> 'rejected')
        OR (c.identity = $2 AND c.state = 'rejected' AND ${IN_LIBRARY})
     ORDER BY in_library DESC FOR UPDATE`,
    [ensembleId, identityOf(piece)],
  );
}

/** Leaves out those that are there already, and gives the ids of the rest. */
export function insertPieces(
  tx: Sql,
  pieces: PieceName[],
  state: 'pending' | 'approved',
  now: Date,
): Promise<string[]> {
  const rows = pieces.map(piece => ({
    ...piece,
    identity: identityOf(piece),
    words: wordsOf(piece),
  }));
  return tx.column(
    `INSERT INTO catalog_pieces (title, composer, arranger, identity, words, state, created_at)
     SELECT title, composer, arranger, identity, array_to_tsvector(words), $2, $3
     FROM json_to_recordset($1) AS piece (title text, composer text, arranger text, identity text, words text[])
     ON CONFLICT DO NOTHING RETURNING id`,
    [JSON.stringify(rows), state, now],
  );
}
