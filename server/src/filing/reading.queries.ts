import type { PageSigns } from '@ripieno/contract/filing/page-signs';
import type { Band } from '@ripieno/contract/filing/proposals';
import type { ReadFailure } from '@ripieno/contract/filing/terms';
import type { Language } from '@ripieno/contract/languages';
import type { Sql } from '../platform/database.ts';

type State = 'skimming' | 'studying' | 'read' | 'failed';

export interface BatchFile {
  id: string;
  fileKey: string;
  name: string;
  language: Language;
  state: State;
  pages: number;
}

/** A piece's title, and the type and roles of its ensemble. */
export function readBand(sql: Sql, pieceId: string): Promise<Band & { title: string }> {
  return sql.one(
    `SELECT p.title, e.type, array_to_json(ARRAY(
       SELECT json_build_object('id', r.id, 'name', r.name)
       FROM roles r JOIN sections s ON s.id = r.section_id
       WHERE s.ensemble_id = e.id ORDER BY s.position, r.position)) AS roles
     FROM pieces p JOIN ensembles e ON e.id = p.ensemble_id WHERE p.id = $1`,
    [pieceId],
  );
}

export function listBatch(sql: Sql, pieceId: string): Promise<BatchFile[]> {
  return sql.rows(
    `SELECT d.id, d.file_key, f.name, d.language, d.state, d.pages
     FROM filing_files d JOIN files f ON f.key = d.file_key
     WHERE d.piece_id = $1 ORDER BY d.position`,
    [pieceId],
  );
}

export function savePageCount(sql: Sql, fileId: string, pages: number): Promise<number> {
  return sql.run('UPDATE filing_files SET pages = $2 WHERE id = $1', [fileId, pages]);
}

export function listPageSigns(sql: Sql, fileId: string): Promise<PageSigns[]> {
  return sql.column('SELECT signs FROM filing_pages WHERE file_id = $1 ORDER BY page', [fileId]);
}

/** Refuses with `not_found` if the file was taken out meanwhile, as does `advance`. */
export async function savePageSigns(
  sql: Sql,
  fileId: string,
  page: number,
  signs: PageSigns,
): Promise<void> {
  await sql.one(
    `INSERT INTO filing_pages SELECT id, $2, $3 FROM filing_files WHERE id = $1 FOR KEY SHARE
     RETURNING page`,
    [fileId, page, JSON.stringify(signs)],
  );
}

export async function advance(
  sql: Sql,
  fileId: string,
  state: State,
  failure?: ReadFailure,
): Promise<void> {
  await sql.one(
    `WITH spent AS (DELETE FROM filing_pages WHERE file_id = $1)
     UPDATE filing_files SET state = $2, failure = $3, revision = revision + 1
     WHERE id = $1 RETURNING id`,
    [fileId, state, failure],
  );
}
