export const SEATING_REFUSALS = {
  plan_exists: 409,
  plan_changed: 409,
} as const;
