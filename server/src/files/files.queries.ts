import type { FileInfo } from '@ripieno/contract/files/schemas';
import type { Sql } from '../platform/database.ts';

/** Whose storage a file takes up: the ensemble's if there is one, else the user's. */
export interface Owner {
  userId: string;
  ensembleId?: string | null;
}

interface Upload {
  file: FileInfo;
  ensembleId: string | null;
}

export function insertFile(sql: Sql, file: FileInfo, owner: Owner, now: Date): Promise<number> {
  const { fileKey, name, mime, kind, size, width, height } = file;
  return sql.run(
    `INSERT INTO files (key, name, mime, kind, size, width, height, uploaded_by, ensemble_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [fileKey, name, mime, kind, size, width, height, owner.userId, owner.ensembleId, now],
  );
}

/** Refuses with `not_found` unless the user may open the file now. */
export async function readOpenableFile(
  sql: Sql,
  userId: string,
  fileKey: string,
): Promise<FileInfo> {
  const { file } = await sql.one<{ file: FileInfo }>(
    'SELECT file_info($2) AS file WHERE may_open_file($1, $2)',
    [userId, fileKey],
  );
  return file;
}

/** The user's uploads among these, unless they are already in use somewhere else. */
export function lockUploads(tx: Sql, owner: Owner, fileKeys: string[]): Promise<Upload[]> {
  return tx.rows(
    `SELECT file_info(key) AS file, ensemble_id FROM files
     WHERE key = ANY($3) AND uploaded_by = $1
       AND (NOT attached OR ensemble_id IS NOT DISTINCT FROM $2)
     ORDER BY key FOR NO KEY UPDATE`,
    [owner.userId, owner.ensembleId, fileKeys],
  );
}

export function markAttached(tx: Sql, owner: Owner, fileKeys: string[]): Promise<number> {
  return tx.run('UPDATE files SET attached = true, ensemble_id = $1 WHERE key = ANY($2)', [
    owner.ensembleId,
    fileKeys,
  ]);
}

/** The bytes in use. Others who ask wait for this transaction, so that two cannot both just fit. */
export async function lockStorage(tx: Sql, { userId, ensembleId }: Owner): Promise<number> {
  const id = ensembleId ?? userId;
  await tx.run(`SELECT pg_advisory_xact_lock(hashtext('storage'), hashtext($1::uuid::text))`, [id]);
  const owned = ensembleId ? 'ensemble_id = $1' : 'uploaded_by = $1 AND ensemble_id IS NULL';
  const [used] = await tx.column<number | null>(`SELECT sum(size) FROM files WHERE ${owned}`, [id]);
  return used ?? 0;
}

/** Built from the schema's foreign keys, so that no table that holds files can be overlooked. */
async function isUnused(sql: Sql): Promise<string> {
  const tests = await sql.column(
    `SELECT format('NOT EXISTS (SELECT FROM %s r WHERE r.%I = f.key)', c.conrelid::regclass, a.attname)
     FROM pg_constraint c JOIN pg_attribute a ON (a.attrelid, a.attnum) = (c.conrelid, c.conkey[1])
     WHERE c.confrelid = 'files'::regclass ORDER BY 1`,
  );
  return ['true', ...tests].join(' AND ');
}

/** One batch of the files that nothing refers to, sparing uploads made after `waitingSince`. */
export async function deleteUnused(tx: Sql, waitingSince: Date): Promise<string[]> {
  return tx.column(
    `DELETE FROM files WHERE key IN (
       SELECT key FROM files f
       WHERE (attached OR uploaded_by IS NULL OR created_at < $1) AND ${await isUnused(tx)}
       LIMIT 500 FOR UPDATE SKIP LOCKED
     ) RETURNING key`,
    [waitingSince],
  );
}

export async function deleteUpload(tx: Sql, userId: string, fileKey: string): Promise<string> {
  const { key } = await tx.one<{ key: string }>(
    'DELETE FROM files WHERE key = $2 AND uploaded_by = $1 AND NOT attached RETURNING key',
    [userId, fileKey],
  );
  return key;
}
