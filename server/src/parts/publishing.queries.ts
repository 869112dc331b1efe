import type { Sql } from '../platform/database.ts';

/** One file for one role, or with no role as the score. */
export interface Placement {
  roleId: string | null;
  label: string;
  fileKey: string;
  pages: number;
}

/** Takes the placements as $1. */
const PLACEMENTS = `
  json_to_recordset($1) AS placed ("roleId" uuid, label text, "fileKey" uuid, pages int)`;

/** Every change to a piece's parts takes this lock. */
export async function lockPiece(tx: Sql, pieceId: string): Promise<void> {
  await tx.one('SELECT id FROM library_pieces WHERE id = $1 FOR NO KEY UPDATE', [pieceId]);
}

export function withLabels(
  tx: Sql,
  placements: Placement[],
): Promise<(Placement & { clashes: boolean })[]> {
  return tx.rows(
    `SELECT "roleId", "fileKey", pages, named AS label,
            count(*) OVER (PARTITION BY "roleId", lower(named)) > 1 AS clashes
     FROM ${PLACEMENTS} LEFT JOIN roles r ON r.id = "roleId",
          coalesce(nullif(placed.label, ''), r.name, '') AS named`,
    [JSON.stringify(placements)],
  );
}

/** A role that gets a part gives back what it borrowed; other borrowers get the new edition. */
export async function handOverBorrowed(
  tx: Sql,
  pieceId: string,
  placements: Placement[],
  now: Date,
): Promise<void> {
  const values = [JSON.stringify(placements), pieceId];
  await tx.run(
    `DELETE FROM parts USING ${PLACEMENTS}
     WHERE piece_id = $2 AND is_borrowed AND role_id = "roleId"`,
    values,
  );
  await tx.run(
    `UPDATE parts borrowed SET file_key = "fileKey", pages = placed.pages, uploaded_at = $3
     FROM ${PLACEMENTS}
     JOIN parts lent ON lent.piece_id = $2 AND lent.role_id IS NOT DISTINCT FROM "roleId"
                    AND lower(lent.label) = lower(placed.label) AND lent.file_key <> "fileKey"
     WHERE borrowed.piece_id = $2 AND borrowed.is_borrowed AND borrowed.file_key = lent.file_key`,
    [...values, now],
  );
}

/** A replaced part keeps its id, so that links to it lead to the new file. */
export async function placeParts(
  tx: Sql,
  piece: { ensembleId: string; pieceId: string },
  placements: Placement[],
  now: Date,
): Promise<void> {
  await tx.run(
    `INSERT INTO parts AS p (ensemble_id, piece_id, role_id, label, file_key, pages, uploaded_at)
     SELECT $2, $3, "roleId", label, "fileKey", pages, $4 FROM ${PLACEMENTS}
     ON CONFLICT (piece_id, role_id, lower(label)) DO UPDATE SET
       label = excluded.label, file_key = excluded.file_key, pages = excluded.pages,
       uploaded_at = CASE p.file_key WHEN excluded.file_key THEN p.uploaded_at ELSE $4 END`,
    [JSON.stringify(placements), piece.ensembleId, piece.pieceId, now],
  );
}

export async function lendPart(tx: Sql, partId: string, roleId: string, now: Date): Promise<void> {
  await tx.run(
    `INSERT INTO parts (ensemble_id, piece_id, role_id, label, file_key, pages, is_borrowed, uploaded_at)
     SELECT ensemble_id, piece_id, $2, coalesce(nullif(label, ''), (SELECT name FROM roles WHERE id = $2), ''),
            file_key, pages, true, $3
     FROM parts WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [partId, roleId, now],
  );
}

export async function filesByPlayer(tx: Sql, pieceId: string): Promise<Map<string, string[]>> {
  const players = await tx.rows<{ userId: string; fileKeys: string[] }>(
    `SELECT user_id, array_agg(file_key) AS file_keys FROM visible_parts
     WHERE piece_id = $1 AND is_own GROUP BY user_id`,
    [pieceId],
  );
  return new Map(players.map(({ userId, fileKeys }) => [userId, fileKeys]));
}

/**
 * Prepares a file's rows for being published again as `placements`: those of roles that keep it
 * take the new label, so that their ids last, and those of the other roles go.
 */
export async function refileParts(
  tx: Sql,
  { pieceId, fileKey }: { pieceId: string; fileKey: string },
  placements: Placement[],
  now: Date,
): Promise<void> {
  const values = [JSON.stringify(placements), pieceId, fileKey];
  await tx.run(
    `DELETE FROM parts WHERE piece_id = $2 AND file_key = $3 AND NOT is_borrowed
       AND NOT EXISTS (SELECT FROM ${PLACEMENTS} WHERE "roleId" IS NOT DISTINCT FROM role_id)`,
    values,
  );
  await tx.run(
    `UPDATE parts SET label = placed.label FROM ${PLACEMENTS}
     WHERE piece_id = $2 AND file_key = $3 AND NOT is_borrowed
       AND role_id IS NOT DISTINCT FROM "roleId"`,
    values,
  );
  await tx.run(
    `UPDATE parts SET file_key = "fileKey", pages = placed.pages, uploaded_at = $4 FROM ${PLACEMENTS}
     WHERE piece_id = $2 AND file_key = $3 AND is_borrowed AND file_key <> "fileKey"`,
    [...values, now],
  );
}

/** The label of a part from another file that one of the placements would overwrite. */
export async function findLabelInUse(
  tx: Sql,
  { pieceId, fileKey }: { pieceId: string; fileKey: string },
  placements: Placement[],
): Promise<string | undefined> {
  const [label] = await tx.column(
    `SELECT p.label FROM parts p, ${PLACEMENTS}
     WHERE piece_id = $2 AND file_key <> $3 AND NOT is_borrowed
       AND role_id IS NOT DISTINCT FROM "roleId" AND lower(p.label) = lower(placed.label)`,
    [JSON.stringify(placements), pieceId, fileKey],
  );
  return label;
}
