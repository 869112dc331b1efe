import type { PieceName, Submission } from '@ripieno/contract/music/catalog';
import type { Piece } from '@ripieno/contract/music/pieces';
import type { Sql } from '../platform/database.ts';
import { identityOf, wordsOf } from './folding.ts';

const QUEUE_SHOWN = 100;

/** One whose ensembles have all been deleted waits for nobody, and is left out. */
export function listSubmissions(sql: Sql): Promise<(Submission & { waiting: number })[]> {
  return sql.rows(
    `SELECT c.id, c.title, c.composer, c.arranger, c.created_at AS submitted_at,
            count(*) OVER () AS waiting,
            ARRAY(SELECT e.name FROM library_pieces l JOIN ensembles e ON e.id = l.ensemble_id
                  WHERE l.catalog_piece_id = c.id ORDER BY e.name) AS ensemble_names
     FROM catalog_pieces c
     WHERE c.state = 'pending' AND EXISTS (SELECT FROM library_pieces WHERE catalog_piece_id = c.id)
     ORDER BY c.created_at, c.title LIMIT ${QUEUE_SHOWN}`,
  );
}

export function readName(sql: Sql, id: string): Promise<PieceName> {
  return sql.one('SELECT title, composer, arranger FROM catalog_pieces WHERE id = $1', [id]);
}

export function lockSubmission(tx: Sql, id: string): Promise<{ isPending: boolean }> {
  return tx.one(
    `SELECT state = 'pending' AS is_pending FROM catalog_pieces WHERE id = $1 FOR UPDATE`,
    [id],
  );
}

interface Submitter {
  pieceId: string;
  ensembleId: string;
  submittedBy: string | null;
}

export function listSubmitters(tx: Sql, id: string): Promise<Submitter[]> {
  return tx.rows(
    'SELECT id AS piece_id, ensemble_id, submitted_by FROM library_pieces WHERE catalog_piece_id = $1',
    [id],
  );
}

/** Returns undefined unless `userId` is an active member of the piece's ensemble. */
export function findSubmittedPiece(
  sql: Sql,
  userId: string | null,
  pieceId: string,
): Promise<(Piece & { ensembleName: string }) | undefined> {
  return sql.first(
    `SELECT p.*, e.name AS ensemble_name
     FROM pieces p JOIN active_members m USING (ensemble_id) JOIN ensembles e ON e.id = p.ensemble_id
     WHERE m.user_id = $1 AND p.id = $2`,
    [userId, pieceId],
  );
}

export async function approve(tx: Sql, id: string, name: PieceName): Promise<void> {
  await tx.run(
    `UPDATE catalog_pieces SET state = 'approved', title = $2, composer = $3, arranger = $4,
       identity = $5, words = array_to_tsvector($6)
     WHERE id = $1 AND state = 'pending'`,
    [id, name.title, name.composer, name.arranger, identityOf(name), wordsOf(name)],
  );
}

export async function reject(tx: Sql, id: string, reason: string): Promise<void> {
  await tx.run(
    `UPDATE catalog_pieces SET state = 'rejected', rejection_reason = $2 WHERE id = $1`,
    [id, reason],
  );
}

/** False, with nothing changed, when one library holds both, each with its own parts. */
export async function mergeInto(tx: Sql, id: string, twinId: string): Promise<boolean> {
  const holdingBoth = await tx.run(
    `SELECT FROM library_pieces WHERE catalog_piece_id IN ($1, $2)
     GROUP BY ensemble_id HAVING count(*) > 1`,
    [id, twinId],
  );
  if (holdingBoth > 0) return false;
  await tx.run('UPDATE library_pieces SET catalog_piece_id = $2 WHERE catalog_piece_id = $1', [
    id,
    twinId,
  ]);
  await tx.run('DELETE FROM catalog_pieces WHERE id = $1', [id]);
  return true;
}
