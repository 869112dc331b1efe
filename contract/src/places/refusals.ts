export const PLACE_REFUSALS = {
  position_exists: 409,
  too_many_announcements: 429,
  too_many_pins: 400,
} as const;
