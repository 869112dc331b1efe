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

/** What can depend on a section or role. */
export const USE_KINDS = [
  'members',
  'invitations',
  'events',
  'parts',
  'seats',
  'messages',
  'positions',
] as const;
export type UseKind = (typeof USE_KINDS)[number];

export const PEOPLE_LIMITS = {
  sections: 100,
  roles: 500,
  daysAfterRejection: 30,
  requestsPerDay: 10,
  searchLetters: 2,
  listMegabytes: 5,
  listRows: 2000,
} as const;
