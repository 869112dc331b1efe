import type { PublicEvent, PublicPage } from '@ripieno/contract/social/public-pages';
import type { Sql } from '../platform/database.ts';
import { LISTED_POSITIONS } from '../positions/positions.queries.ts';

const PAGE_EVENT_LIMIT = 100;
const FEED_CONCERT_LIMIT = 20;

export function readPublicEnsemble(
  sql: Sql,
  ensembleId: string,
): Promise<Omit<PublicPage, 'events'>> {
  return sql.one(
    `SELECT e.id, e.name, e.type, e.city, e.description, ${LISTED_POSITIONS} AS positions,
            (SELECT count(*) FROM follows WHERE ensemble_id = e.id) AS follower_count
     FROM public_ensembles e WHERE e.id = $1`,
    [ensembleId],
  );
}

export function findPublicSummary(
  sql: Sql,
  ensembleId: string,
): Promise<Pick<PublicPage, 'name' | 'city' | 'description'> | undefined> {
  return sql.first('SELECT name, city, description FROM public_ensembles WHERE id = $1', [
    ensembleId,
  ]);
}

export function listPublicEvents(sql: Sql, ensembleId: string, now: Date): Promise<PublicEvent[]> {
  return sql.rows(
    `SELECT * FROM public_events WHERE ensemble_id = $1 AND ends_at > $2
     ORDER BY starts_at, id LIMIT ${PAGE_EVENT_LIMIT}`,
    [ensembleId, now],
  );
}

export function listFollowedConcerts(sql: Sql, userId: string, now: Date): Promise<PublicEvent[]> {
  return sql.rows(
    `SELECT concert.* FROM follows f, LATERAL (
       SELECT * FROM public_events
       WHERE ensemble_id = f.ensemble_id AND ends_at > $2 AND type IN ('concert', 'performance')
       ORDER BY starts_at LIMIT ${FEED_CONCERT_LIMIT}) concert
     WHERE f.follower_id = $1 AND f.ensemble_id IS NOT NULL
     ORDER BY concert.starts_at, concert.id LIMIT ${FEED_CONCERT_LIMIT}`,
    [userId, now],
  );
}
