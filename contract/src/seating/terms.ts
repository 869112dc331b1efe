export const LAYOUTS = ['semicircle', 'column', 'lines'] as const;
export type Layout = (typeof LAYOUTS)[number];

export const SEATING_LIMITS = {
  seats: 1000,
  rows: 100,
  seatsPerRow: 200,
  /** How far the podium may be from its usual place, in seat widths. */
  podiumReach: 200,
} as const;
