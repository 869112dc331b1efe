import * as z from 'zod';
import { profileInstrumentSchema } from '../places/profiles.ts';
import { id, shortText } from '../values.ts';
import { PEOPLE_LIMITS } from './terms.ts';

export const candidateQuery = z.object({ q: shortText.min(PEOPLE_LIMITS.searchLetters) });
export type CandidateQuery = z.infer<typeof candidateQuery>;

/** A musician whose profile the admin may see, and who is not a member. */
const candidateSchema = z.object({
  userId: id,
  name: z.string(),
  instruments: z.array(profileInstrumentSchema),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const candidateListSchema = z.object({ candidates: z.array(candidateSchema) });
export type CandidateList = z.infer<typeof candidateListSchema>;
