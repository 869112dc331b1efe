import { DAY, HOUR, MINUTE } from '@ripieno/contract/durations';
import fc from 'fast-check';
import { toInstants, toTypedTimes } from './event-times.ts';

const PARIS = 'Europe/Paris';
const typed = {
  date: '2027-07-10',
  startTime: '22:00',
  endTime: '01:00',
  endDate: '',
  callTime: '',
};

test('an event from 22:00 to 01:00 ends the next day', () => {
  expect(toInstants(typed, PARIS)).toEqual({
    startsAt: '2027-07-10T20:00:00.000Z',
    endsAt: '2027-07-10T23:00:00.000Z',
    callAt: null,
  });
});

test('a call late in the evening belongs to the day before a start after midnight', () => {
  const { callAt } = toInstants({ ...typed, startTime: '00:15', callTime: '23:30' }, PARIS);
  expect(callAt).toBe('2027-07-09T21:30:00.000Z');
});

test('a call just after the start stays there, for the form to refuse', () => {
  expect(toInstants({ ...typed, callTime: '22:30' }, PARIS).callAt).toBe(
    '2027-07-10T20:30:00.000Z',
  );
});

test('a July weekend opened in January reads in summer time and does not move', () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7) });
  const saved = {
    startsAt: '2027-07-09T16:00:00.000Z',
    endsAt: '2027-07-11T14:00:00.000Z',
    callAt: '2027-07-09T15:00:00.000Z',
  };
  const opened = toTypedTimes(saved, PARIS);
  expect(opened).toEqual({
    date: '2027-07-09',
    startTime: '18:00',
    endDate: '2027-07-11',
    endTime: '16:00',
    callTime: '17:00',
  });
  expect(toInstants(opened, PARIS)).toEqual(saved);
  jest.useRealTimers();
});

test('any event saved unchanged keeps its instants, also around a clock change', () => {
  const changes = [Date.UTC(2027, 2, 28, 1), Date.UTC(2027, 9, 31, 1), Date.UTC(2027, 10, 7, 6)];
  const iso = instant => new Date(instant).toISOString();
  const length = fc.oneof(
    fc.integer({ min: MINUTE, max: 3 * HOUR }),
    fc.integer({ min: MINUTE, max: 5 * DAY }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(PARIS, 'America/New_York', 'Pacific/Auckland'),
      fc.constantFrom(...changes),
      fc.integer({ min: -4 * HOUR, max: 4 * HOUR }),
      length,
      fc.option(length),
      (zone, change, shift, lasts, callLead) => {
        const start = change + shift;
        const saved = {
          startsAt: iso(start),
          endsAt: iso(start + lasts),
          callAt: callLead && iso(start - callLead),
        };
        expect(toInstants(toTypedTimes(saved, zone), zone, saved)).toEqual(saved);
      },
    ),
    { seed: 3, numRuns: 400 },
  );
});
