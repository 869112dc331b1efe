import type { Language } from '@ripieno/contract/languages';
import type { EventOutline } from '../events/event-wording.ts';
import type { Sql } from '../platform/database.ts';

/** On `visible_events e`. Takes the start of the feed's history as $2. */
const IS_IN_FEED = `e.involved AND e.state = 'scheduled' AND e.ends_at > $2`;

export function readToken(sql: Sql, userId: string): Promise<{ token: string }> {
  return sql.one('SELECT calendar_token AS token FROM users WHERE id = $1', [userId]);
}

export function replaceToken(sql: Sql, userId: string): Promise<{ token: string }> {
  return sql.one(
    'UPDATE users SET calendar_token = DEFAULT WHERE id = $1 RETURNING calendar_token AS token',
    [userId],
  );
}

interface Subscriber {
  userId: string;
  language: Language;
  /** Computed from the rows that the feed would hold, so no write has a cache to clear. */
  fingerprint: string;
}

export function readSubscriber(sql: Sql, token: string, since: Date): Promise<Subscriber> {
  return sql.one(
    `SELECT u.id AS user_id, u.language, md5(concat_ws(' ', u.language,
       (SELECT bit_xor(uuid_hash_extended(e.id, e.sequence))
        FROM visible_events e WHERE e.user_id = u.id AND ${IS_IN_FEED}),
       ARRAY(SELECT (SELECT name || time_zone FROM ensembles WHERE id = m.ensemble_id)
             FROM active_members m WHERE m.user_id = u.id ORDER BY m.ensemble_id))) AS fingerprint
     FROM users u WHERE u.calendar_token = $1 AND u.state = 'active'`,
    [token, since],
  );
}

export interface FeedEvent extends EventOutline {
  notes: string;
  sequence: number;
  revisedAt: string;
  ensembleName: string;
  timeZone: string;
}

export function listFeedEvents(sql: Sql, userId: string, since: Date): Promise<FeedEvent[]> {
  return sql.rows(
    `SELECT e.id, e.type, e.title, e.starts_at, e.ends_at, e.call_at, e.venue, e.notes, e.sequence,
            e.revised_at, ensemble.name AS ensemble_name, ensemble.time_zone
     FROM visible_events e JOIN ensembles ensemble ON ensemble.id = e.ensemble_id
     WHERE e.user_id = $1 AND ${IS_IN_FEED} ORDER BY e.starts_at, e.id`,
    [userId, since],
  );
}
