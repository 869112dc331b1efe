import type { Sql } from '../platform/database.ts';

/** What a printed chart says that it is of. */
export interface Heading {
  ensembleId: string;
  ensemble: string;
  timeZone: string;
  theme: string;
  startsAt?: string;
  venue?: string;
}

const PROJECT = 'p.ensemble_id, n.name AS ensemble, n.time_zone, p.theme';
const PROJECTS = 'projects p JOIN ensembles n ON n.id = p.ensemble_id';

export function readProjectHeading(sql: Sql, projectId: string): Promise<Heading> {
  return sql.one(`SELECT ${PROJECT} FROM ${PROJECTS} WHERE p.id = $1`, [projectId]);
}

export function readEventHeading(sql: Sql, eventId: string): Promise<Heading> {
  return sql.one(
    `SELECT ${PROJECT}, e.starts_at, e.venue
     FROM ${PROJECTS} JOIN events e ON e.project_id = p.id WHERE e.id = $1`,
    [eventId],
  );
}
