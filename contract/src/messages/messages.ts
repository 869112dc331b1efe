import * as z from 'zod';
import { clientKey } from '../comments.ts';
import { fileInfoSchema, fileKey } from '../files/schemas.ts';
import { id, instant, text } from '../values.ts';
import { pollInput, pollSchema } from './polls.ts';
import { MESSAGE_LIMITS, TARGET_KINDS } from './terms.ts';

export const targetInput = z.object({
  ensembleId: id,
  targetKind: z.enum(TARGET_KINDS),
  targetIds: z.array(id).max(MESSAGE_LIMITS.targets).default([]),
});
export type TargetInput = z.infer<typeof targetInput>;

const fileKeys = z.array(fileKey).max(MESSAGE_LIMITS.attachments);

export const messageInput = targetInput
  .extend({
    body: text,
    fileKeys: fileKeys.default([]),
    poll: pollInput.nullish(),
    emailCopy: z.boolean().default(true),
    clientKey: clientKey.optional(),
  })
  .superRefine((message, context) => {
    const refuse = (field: string, problem: string): void =>
      context.addIssue({ code: 'custom', path: [field], message: problem });
    // Ids beside `all` may be meant as a restriction, so they are not ignored.
    if (message.targetKind === 'all' && message.targetIds.length > 0)
      refuse('targetIds', 'invalid');
    if (message.targetKind !== 'all' && message.targetIds.length === 0)
      refuse('targetIds', 'noneTicked');
    if (!message.body && (message.poll || message.fileKeys.length === 0))
      refuse('body', 'required');
  });
export type MessageInput = z.infer<typeof messageInput>;

/** Without `fileKeys`, the attachments stay. The target and the poll never change. */
export const messageChanges = z
  .object({ body: text, fileKeys: fileKeys.optional() })
  .refine(message => message.body || message.fileKeys?.length, {
    path: ['body'],
    error: 'required',
  });
export type MessageChanges = z.infer<typeof messageChanges>;

export const pinInput = z.object({ isPinned: z.boolean() });
export type PinInput = z.infer<typeof pinInput>;

export const messageHeadSchema = z.object({
  id,
  ensembleId: id,
  /** Both are null once the author has deleted their account. */
  authorId: id.nullable(),
  authorName: z.string().nullable(),
  targetKind: z.enum(TARGET_KINDS),
  /** Without the sections and roles that have been deleted since. */
  targetNames: z.array(z.string()),
  isPinned: z.boolean(),
  /** Rises with each comment. */
  activity: z.int(),
  commentCount: z.int(),
  createdAt: instant,
});
export type MessageHead = z.infer<typeof messageHeadSchema>;

export const messageSchema = messageHeadSchema.extend({
  targetIds: z.array(id),
  body: z.string(),
  emailCopy: z.boolean(),
  editedAt: instant.nullable(),
  attachments: z.array(fileInfoSchema),
  poll: pollSchema.nullable(),
  /** The `activity` that the caller has seen, or 0. */
  readUpTo: z.int(),
  /** The caller is an organizer or admin of its ensemble. */
  organizes: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

/** Everyone whom a message reaches, except its author. */
export const recipientListSchema = z.object({
  recipients: z.array(
    z.object({
      userId: id,
      name: z.string(),
      roleName: z.string().nullable(),
      organizes: z.boolean(),
      readAt: instant.nullable(),
    }),
  ),
});
export type RecipientList = z.infer<typeof recipientListSchema>;
export type MessageRecipient = RecipientList['recipients'][number];
