import * as z from 'zod';
import { eventSummarySchema } from '../schedule/events.ts';
import { ANSWER_STATES } from '../schedule/terms.ts';
import { id, plainDate, shortText } from '../values.ts';

export const absenceInput = z
  .object({ startDate: plainDate, endDate: plainDate, note: shortText.optional() })
  .refine(absence => absence.endDate >= absence.startDate, {
    path: ['endDate'],
    error: 'endBeforeStart',
  });
export type AbsenceInput = z.infer<typeof absenceInput>;

/** An inclusive range of days on which the user is away from all their ensembles. */
export const absenceSchema = z.object({
  id,
  startDate: plainDate,
  endDate: plainDate,
  note: z.string(),
});
export type Absence = z.infer<typeof absenceSchema>;

export const absenceListSchema = z.object({ absences: z.array(absenceSchema) });
export type AbsenceList = z.infer<typeof absenceListSchema>;

const affectedEventSchema = eventSummarySchema.pick({ id: true, type: true, title: true }).extend({
  /** The day of its start, in its ensemble's time zone. */
  date: plainDate,
  ensembleName: z.string(),
  /** The answer that the absence would replace. */
  answer: z.enum(ANSWER_STATES),
});
export type AffectedEvent = z.infer<typeof affectedEventSchema>;

export const absencePreviewSchema = z.object({ events: z.array(affectedEventSchema) });
export type AbsencePreview = z.infer<typeof absencePreviewSchema>;
