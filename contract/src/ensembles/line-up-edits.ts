import * as z from 'zod';
import { id, name } from '../values.ts';
import { PEOPLE_LIMITS, USE_KINDS } from './terms.ts';

/** A place among its siblings, from 0. One past the end means last. */
const order = z.int().min(0).max(PEOPLE_LIMITS.roles);

export const namedInput = z.object({ name });
export type NamedInput = z.infer<typeof namedInput>;

export const sectionChanges = z.object({ name, order }).partial();
export type SectionChanges = z.infer<typeof sectionChanges>;

export const roleInput = z.object({ name, sectionId: id });
export type RoleInput = z.infer<typeof roleInput>;

export const roleChanges = roleInput.extend({ order }).partial();
export type RoleChanges = z.infer<typeof roleChanges>;

/** The section or role that takes over from the deleted one. */
export const removalQuery = z.object({ moveTo: id.optional() });
export type RemovalQuery = z.infer<typeof removalQuery>;

export const useListSchema = z.object({
  uses: z.array(z.object({ kind: z.enum(USE_KINDS), count: z.int(), mustMove: z.boolean() })),
});
export type UseList = z.infer<typeof useListSchema>;
