import type { LineUp } from '@ripieno/contract/seating/chairs';
import type { EventPlayer, Player } from '@ripieno/contract/seating/schemas';
import { sectionsOf } from '../ensembles/ensembles.queries.ts';
import type { Sql } from '../platform/database.ts';

const PLAYER = 'm.id, u.name, m.status, m.is_leader';

/** A plan outlasts any substitution, so it has regular members only, in their own roles. */
export function listPlayers(sql: Sql, ensembleId: string): Promise<Player[]> {
  return sql.rows(
    `SELECT ${PLAYER}, m.own_role_id AS role_id FROM active_members m JOIN users u ON u.id = m.user_id
     WHERE m.ensemble_id = $1 AND NOT m.is_temporary`,
    [ensembleId],
  );
}

export function readLineUp(sql: Sql, ensembleId: string): Promise<LineUp> {
  return sql.one(`SELECT type, ${sectionsOf('e.id')} AS sections FROM ensembles e WHERE id = $1`, [
    ensembleId,
  ]);
}

interface ChartReader {
  userId: string;
  eventId: string;
  ensembleId: string;
  projectId: string;
  membershipId: string | null;
  organizes: boolean;
}

export function requireChartReader(
  sql: Sql,
  userId: string,
  eventId: string,
): Promise<ChartReader> {
  return sql.one(
    `SELECT user_id, id AS event_id, ensemble_id, project_id, membership_id, organizes
     FROM visible_events WHERE user_id = $1 AND id = $2`,
    [userId, eventId],
  );
}

/** Regular members and the event's substitutes, with the answers that this reader may see. */
export function listEventPlayers(sql: Sql, reader: ChartReader): Promise<EventPlayer[]> {
  return sql.rows(
    `WITH involved AS MATERIALIZED (SELECT user_id, role_id FROM involvements WHERE event_id = $2)
     SELECT ${PLAYER}, coalesce(i.role_id, m.own_role_id) AS role_id, i.user_id IS NOT NULL AS involved,
            CASE WHEN i.user_id IS NOT NULL AND ($3 OR m.user_id = $4)
                 THEN coalesce(r.answer, 'pending') END AS answer
     FROM active_members m JOIN users u ON u.id = m.user_id
     LEFT JOIN involved i ON i.user_id = m.user_id
     LEFT JOIN rsvps r ON r.event_id = $2 AND r.user_id = m.user_id
     WHERE m.ensemble_id = $1 AND (NOT m.is_temporary OR i.user_id IS NOT NULL)`,
    [reader.ensembleId, reader.eventId, reader.organizes, reader.userId],
  );
}
