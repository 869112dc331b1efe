import * as z from 'zod';
import { fileInfoSchema } from '../files/schemas.ts';
import { id, instant, text } from '../values.ts';
import { REPORT_REASONS, REPORT_SUBJECT_TYPES } from './terms.ts';

export const reportInput = z.object({
  subjectType: z.enum(REPORT_SUBJECT_TYPES),
  subjectId: id,
  reason: z.enum(REPORT_REASONS),
  note: text.default(''),
});
export type ReportInput = z.infer<typeof reportInput>;

/** It omits the reporter, since a moderator may be the subject's author. */
const reportSchema = reportInput.extend({
  id,
  /** Null once the author has deleted their account. */
  authorName: z.string().nullable(),
  /** The text and picture at the time of the report. */
  subjectText: z.string(),
  picture: fileInfoSchema.nullable(),
  createdAt: instant,
});
export type Report = z.infer<typeof reportSchema>;

/** The oldest open reports, and the number of all open reports. */
export const reportQueueSchema = z.object({ reports: z.array(reportSchema), totalCount: z.int() });
export type ReportQueue = z.infer<typeof reportQueueSchema>;
