import { screenPath } from '@ripieno/contract/screen-paths';
import { personName } from '../accounts/person-name.ts';
import { defineNotice } from '../platform/notices/notice.ts';
import { truncateText } from '../platform/truncate-text.ts';

const HEADLINE_LENGTH = 70;

function getHeadline(body: string): string {
  const [firstLine = ''] = /.*/.exec(body) ?? [];
  return truncateText(firstLine, HEADLINE_LENGTH);
}

interface News {
  ensemble: string;
  author: string | null;
  body: string;
}

export const messageNotice = defineNotice<{ messageId: string }>({
  name: 'message',
  category: 'messages',
  async compose({ messageId }, { sql, t, links, recipient }) {
    const message = await sql.first<
      News & { hasPoll: boolean; files: { key: string; name: string }[] }
    >(
      `SELECT e.name AS ensemble, u.name AS author, g.body,
         EXISTS (SELECT FROM polls WHERE message_id = g.id) AS has_poll,
         to_json(ARRAY(
           SELECT json_build_object('key', f.key, 'name', f.name)
           FROM attachments a JOIN files f ON f.key = a.file_key
           WHERE a.message_id = g.id ORDER BY a.serial)) AS files
       FROM readable_messages g JOIN ensembles e ON e.id = g.ensemble_id
       LEFT JOIN users u ON u.id = g.author_id
       WHERE g.id = $1 AND g.user_id = $2`,
      [messageId, recipient.userId],
    );
    if (!message) return null;
    const { ensemble, files, hasPoll } = message;
    const body = message.body || t('messages:message.onlyFiles', { count: files.length });
    const path = screenPath.message(messageId);
    return {
      subject: t('messages:message.subject', { ensemble, headline: getHeadline(body) }),
      heading: t('messages:message.heading', { name: personName(message.author, t) }),
      paragraphs: [body],
      facts: files.map(({ key, name }) => ({
        label: t('messages:message.file'),
        value: name,
        url: links.screen(screenPath.file(key)),
      })),
      buttons: [
        {
          label: t(hasPoll ? 'messages:message.vote' : 'messages:message.open'),
          url: links.screen(path),
        },
      ],
      footnote: t('messages:noReply'),
      path,
    };
  },
});

export const commentNotice = defineNotice<{ messageId: string; commentId: string }>({
  name: 'message_comment',
  category: 'messages',
  async compose({ messageId, commentId }, { sql, t, recipient }) {
    const comment = await sql.first<News>(
      `SELECT e.name AS ensemble, (SELECT name FROM users WHERE id = c.author_id) AS author, c.body
       FROM readable_messages g JOIN ensembles e ON e.id = g.ensemble_id, comments_for($3, $1) c
       WHERE g.id = $1 AND c.id = $2 AND g.user_id = $3`,
      [messageId, commentId, recipient.userId],
    );
    if (!comment) return null;
    const { ensemble, author, body } = comment;
    const subject = t('messages:comment.subject', { ensemble, name: personName(author, t) });
    return { subject, heading: subject, paragraphs: [body], path: screenPath.message(messageId) };
  },
});
