import type { EventOutline } from '../events/event-wording.ts';
import type { Sql } from '../platform/database.ts';

export interface SubstituteAbsenceKey {
  eventId: string;
  userId: string;
}

interface SubstituteAbsence extends EventOutline {
  ensembleName: string;
  timeZone: string;
  substituteName: string;
  roleName: string;
  /** Excludes the substitute. */
  organizerIds: string[];
}

/** Returns undefined unless the user stands in at the scheduled event and has answered no. */
export function findSubstituteAbsence(
  sql: Sql,
  { eventId, userId }: SubstituteAbsenceKey,
): Promise<SubstituteAbsence | undefined> {
  return sql.first(
    `SELECT e.id, e.type, e.title, e.starts_at, e.ends_at, e.call_at, e.venue,
            ensemble.name AS ensemble_name, ensemble.time_zone, u.name AS substitute_name, r.name AS role_name,
            ARRAY(SELECT user_id FROM active_members
                  WHERE ensemble_id = s.ensemble_id AND organizes AND user_id <> $2) AS organizer_ids
     FROM event_substitutes s
     JOIN rsvps a USING (event_id, user_id)
     JOIN events e ON e.id = s.event_id
     JOIN ensembles ensemble ON ensemble.id = s.ensemble_id
     JOIN users u ON u.id = s.user_id
     JOIN roles r ON r.id = s.role_id
     WHERE s.event_id = $1 AND s.user_id = $2 AND a.answer = 'no' AND e.state = 'scheduled'`,
    [eventId, userId],
  );
}
