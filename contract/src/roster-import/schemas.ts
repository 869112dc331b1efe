import * as z from 'zod';
import { storableString } from '../values.ts';

const listRowSchema = z.object({
  /** The row's number in the user's own file, from 1. */
  line: z.int(),
  cells: z.array(z.string()),
});
export type ListRow = z.infer<typeof listRowSchema>;

const knownAddressSchema = z.object({
  email: z.string(),
  standing: z.enum(['member', 'invited', 'former']),
});
export type KnownAddress = z.infer<typeof knownAddressSchema>;

/** A member list as cells. The client finds the people in them, so corrections show at once. */
export const openedListSchema = z.object({
  /** Those of a workbook's sheets that hold addresses; one, without a name, for text. */
  sheets: z.array(z.object({ name: z.string(), rows: z.array(listRowSchema) })),
  known: z.array(knownAddressSchema),
  invitationsLeft: z.int(),
});
export type OpenedList = z.infer<typeof openedListSchema>;
export type Sheets = OpenedList['sheets'];

export const pastedListInput = z.object({ text: storableString.regex(/\S/, 'required') });
export type PastedListInput = z.infer<typeof pastedListInput>;
