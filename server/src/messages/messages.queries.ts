import type {
  Message,
  MessageInput,
  MessageRecipient,
  TargetInput,
} from '@ripieno/contract/messages/messages';
import { selectUserName } from '../accounts/users.queries.ts';
import type { Sql } from '../platform/database.ts';
import { POLL_OF_MESSAGE } from '../polls/polls.queries.ts';

/** A `MessageHead` from `g`, for the user $1. */
export const HEAD_COLUMNS = `
  g.id, g.ensemble_id, g.author_id, g.target_kind, g.is_pinned, g.activity, g.created_at,
  ${selectUserName('g.author_id')} AS author_name,
  CASE g.target_kind WHEN 'all' THEN '[]' ELSE to_json(ARRAY(
    SELECT coalesce(r.name, s.name)
    FROM message_targets t LEFT JOIN roles r ON r.id = t.role_id
    JOIN sections s ON s.id = coalesce(t.section_id, r.section_id)
    WHERE t.message_id = g.id ORDER BY s.position, r.position)) END AS target_names,
  (SELECT count(*) FROM comments_for($1, g.id) WHERE g.activity > g.serial) AS comment_count`;

export function readMessage(sql: Sql, userId: string, messageId: string): Promise<Message> {
  return sql.one(
    `SELECT ${HEAD_COLUMNS}, g.body, g.email_copy, g.edited_at, g.organizes, ${POLL_OF_MESSAGE} AS poll,
       ARRAY(SELECT target_id FROM message_targets WHERE message_id = g.id) AS target_ids,
       to_json(ARRAY(
         SELECT file_info(file_key) FROM attachments WHERE message_id = g.id ORDER BY serial)) AS attachments,
       coalesce((SELECT read_up_to FROM message_reads WHERE message_id = g.id AND user_id = $1), 0) AS read_up_to
     FROM readable_messages g WHERE g.user_id = $1 AND g.id = $2`,
    [userId, messageId],
  );
}

/** Gives no id if the author has used this client key before. */
export async function insertMessage(
  tx: Sql,
  authorId: string,
  input: MessageInput,
  fingerprint: string,
  now: Date,
): Promise<string | undefined> {
  const { ensembleId, targetKind, targetIds, body, emailCopy, clientKey } = input;
  const [id] = await tx.column(
    `WITH message AS (
       INSERT INTO messages (ensemble_id, author_id, target_kind, body, email_copy, client_key,
                             fingerprint, created_at, serial, activity)
       SELECT $1, $2, $3, $4, $5, $6, $7, $8, n, n FROM nextval('inbox_serial') n
       ON CONFLICT (author_id, client_key) DO NOTHING RETURNING id
     ), targets AS (
       INSERT INTO message_targets (ensemble_id, message_id, section_id, role_id)
       SELECT DISTINCT $1::uuid, id, CASE $3 WHEN 'sections' THEN target END, CASE $3 WHEN 'roles' THEN target END
       FROM message, unnest($9::uuid[]) target
     ) SELECT id FROM message`,
    [ensembleId, authorId, targetKind, body, emailCopy, clientKey, fingerprint, now, targetIds],
  );
  return id;
}

export function readByClientKey(
  sql: Sql,
  authorId: string,
  clientKey?: string,
): Promise<{ id: string; fingerprint: string }> {
  return sql.one('SELECT id, fingerprint FROM messages WHERE author_id = $1 AND client_key = $2', [
    authorId,
    clientKey,
  ]);
}

export async function addAttachments(
  tx: Sql,
  ensembleId: string,
  messageId: string,
  fileKeys: string[],
): Promise<void> {
  await tx.run(
    `INSERT INTO attachments (ensemble_id, message_id, file_key)
     SELECT $1, $2, unnest($3::uuid[]) ON CONFLICT DO NOTHING`,
    [ensembleId, messageId, fileKeys],
  );
}

/** Removes all other attachments, and gives the keys of those that stay. */
export async function keepAttachments(
  tx: Sql,
  messageId: string,
  fileKeys: string[],
): Promise<string[]> {
  await tx.run('DELETE FROM attachments WHERE message_id = $1 AND file_key <> ALL($2)', [
    messageId,
    fileKeys,
  ]);
  return tx.column('SELECT file_key FROM attachments WHERE message_id = $1', [messageId]);
}

export async function rewriteMessage(tx: Sql, id: string, body: string, now: Date): Promise<void> {
  await tx.run('UPDATE messages SET body = $2, edited_at = $3 WHERE id = $1', [id, body, now]);
}

export async function deleteMessage(tx: Sql, id: string): Promise<void> {
  await tx.run('DELETE FROM messages WHERE id = $1', [id]);
}

export async function setPinned(tx: Sql, id: string, isPinned: boolean): Promise<void> {
  await tx.run('UPDATE messages SET is_pinned = $2 WHERE id = $1', [id, isPinned]);
}

export function countPinned(sql: Sql, ensembleId: string): Promise<number> {
  return sql.run('SELECT FROM messages WHERE ensemble_id = $1 AND is_pinned', [ensembleId]);
}

/** Gives a row only the first time. */
export function markAnnounced(
  tx: Sql,
  id: string,
): Promise<Pick<Message, 'authorId' | 'emailCopy'> | undefined> {
  return tx.first(
    'UPDATE messages SET is_announced = true WHERE id = $1 AND NOT is_announced RETURNING author_id, email_copy',
    [id],
  );
}

const RECIPIENT_COLUMNS =
  'm.user_id, u.name, m.organizes, (SELECT name FROM roles WHERE id = m.role_id) AS role_name';
const RECIPIENTS = `active_members m JOIN users u ON u.id = m.user_id AND u.state = 'active'`;

/** Counts the `targetIds` that are not sections or roles of the ensemble, as `targetKind` requires. */
export function countUnknownTargets(sql: Sql, target: TargetInput): Promise<number> {
  const table = target.targetKind === 'roles' ? 'roles' : 'sections';
  return sql.run(
    `SELECT unnest($2::uuid[]) EXCEPT SELECT id FROM ${table} WHERE ensemble_id = $1`,
    [target.ensembleId, target.targetIds],
  );
}

export function previewRecipients(
  sql: Sql,
  authorId: string,
  target: TargetInput,
): Promise<MessageRecipient[]> {
  return sql.rows(
    `SELECT ${RECIPIENT_COLUMNS}, NULL AS read_at FROM ${RECIPIENTS}
     WHERE m.ensemble_id = $2 AND m.user_id <> $1 AND is_addressed(m, $3, $4) ORDER BY u.name`,
    [authorId, target.ensembleId, target.targetKind, target.targetIds],
  );
}

export function listRecipients(sql: Sql, messageId: string): Promise<MessageRecipient[]> {
  return sql.rows(
    `SELECT ${RECIPIENT_COLUMNS}, r.first_read_at AS read_at
     FROM ${RECIPIENTS} JOIN readable_messages g USING (ensemble_id, user_id)
     LEFT JOIN message_reads r ON r.message_id = g.id AND r.user_id = g.user_id
     WHERE g.id = $1 AND g.user_id IS DISTINCT FROM g.author_id ORDER BY u.name`,
    [messageId],
  );
}
