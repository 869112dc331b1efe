import { screenPath } from '@ripieno/contract/screen-paths';
import { personName } from '../accounts/person-name.ts';
import { defineNotice } from '../platform/notices/notice.ts';
import { listReceived, type Stretch } from './direct-messages.queries.ts';

export const directMessageNotice = defineNotice<Stretch>({
  name: 'direct_message',
  category: 'messages',
  async compose(stretch, { sql, t, links, recipient }) {
    const messages = await listReceived(sql, recipient.userId, stretch);
    if (!messages[0]) return null;
    const name = personName(messages[0].authorName, t);
    const subject = t('messages:direct.subject', { name, count: messages.length });
    const path = screenPath.conversation(stretch.conversationId);
    return {
      subject,
      heading: subject,
      paragraphs: messages.map(({ body }) => body),
      buttons: [{ label: t('messages:direct.open'), url: links.screen(path) }],
      footnote: t('messages:noReply'),
      path,
    };
  },
});
