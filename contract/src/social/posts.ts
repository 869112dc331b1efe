import * as z from 'zod';
import { clientKey } from '../comments.ts';
import { fileInfoSchema, fileKey } from '../files/schemas.ts';
import { id, instant, text } from '../values.ts';
import { AUTHOR_TYPES, REACTION_KINDS } from './terms.ts';

const reactionKind = z.enum(REACTION_KINDS);

export const feedPostSchema = z.object({
  id,
  serial: z.int(),
  authorType: z.enum(AUTHOR_TYPES),
  authorId: id,
  authorName: z.string(),
  authorPhotoKey: fileKey.nullable(),
  body: z.string(),
  picture: fileInfoSchema.nullable(),
  createdAt: instant,
  editedAt: instant.nullable(),
  reactionCounts: z.record(reactionKind, z.int()),
  ownReaction: reactionKind.nullable(),
  commentCount: z.int(),
  /** The caller may edit or delete the post, and delete any of its comments. */
  canManage: z.boolean(),
});
export type FeedPost = z.infer<typeof feedPostSchema>;

/** Newest first. */
export const postPageSchema = z.object({
  posts: z.array(feedPostSchema),
  next: z.int().nullable(),
});
export type PostPage = z.infer<typeof postPageSchema>;

export const postContent = z
  .object({ body: text.default(''), pictureKey: fileKey.nullable().default(null) })
  .refine(({ body, pictureKey }) => body !== '' || pictureKey !== null, {
    path: ['body'],
    error: 'emptyPost',
  });
export type PostContent = z.infer<typeof postContent>;

export const postInput = postContent.safeExtend({
  /** An ensemble that the caller organizes. It defaults to the caller. */
  authorId: id.optional(),
  clientKey: clientKey.optional(),
});
export type PostInput = z.infer<typeof postInput>;

/** Null removes the caller's reaction. */
export const reactionInput = z.object({ kind: reactionKind.nullable() });
export type ReactionInput = z.infer<typeof reactionInput>;
