export const FILING_REFUSALS = {
  filing_full: 409,
  filing_changed: 409,
  still_reading: 409,
  nothing_to_file: 409,
} as const;
