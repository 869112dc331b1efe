import type { GridEvent, GridMember, Rates } from '@ripieno/contract/attendance/grid';
import type { Presence } from '@ripieno/contract/attendance/terms';
import type { Answer } from '@ripieno/contract/schedule/terms';
import type { Sql } from '../platform/database.ts';

export interface MemberRow extends Omit<GridMember, keyof Rates | 'cells'> {
  joinedAt: string;
}

export type EventRow = Omit<GridEvent, keyof Rates>;

/** Has its own keys, so that it can be read concurrently with the lists of members and events. */
export interface CellMatrix<Value> {
  memberIndexByUserId: Record<string, number> | null;
  /** Null for a project without events. */
  valuesByEventId: Record<string, (Value | null)[]> | null;
}

export interface GridCells {
  involvements: CellMatrix<true>;
  answers: CellMatrix<Answer>;
  presences: CellMatrix<Presence>;
}

export function listGridMembers(sql: Sql, projectId: string): Promise<MemberRow[]> {
  return sql.rows(
    `SELECT m.user_id, u.name, s.name AS section_name, r.name AS role_name, m.joined_at
     FROM visible_projects p
     JOIN active_members m ON m.ensemble_id = p.ensemble_id AND m.user_id = p.user_id
     JOIN users u ON u.id = m.user_id
     LEFT JOIN roles r ON r.id = coalesce(m.own_role_id, m.role_id)
     LEFT JOIN sections s ON s.id = r.section_id
     WHERE p.id = $1 ORDER BY s.position, r.position, u.name, u.id`,
    [projectId],
  );
}

export function listGridEvents(sql: Sql, projectId: string): Promise<EventRow[]> {
  return sql.rows(
    `SELECT e.id, e.type, e.title, e.starts_at, e.call_at,
            (e.starts_at AT TIME ZONE n.time_zone)::date AS date
     FROM events e JOIN ensembles n ON n.id = e.ensemble_id
     WHERE e.project_id = $1 AND e.state = 'scheduled' ORDER BY e.starts_at, e.id`,
    [projectId],
  );
}

function readCells<Value>(
  sql: Sql,
  projectId: string,
  table: string,
  valueExpression: string,
): Promise<CellMatrix<Value>> {
  // The full join reads an event's rows in one scan. `OFFSET 0` drops a view's unused joins.
  return sql.one(
    `WITH member AS (SELECT user_id, row_number() OVER () - 1 AS index FROM visible_projects WHERE id = $1)
     SELECT (SELECT json_object_agg(user_id, index) FROM member) AS member_index_by_user_id,
            json_object_agg(e.id, ARRAY(
              SELECT value FROM member
              FULL JOIN (SELECT user_id, ${valueExpression} AS value FROM ${table} WHERE event_id = e.id OFFSET 0) cell
                USING (user_id)
              WHERE num_nulls(member.index) = 0 ORDER BY member.index)) AS values_by_event_id
     FROM events e WHERE e.project_id = $1`,
    [projectId],
  );
}

export async function readGridCells(sql: Sql, projectId: string): Promise<GridCells> {
  const [involvements, answers, presences] = await Promise.all([
    readCells<true>(sql, projectId, 'involvements', 'true'),
    readCells<Answer>(sql, projectId, 'rsvps', 'answer'),
    readCells<Presence>(sql, projectId, 'roll_call_marks', 'presence'),
  ]);
  return { involvements, answers, presences };
}
