import { screenPath } from '@ripieno/contract/screen-paths';
import { personName } from '../accounts/person-name.ts';
import { defineNotice } from '../platform/notices/notice.ts';
import { findVisibleComment } from './post-comments.queries.ts';

export const postCommentNotice = defineNotice<{ postId: string; commentId: string }>({
  name: 'post_comment',
  category: 'messages',
  async compose({ postId, commentId }, { sql, t, recipient }) {
    const comment = await findVisibleComment(sql, recipient.userId, postId, commentId);
    if (!comment) return null;
    const subject = t('social:comment.subject', { name: personName(comment.authorName, t) });
    return { subject, heading: subject, paragraphs: [comment.body], path: screenPath.post(postId) };
  },
});
