import * as z from 'zod';
import { MEMBER_STATUSES } from '../ensembles/terms.ts';
import { profileInstrumentSchema } from '../places/profiles.ts';
import { ANNOUNCEMENT_KINDS } from '../places/terms.ts';
import { eventSummarySchema } from '../schedule/events.ts';
import { id, text, token } from '../values.ts';
import {
  RECEIVED_OFFER_STATES,
  SENT_OFFER_STATES,
  SUBSTITUTION_LIMITS,
  SUBSTITUTION_STATES,
} from './terms.ts';

const memberCandidateSchema = z.object({
  userId: id,
  name: z.string(),
  status: z.enum(MEMBER_STATUSES),
  roleName: z.string().nullable(),
  /** The events of this ensemble that the member has declined or already stands in at. */
  unavailableEventIds: z.array(id),
});
export type MemberCandidate = z.infer<typeof memberCandidateSchema>;

const networkCandidateSchema = profileInstrumentSchema.extend({
  userId: id,
  name: z.string(),
  kind: z.enum(ANNOUNCEMENT_KINDS),
  text: z.string(),
  city: z.string(),
  /** From the rounded location. Null if that is hidden or not set. */
  distanceKm: z.int().nullable(),
});
export type NetworkCandidate = z.infer<typeof networkCandidateSchema>;

export const candidateListSchema = z.object({
  members: z.array(memberCandidateSchema),
  musicians: z.array(networkCandidateSchema),
  /** The input without which announcements cannot be searched, if one is missing. */
  missingInput: z.enum(['location', 'instrument']).nullable(),
});
export type CandidateList = z.infer<typeof candidateListSchema>;

const createIdSetSchema = (maxLength: number): z.ZodType<string[], string[]> =>
  z
    .array(id)
    .min(1)
    .max(maxLength)
    .overwrite(ids => [...new Set(ids)]);

export const offersInput = z.object({
  userIds: createIdSetSchema(SUBSTITUTION_LIMITS.offersPerRequest),
});
export type OffersInput = z.infer<typeof offersInput>;

/** Names the candidates, so that an admin decides only on those who were on screen. */
export const decisionInput = z.object({
  userIds: createIdSetSchema(SUBSTITUTION_LIMITS.offersPerDay),
});

export const substitutionInput = offersInput.extend({
  roleId: id,
  eventIds: createIdSetSchema(SUBSTITUTION_LIMITS.eventCount),
  note: text.max(SUBSTITUTION_LIMITS.noteLength).optional(),
});
export type SubstitutionInput = z.infer<typeof substitutionInput>;

/** Has no title or venue, because candidates outside the ensemble receive it. */
const substitutionEventSchema = eventSummarySchema.pick({
  id: true,
  type: true,
  startsAt: true,
  endsAt: true,
  callAt: true,
});

const summarySchema = z.object({
  id,
  ensembleId: id,
  ensembleName: z.string(),
  city: z.string(),
  timeZone: z.string(),
  roleId: id,
  roleName: z.string(),
  note: z.string(),
  /** The remaining events, soonest first. */
  events: z.array(substitutionEventSchema),
});
export type SubstitutionSummary = z.infer<typeof summarySchema>;

export const substitutionSchema = summarySchema.extend({
  state: z.enum(SUBSTITUTION_STATES),
  offers: z.array(z.object({ userId: id, name: z.string(), state: z.enum(SENT_OFFER_STATES) })),
});
export type Substitution = z.infer<typeof substitutionSchema>;

export const receivedOfferSchema = summarySchema.extend({
  state: z.enum(RECEIVED_OFFER_STATES),
  /** The recipient is a member regardless of this offer. */
  isMember: z.boolean(),
  /** Changes whenever `events` does. */
  version: z.string(),
});
export type ReceivedOffer = z.infer<typeof receivedOfferSchema>;

/** With a `version`, the acceptance is refused if the offer's events have changed since. */
export const acceptanceInput = z.object({ version: token.optional() });
export type AcceptanceInput = z.infer<typeof acceptanceInput>;

export const ownSubstitutionsSchema = z.object({
  /** The caller's open and accepted offers. */
  offers: z.array(receivedOfferSchema),
  /** The open and filled substitutions of the ensembles that the caller organizes. */
  substitutions: z.array(substitutionSchema),
});
export type OwnSubstitutions = z.infer<typeof ownSubstitutionsSchema>;
