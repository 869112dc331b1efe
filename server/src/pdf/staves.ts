import type { FirstStaff } from '@ripieno/contract/filing/page-text';

/** One byte a pixel, row by row: 1 where there is ink. */
export interface Ink {
  width: number;
  height: number;
  dots: Uint8Array;
}

/** Where a column of pixels passes through a staff. */
interface Crossing {
  x: number;
  top: number;
  height: number;
}

const COLUMNS = 300;
/** Notes hide a staff from many columns, but text passes for one in hardly any. */
const FEWEST_CROSSINGS = COLUMNS / 10;

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** Ink is what is darker than the paper, which in a scan is seldom white. */
export function findInk(rgba: Uint8Array, width: number, height: number): Ink {
  const dots = new Uint8Array(width * height);
  const green = (dot: number): number => rgba[dot * 4 + 1] ?? 0;
  const samples = Array.from({ length: 997 }, (_, n) => green(Math.floor((n * dots.length) / 997)));
  const limit = median(samples) * 0.82;
  for (let dot = 0; dot < dots.length; dot++) dots[dot] = green(dot) < limit ? 1 : 0;
  return { width, height, dots };
}

/** Five evenly spaced lines. Looking down single columns, it does not mind a crooked scan. */
function crossingsAt({ width, height, dots }: Ink, x: number): Crossing[] {
  const lines: number[] = [];
  for (let y = 0, run = 0; y < height; y++) {
    if (dots[y * width + x]) run++;
    else if (run > 0) {
      lines.push(y - run / 2);
      run = 0;
    }
  }
  return lines.flatMap((top, at) => {
    const space = ((lines[at + 4] ?? Infinity) - top) / 4;
    const isStaff =
      space >= 3 &&
      space < Math.max(width, height) / 60 &&
      lines
        .slice(at, at + 4)
        .every((y, n) => Math.abs(y - top - n * space) <= Math.max(1, space / 8));
    return isStaff ? [{ x, top, height: 4 * space }] : [];
  });
}

/** How far ink runs down from the left end of a staff without a break. */
function systemHeight({ width, height, dots }: Ink, start: Crossing): number {
  const from = Math.max(0, Math.round(start.x - 2 * start.height));
  const to = Math.round(start.x + start.height / 2);
  let y = Math.ceil(start.top + start.height);
  while (y < height && dots.subarray(y * width + from, y * width + to).includes(1)) y++;
  return y - start.top;
}

export function findFirstStaff(ink: Ink): FirstStaff | null {
  const crossings = Array.from({ length: COLUMNS }, (_, n) => Math.floor((n * ink.width) / COLUMNS))
    .flatMap(x => crossingsAt(ink, x))
    .sort((a, b) => a.top - b.top);

  for (const [at, first] of crossings.entries()) {
    const staff = crossings
      .slice(at, at + 2 * COLUMNS)
      .filter(({ top }) => top - first.top < first.height)
      .filter(({ height }) => Math.abs(height - first.height) <= first.height / 10);
    if (staff.length < FEWEST_CROSSINGS) continue;
    const start = staff.reduce((a, b) => (b.x < a.x ? b : a));
    return {
      top: median(staff.map(({ top }) => top)) / ink.height,
      left: start.x / ink.width,
      height: first.height / ink.height,
      systemHeight: systemHeight(ink, start) / ink.height,
    };
  }
  return null;
}
