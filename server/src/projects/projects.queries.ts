import type { Project, ProjectInput } from '@ripieno/contract/schedule/projects';
import type { Sql } from '../platform/database.ts';

const COLUMNS = 'p.id, p.ensemble_id, p.theme, p.start_date, p.end_date, p.is_public';

/** Takes the viewer as $1. */
const PROJECTS = `
  SELECT ${COLUMNS}, (
    SELECT count(*) FROM visible_events e
    WHERE e.user_id = $1 AND e.project_id = p.id AND e.state = 'scheduled') AS event_count
  FROM visible_projects p WHERE p.user_id = $1`;

export function listProjects(sql: Sql, userId: string, ensembleId: string): Promise<Project[]> {
  return sql.rows(`${PROJECTS} AND p.ensemble_id = $2 ORDER BY p.start_date, p.theme`, [
    userId,
    ensembleId,
  ]);
}

export function readProject(sql: Sql, userId: string, projectId: string): Promise<Project> {
  return sql.one(`${PROJECTS} AND p.id = $2`, [userId, projectId]);
}

export function insertProject(tx: Sql, ensembleId: string, input: ProjectInput): Promise<Project> {
  return tx.one(
    `INSERT INTO projects AS p (ensemble_id, theme, start_date, end_date, is_public)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${COLUMNS}, 0 AS event_count`,
    [ensembleId, input.theme, input.startDate, input.endDate, input.isPublic ?? false],
  );
}

/** The local dates on which a project's events may start. */
export interface ProjectSpan {
  startDate: string;
  endDate: string;
  timeZone: string;
}

export interface LockedProject extends ProjectSpan {
  id: string;
  ensembleId: string;
  ensembleName: string;
}

/** Every change to a project or its events takes this lock, so that none works from stale dates. */
export function lockProject(tx: Sql, projectId: string): Promise<LockedProject> {
  return tx.one(
    `SELECT p.id, p.ensemble_id, p.start_date, p.end_date, e.time_zone, e.name AS ensemble_name
     FROM projects p JOIN ensembles e ON e.id = p.ensemble_id
     WHERE p.id = $1 FOR NO KEY UPDATE OF p`,
    [projectId],
  );
}

/** Scheduled events that the project's dates hold today and the new ones would not. */
export function countEventsCutOff(
  tx: Sql,
  project: LockedProject,
  { startDate, endDate }: ProjectInput,
): Promise<number> {
  return tx.run(
    `SELECT FROM events, CAST(starts_at AT TIME ZONE $2 AS date) AS day
     WHERE project_id = $1 AND state = 'scheduled'
       AND day BETWEEN $3 AND $4 AND day NOT BETWEEN $5 AND $6`,
    [project.id, project.timeZone, project.startDate, project.endDate, startDate, endDate],
  );
}

/** Tells whether anything changed. */
export async function updateProject(
  tx: Sql,
  projectId: string,
  input: ProjectInput,
): Promise<boolean> {
  const changed = await tx.run(
    `UPDATE projects SET theme = $2, start_date = $3, end_date = $4, is_public = coalesce($5, is_public)
     WHERE id = $1 AND (theme, start_date, end_date, is_public) <> ($2, $3, $4, coalesce($5, is_public))`,
    [projectId, input.theme, input.startDate, input.endDate, input.isPublic],
  );
  return changed > 0;
}

export async function deleteWithCancelledEvents(tx: Sql, projectId: string): Promise<void> {
  await tx.run(`DELETE FROM events WHERE project_id = $1 AND state = 'cancelled'`, [projectId]);
  await tx.run('DELETE FROM projects WHERE id = $1', [projectId]);
}
