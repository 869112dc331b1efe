import type {
  InboxEntry,
  InboxPage,
  InboxQuery,
  ReceivedFile,
  ReceivedFilePage,
  ReceivedFilesQuery,
} from '@ripieno/contract/messages/inbox';
import { EXCERPT_LENGTH } from '@ripieno/contract/messages/terms';
import { selectUserName } from '../accounts/users.queries.ts';
import type { Sql } from '../platform/database.ts';
import { toPage } from '../platform/paging.ts';
import { HEAD_COLUMNS } from './messages.queries.ts';
import { likeAll, patternsOf, splitWords } from './search.ts';
import { IS_UNREAD, MY_INBOXES } from './unread.queries.ts';

const PAGE_SIZE = 20;

const MY_THREADS = 'readable_messages g WHERE g.user_id = $1 AND g.ensemble_id = mine.ensemble_id';

const ENTRY_COLUMNS = `${HEAD_COLUMNS}, left(g.body, ${EXCERPT_LENGTH}) AS body, g.is_unread,
  (SELECT count(*) FROM attachments WHERE message_id = g.id) AS attachment_count,
  (SELECT CASE WHEN p.is_closed THEN 'closed'
               WHEN EXISTS (SELECT FROM votes WHERE poll_id = p.id AND user_id = $1) THEN 'voted'
               ELSE 'open' END
   FROM polls p WHERE p.message_id = g.id) AS poll_state,
  (SELECT json_build_object('authorName', ${selectUserName('c.author_id')},
                            'body', left(c.body, ${EXCERPT_LENGTH}), 'createdAt', c.created_at)
   FROM comments_for($1, g.id) c WHERE g.activity > g.serial ORDER BY c.serial DESC LIMIT 1) AS last_comment`;

const PINNED = `SELECT g.* FROM mine, LATERAL (
  SELECT g.*, ${IS_UNREAD} AS is_unread FROM ${MY_THREADS} AND g.is_pinned) g`;

const TEXT_MATCHES = `t.folded ${likeAll('$3')}
  AND (t.comment_id IS NULL OR EXISTS (SELECT FROM comments_for($1, t.message_id) WHERE id = t.comment_id))`;

/** Collects every match from an index, which is quick only if there are few. */
const isIndexedMatch = (indexCondition: string): string => `g.id IN (
  SELECT t.message_id FROM message_texts t
  WHERE t.ensemble_id = mine.ensemble_id AND ${indexCondition} AND ${TEXT_MATCHES})`;

const IS_TRIGRAM_MATCH = isIndexedMatch('t.folded LIKE (SELECT fold_text(($3::text[])[1]))');

/** Takes the words, joined by spaces, as $4. */
const IS_SHORT_SUBSTRING_MATCH = isIndexedMatch(
  'list_short_substrings(t.folded) COLLATE "C" @> (SELECT list_short_substrings(fold_text($4)))',
);

/** Which other characters pg_trgm indexes depends on the database's locale. */
const hasTrigram = (word = ''): boolean => /[a-z\d]{3}/i.test(word);

const RECENT_THREAD_COUNT = 200;

/** Tests recent threads one by one. All ensembles share one lower bound, so no match is skipped. */
const IS_RECENT_MATCH = `g.activity > (
    SELECT coalesce(max(bound.activity), 0) FROM mine, LATERAL (
      SELECT activity FROM messages WHERE ensemble_id = mine.ensemble_id AND activity < $2
      ORDER BY activity DESC OFFSET ${RECENT_THREAD_COUNT} LIMIT 1) bound)
  AND (SELECT true FROM message_texts t WHERE t.message_id = g.id AND ${TEXT_MATCHES} LIMIT 1)`;

// Each ensemble gives its own latest page from the index, so the size of the history costs nothing.
const latestWhere = (conditions: string[]): string => `
  SELECT g.* FROM mine, LATERAL (
    SELECT g.*, ${IS_UNREAD} AS is_unread FROM ${MY_THREADS} AND g.activity < $2 AND ${conditions.join(' AND ')}
    ORDER BY g.activity DESC LIMIT ${PAGE_SIZE + 1}) g
  ORDER BY g.activity DESC LIMIT ${PAGE_SIZE + 1}`;

function selectEntries(sql: Sql, threads: string, values: unknown[]): Promise<InboxEntry[]> {
  return sql.rows(
    `WITH ${MY_INBOXES} SELECT ${ENTRY_COLUMNS} FROM (${threads}) g ORDER BY g.activity DESC`,
    values,
  );
}

async function searchEntries(
  sql: Sql,
  userId: string,
  { before, q, unread }: InboxQuery,
): Promise<InboxEntry[]> {
  const filters = unread ? [IS_UNREAD] : [];
  const values = [userId, before, patternsOf(q)];
  const recent = await selectEntries(sql, latestWhere([IS_RECENT_MATCH, ...filters]), values);
  if (recent.length > PAGE_SIZE) return recent;

  const words = splitWords(q);
  if (hasTrigram(words[0]))
    return selectEntries(sql, latestWhere([IS_TRIGRAM_MATCH, ...filters]), values);
  const threads = latestWhere([IS_SHORT_SUBSTRING_MATCH, ...filters]);
  return selectEntries(sql, threads, [...values, words.join(' ')]);
}

export async function listInbox(sql: Sql, userId: string, query: InboxQuery): Promise<InboxPage> {
  const { before, q, unread } = query;
  const pinsLead = !q && !unread && before === Number.MAX_SAFE_INTEGER;
  const latest = latestWhere([unread ? IS_UNREAD : 'NOT g.is_pinned']);
  const threads = pinsLead ? `${PINNED} UNION ALL (${latest})` : latest;
  const rows = q
    ? await searchEntries(sql, userId, query)
    : await selectEntries(sql, threads, [userId, before]);
  const leading = rows.filter(row => pinsLead && row.isPinned);
  const others = rows.filter(row => !leading.includes(row));
  const [page, next] = toPage(others, PAGE_SIZE, row => row.activity);
  return { messages: [...leading, ...page], next };
}

export async function listReceivedFiles(
  sql: Sql,
  userId: string,
  { before, q, kind }: ReceivedFilesQuery,
): Promise<ReceivedFilePage> {
  const isWanted = `(
    SELECT kind = coalesce($3, kind) AND fold_text(name) ${likeAll('$4')} FROM files WHERE key = a.file_key)`;
  const rows = await sql.rows<ReceivedFile>(
    `SELECT a.serial, file_info(a.file_key) AS file, a.message_id, a.created_at AS sent_at,
            ${selectUserName('a.author_id')} AS author_name
     FROM inboxes mine, LATERAL (
       SELECT a.*, g.author_id, g.created_at
       FROM attachments a JOIN readable_messages g ON g.id = a.message_id AND g.ensemble_id = a.ensemble_id
       WHERE g.user_id = $1 AND a.ensemble_id = mine.ensemble_id AND a.serial < $2
         AND ${q || kind ? isWanted : 'true'}
       ORDER BY a.serial DESC LIMIT ${PAGE_SIZE + 1}) a
     WHERE mine.user_id = $1 ORDER BY a.serial DESC LIMIT ${PAGE_SIZE + 1}`,
    q || kind ? [userId, before, kind, patternsOf(q)] : [userId, before],
  );
  const [files, next] = toPage(rows, PAGE_SIZE, row => row.serial);
  return { files, next };
}
