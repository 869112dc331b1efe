import type { Recording } from '@ripieno/contract/music/parts';
import { anyId, type Sql } from '../platform/database.ts';

export function listRecordings(sql: Sql, pieceIds: string[]): Promise<Recording[]> {
  return sql.rows(
    `SELECT id, piece_id, file_info(file_key) AS file FROM recordings
     WHERE piece_id = ${anyId('$1')} ORDER BY position`,
    [pieceIds],
  );
}

export async function insertRecordings(
  tx: Sql,
  { ensembleId, pieceId }: { ensembleId: string; pieceId: string },
  fileKeys: string[],
): Promise<void> {
  await tx.run(
    `INSERT INTO recordings (ensemble_id, piece_id, file_key) SELECT $1, $2, unnest($3::uuid[])
     ON CONFLICT DO NOTHING`,
    [ensembleId, pieceId, fileKeys],
  );
}

export async function deleteRecording(tx: Sql, id: string): Promise<void> {
  await tx.run('DELETE FROM recordings WHERE id = $1', [id]);
}
