import fc from 'fast-check';
import { expect, it } from 'vitest';
import { roundPoint } from './points.ts';

const degrees = (most: number) =>
  fc.integer({ min: -most * 1e6, max: most * 1e6 }).map(millionths => millionths / 1e6);

it('rounds to the nearest twentieth of a degree', () => {
  expect(roundPoint({ lat: 48.8566, lng: -0.0123 })).toEqual({ lat: 48.85, lng: 0 });
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), exact => {
      const rounded = roundPoint(exact);
      expect(roundPoint(rounded)).toEqual(rounded);
      for (const axis of ['lat', 'lng']) {
        expect(Math.abs(rounded[axis] - exact[axis])).toBeLessThan(0.025001);
        expect(String(rounded[axis])).toMatch(/^-?\d+(\.\d5?)?$/);
      }
    }),
  );
});
