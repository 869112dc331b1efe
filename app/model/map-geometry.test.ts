import fc from 'fast-check';
import { areaToFetch, cameraInto, holds, mergeTouching, sizeOf, touches } from './map-geometry.ts';

const pinAt = ({ lat, lng }) => ({
  lat,
  lng,
  south: lat,
  north: lat,
  west: lng,
  east: lng,
  ensembles: 0,
  positions: 0,
  announcements: 1,
  name: null,
  instrument: 'horn' as const,
});

const viewOn = (lat: number, lng: number) => ({
  lat,
  lng,
  zoom: 9,
  canZoomIn: true,
  south: lat - 0.4,
  north: lat + 0.4,
  west: lng - 0.5,
  east: lng + 0.5,
});

test('merged pins cover none of each other, and lose none', () => {
  const degrees = (min: number) => fc.double({ min, max: min + 3, noNaN: true });
  const points = fc.array(fc.record({ lat: degrees(45), lng: degrees(4) }), { size: 'medium' });
  fc.assert(
    fc.property(points, fc.integer({ min: 3, max: 12 }), (all, zoom) => {
      const merged = mergeTouching(all.map(pinAt), zoom);
      expect(merged.reduce((sum, pin) => sum + sizeOf(pin), 0)).toBe(all.length);
      expect(all.every(point => merged.some(pin => holds(pin, point)))).toBe(true);
      expect(merged.some(a => merged.some(b => a !== b && touches(a, b, zoom)))).toBe(false);
    }),
    { seed: 7 },
  );
});

test('a cluster is zoomed into only while that can part it', () => {
  const [onePoint, view] = [pinAt({ lat: 45, lng: 5 }), viewOn(45, 5)];
  const spread = { ...onePoint, north: 46 };
  expect(cameraInto(spread, view)).toEqual({ lat: 45.5, lng: 5, zoom: 11 });
  expect(cameraInto(spread, { ...view, canZoomIn: false })).toBeUndefined();
  expect(cameraInto(onePoint, view)).toBeUndefined();
});

test('the area asked for does not give away the middle of the view', () => {
  expect(areaToFetch(viewOn(45.764, 4.8357))).toEqual(areaToFetch(viewOn(45.9, 4.95)));
});

test('a view across the date line asks for both sides', () => {
  expect(areaToFetch(viewOn(-17, 179.9))).toMatchObject({ west: -180, east: 180 });
});
