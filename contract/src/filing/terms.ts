export const FILING_LIMITS = { pages: 1000, daysKept: 30 } as const;

/** A part for `roles` that has none is undecided. */
export const FATES = ['roles', 'score', 'left_out'] as const;

/** Why no role was proposed. */
export const DOUBTS = ['unnamed', 'no_role', 'contradicted', 'ambiguous_bass'] as const;

export const READ_FAILURES = [
  'pdf_damaged',
  'pdf_locked',
  'pdf_too_heavy',
  'pdf_too_long',
] as const;
export type ReadFailure = (typeof READ_FAILURES)[number];
