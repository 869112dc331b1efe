import type { Report, ReportInput, ReportQueue } from '@ripieno/contract/social/reports';
import type { Sql } from '../platform/database.ts';
import type { SubjectSnapshot } from './subjects.queries.ts';

const QUEUE_LIMIT = 100;

/** A repeated report by the same user replaces their earlier one. */
export async function upsertReport(
  tx: Sql,
  reporterId: string,
  input: ReportInput,
  snapshot: SubjectSnapshot,
  now: Date,
): Promise<void> {
  const { subjectType, subjectId, reason, note } = input;
  const { authorId, text, pictureKey } = snapshot;
  // subjectType is a validated enum value, and each value has a foreign key column named after it.
  await tx.run(
    `INSERT INTO reports (reporter_id, subject_type, ${subjectType}_id, author_id, subject_text, picture_key, reason, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (subject_id, reporter_id) DO UPDATE SET (subject_text, picture_key, reason, note) = ($5, $6, $7, $8)`,
    [reporterId, subjectType, subjectId, authorId, text, pictureKey, reason, note, now],
  );
}

export async function readReportQueue(sql: Sql): Promise<ReportQueue> {
  const reports = await sql.rows<Report>(
    `SELECT r.id, r.subject_type, r.subject_id, r.subject_text, file_info(r.picture_key) AS picture,
            r.reason, r.note, r.created_at, coalesce(
              (SELECT e.name FROM posts p JOIN ensembles e ON e.id = p.ensemble_id WHERE p.id = r.post_id),
              (SELECT name FROM users WHERE id = r.author_id)) AS author_name
     FROM reports r ORDER BY r.serial LIMIT ${QUEUE_LIMIT}`,
  );
  const [totalCount = 0] = await sql.column<number>('SELECT count(*) FROM reports');
  return { reports, totalCount };
}

export interface ClosedReport extends Pick<
  Report,
  'subjectType' | 'subjectId' | 'subjectText' | 'reason'
> {
  authorId: string | null;
  pictureName: string;
}

/** Deletes every report on the same subject as `reportId`, and returns the report `reportId`. */
export function closeReports(sql: Sql, reportId: string): Promise<ClosedReport> {
  return sql.one(
    `WITH closed AS (
       DELETE FROM reports WHERE subject_id = (SELECT subject_id FROM reports WHERE id = $1) RETURNING *)
     SELECT r.subject_type, r.subject_id, r.subject_text, r.reason, r.author_id,
            coalesce(f.name, '') AS picture_name
     FROM closed r LEFT JOIN files f ON f.key = r.picture_key WHERE r.id = $1`,
    [reportId],
  );
}
