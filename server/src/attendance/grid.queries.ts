import type { GridEvent, GridMember, Rates } from '@ripieno/contract/attendance/grid';
import type { Presence } from '@ripieno/contract/attendance/terms';
import type { Answer } from '@ripieno/contract/schedule/terms';
import type { Sql } from '../platform/database.ts';

export interface MemberRow extends Omit<GridMember, keyof Rates | 'cells'> {
  joinedAt: string;
}

/** Each array has one element for each of the `userIds` that were queried, in the same order. */
export interface EventRow extends Omit<GridEvent, keyof Rates> {
  involvements: boolean[];
  answers: (Answer | null)[];
  presences: (Presence | null)[];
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

/**
 * The joins are left joins in effect. As full joins, each reads an event's rows in one scan.
 * `OFFSET 0` drops the view's unused joins, and `(SELECT $3)` lets PostgreSQL reuse the plan.
 */
export function listGridEvents(
  sql: Sql,
  projectId: string,
  timeZone: string,
  userIds: string[],
): Promise<EventRow[]> {
  return sql.rows(
    `SELECT e.id, e.type, e.title, e.starts_at, e.call_at, (e.starts_at AT TIME ZONE $2)::date AS date, cells.*
     FROM events e, LATERAL (
       SELECT json_agg(is_involved) AS involvements, json_agg(answer) AS answers,
              json_agg(presence) AS presences
       FROM (
         SELECT i.user_id IS NOT NULL AS is_involved, answer, presence
         FROM unnest((SELECT $3::uuid[])) WITH ORDINALITY AS member (user_id, ordinal)
         FULL JOIN (SELECT user_id FROM involvements WHERE event_id = e.id OFFSET 0) i ON i.user_id = member.user_id
         FULL JOIN (SELECT user_id, answer FROM rsvps WHERE event_id = e.id) r ON r.user_id = member.user_id
         FULL JOIN (SELECT user_id, presence FROM roll_call_marks WHERE event_id = e.id) mark
           ON mark.user_id = member.user_id
         WHERE num_nulls(ordinal) = 0 ORDER BY ordinal
       ) sorted
     ) cells
     WHERE e.project_id = $1 AND e.state = 'scheduled' ORDER BY e.starts_at, e.id`,
    [projectId, timeZone, userIds],
  );
}
