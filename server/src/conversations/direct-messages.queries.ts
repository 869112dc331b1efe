import type { CommentInput } from '@ripieno/contract/comments';
import type { DirectMessagePage } from '@ripieno/contract/messages/conversations';
import type { NumberedComment } from '@ripieno/contract/messages/messages';
import type { Sql } from '../platform/database.ts';
import { toPage } from '../platform/paging.ts';
import { NOT_BLOCKED } from './conversations.queries.ts';

const PAGE_SIZE = 50;

const COLUMNS = `d.id, d.serial, d.from_id AS author_id, d.body, d.created_at, d.edited_at,
  (SELECT nullif(name, '') FROM users WHERE id = d.from_id) AS author_name`;

/** Some messages of a conversation, by their first and last serial. */
export interface Stretch {
  conversationId: string;
  first: number;
  last: number;
}

export async function listDirectMessages(
  sql: Sql,
  userId: string,
  conversationId: string,
  before: number,
): Promise<DirectMessagePage> {
  const rows = await sql.rows<NumberedComment>(
    `SELECT ${COLUMNS} FROM readable_direct_messages d
     WHERE d.user_id = $1 AND d.conversation_id = $2 AND d.serial < $3
     ORDER BY d.serial DESC LIMIT ${PAGE_SIZE + 1}`,
    [userId, conversationId, before],
  );
  const [messages, next] = toPage(rows, PAGE_SIZE, row => row.serial);
  return { messages, next };
}

/**
 * Gives the other person. Messages of one conversation take turns, so that their serials follow
 * the order of their commits.
 */
export function lockConversation(
  tx: Sql,
  userId: string,
  id: string,
): Promise<{ otherId: string | null }> {
  return tx.one(
    `SELECT s.other_id FROM conversation_sides s JOIN conversations c ON c.id = s.conversation_id
     WHERE s.user_id = $1 AND c.id = $2 FOR NO KEY UPDATE OF c`,
    [userId, id],
  );
}

export function findByClientKey(
  sql: Sql,
  fromId: string,
  conversationId: string,
  clientKey?: string,
): Promise<NumberedComment | undefined> {
  return sql.first(
    `SELECT ${COLUMNS} FROM direct_messages d WHERE from_id = $1 AND conversation_id = $2 AND client_key = $3`,
    [fromId, conversationId, clientKey],
  );
}

export function insertDirectMessage(
  tx: Sql,
  fromId: string,
  conversationId: string,
  input: CommentInput,
  now: Date,
): Promise<NumberedComment> {
  return tx.one(
    `INSERT INTO direct_messages AS d (from_id, conversation_id, body, client_key, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${COLUMNS}`,
    [fromId, conversationId, input.body, input.clientKey, now],
  );
}

export function findReadable(
  sql: Sql,
  userId: string,
  id: string,
): Promise<{ conversationId: string; fromId: string | null }> {
  return sql.one(
    'SELECT conversation_id, from_id FROM readable_direct_messages WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
}

export function rewriteDirectMessage(
  tx: Sql,
  id: string,
  body: string,
  now: Date,
): Promise<NumberedComment> {
  return tx.one(
    `UPDATE direct_messages d SET body = $2, edited_at = $3 WHERE id = $1 RETURNING ${COLUMNS}`,
    [id, body, now],
  );
}

export async function deleteDirectMessage(tx: Sql, id: string): Promise<void> {
  await tx.run('DELETE FROM direct_messages WHERE id = $1', [id]);
}

/** This message and all after it, unless it has been read, deleted or covered by an earlier mail. */
export function claimForMail(
  tx: Sql,
  id: string,
): Promise<(Stretch & { userId: string }) | undefined> {
  return tx.first(
    `UPDATE conversation_sides s
     SET mailed_up_to = (SELECT max(serial) FROM direct_messages WHERE conversation_id = s.conversation_id)
     FROM direct_messages d
     WHERE d.id = $1 AND s.conversation_id = d.conversation_id AND s.other_id = d.from_id
       AND d.serial > greatest(s.read_up_to, s.mailed_up_to)
     RETURNING s.user_id, s.conversation_id, d.serial AS first, s.mailed_up_to AS last`,
    [id],
  );
}

/** What the other person wrote in a stretch, unless one of the two has blocked the other since. */
export function listReceived(
  sql: Sql,
  userId: string | null,
  { conversationId, first, last }: Stretch,
): Promise<NumberedComment[]> {
  return sql.rows(
    `SELECT ${COLUMNS} FROM readable_direct_messages d JOIN conversation_sides s USING (conversation_id, user_id)
     WHERE d.user_id = $1 AND d.conversation_id = $2 AND d.serial BETWEEN $3 AND $4
       AND d.from_id IS DISTINCT FROM $1 AND ${NOT_BLOCKED}
     ORDER BY d.serial LIMIT ${PAGE_SIZE}`,
    [userId, conversationId, first, last],
  );
}
