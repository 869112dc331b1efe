import type { UnreadCounts } from '@ripieno/contract/messages/inbox';
import type { Home, HomeEnsemble } from '@ripieno/contract/schedule/home';
import { UNREAD_CONVERSATIONS } from '../conversations/conversations.queries.ts';
import { UNREAD_MESSAGES } from '../messages/unread.queries.ts';
import { UNREAD_NOTIFICATIONS } from '../notifications/notifications.queries.ts';
import type { Sql } from '../platform/database.ts';

type Tasks = Pick<HomeEnsemble, 'nextSteps' | 'requestCount'>;

export async function tasksByEnsemble(
  sql: Sql,
  userId: string,
  now: Date,
): Promise<Map<string, Tasks>> {
  const rows = await sql.rows<Tasks & { ensembleId: string }>(
    `SELECT m.ensemble_id, array_remove(ARRAY[
       CASE WHEN NOT EXISTS (SELECT FROM projects WHERE ensemble_id = m.ensemble_id) THEN 'project' END,
       CASE WHEN NOT EXISTS (SELECT FROM events WHERE ensemble_id = m.ensemble_id) THEN 'events' END,
       CASE WHEN m.permission = 'admin'
         AND NOT EXISTS (SELECT FROM active_members WHERE ensemble_id = m.ensemble_id AND id <> m.id)
         AND NOT EXISTS (SELECT FROM invitations WHERE ensemble_id = m.ensemble_id AND expires_at > $2)
         THEN 'invite' END], NULL) AS next_steps,
       (SELECT count(*) FROM join_requests
        WHERE ensemble_id = m.ensemble_id AND m.permission = 'admin') AS request_count
     FROM active_members m WHERE m.user_id = $1 AND m.organizes`,
    [userId, now],
  );
  return new Map(rows.map(({ ensembleId, ...tasks }) => [ensembleId, tasks]));
}

export function countUnread(
  sql: Sql,
  userId: string,
): Promise<UnreadCounts & Pick<Home, 'unreadNotifications'>> {
  return sql.one(
    `SELECT ${UNREAD_MESSAGES} AS unread_messages, ${UNREAD_CONVERSATIONS} AS unread_conversations,
            ${UNREAD_NOTIFICATIONS} AS unread_notifications`,
    [userId],
  );
}
