import * as z from 'zod';
import { ENSEMBLE_TYPES } from '../ensembles/terms.ts';
import { listedPositionSchema } from '../places/positions.ts';
import { EVENT_TYPES } from '../schedule/terms.ts';
import { id, instant } from '../values.ts';

const publicEventSchema = z.object({
  id,
  ensembleId: id,
  ensembleName: z.string(),
  timeZone: z.string(),
  type: z.enum(EVENT_TYPES),
  title: z.string(),
  startsAt: instant,
  endsAt: instant,
  venue: z.string(),
  state: z.enum(['scheduled', 'cancelled']),
});
export type PublicEvent = z.infer<typeof publicEventSchema>;

export const publicEventListSchema = z.object({ events: z.array(publicEventSchema) });
export type PublicEventList = z.infer<typeof publicEventListSchema>;

export const publicPageSchema = publicEventListSchema.extend({
  id,
  name: z.string(),
  type: z.enum(ENSEMBLE_TYPES),
  city: z.string(),
  description: z.string(),
  followerCount: z.int(),
  positions: z.array(listedPositionSchema),
});
export type PublicPage = z.infer<typeof publicPageSchema>;
