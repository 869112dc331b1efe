import type { ProposedPart } from '@ripieno/contract/filing/proposals';
import type { DraftFile } from '@ripieno/contract/filing/schemas';
import type { Language } from '@ripieno/contract/languages';
import type { Sql } from '../platform/database.ts';

const DRAFT_FILES = `
  SELECT d.id, d.file_key, f.name, d.failure, d.pages, d.revision,
         CASE WHEN d.state IN ('skimming', 'studying') THEN 'reading' ELSE d.state END AS state,
         (SELECT coalesce(max(page), 0) FROM filing_pages WHERE file_id = d.id) AS pages_read,
         array_to_json(ARRAY(
           SELECT json_build_object(
             'firstPage', p.first_page, 'fate', p.fate, 'label', p.label, 'doubt', p.doubt,
             'lastPage', lead(p.first_page - 1, 1, d.pages) OVER (ORDER BY p.first_page),
             'roleIds', ARRAY(SELECT role_id FROM filing_roles r
                              WHERE r.file_id = d.id AND r.first_page = p.first_page))
           FROM filing_parts p WHERE p.file_id = d.id ORDER BY p.first_page)) AS parts
  FROM filing_files d JOIN files f ON f.key = d.file_key`;

export function listFiles(sql: Sql, pieceId: string): Promise<DraftFile[]> {
  return sql.rows(`${DRAFT_FILES} WHERE d.piece_id = $1 ORDER BY d.position`, [pieceId]);
}

export function readFile(sql: Sql, fileId: string): Promise<DraftFile> {
  return sql.one(`${DRAFT_FILES} WHERE d.id = $1`, [fileId]);
}

export function insertFiles(
  tx: Sql,
  batch: { ensembleId: string; pieceId: string; fileKeys: string[]; language: Language },
  now: Date,
): Promise<number> {
  return tx.run(
    `INSERT INTO filing_files (ensemble_id, piece_id, file_key, language, changed_at)
     SELECT $1, $2, unnest($3::uuid[]), $4, $5 ON CONFLICT DO NOTHING`,
    [batch.ensembleId, batch.pieceId, batch.fileKeys, batch.language, now],
  );
}

export function lockFiles(tx: Sql, pieceId: string): Promise<number> {
  return tx.run('SELECT FROM filing_files WHERE piece_id = $1 ORDER BY id FOR NO KEY UPDATE', [
    pieceId,
  ]);
}

/** Refuses with `not_found` unless the file has been read and has this page. */
export async function reviseFile(tx: Sql, fileId: string, page: number, now: Date): Promise<void> {
  await tx.one(
    `UPDATE filing_files SET revision = revision + 1, changed_at = $3
     WHERE id = $1 AND state = 'read' AND $2 <= pages RETURNING id`,
    [fileId, page, now],
  );
}

export async function readFileKey(sql: Sql, fileId: string, page: number): Promise<string> {
  const { fileKey } = await sql.one<{ fileKey: string }>(
    `SELECT file_key FROM filing_files WHERE id = $1 AND state = 'read' AND $2 <= pages`,
    [fileId, page],
  );
  return fileKey;
}

export async function insertParts(tx: Sql, fileId: string, parts: ProposedPart[]): Promise<void> {
  await tx.run(
    `WITH given AS (
       SELECT * FROM json_to_recordset($2)
         AS part ("firstPage" int, fate text, label text, doubt text, "roleIds" uuid[])
     ), stored AS (
       INSERT INTO filing_parts (file_id, first_page, fate, label, doubt)
       SELECT $1, "firstPage", fate, label, doubt FROM given
     )
     INSERT INTO filing_roles (ensemble_id, file_id, first_page, role_id)
     SELECT DISTINCT d.ensemble_id, d.id, "firstPage", unnest("roleIds")
     FROM given, filing_files d WHERE d.id = $1 AND fate = 'roles'`,
    [fileId, JSON.stringify(parts)],
  );
}

export function deletePart(tx: Sql, fileId: string, firstPage: number): Promise<number> {
  return tx.run('DELETE FROM filing_parts WHERE file_id = $1 AND first_page = $2', [
    fileId,
    firstPage,
  ]);
}

export function deleteFile(sql: Sql, fileId: string): Promise<number> {
  return sql.run('DELETE FROM filing_files WHERE id = $1', [fileId]);
}

export function deleteFiles(sql: Sql, pieceId: string): Promise<number> {
  return sql.run('DELETE FROM filing_files WHERE piece_id = $1', [pieceId]);
}

export function deleteUntouched(sql: Sql, since: Date): Promise<number> {
  return sql.run(
    `DELETE FROM filing_files WHERE piece_id IN (
       SELECT piece_id FROM filing_files GROUP BY piece_id HAVING max(changed_at) < $1)`,
    [since],
  );
}
