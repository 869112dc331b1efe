import type { Message } from '@ripieno/contract/messages/messages';
import type { Poll } from '@ripieno/contract/messages/polls';
import type { Sql } from '../platform/database.ts';
import { HEAD_COLUMNS } from './messages.queries.ts';

interface NoticeContent {
  ensembleName: string;
  authorName: string | null;
  body: string;
}

export interface MessageContent extends NoticeContent, Pick<Message, 'targetNames'> {
  poll: Pick<Poll, 'kind' | 'options'> | null;
  files: { key: string; name: string }[];
}

export function findMessageContent(
  sql: Sql,
  userId: string | null,
  messageId: string,
): Promise<MessageContent | undefined> {
  return sql.first(
    `SELECT ${HEAD_COLUMNS}, g.body, e.name AS ensemble_name,
       (SELECT json_build_object('kind', kind, 'options', options) FROM polls WHERE message_id = g.id) AS poll,
       to_json(ARRAY(
         SELECT json_build_object('key', f.key, 'name', f.name)
         FROM attachments a JOIN files f ON f.key = a.file_key
         WHERE a.message_id = g.id ORDER BY a.serial)) AS files
     FROM readable_messages g JOIN ensembles e ON e.id = g.ensemble_id
     WHERE g.user_id = $1 AND g.id = $2`,
    [userId, messageId],
  );
}

export function findCommentContent(
  sql: Sql,
  userId: string | null,
  messageId: string,
  commentId: string,
): Promise<NoticeContent | undefined> {
  return sql.first(
    `SELECT e.name AS ensemble_name, (SELECT name FROM users WHERE id = c.author_id) AS author_name, c.body
     FROM readable_messages g JOIN ensembles e ON e.id = g.ensemble_id, comments_for($1, $2) c
     WHERE g.user_id = $1 AND g.id = $2 AND c.id = $3`,
    [userId, messageId, commentId],
  );
}
