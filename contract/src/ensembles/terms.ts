export const ENSEMBLE_TYPES = [
  'orchestra',
  'wind_band',
  'fanfare',
  'brass_band',
  'big_band',
  'choir',
  'custom',
] as const;
export type EnsembleType = (typeof ENSEMBLE_TYPES)[number];

export const MEMBER_STATUSES = ['permanent', 'substitute', 'extra'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** From least to most. */
export const PERMISSIONS = ['member', 'organizer', 'admin'] as const;
export type Permission = (typeof PERMISSIONS)[number];

export function permits(held: Permission | undefined, needed: Permission): boolean {
  return held !== undefined && PERMISSIONS.indexOf(held) >= PERMISSIONS.indexOf(needed);
}
