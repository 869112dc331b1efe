import * as z from 'zod';
import { LANGUAGES } from '../languages.ts';
import { email, id, name, password, storableString, token } from '../values.ts';

export const accountChanges = z
  .object({ name, isPrivate: z.boolean(), language: z.enum(LANGUAGES) })
  .partial();
export type AccountChanges = z.infer<typeof accountChanges>;

/** Needed unless the account has no password. */
const currentPassword = storableString.max(1024).optional();

export const changePasswordInput = z.object({ currentPassword, password });
export type ChangePasswordInput = z.infer<typeof changePasswordInput>;

export const changeEmailInput = z.object({ email, currentPassword });
export type ChangeEmailInput = z.infer<typeof changeEmailInput>;

/** An ensemble that would have no admin without the caller. */
const handoverSchema = z.object({
  ensembleId: id,
  name: z.string(),
  /** If there are any, one must be named. */
  successors: z.array(z.object({ membershipId: id, name: z.string() })),
  /** Suspended members count here, though they cannot be named. */
  hasOtherMembers: z.boolean(),
});
export type Handover = z.infer<typeof handoverSchema>;

export const handoverListSchema = z.object({ handovers: z.array(handoverSchema) });
export type HandoverList = z.infer<typeof handoverListSchema>;

export const departureInput = z.object({
  /** The next admin's membership id, by ensemble id. */
  successors: z.record(id, id).optional(),
});
export type DepartureInput = z.infer<typeof departureInput>;

export const reactivateInput = z.object({ ticket: token });
export type ReactivateInput = z.infer<typeof reactivateInput>;
