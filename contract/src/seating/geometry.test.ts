import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptySeats } from './edits.ts';
import { layOut, USUAL_PODIUM } from './geometry.ts';
import { LAYOUTS, SEATING_LIMITS } from './terms.ts';

const upToTheLimit = (lengths: number[]) => {
  let total = 0;
  return lengths.filter(length => (total += length) <= SEATING_LIMITS.seats);
};

const rowLengths = fc
  .constantFrom(4, 30, SEATING_LIMITS.seatsPerRow)
  .chain(max =>
    fc.array(fc.integer({ min: 1, max }), {
      minLength: 1,
      maxLength: SEATING_LIMITS.rows,
      size: 'max',
    }),
  )
  .map(upToTheLimit);

const quarter = fc.integer({ min: -40, max: 40 }).map(quarters => quarters / 4);

test.each(LAYOUTS)('%s: no seat overlaps another or the podium, or leaves the floor', layout => {
  const fullest = [Array(5).fill(200), Array(25).fill(40), Array(100).fill(10)];
  fc.assert(
    fc.property(rowLengths, fc.record({ x: quarter, y: quarter }), (lengths, podium) => {
      const floor = layOut({ layout, podium, seats: emptySeats(lengths) });
      const points = [...floor.spots, floor.podium];
      let closest = Infinity;
      points.forEach((a, at) => {
        for (let other = 0; other < at; other++) {
          closest = Math.min(closest, (a.x - points[other].x) ** 2 + (a.y - points[other].y) ** 2);
        }
      });
      expect(closest).toBeGreaterThan(0.9999);
      const outside = ({ x, y }) =>
        Math.abs(x - floor.centre.x) + 0.5 > floor.width / 2 ||
        Math.abs(y - floor.centre.y) + 0.5 > floor.height / 2;
      expect(points.filter(outside)).toEqual([]);
    }),
    { examples: fullest.map(lengths => [lengths, USUAL_PODIUM]) },
  );
});

test('the podium stays where it was put until a seat needs the place', () => {
  const podium = { x: 3, y: -1.5 };
  const podiumWith = (length: number) =>
    layOut({ layout: 'lines', podium, seats: emptySeats([length]) }).podium;
  expect([podiumWith(3), podiumWith(7)]).toEqual([podium, USUAL_PODIUM]);
});
