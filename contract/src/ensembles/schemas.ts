import * as z from 'zod';
import { email, id, instant, name, shortText, timeZone } from '../values.ts';
import { ENSEMBLE_TYPES, MEMBER_STATUSES, PERMISSIONS } from './terms.ts';

const roleSchema = z.object({ id, name: z.string() });
export type Role = z.infer<typeof roleSchema>;

const sectionSchema = z.object({
  id,
  name: z.string(),
  order: z.int(),
  roles: z.array(roleSchema),
});
export type Section = z.infer<typeof sectionSchema>;

export const ensembleSummarySchema = z.object({
  id,
  name: z.string(),
  type: z.enum(ENSEMBLE_TYPES),
  timeZone: z.string(),
  isPublic: z.boolean(),
  city: z.string(),
  // The caller's own place in it.
  permission: z.enum(PERMISSIONS),
  roleId: id.nullable(),
  roleName: z.string().nullable(),
});
export type EnsembleSummary = z.infer<typeof ensembleSummarySchema>;

export const ensembleListSchema = z.object({ ensembles: z.array(ensembleSummarySchema) });
export type EnsembleList = z.infer<typeof ensembleListSchema>;

export const ensembleSchema = ensembleSummarySchema.extend({ sections: z.array(sectionSchema) });
export type Ensemble = z.infer<typeof ensembleSchema>;

export const createEnsembleInput = z.object({
  name,
  type: z.enum(ENSEMBLE_TYPES),
  timeZone,
  city: shortText.optional(),
});
export type CreateEnsembleInput = z.infer<typeof createEnsembleInput>;

export const memberSchema = z.object({
  /** The membership's id. */
  id,
  userId: id,
  name: z.string(),
  /** Only for organizers and admins. */
  email: z.string().nullable(),
  roleId: id.nullable(),
  status: z.enum(MEMBER_STATUSES),
  isLeader: z.boolean(),
  boardPosition: z.string().nullable(),
  permission: z.enum(PERMISSIONS),
});
export type Member = z.infer<typeof memberSchema>;

export const memberListSchema = z.object({ members: z.array(memberSchema) });
export type MemberList = z.infer<typeof memberListSchema>;

export const inviteInput = z.object({
  email,
  name: shortText.optional(),
  roleId: id.nullish(),
  status: z.enum(MEMBER_STATUSES).optional(),
  permission: z.enum(PERMISSIONS).optional(),
});
export type InviteInput = z.infer<typeof inviteInput>;

/** An open invitation, as its ensemble's admins see it. */
export const sentInvitationSchema = z.object({
  id,
  email: z.string(),
  name: z.string(),
  roleId: id.nullable(),
  status: z.enum(MEMBER_STATUSES),
  permission: z.enum(PERMISSIONS),
  expiresAt: instant,
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const sentInvitationListSchema = z.object({ invitations: z.array(sentInvitationSchema) });
export type SentInvitationList = z.infer<typeof sentInvitationListSchema>;

/** An open invitation, as the person invited sees it. */
export const receivedInvitationSchema = z.object({
  id,
  ensembleId: id,
  ensembleName: z.string(),
  roleName: z.string().nullable(),
  inviterName: z.string().nullable(),
  expiresAt: instant,
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const invitationLinkSchema = receivedInvitationSchema.extend({
  email: z.string(),
  name: z.string(),
  /** A confirmed account has this address, so the link leads to Sign in. */
  hasAccount: z.boolean(),
});
export type InvitationLink = z.infer<typeof invitationLinkSchema>;

export const acceptInvitationInput = z.object({
  /** An audience account has agreed to become a musician account. */
  becomeMusician: z.boolean().optional(),
});
export type AcceptInvitationInput = z.infer<typeof acceptInvitationInput>;
