import type { ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import type { SentOfferState } from '@ripieno/contract/substitutions/terms';
import type { Sql } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';
import { SUMMARIES, SUMMARY_COLUMNS } from './substitutions.queries.ts';

export interface OfferKey {
  offerId: string;
  userId: string;
}

/** Takes the current time as $1 and the recipient as $2. */
const RECEIVED_OFFERS = `
  SELECT o.id, ${SUMMARY_COLUMNS}, md5(s.events::text) AS version,
         CASE WHEN o.state IN ('declined', 'backed_out') THEN o.state
              WHEN o.state = 'superseded' THEN 'filled'
              WHEN o.state = 'accepted' AND s.state = 'filled' THEN 'accepted'
              ELSE s.state END AS state,
         EXISTS (SELECT FROM active_members
                 WHERE user_id = $2 AND ensemble_id = s.ensemble_id AND NOT is_temporary) AS is_member
  FROM received_offers o JOIN (${SUMMARIES}) s ON s.id = o.substitution_id
  WHERE o.user_id = $2`;

export function findReceivedOffer(
  sql: Sql,
  userId: string | null,
  offerId: string,
  now: Date,
): Promise<ReceivedOffer | undefined> {
  return sql.first(`${RECEIVED_OFFERS} AND o.id = $3`, [now, userId, offerId]);
}

export function listActiveOffers(sql: Sql, userId: string, now: Date): Promise<ReceivedOffer[]> {
  return sql.rows(
    `${RECEIVED_OFFERS} AND o.state IN ('pending', 'accepted') AND s.is_active AND s.state <> 'ended'
     ORDER BY s.created_at, o.id`,
    [now, userId],
  );
}

export function readSubstitutionId(
  sql: Sql,
  { offerId, userId }: OfferKey,
): Promise<{ substitutionId: string }> {
  return sql.one('SELECT substitution_id FROM received_offers WHERE id = $1 AND user_id = $2', [
    offerId,
    userId,
  ]);
}

interface NewOffers {
  substitutionId: string;
  userIds: string[];
  askedBy: string;
  state: 'pending' | 'awaiting_approval';
}

/** Returns only the offers that it changed, so that repeating a request notifies nobody twice. */
export function upsertOffers(
  tx: Sql,
  { substitutionId, userIds, askedBy, state }: NewOffers,
): Promise<OfferKey[]> {
  return tx.rows(
    `INSERT INTO substitution_offers AS o (substitution_id, user_id, asked_by, state)
     SELECT $1, unnest($2::uuid[]), $3, $4
     ON CONFLICT (substitution_id, user_id) DO UPDATE SET asked_by = $3, state = $4
     WHERE o.state NOT IN ('pending', 'accepted', $4)
     RETURNING id AS offer_id, user_id`,
    [substitutionId, userIds, askedBy, state],
  );
}

interface OfferTransition {
  from: SentOfferState;
  to: SentOfferState;
  /** Defaults to all candidates. */
  userIds?: string[];
}

export function transitionOffers(
  tx: Sql,
  substitutionId: string,
  { from, to, userIds }: OfferTransition,
): Promise<OfferKey[]> {
  return tx.rows(
    `UPDATE substitution_offers SET state = $3
     WHERE substitution_id = $1 AND state = $2 AND ($4::uuid[] IS NULL OR user_id = ANY ($4))
     RETURNING id AS offer_id, user_id`,
    [substitutionId, from, to, userIds],
  );
}

export function listOffersInState(
  sql: Sql,
  substitutionId: string,
  states: SentOfferState[],
): Promise<OfferKey[]> {
  return sql.rows(
    'SELECT id AS offer_id, user_id FROM substitution_offers WHERE substitution_id = $1 AND state = ANY ($2)',
    [substitutionId, states],
  );
}

/** The ids of the ensemble's active substitutions in which `userId` has an offer. */
export function listOfferedSubstitutionIds(
  sql: Sql,
  ensembleId: string,
  userId: string,
): Promise<string[]> {
  return sql.column(
    `SELECT s.id FROM substitution_offers o JOIN substitutions s ON s.id = o.substitution_id
     WHERE s.ensemble_id = $1 AND s.state = 'active' AND o.user_id = $2`,
    [ensembleId, userId],
  );
}

/** Refuses with `not_found` unless each of `userIds` has an offer, in any state. */
export async function requireOffers(
  sql: Sql,
  substitutionId: string,
  userIds: string[],
): Promise<void> {
  const missingCount = await sql.run(
    'SELECT unnest($2::uuid[]) EXCEPT SELECT user_id FROM substitution_offers WHERE substitution_id = $1',
    [substitutionId, userIds],
  );
  if (missingCount > 0) throw new Refusal('not_found');
}

const LIVE_OFFERS = `substitution_offers o JOIN substitutions s ON s.id = o.substitution_id
  WHERE s.state = 'active' AND o.state IN ('pending', 'accepted')`;

/** Locks the ensembles in which `userId` has a pending or accepted offer, and returns their ids. */
export function lockOfferingEnsembles(tx: Sql, userId: string): Promise<string[]> {
  return tx.column(
    `SELECT id FROM ensembles WHERE id IN (SELECT s.ensemble_id FROM ${LIVE_OFFERS} AND o.user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

export function listBannedCandidateIds(sql: Sql): Promise<string[]> {
  return sql.column(
    `SELECT id FROM users WHERE state = 'banned' AND id IN (SELECT o.user_id FROM ${LIVE_OFFERS})`,
  );
}
