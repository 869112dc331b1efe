import * as z from 'zod';
import { fileInfoSchema } from '../files/schemas.ts';
import { FILE_KINDS } from '../files/terms.ts';
import { pageQuery } from '../paging.ts';
import { id, instant, shortText } from '../values.ts';
import { messageHeadSchema } from './messages.ts';

export const inboxQuery = pageQuery.extend({
  q: shortText.default(''),
  unread: z.stringbool().default(false),
});
export type InboxQuery = z.infer<typeof inboxQuery>;

const inboxEntrySchema = messageHeadSchema.extend({
  /** Only its start. */
  body: z.string(),
  /** The message, or a comment on it. */
  isUnread: z.boolean(),
  attachmentCount: z.int(),
  pollState: z.enum(['open', 'voted', 'closed']).nullable(),
  lastComment: z
    .object({ authorName: z.string().nullable(), body: z.string(), createdAt: instant })
    .nullable(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const inboxPageSchema = z.object({
  /** Latest activity first. Without a search or filter, the pinned ones lead the first page. */
  messages: z.array(inboxEntrySchema),
  next: z.int().nullable(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

/** What the reader had on screen, so that anything newer stays unread. */
export const readInput = z.object({ upTo: z.int().min(0).default(Number.MAX_SAFE_INTEGER) });
export type ReadInput = z.infer<typeof readInput>;

export const receivedFilesQuery = pageQuery.extend({
  q: shortText.default(''),
  kind: z.enum(FILE_KINDS).optional(),
});
export type ReceivedFilesQuery = z.infer<typeof receivedFilesQuery>;

const receivedFileSchema = z.object({
  serial: z.int(),
  file: fileInfoSchema,
  messageId: id,
  authorName: z.string().nullable(),
  sentAt: instant,
});
export type ReceivedFile = z.infer<typeof receivedFileSchema>;

export const receivedFilePageSchema = z.object({
  files: z.array(receivedFileSchema),
  next: z.int().nullable(),
});
export type ReceivedFilePage = z.infer<typeof receivedFilePageSchema>;

/** Threads and conversations that hold something unread. */
export const unreadCountsSchema = z.object({
  unreadMessages: z.int(),
  unreadConversations: z.int(),
});
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;
