import * as z from 'zod';
import { eventSummarySchema } from '../schedule/events.ts';
import { id, plainDate } from '../values.ts';

/** The first three come from a roll call. Where a player has no mark, the cell is their answer. */
const gridCellSchema = z.enum(['present', 'came_late', 'absent', 'yes', 'late', 'no', 'pending']);
export type GridCell = z.infer<typeof gridCellSchema>;

/** Whole percentages; null when the denominator is zero. */
const ratesSchema = z.object({
  /** Present or late, of the roll call marks. */
  presenceRate: z.int().nullable(),
  /** Yes or late, of the answers given. */
  yesRate: z.int().nullable(),
});
export type Rates = z.infer<typeof ratesSchema>;

const gridEventSchema = eventSummarySchema
  .pick({ id: true, type: true, title: true, startsAt: true, callAt: true })
  .extend({ date: plainDate, ...ratesSchema.shape });
export type GridEvent = z.infer<typeof gridEventSchema>;

const gridMemberSchema = ratesSchema.extend({
  userId: id,
  name: z.string(),
  sectionName: z.string().nullable(),
  roleName: z.string().nullable(),
  /** One for each of `events`; null where the event does not concern the member. */
  cells: z.array(gridCellSchema.nullable()),
});
export type GridMember = z.infer<typeof gridMemberSchema>;

export const attendanceGridSchema = ratesSchema.extend({
  events: z.array(gridEventSchema),
  /** In score order. */
  members: z.array(gridMemberSchema),
});
export type AttendanceGrid = z.infer<typeof attendanceGridSchema>;
