import { LOGO_DOT_RADIUS, LOGO_DOTS } from '../../app/theme/logo.ts';

/** On a square of 100 units. */
const CONDUCTOR = { x: 50, y: 68 };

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
  `<circle cx="${x.toFixed(2)}" cy="${y.toFixed(2)}" r="${LOGO_DOT_RADIUS}" fill="${fill}"/>`;

export function drawMark({
  players,
  conductor,
  share,
  ground = 'none',
  corner = 0,
}: MarkLook): string {
  const dots = LOGO_DOTS.map(({ x, y, isConductor }) =>
    dot(CONDUCTOR.x + x, CONDUCTOR.y + y, isConductor ? conductor : players),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
  <g transform="translate(50 50) scale(${share}) translate(-50 -50)">
    ${dots.join('')}
  </g>
</svg>`;
}
