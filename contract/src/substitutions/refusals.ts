export const SUBSTITUTION_REFUSALS = {
  already_substituting: 409,
  candidate_unavailable: 409,
  offer_changed: 409,
  offer_closed: 409,
  offer_filled: 409,
  substitution_closed: 409,
  substitution_exists: 409,
  substitution_event_closed: 409,
  too_many_offers: 429,
} as const;
