import * as z from 'zod';
import { profileInstrumentSchema } from '../places/profiles.ts';
import { id, instant, text, token } from '../values.ts';
import { receivedInvitationSchema, sectionSchema } from './schemas.ts';
import { ENSEMBLE_TYPES, MEMBER_STATUSES } from './terms.ts';

/** A private ensemble needs the token of its join link. */
export const joinQuery = z.object({ joinToken: token.optional() });
export type JoinQuery = z.infer<typeof joinQuery>;

export const joinRequestInput = joinQuery.extend({ note: text.optional(), roleId: id.nullish() });
export type JoinRequestInput = z.infer<typeof joinRequestInput>;

/** What anyone who holds the join link may know. */
export const joinTargetSchema = z.object({
  id,
  name: z.string(),
  type: z.enum(ENSEMBLE_TYPES),
  city: z.string(),
});
export type JoinTarget = z.infer<typeof joinTargetSchema>;

/** Where the caller stands with an ensemble that they may ask to join. */
export const joinOfferSchema = joinTargetSchema.extend({
  sections: z.array(sectionSchema),
  standing: z.enum(['free', 'requested', 'member', 'rejected']),
  /** When someone who was turned down may ask again. */
  againAt: instant.nullable(),
  invitation: receivedInvitationSchema.nullable(),
});
export type JoinOffer = z.infer<typeof joinOfferSchema>;

/** A pending request, as its sender sees it. */
export const ownRequestSchema = z.object({ id, ensembleId: id, ensembleName: z.string() });
export type OwnRequest = z.infer<typeof ownRequestSchema>;

/** A pending request, as the admins see it. */
const joinRequestSchema = z.object({
  id,
  userId: id,
  name: z.string(),
  instruments: z.array(profileInstrumentSchema),
  note: z.string(),
  roleId: id.nullable(),
  requestedAt: instant,
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const joinRequestListSchema = z.object({ requests: z.array(joinRequestSchema) });
export type JoinRequestList = z.infer<typeof joinRequestListSchema>;

/** Without `roleId`, the new member gets the role that they asked for. */
export const approvalInput = z.object({
  roleId: id.nullish(),
  status: z.enum(MEMBER_STATUSES).optional(),
});
export type ApprovalInput = z.infer<typeof approvalInput>;

export const joinLinkSchema = z.object({
  link: z
    .object({
      url: z.string(),
      /** The dark modules, as an SVG path in a square of `size` units. */
      qrCode: z.object({ size: z.int(), path: z.string() }),
    })
    .nullable(),
});
export type JoinLink = z.infer<typeof joinLinkSchema>;
