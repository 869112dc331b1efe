import type { Folder, Part, PartGrid } from '@ripieno/contract/music/parts';
import type { Piece } from '@ripieno/contract/music/pieces';
import { anyId, type Sql } from '../platform/database.ts';

const LOOSE_PIECES = 20;

/** In score order. `own` leaves out what the user sees only as an organizer. */
export function listParts(
  sql: Sql,
  userId: string,
  pieceIds: string[],
  scope: 'own' | 'visible',
): Promise<Part[]> {
  return sql.rows(
    `SELECT p.id, p.piece_id, p.role_id, p.label, p.pages, p.file_key, p.is_borrowed, p.uploaded_at,
            (SELECT json_build_object('fileKey', key, 'name', name, 'mime', mime, 'size', size)
             FROM files WHERE key = p.file_key) AS file
     FROM visible_parts p
     LEFT JOIN roles r ON r.id = p.role_id LEFT JOIN sections s ON s.id = r.section_id
     WHERE p.user_id = $1 AND p.piece_id = ${anyId('$2')} ${scope === 'own' ? 'AND p.is_own' : ''}
     ORDER BY s.position NULLS FIRST, r.position, NOT starts_with(p.label, r.name), p.label`,
    [userId, pieceIds],
  );
}

export type FolderPiece = Piece & Pick<Folder, 'projectId' | 'theme'>;

/**
 * The programs of the user's projects that have not ended, the one that ends first at the top. Then
 * the latest other pieces in which they have a part; the library has the rest.
 */
export function listFolderPieces(sql: Sql, userId: string, now: Date): Promise<FolderPiece[]> {
  return sql.rows(
    `WITH programmed AS (
       SELECT i.piece_id, i.project_id, j.theme, j.end_date, i.position
       FROM visible_projects j
       JOIN ensembles e ON e.id = j.ensemble_id AND j.end_date >= ($2 AT TIME ZONE e.time_zone)::date
       JOIN program_items i ON i.project_id = j.id
       WHERE j.user_id = $1
     ), loose AS (
       SELECT piece_id, row_number() OVER (ORDER BY max(uploaded_at) DESC, piece_id) AS position
       FROM visible_parts
       WHERE user_id = $1 AND is_own AND piece_id NOT IN (SELECT piece_id FROM programmed)
       GROUP BY piece_id ORDER BY position LIMIT ${LOOSE_PIECES}
     )
     SELECT p.*, project_id, theme
     FROM (TABLE programmed UNION ALL SELECT piece_id, NULL, NULL, NULL, position FROM loose) listed
     JOIN pieces p ON p.id = listed.piece_id ORDER BY end_date, project_id, position`,
    [userId, now],
  );
}

export type StaffedRole = PartGrid['roles'][number] & { allOrganize: boolean };

export function listRoles(sql: Sql, ensembleId: string): Promise<StaffedRole[]> {
  return sql.rows(
    `SELECT r.id, r.name, coalesce(m.players, 0) AS players, m.organize IS TRUE AS all_organize
     FROM roles r JOIN sections s ON s.id = r.section_id AND s.ensemble_id = $1
     LEFT JOIN (SELECT role_id, count(*) AS players, bool_and(organizes) AS organize FROM active_members
                WHERE ensemble_id = $1 GROUP BY role_id) m ON m.role_id = r.id
     WHERE r.ensemble_id = $1 ORDER BY s.position, r.position`,
    [ensembleId],
  );
}

interface Coverage {
  pieceId: string;
  /** Role ids, and null for the score. */
  own: (string | null)[] | null;
  borrowed: (string | null)[] | null;
}

export function listCoverage(sql: Sql, pieceIds: string[]): Promise<Coverage[]> {
  return sql.rows(
    `SELECT piece_id, json_agg(role_id) FILTER (WHERE NOT is_borrowed) AS own,
            json_agg(role_id) FILTER (WHERE is_borrowed) AS borrowed
     FROM parts WHERE piece_id = ${anyId('$1')} GROUP BY piece_id`,
    [pieceIds],
  );
}

export function readPart(
  sql: Sql,
  id: string,
): Promise<Pick<Part, 'pieceId' | 'fileKey' | 'pages'>> {
  return sql.one('SELECT piece_id, file_key, pages FROM parts WHERE id = $1', [id]);
}

/** A borrowed part goes alone. Any other takes its file from every role that plays from it. */
export async function deletePart(tx: Sql, id: string): Promise<void> {
  await tx.run(
    `DELETE FROM parts p USING parts chosen
     WHERE chosen.id = $1 AND p.piece_id = chosen.piece_id AND p.file_key = chosen.file_key
       AND (p.id = chosen.id OR NOT chosen.is_borrowed)`,
    [id],
  );
}

export function listOwnPartsInFiles(
  sql: Sql,
  userId: string | null,
  pieceId: string,
  fileKeys: string[],
): Promise<(Pick<Part, 'id' | 'label' | 'pages'> & { title: string; ensembleName: string })[]> {
  return sql.rows(
    `SELECT v.id, v.label, v.pages, p.title, e.name AS ensemble_name
     FROM visible_parts v JOIN pieces p ON p.id = v.piece_id JOIN ensembles e ON e.id = v.ensemble_id
     WHERE v.user_id = $1 AND v.is_own AND v.piece_id = $2 AND v.file_key = ANY($3)
     ORDER BY v.label`,
    [userId, pieceId, fileKeys],
  );
}
