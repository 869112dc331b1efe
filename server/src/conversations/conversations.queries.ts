import type {
  Conversation,
  ConversationPage,
  ListedConversation,
} from '@ripieno/contract/messages/conversations';
import type { InboxQuery } from '@ripieno/contract/messages/inbox';
import { EXCERPT_LENGTH } from '@ripieno/contract/messages/terms';
import { likeAll, patternsOf } from '../messages/search.ts';
import type { Sql } from '../platform/database.ts';
import { toPage } from '../platform/paging.ts';

const PAGE_SIZE = 20;

// All of these are about `conversation_sides s`.

export const NOT_BLOCKED =
  'NOT EXISTS (SELECT FROM blocked_pairs b WHERE b.user_id = s.user_id AND b.other_id = s.other_id)';

const UNREAD = `direct_messages d WHERE d.conversation_id = s.conversation_id
  AND d.serial > s.read_up_to AND d.from_id IS DISTINCT FROM s.user_id AND ${NOT_BLOCKED}`;

/** How many of the conversations of the user $1 hold something unread. */
export const UNREAD_CONVERSATIONS = `(
  SELECT count(*) FROM conversation_sides s, LATERAL (SELECT FROM ${UNREAD} LIMIT 1) unread WHERE s.user_id = $1)`;

const SIDES = `conversation_sides s JOIN conversations c ON c.id = s.conversation_id
  LEFT JOIN users known ON known.id = s.other_id AND s.knows_other`;

const COLUMNS = `c.id, c.origin, c.subject, NOT s.knows_other AS is_with_ensemble,
  known.id AS other_id, nullif(known.name, '') AS other_name,
  (SELECT name FROM ensembles WHERE id = c.ensemble_id) AS ensemble_name,
  (SELECT count(*) FROM ${UNREAD}) AS unread_count`;

/** Refuses with `not_found` unless the user is one of its two people. */
export function readConversation(sql: Sql, userId: string, id: string): Promise<Conversation> {
  return sql.one(
    `SELECT ${COLUMNS},
       ${NOT_BLOCKED} AND EXISTS (SELECT FROM users WHERE id = s.other_id AND state = 'active')
       AND (c.origin IS NOT NULL OR EXISTS (
         SELECT FROM active_members mine JOIN active_members theirs USING (ensemble_id)
         WHERE mine.user_id = s.user_id AND theirs.user_id = s.other_id)) AS can_write
     FROM ${SIDES} WHERE s.user_id = $1 AND c.id = $2`,
    [userId, id],
  );
}

/** Without those in which nothing has been written, and those with someone whom the user blocks. */
export async function listConversations(
  sql: Sql,
  userId: string,
  { before, q, unread }: InboxQuery,
): Promise<ConversationPage> {
  // OFFSET keeps PostgreSQL from folding the messages of all conversations at once.
  const isFound = `(fold_text(known.name) ${likeAll('$3')} OR EXISTS (
    SELECT FROM direct_messages WHERE conversation_id = c.id AND fold_text(body) ${likeAll('$3')} OFFSET 0))`;
  const rows = await sql.rows<ListedConversation>(
    `SELECT ${COLUMNS}, last.serial AS last_serial, left(last.body, ${EXCERPT_LENGTH}) AS last_body,
            last.created_at AS last_at, last.from_id IS NOT DISTINCT FROM $1 AS last_is_own
     FROM ${SIDES}, LATERAL (
       SELECT * FROM direct_messages WHERE conversation_id = c.id ORDER BY serial DESC LIMIT 1) last
     WHERE s.user_id = $1 AND last.serial < $2
       AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = s.other_id)
       AND ${q ? isFound : 'true'} AND ${unread ? `EXISTS (SELECT FROM ${UNREAD})` : 'true'}
     ORDER BY last.serial DESC LIMIT ${PAGE_SIZE + 1}`,
    q ? [userId, before, patternsOf(q)] : [userId, before],
  );
  const [conversations, next] = toPage(rows, PAGE_SIZE, row => row.lastSerial);
  return { conversations, next };
}

/** Refuses with `not_found` unless the user is one of its two people. */
export async function markConversationRead(
  tx: Sql,
  userId: string,
  id: string,
  upTo: number,
): Promise<void> {
  await tx.one(
    `UPDATE conversation_sides SET read_up_to = greatest(read_up_to,
       (SELECT max(serial) FROM direct_messages WHERE conversation_id = $2 AND serial <= $3))
     WHERE user_id = $1 AND conversation_id = $2 RETURNING user_id`,
    [userId, id, upTo],
  );
}

export function peopleOf(sql: Sql, id: string): Promise<string[]> {
  return sql.column(
    `SELECT user_id FROM conversation_sides s WHERE conversation_id = $1 AND ${NOT_BLOCKED}`,
    [id],
  );
}
