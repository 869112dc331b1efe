import * as z from 'zod';
import { ANSWER_STATES } from '../schedule/terms.ts';
import { id } from '../values.ts';
import { PRESENCES } from './terms.ts';

const markSchema = z.object({ userId: id, presence: z.enum(PRESENCES) });
export type RollCallMark = z.infer<typeof markSchema>;

/** Only the changed marks. Every other player keeps their stored or prefilled presence. */
export const rollCallInput = z.object({ marks: z.array(markSchema).max(5000) });
export type RollCallInput = z.infer<typeof rollCallInput>;

const rollCallEntrySchema = z.object({
  userId: id,
  name: z.string(),
  roleId: id.nullable(),
  answer: z.enum(ANSWER_STATES),
  /** Prefilled from `answer` until the roll call is taken. Null for a player who joined later. */
  presence: z.enum(PRESENCES).nullable(),
});
export type RollCallEntry = z.infer<typeof rollCallEntrySchema>;

export const rollCallSchema = z.object({
  isTaken: z.boolean(),
  entries: z.array(rollCallEntrySchema),
});
export type RollCall = z.infer<typeof rollCallSchema>;
