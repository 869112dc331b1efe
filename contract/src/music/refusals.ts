export const MUSIC_REFUSALS = {
  moderators_only: 403,
  piece_exists: 409,
  already_reviewed: 409,
  already_in_program: 409,
  program_full: 409,
  piece_in_program: 409,
  parts_clash: 409,
  no_parts: 409,
  too_many_submissions: 429,
} as const;
