export const ENSEMBLE_REFUSALS = {
  admins_only: 403,
  organizers_only: 403,
  already_member: 409,
  invitation_gone: 410,
  invitation_other_address: 400,
  too_many_ensembles: 429,
  too_many_invitations: 429,
} as const;
