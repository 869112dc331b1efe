import type { Piece } from '@ripieno/contract/music/pieces';
import type { Sql } from '../platform/database.ts';

export function listProgram(sql: Sql, projectId: string): Promise<Piece[]> {
  return sql.rows(
    `SELECT p.* FROM program_items i JOIN pieces p ON p.id = i.piece_id
     WHERE i.project_id = $1 ORDER BY i.position`,
    [projectId],
  );
}

export async function appendPiece(
  tx: Sql,
  project: { id: string; ensembleId: string },
  pieceId: string,
): Promise<void> {
  await tx.run(
    `INSERT INTO program_items (ensemble_id, project_id, piece_id, position)
     SELECT $1, $2, $3, coalesce(max(position) + 1, 0) FROM program_items WHERE project_id = $2`,
    [project.ensembleId, project.id, pieceId],
  );
}

export async function saveOrder(tx: Sql, projectId: string, program: Piece[]): Promise<void> {
  await tx.run(
    'UPDATE program_items SET position = array_position($2, piece_id) WHERE project_id = $1',
    [projectId, program.map(({ id }) => id)],
  );
}

export async function dropPiece(tx: Sql, projectId: string, pieceId: string): Promise<void> {
  await tx.run('DELETE FROM program_items WHERE project_id = $1 AND piece_id = $2', [
    projectId,
    pieceId,
  ]);
}
