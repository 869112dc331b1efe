// Distances are in seat widths: a seat is a circle of diameter 1, which holds its disc and label.
// The podium's usual place is the origin, and rows recede up the page, towards negative y.
import type { Arrangement, Seat } from './schemas.ts';
import type { Layout } from './terms.ts';

export interface Point {
  x: number;
  y: number;
}

export interface Floor {
  /** One for each seat, in the seats' order. */
  spots: Point[];
  /** The two seats at each shared stand. */
  stands: [Point, Point][];
  podium: Point;
  centre: Point;
  width: number;
  height: number;
}

export const PODIUM_SIZE = { width: 0.9, height: 0.6 };
export const USUAL_PODIUM: Point = { x: 0, y: 0 };

const FRONT_ROW = 1.6;
const ROW_GAP = 1.1;
/** A short row gathers in the middle rather than spread thinner than this. */
const WIDEST_GAP = 1.7;
const GATHERED_GAP = 1.15;
const PODIUM_CLEARANCE = 1;
const MARGIN = 0.7;

export function rowLengths(seats: readonly Pick<Seat, 'row'>[]): number[] {
  const lengths: number[] = [];
  for (const { row } of seats) lengths[row] = (lengths[row] ?? 0) + 1;
  return lengths;
}

export function sizeOf(seats: readonly Seat[]): { rows: number; seatsPerRow: number } {
  const lengths = rowLengths(seats);
  return { rows: lengths.length, seatsPerRow: Math.max(...lengths) };
}

const depthOf = (row: number): number => FRONT_ROW + row * ROW_GAP;

/** How many seats a row of a semi-circle holds without being pushed back. */
export const arcCapacity = (row: number): number => Math.PI * depthOf(row) + 1;

function arcs(lengths: number[]): Point[] {
  let radius = FRONT_ROW - ROW_GAP;
  return lengths.flatMap(length => {
    const spread = Math.PI / Math.max(1, length - 1);
    radius = Math.max(radius + ROW_GAP, 0.5 / Math.sin(spread / 2));
    const step = spread * radius > WIDEST_GAP ? GATHERED_GAP / radius : spread;
    return Array.from({ length }, (_, index) => {
      const angle = (index - (length - 1) / 2) * step;
      return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
    });
  });
}

/** Lines are centred. In a column, a short rank keeps to the files of the others. */
function straightRows(lengths: number[], inFiles: boolean): Point[] {
  const longest = Math.max(...lengths);
  return lengths.flatMap((length, row) => {
    const indent = (longest - length) / 2;
    const first = (inFiles ? Math.floor(indent) : indent) - (longest - 1) / 2;
    return Array.from({ length }, (_, index) => ({ x: first + index, y: -depthOf(row) }));
  });
}

function spotsOf(layout: Layout, lengths: number[]): Point[] {
  return layout === 'semicircle' ? arcs(lengths) : straightRows(lengths, layout === 'column');
}

export const isClearOf = (spots: readonly Point[], podium: Point): boolean =>
  spots.every(({ x, y }) => Math.hypot(x - podium.x, y - podium.y) >= PODIUM_CLEARANCE);

export function sharesWithNext(seats: readonly Seat[], at: number): boolean {
  const [seat, next] = [seats[at], seats[at + 1]];
  return !!seat?.standId && seat.standId === next?.standId && seat.row === next.row;
}

/** Where everything stands. A podium that seats have grown over goes back to its usual place. */
export function layOut({ layout, seats, podium: wanted }: Arrangement): Floor {
  const spots = spotsOf(layout, rowLengths(seats));
  const podium = isClearOf(spots, wanted) ? wanted : USUAL_PODIUM;
  const span = (axis: keyof Point): [middle: number, length: number] => {
    const values = [podium, ...spots].map(point => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, most - least + 2 * MARGIN];
  };
  const [[x, width], [y, height]] = [span('x'), span('y')];
  const stands = spots.flatMap((spot, at): Floor['stands'] =>
    sharesWithNext(seats, at) ? [[spot, spots[at + 1]!]] : [],
  );
  return { spots, stands, podium, centre: { x, y }, width, height };
}
