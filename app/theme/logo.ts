// The logo is two arcs of players around a conductor. Lengths are in % of its width.

export const LOGO_DOT_RADIUS = 7.5;

const ARCS = [
  { radius: 42, dotCount: 7 },
  { radius: 22, dotCount: 4 },
];

interface LogoDot {
  /** The center, relative to the conductor's. `y` grows downwards. */
  x: number;
  y: number;
  isConductor: boolean;
}

const PLAYER_DOTS = ARCS.flatMap(({ radius, dotCount }) =>
  Array.from({ length: dotCount }, (_, index) => {
    const angle = (Math.PI * index) / (dotCount - 1);
    return { x: radius * Math.cos(angle), y: -radius * Math.sin(angle), isConductor: false };
  }),
);

export const LOGO_DOTS: readonly LogoDot[] = [...PLAYER_DOTS, { x: 0, y: 0, isConductor: true }];
