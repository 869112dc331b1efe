import * as z from 'zod';
import { email, id, instant, name, shortText, timeZone } from '../values.ts';
import { ENSEMBLE_TYPES, MEMBER_STATUSES, PEOPLE_LIMITS, PERMISSIONS } from './terms.ts';

const roleSchema = z.object({ id, name: z.string() });
export type Role = z.infer<typeof roleSchema>;

export const sectionSchema = z.object({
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
  /** During a substitution, the substituted role. */
  roleId: id.nullable(),
  roleName: z.string().nullable(),
  // Optional, because a device may have stored a response without them.
  ownRoleName: z.string().nullish(),
  status: z.enum(MEMBER_STATUSES).optional(),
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

export const ensembleChanges = createEnsembleInput.extend({ isPublic: z.boolean() }).partial();
export type EnsembleChanges = z.infer<typeof ensembleChanges>;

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
  /** A member only until their last substitution ends. */
  isTemporary: z.boolean().optional(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberListSchema = z.object({ members: z.array(memberSchema) });
export type MemberList = z.infer<typeof memberListSchema>;

const place = z.object({
  roleId: id.nullish(),
  status: z.enum(MEMBER_STATUSES).optional(),
  permission: z.enum(PERMISSIONS).optional(),
});

export const memberChanges = place.extend({
  isLeader: z.boolean().optional(),
  boardPosition: shortText.nullish(),
});
export type MemberChanges = z.infer<typeof memberChanges>;

export const invitationChanges = place;
export type InvitationChanges = z.infer<typeof invitationChanges>;

export const inviteInput = z.object({ email, name: shortText.optional(), ...place.shape });
export type InviteInput = z.infer<typeof inviteInput>;

export const inviteUserInput = place.extend({ userId: id });
export type InviteUserInput = z.infer<typeof inviteUserInput>;

export const inviteListInput = z.object({
  people: z.array(inviteInput).min(1).max(PEOPLE_LIMITS.listRows),
});
export type InviteListInput = z.infer<typeof inviteListInput>;

export const resendInput = z.object({ ids: z.array(id).min(1).max(PEOPLE_LIMITS.listRows) });
export type ResendInput = z.infer<typeof resendInput>;

export const sentCountSchema = z.object({ sent: z.int() });
export type SentCount = z.infer<typeof sentCountSchema>;

/** An invitation that has not been accepted, as its ensemble's admins see it. */
export const sentInvitationSchema = z.object({
  id,
  /** Null for someone picked from a search, until they join. */
  email: z.string().nullable(),
  state: z.enum(['open', 'undelivered', 'expired', 'declined']),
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
  status: z.enum(MEMBER_STATUSES),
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
