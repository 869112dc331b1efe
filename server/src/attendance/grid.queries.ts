import type { GridEvent, GridMember, Rates } from '@ripieno/contract/attendance/grid';
import type { Presence } from '@ripieno/contract/attendance/terms';
import type { Answer } from '@ripieno/contract/schedule/terms';
import type { Sql } from '../platform/database.ts';

export interface MemberRow extends Omit<GridMember, keyof Rates | 'cells'> {
  joinedAt: string;
}

export type EventRow = Omit<GridEvent, keyof Rates>;

/** Indexed by event and then by member. */
type Cells<Value> = (Value | null)[][];

export interface GridCells {
  involvements: Cells<true>;
  answers: Cells<Answer>;
  presences: Cells<Presence>;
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

/** The indexes of the result are those of `eventIds` and `userIds`. */
export async function readGridCells(
  sql: Sql,
  eventIds: string[],
  userIds: string[],
): Promise<GridCells> {
  // The full join reads an event's rows in one scan. `OFFSET 0` drops a view's unused joins.
  const selectCells = <Value>(table: string, value: string): Promise<Cells<Value>> =>
    sql.column(
      `SELECT (
         SELECT coalesce(to_json(array_agg(value ORDER BY member.ordinal)), '[]')
         FROM unnest($2::uuid[]) WITH ORDINALITY AS member (user_id, ordinal)
         FULL JOIN (SELECT user_id, ${value} AS value FROM ${table} WHERE event_id = event.id OFFSET 0) cell
           USING (user_id)
         WHERE num_nulls(member.ordinal) = 0)
       FROM unnest($1::uuid[]) WITH ORDINALITY AS event (id, ordinal) ORDER BY event.ordinal`,
      [eventIds, userIds],
    );
  const [involvements, answers, presences] = await Promise.all([
    selectCells<true>('involvements', 'true'),
    selectCells<Answer>('rsvps', 'answer'),
    selectCells<Presence>('roll_call_marks', 'presence'),
  ]);
  return { involvements, answers, presences };
}
