import type { Comment } from '@ripieno/contract/comments';
import { COMMENTS_PER_PAGE, CommentTable } from '../comments/comment-table.ts';
import type { Sql } from '../platform/database.ts';
import { NOT_BLOCKED } from './conversations.queries.ts';

export const directMessages = new CommentTable({
  table: 'direct_messages',
  parentTable: 'conversations',
  parentColumn: 'conversation_id',
  authorColumn: 'from_id',
  visibleRows:
    '(SELECT * FROM readable_direct_messages WHERE user_id = $1 AND conversation_id = $2)',
});

/** Some messages of a conversation, by their first and last serial. */
export interface Stretch {
  conversationId: string;
  first: number;
  last: number;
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

export function readDirectMessage(
  sql: Sql,
  userId: string,
  id: string,
): Promise<{ conversationId: string; fromId: string | null }> {
  return sql.one(
    'SELECT conversation_id, from_id FROM readable_direct_messages WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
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
): Promise<Comment[]> {
  return sql.rows(
    `SELECT ${directMessages.columns} FROM readable_direct_messages c JOIN conversation_sides s USING (conversation_id, user_id)
     WHERE c.user_id = $1 AND c.conversation_id = $2 AND c.serial BETWEEN $3 AND $4
       AND c.from_id IS DISTINCT FROM $1 AND ${NOT_BLOCKED}
     ORDER BY c.serial LIMIT ${COMMENTS_PER_PAGE}`,
    [userId, conversationId, first, last],
  );
}
