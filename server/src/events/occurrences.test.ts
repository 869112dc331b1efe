import { MINUTE } from '@ripieno/contract/durations';
import { addDays } from '@ripieno/contract/plain-dates';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { wallClock } from '../../../test/server/schedule.ts';
import { inUtc, planOccurrences } from './occurrences.ts';
import { planRevisions } from './revisions.ts';

const ZONES = [
  'Europe/Paris',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Asia/Kathmandu',
];

// Hours that no clock change skips or repeats.
const timeOfDay = fc
  .integer({ min: 5 * 60, max: 22 * 60 })
  .map(minutes => new Date(minutes * MINUTE).toISOString().slice(11, 16));

const anySeries = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  firstDate: fc.integer({ min: 0, max: 1500 }).map(days => addDays('2026-01-01', days)),
  time: timeOfDay,
  minutes: fc.integer({ min: 1, max: 600 }),
  repeatDays: fc.integer({ min: 0, max: 500 }),
  projectDays: fc.integer({ min: 0, max: 500 }),
});

const at = (date: string, time: string, zone: string) =>
  new Date(Temporal.ZonedDateTime.from(`${date}T${time}[${zone}]`).epochMilliseconds).toISOString();

function plan({ timeZone, firstDate, time, minutes, repeatDays, projectDays }, skipDates = []) {
  const startsAt = at(firstDate, time, timeZone);
  const times = {
    startsAt,
    endsAt: inUtc(startsAt, minutes * MINUTE),
    callAt: inUtc(startsAt, -30 * MINUTE),
  };
  return planOccurrences(
    { type: 'rehearsal', ...times, repeatUntil: addDays(firstDate, repeatDays), skipDates },
    { timeZone, startDate: firstDate, endDate: addDays(firstDate, projectDays) },
  );
}

test('a series is weekly, at one local time and length, up to the first of its three limits', () => {
  fc.assert(
    fc.property(anySeries, series => {
      const occurrences = plan(series);
      const weeks = Math.floor(Math.min(series.repeatDays, series.projectDays) / 7) + 1;
      expect(occurrences).toHaveLength(Math.min(weeks, 60));
      occurrences.forEach(({ startsAt, endsAt, callAt }, week) => {
        expect(wallClock(startsAt, series.timeZone)).toBe(
          `${addDays(series.firstDate, 7 * week)} ${series.time}`,
        );
        expect(Date.parse(endsAt) - Date.parse(startsAt)).toBe(series.minutes * MINUTE);
        expect(Date.parse(startsAt) - Date.parse(callAt)).toBe(30 * MINUTE);
      });
    }),
  );
});

test('skipping dates removes those and moves no other', () => {
  fc.assert(
    fc.property(anySeries, fc.array(fc.integer({ min: 1, max: 70 })), (series, weeks) => {
      const skipDates = weeks.map(week => addDays(series.firstDate, 7 * week));
      expect(plan(series, skipDates)).toEqual(
        plan(series).filter((_, week) => !weeks.includes(week)),
      );
    }),
    { numRuns: 40 },
  );
});

test('moving a whole series gives the series that would have been planned there', () => {
  const newTime = fc.option(timeOfDay, { freq: 2 });
  fc.assert(
    fc.property(anySeries, fc.integer({ min: -8, max: 8 }), newTime, (series, days, time) => {
      const [first, ...following] = plan(series).map(times => ({ ...times, sectionIds: [] }));
      const wanted = plan({
        ...series,
        firstDate: addDays(series.firstDate, days),
        time: time ?? series.time,
      });
      const project = { timeZone: series.timeZone, startDate: '2025-01-01', endDate: '2035-01-01' };
      const revisions = planRevisions(first, following, { type: 'concert', ...wanted[0] }, project);
      expect(revisions.map(({ after }) => after)).toMatchObject(wanted);
    }),
    { numRuns: 60 },
  );
});

test('a start in the hour that the clocks skip moves on for that week only', () => {
  const night = {
    timeZone: 'Europe/Paris',
    firstDate: '2027-03-21',
    time: '02:30',
    minutes: 20,
    repeatDays: 14,
    projectDays: 14,
  };
  expect(plan(night).map(({ startsAt }) => wallClock(startsAt))).toEqual([
    '2027-03-21 02:30',
    '2027-03-28 03:30',
    '2027-04-04 02:30',
  ]);
});
