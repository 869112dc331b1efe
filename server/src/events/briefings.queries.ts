import type { EventDetail } from '@ripieno/contract/schedule/events';
import type { AnswerState } from '@ripieno/contract/schedule/terms';
import { anyId, type Sql } from '../platform/database.ts';
import type { EventOutline } from './event-wording.ts';

/** An event as mail and pages put it to someone whom it involves. */
export interface Briefing
  extends EventOutline, Pick<EventDetail, 'ensembleId' | 'notes' | 'state' | 'cancelReason'> {
  ensembleName: string;
  timeZone: string;
  answer: AnswerState;
}

/** Leaves out the events that do not involve the user today. */
export function listBriefings(sql: Sql, userId: string, eventIds: string[]): Promise<Briefing[]> {
  return sql.rows(
    `SELECT e.id, e.ensemble_id, e.type, e.title, e.starts_at, e.ends_at, e.call_at, e.venue, e.notes,
            e.state, e.cancel_reason, ensemble.name AS ensemble_name, ensemble.time_zone,
            coalesce(r.answer, 'pending') AS answer
     FROM visible_events e
     JOIN ensembles ensemble ON ensemble.id = e.ensemble_id
     LEFT JOIN rsvps r ON r.event_id = e.id AND r.user_id = e.user_id
     WHERE e.user_id = $1 AND e.id = ${anyId('$2')} AND e.involved
     ORDER BY e.starts_at`,
    [userId, eventIds],
  );
}
