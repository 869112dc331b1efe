import * as z from 'zod';
import { ensembleSummarySchema, receivedInvitationSchema } from '../ensembles/schemas.ts';
import { eventSummarySchema } from './events.ts';

const homeEnsembleSchema = ensembleSummarySchema.extend({
  /** What a new ensemble still lacks and the caller may add, in the order to do it. */
  nextSteps: z.array(z.enum(['project', 'events', 'invite'])),
});
export type HomeEnsemble = z.infer<typeof homeEnsembleSchema>;

export const homeSchema = z.object({
  ensembles: z.array(homeEnsembleSchema),
  /** Those of all the caller's ensembles that have not ended, soonest first. */
  events: z.array(eventSummarySchema),
  invitations: z.array(receivedInvitationSchema),
});
export type Home = z.infer<typeof homeSchema>;
