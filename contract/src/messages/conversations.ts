import * as z from 'zod';
import { commentSchema } from '../comments.ts';
import { id, instant } from '../values.ts';

const ORIGINS = ['announcement', 'position', 'request'] as const;

/** Whom to write to: a co-member by their user id, or whoever is behind one of the other three. */
export const openingInput = z.object({ to: z.enum(['member', ...ORIGINS]), id });
export type OpeningInput = z.infer<typeof openingInput>;

export const conversationSchema = z.object({
  id,
  /** Both are null for a deleted user, and while `isWithEnsemble`. */
  otherId: id.nullable(),
  otherName: z.string().nullable(),
  /** A question about a position that nobody has answered yet. */
  isWithEnsemble: z.boolean(),
  origin: z.enum(ORIGINS).nullable(),
  ensembleName: z.string().nullable(),
  /** The announcement's instrument, or the name of the position's role. */
  subject: z.string().nullable(),
  canWrite: z.boolean(),
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const listedConversationSchema = conversationSchema.omit({ canWrite: true }).extend({
  lastSerial: z.int(),
  /** Only its start. */
  lastBody: z.string(),
  lastIsOwn: z.boolean(),
  lastAt: instant,
});
export type ListedConversation = z.infer<typeof listedConversationSchema>;

export const conversationPageSchema = z.object({
  conversations: z.array(listedConversationSchema),
  next: z.int().nullable(),
});
export type ConversationPage = z.infer<typeof conversationPageSchema>;

/** Newest first. */
export const directMessagePageSchema = z.object({
  messages: z.array(commentSchema),
  next: z.int().nullable(),
});
export type DirectMessagePage = z.infer<typeof directMessagePageSchema>;

/** The co-members to whom the caller can write. */
export const contactListSchema = z.object({
  contacts: z.array(
    z.object({
      userId: id,
      name: z.string(),
      roleName: z.string().nullable(),
      ensembleName: z.string(),
    }),
  ),
});
export type ContactList = z.infer<typeof contactListSchema>;
