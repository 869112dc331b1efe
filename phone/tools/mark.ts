// Ripieno's mark: two arcs of players around a conductor, on a square of 100 units.

const ARCS = [
  { radius: 42, players: 7 },
  { radius: 22, players: 4 },
];
const CONDUCTOR = { x: 50, y: 68 };
const DOT_RADIUS = 7.5;

interface MarkLook {
  players: string;
  conductor: string;
  /** How much of the square's width the mark takes. */
  share: number;
  ground?: string;
  /** The radius of the ground's corners, from 0 to 50. */
  corner?: number;
}

const dot = (x: number, y: number, fill: string): string =>
  `<circle cx="${x.toFixed(2)}" cy="${y.toFixed(2)}" r="${DOT_RADIUS}" fill="${fill}"/>`;

export function drawMark({
  players,
  conductor,
  share,
  ground = 'none',
  corner = 0,
}: MarkLook): string {
  const seats = ARCS.flatMap(arc =>
    Array.from({ length: arc.players }, (_, seat) => {
      const angle = (Math.PI * seat) / (arc.players - 1);
      const x = CONDUCTOR.x + arc.radius * Math.cos(angle);
      return dot(x, CONDUCTOR.y - arc.radius * Math.sin(angle), players);
    }),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
  <g transform="translate(50 50) scale(${share}) translate(-50 -50)">
    ${seats.join('')}${dot(CONDUCTOR.x, CONDUCTOR.y, conductor)}
  </g>
</svg>`;
}
