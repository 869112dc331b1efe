import * as z from 'zod';
import { id, instant, text } from '../values.ts';
import { ANSWER_CHANNELS, ANSWER_STATES, ANSWERS } from './terms.ts';

export const rsvpInput = z.object({
  answer: z.enum(ANSWERS),
  /** Left out, the earlier note stays. */
  note: text.optional(),
  /** When it was tapped, for an answer that waited offline: it never replaces a newer one. */
  answeredAt: instant.optional(),
});
export type RsvpInput = z.infer<typeof rsvpInput>;

export const proxyAnswerInput = rsvpInput.pick({ answer: true, note: true });
export type ProxyAnswerInput = z.infer<typeof proxyAnswerInput>;

export const rsvpSchema = z.object({
  eventId: id,
  userId: id,
  answer: z.enum(ANSWER_STATES),
  note: z.string(),
  answeredAt: instant.nullable(),
  via: z.enum(ANSWER_CHANNELS).nullable(),
});
export type Rsvp = z.infer<typeof rsvpSchema>;

export const answerCountsSchema = z.object({
  yes: z.int(),
  late: z.int(),
  no: z.int(),
  pending: z.int(),
});
export type AnswerCounts = z.infer<typeof answerCountsSchema>;

const attendeeSchema = rsvpSchema.omit({ eventId: true }).extend({
  membershipId: id,
  name: z.string(),
  roleId: id.nullable(),
  /** The own role that a member leaves by standing in at this event. */
  vacatedRoleId: id.nullable(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

const answerSummarySchema = z.object({
  counts: answerCountsSchema,
  /** Roles whose involved players have all answered no or stand in for another role. */
  missingRoleIds: z.array(id),
});
export type AnswerSummary = z.infer<typeof answerSummarySchema>;

export const attendanceSchema = answerSummarySchema.extend({ attendees: z.array(attendeeSchema) });
export type Attendance = z.infer<typeof attendanceSchema>;

export const askedSchema = z.object({ asked: z.int() });
export type Asked = z.infer<typeof askedSchema>;
