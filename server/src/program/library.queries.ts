import type { Piece } from '@ripieno/contract/music/pieces';
import type { Sql } from '../platform/database.ts';

export function listLibrary(sql: Sql, userId: string, ensembleId: string): Promise<Piece[]> {
  return sql.rows(
    `SELECT p.* FROM pieces p JOIN visible_pieces v USING (ensemble_id, id)
     WHERE v.user_id = $1 AND ensemble_id = $2 ORDER BY title, composer`,
    [userId, ensembleId],
  );
}

export function readPiece(sql: Sql, pieceId: string): Promise<Piece> {
  return sql.one('SELECT * FROM pieces WHERE id = $1', [pieceId]);
}

export async function addToLibrary(
  tx: Sql,
  ensembleId: string,
  catalogPieceId: string,
  submittedBy?: string,
): Promise<Piece> {
  await tx.run(
    `INSERT INTO library_pieces (ensemble_id, catalog_piece_id, submitted_by) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [ensembleId, catalogPieceId, submittedBy],
  );
  return tx.one('SELECT * FROM pieces WHERE ensemble_id = $1 AND catalog_piece_id = $2', [
    ensembleId,
    catalogPieceId,
  ]);
}

/** The theme of the latest project that plays the piece. Keeps it out of others meanwhile. */
export async function findProjectPlaying(tx: Sql, pieceId: string): Promise<string | undefined> {
  await tx.run('SELECT FROM library_pieces WHERE id = $1 FOR UPDATE', [pieceId]);
  const [theme] = await tx.column(
    `SELECT p.theme FROM program_items i JOIN projects p ON p.id = i.project_id
     WHERE i.piece_id = $1 ORDER BY p.end_date DESC LIMIT 1`,
    [pieceId],
  );
  return theme;
}

/** Also withdraws a submission that no other ensemble shares. */
export async function deletePiece(tx: Sql, pieceId: string): Promise<void> {
  const [catalogPieceId] = await tx.column(
    'DELETE FROM library_pieces WHERE id = $1 RETURNING catalog_piece_id',
    [pieceId],
  );
  await tx.run(
    `DELETE FROM catalog_pieces WHERE id = $1 AND state <> 'approved'
       AND NOT EXISTS (SELECT FROM library_pieces WHERE catalog_piece_id = $1)`,
    [catalogPieceId],
  );
}
