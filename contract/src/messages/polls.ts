import * as z from 'zod';
import { id, name } from '../values.ts';
import { MESSAGE_LIMITS, POLL_KINDS } from './terms.ts';

export const pollInput = z.object({
  kind: z.enum(POLL_KINDS),
  /** In a date poll, `2027-03-02` or `2027-03-02T19:30` is shown as a date in the ensemble's zone. */
  options: z
    .array(name)
    .min(2)
    .max(MESSAGE_LIMITS.pollOptions, { abort: true })
    .superRefine((options, context) => {
      const spelled = options.map(option => option.toLowerCase());
      const twin = spelled.findIndex((option, index) => spelled.indexOf(option) < index);
      if (twin >= 0) context.addIssue({ code: 'custom', path: [twin], message: 'listedTwice' });
    }),
});
export type PollInput = z.infer<typeof pollInput>;

export const pollSchema = z.object({
  id,
  kind: z.enum(POLL_KINDS),
  options: z.array(z.string()),
  isClosed: z.boolean(),
  /** The votes for each option. */
  totals: z.array(z.int()),
  /** The names behind each total. Only for organizers and admins. */
  voters: z.array(z.array(z.string())).nullable(),
  ownVote: z.int().nullable(),
});
export type Poll = z.infer<typeof pollSchema>;

/** An index of `options`. Null takes the vote back. */
export const voteInput = z.object({ option: z.int().min(0).nullable() });
export type VoteInput = z.infer<typeof voteInput>;

export const pollChanges = z.object({ isClosed: z.boolean() });
export type PollChanges = z.infer<typeof pollChanges>;
