import type { ReportSubjectType } from '@ripieno/contract/social/terms';
import type { Sql } from '../platform/database.ts';
import { publish } from '../platform/realtime/realtime.ts';
import { postComments } from '../posts/post-comments.queries.ts';
import { deletePost } from '../posts/posts.queries.ts';
import {
  readProfile,
  replaceEntries,
  setPrivate,
  updateProfile,
} from '../profiles/profiles.queries.ts';

export interface SubjectSnapshot {
  authorId: string | null;
  text: string;
  pictureKey?: string | null;
}

interface SubjectQueries {
  /** Refuses with `not_found` unless the viewer may see the subject. */
  readSnapshot(sql: Sql, viewerId: string, id: string, now: Date): Promise<SubjectSnapshot>;
  removeSubject(tx: Sql, id: string): Promise<unknown>;
}

export const SUBJECT_QUERIES: Record<ReportSubjectType, SubjectQueries> = {
  post: {
    readSnapshot: (sql, viewerId, id) =>
      sql.one(
        `SELECT p.created_by AS author_id, p.body AS text, p.picture_key
         FROM posts p, find_visible_author($1, p.author_id) WHERE p.id = $2`,
        [viewerId, id],
      ),
    removeSubject: deletePost,
  },

  post_comment: {
    readSnapshot: (sql, viewerId, id) =>
      sql.one(
        `SELECT c.author_id, c.body AS text
         FROM post_comments c JOIN posts p ON p.id = c.post_id, find_visible_author($1, p.author_id)
         WHERE c.id = $2`,
        [viewerId, id],
      ),
    removeSubject: (tx, id) => postComments.deleteComment(tx, id),
  },

  message_comment: {
    readSnapshot: (sql, viewerId, id) =>
      sql.one(
        `SELECT c.author_id, c.body AS text FROM message_comments c JOIN readable_messages g ON g.id = c.message_id
         WHERE g.user_id = $1 AND c.id = $2`,
        [viewerId, id],
      ),
    async removeSubject(tx, id) {
      const { messageId } = await tx.one<{ messageId: string }>(
        'DELETE FROM message_comments WHERE id = $1 RETURNING message_id',
        [id],
      );
      await publish(tx, { type: 'message.changed', messageId });
    },
  },

  direct_message: {
    readSnapshot: (sql, viewerId, id) =>
      sql.one(
        'SELECT from_id AS author_id, body AS text FROM readable_direct_messages WHERE user_id = $1 AND id = $2',
        [viewerId, id],
      ),
    async removeSubject(tx, id) {
      const { conversationId } = await tx.one<{ conversationId: string }>(
        'DELETE FROM direct_messages WHERE id = $1 RETURNING conversation_id',
        [id],
      );
      await publish(tx, { type: 'dm.changed', conversationId });
    },
  },

  announcement: {
    readSnapshot: (sql, viewerId, id, now) =>
      sql.one('SELECT user_id AS author_id, text FROM listed_announcements($1, $3) WHERE id = $2', [
        viewerId,
        id,
        now,
      ]),
    removeSubject: (tx, id) => tx.run('DELETE FROM announcements WHERE id = $1', [id]),
  },

  profile: {
    async readSnapshot(sql, viewerId, id, now) {
      const { about, city, entries, photo } = await readProfile(sql, viewerId, id, now);
      const lines = [city, about, ...entries.map(entry => entry.title)];
      return { authorId: id, text: lines.filter(Boolean).join('\n'), pictureKey: photo?.fileKey };
    },
    /** The account and its memberships stay. Its photo and free text are cleared. */
    async removeSubject(tx, id) {
      await updateProfile(tx, id, { photoKey: null, about: '', city: '' });
      await replaceEntries(tx, id, []);
      await setPrivate(tx, id, true);
    },
  },
};
