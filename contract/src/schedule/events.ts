import * as z from 'zod';
import { id, instant, plainDate, requiredText, text } from '../values.ts';
import { answerCountsSchema } from './answers.ts';
import { ANSWER_CHANNELS, ANSWER_STATES, EVENT_TYPES, SERIES_SCOPES } from './terms.ts';

/** An event as a row of Home or of a project shows it. */
export const eventSummarySchema = z.object({
  id,
  projectId: id,
  ensembleId: id,
  seriesId: id.nullable(),
  type: z.enum(EVENT_TYPES),
  /** Empty when the type names it well enough. */
  title: z.string(),
  startsAt: instant,
  endsAt: instant,
  callAt: instant.nullable(),
  venue: z.string(),
  state: z.enum(['scheduled', 'cancelled']),
  cancelReason: z.string().nullable(),
  /** The caller's own; null for an organizer whom the event does not involve. */
  answer: z.enum(ANSWER_STATES).nullable(),
  answerNote: z.string(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

export const eventSchema = eventSummarySchema.extend({
  notes: z.string(),
  /** Empty means the whole ensemble. */
  sectionIds: z.array(id),
  isPublic: z.boolean(),
  reminderSentAt: instant.nullable(),
  /** Scheduled events of its series that come after it. */
  followingCount: z.int(),
  /** Incremented by every edit. */
  sequence: z.int(),
  answerVia: z.enum(ANSWER_CHANNELS).nullable(),
});
export type EventDetail = z.infer<typeof eventSchema>;

export const eventListSchema = z.object({ events: z.array(eventSchema) });
export type EventList = z.infer<typeof eventListSchema>;

const projectEventSchema = eventSummarySchema.extend({
  /** Both are null unless the caller is an organizer or admin. */
  counts: answerCountsSchema.nullable(),
  missingRoleIds: z.array(id).nullable(),
});
export type ProjectEvent = z.infer<typeof projectEventSchema>;

export const projectEventListSchema = z.object({ events: z.array(projectEventSchema) });
export type ProjectEventList = z.infer<typeof projectEventListSchema>;

const eventFields = z
  .object({
    type: z.enum(EVENT_TYPES),
    title: text.optional(),
    startsAt: instant,
    endsAt: instant,
    callAt: instant.nullish(),
    venue: text.optional(),
    notes: text.optional(),
    sectionIds: z.array(id).max(200).optional(),
    isPublic: z.boolean().optional(),
  })
  .refine(event => !(Date.parse(event.endsAt) <= Date.parse(event.startsAt)), {
    path: ['endsAt'],
    error: 'endBeforeStart',
  })
  .refine(event => !(Date.parse(event.callAt ?? '') > Date.parse(event.startsAt)), {
    path: ['callAt'],
    error: 'callAfterStart',
  });

export const createEventsInput = eventFields.safeExtend({
  repeatUntil: plainDate.nullish(),
  /** Local dates of the series to leave out, such as holidays. */
  skipDates: z.array(plainDate).max(500).optional(),
});
export type CreateEventsInput = z.infer<typeof createEventsInput>;

/** An optional field that is left out keeps its value; a call time keeps its lead on the start. */
export const editEventInput = eventFields.safeExtend({
  scope: z.enum(SERIES_SCOPES).optional(),
  /** The `sequence` that the edit is based on. A mismatch is refused with `event_changed`. */
  expectedSequence: z.int().optional(),
});
export type EditEventInput = z.infer<typeof editEventInput>;

export const cancelEventInput = z.object({
  reason: requiredText,
  scope: z.enum(SERIES_SCOPES).optional(),
});
export type CancelEventInput = z.infer<typeof cancelEventInput>;

export const calendarLinkSchema = z.object({ url: z.string() });
export type CalendarLink = z.infer<typeof calendarLinkSchema>;
