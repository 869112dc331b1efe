import { periodOf } from './periods.ts';

test.each([
  ['2027-03-01', '2027-03-02', 'today'],
  ['2027-03-02', '2027-03-02', 'today'],
  ['2027-03-07', '2027-03-02', 'thisWeek'],
  ['2027-03-08', '2027-03-02', 'laterThisMonth'],
  ['2027-03-08', '2027-03-07', 'laterThisMonth'],
  ['2027-04-01', '2027-03-02', 'month'],
  ['2028-03-09', '2027-03-02', 'month'],
  ['2027-04-03', '2027-03-30', 'thisWeek'],
  ['2027-04-06', '2027-03-30', 'laterThisMonth'],
])('%s seen on %s falls under %s', (date, today, period) => {
  expect(periodOf(date, today)).toBe(period);
});
