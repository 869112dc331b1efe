import { addDays } from '@ripieno/contract/plain-dates';
import { plainDates, plainTimes } from './picker-values.ts';

test('every day of a leap year comes back from the picker unchanged', () => {
  const days = Array.from({ length: 366 }, (_, index) => addDays('2028-01-01', index));
  expect(days.map(day => plainDates.fromDate(plainDates.toDate(day)))).toEqual(days);
});

test.each(['00:00', '02:30', '09:05', '23:59'])('%s comes back from the picker unchanged', time => {
  expect(plainTimes.fromDate(plainTimes.toDate(time))).toBe(time);
});

test('an empty time opens on a whole hour', () => {
  expect(plainTimes.fromDate(plainTimes.toDate(''))).toMatch(/^\d\d:00$/);
});
