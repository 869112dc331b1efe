import * as z from 'zod';
import { id, instant, requiredText, storableString } from './values.ts';

/** Made up by the client. A second send with the same key adds nothing, and gets the first back. */
export const clientKey = storableString.min(1).max(64);

/** What one person wrote: below a message or a post, or to one other person. */
export const commentSchema = z.object({
  id,
  /** Rises with each comment. */
  serial: z.int(),
  /** Both are null once the author has deleted their account. */
  authorId: id.nullable(),
  authorName: z.string().nullable(),
  body: z.string(),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

/** Newest first. */
export const commentPageSchema = z.object({
  comments: z.array(commentSchema),
  next: z.int().nullable(),
});
export type CommentPage = z.infer<typeof commentPageSchema>;

export const commentChanges = z.object({ body: requiredText });
export type CommentChanges = z.infer<typeof commentChanges>;

export const commentInput = commentChanges.extend({ clientKey: clientKey.optional() });
export type CommentInput = z.infer<typeof commentInput>;
