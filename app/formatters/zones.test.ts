import fc from 'fast-check';
import { toInstant, toWallClock } from './zones.ts';

const ZONES = [
  'Europe/Paris',
  'America/New_York',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Honolulu',
  'Pacific/Tongatapu',
  'America/Santiago',
  'UTC',
];

test.each([
  ['2027-03-23', '19:30', 'Europe/Paris', '2027-03-23T18:30:00.000Z'],
  ['2027-03-30', '19:30', 'Europe/Paris', '2027-03-30T17:30:00.000Z'],
  ['2027-03-16', '19:30', 'America/New_York', '2027-03-16T23:30:00.000Z'],
  ['2027-01-01', '00:00', 'Pacific/Tongatapu', '2026-12-31T11:00:00.000Z'],
])('%s %s in %s is %s, and back', (date, time, zone, instant) => {
  expect(toInstant({ date, time }, zone)).toBe(instant);
  expect(toWallClock(instant, zone)).toEqual({ date, time });
});

test('a skipped time moves forward, and a repeated time means the first', () => {
  expect(toInstant({ date: '2027-03-28', time: '02:30' }, 'Europe/Paris')).toBe(
    '2027-03-28T01:30:00.000Z',
  );
  expect(toInstant({ date: '2027-10-31', time: '02:30' }, 'Europe/Paris')).toBe(
    '2027-10-31T00:30:00.000Z',
  );
});

test('any reading of a clock leads back to an instant with that reading', () => {
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (instant, zone) => {
      const clock = toWallClock(instant, zone);
      const found = toInstant(clock, zone);
      expect(toWallClock(found, zone)).toEqual(clock);
      expect(Date.parse(found)).toBeLessThanOrEqual(instant);
    }),
    { seed: 11, numRuns: 500 },
  );
});
