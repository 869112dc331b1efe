import * as z from 'zod';
import { ownRequestSchema } from '../ensembles/requests.ts';
import { ensembleSummarySchema, receivedInvitationSchema } from '../ensembles/schemas.ts';
import { unreadCountsSchema } from '../messages/inbox.ts';
import { eventSummarySchema } from './events.ts';

const homeEnsembleSchema = ensembleSummarySchema.extend({
  /** What a new ensemble still lacks and the caller may add, in the order to do it. */
  nextSteps: z.array(z.enum(['project', 'events', 'invite'])),
  /** The requests to join that wait for the caller, as its admin. */
  requestCount: z.int(),
});
export type HomeEnsemble = z.infer<typeof homeEnsembleSchema>;

export const homeSchema = z.object({
  ensembles: z.array(homeEnsembleSchema),
  /** Those of all the caller's ensembles that have not ended, soonest first. */
  events: z.array(eventSummarySchema),
  invitations: z.array(receivedInvitationSchema),
  /** At most this many: reading the list drops those that no longer hold. */
  unreadNotifications: z.int(),
  ...unreadCountsSchema.shape,
  ownRequests: z.array(ownRequestSchema),
});
export type Home = z.infer<typeof homeSchema>;
