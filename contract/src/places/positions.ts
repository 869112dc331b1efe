import * as z from 'zod';
import { id, text } from '../values.ts';
import { instrument } from './values.ts';

/** As outsiders see it. */
export const listedPositionSchema = z.object({
  id,
  roleId: id,
  roleName: z.string(),
  instrument: instrument.nullable(),
  text: z.string(),
});
export type ListedPosition = z.infer<typeof listedPositionSchema>;

export const positionSchema = listedPositionSchema.extend({ ensembleId: id, open: z.boolean() });
export type Position = z.infer<typeof positionSchema>;

export const positionListSchema = z.object({ positions: z.array(positionSchema) });
export type PositionList = z.infer<typeof positionListSchema>;

/** What is left out stays as it is. */
export const positionChange = z.object({
  instrument: instrument.nullish(),
  text: text.optional(),
  open: z.boolean().optional(),
});
export type PositionChange = z.infer<typeof positionChange>;

/** Without an instrument, it takes the one in the role's name. */
export const positionInput = positionChange.extend({ roleId: z.uuid('choice') });
export type PositionInput = z.infer<typeof positionInput>;
