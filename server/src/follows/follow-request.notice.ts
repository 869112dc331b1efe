import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice } from '../platform/notices/notice.ts';
import { findPendingFollower } from './follows.queries.ts';

export const followRequestNotice = defineNotice<{ followId: string }>({
  name: 'follow_request',
  category: 'requests',
  async compose({ followId }, { sql, t, links }) {
    const follower = await findPendingFollower(sql, followId);
    if (!follower) return null;
    const path = screenPath.followRequests();
    const subject = t('social:followRequest.subject', { name: follower.name });
    return {
      subject,
      heading: subject,
      paragraphs: [t('social:followRequest.text')],
      buttons: [{ label: t('social:followRequest.open'), url: links.screen(path) }],
      path,
    };
  },
});
