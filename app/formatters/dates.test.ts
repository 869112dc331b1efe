import { DateWords } from './dates.ts';

const english = new DateWords('en-GB');
const rehearsal = { startsAt: '2027-03-02T18:30:00Z', endsAt: '2027-03-02T20:45:00Z' };

const putDeviceAt = utcHours =>
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-utcHours * 60);

beforeEach(() => jest.spyOn(Date.prototype, 'getFullYear').mockReturnValue(2027));
afterEach(() => jest.restoreAllMocks());

test("times are on the ensemble's clock, named only when the device's differs", () => {
  putDeviceAt(1);
  expect(english.timeRange(rehearsal, 'Europe/Paris')).toBe('19:30–21:45');
  expect(english.timeRange(rehearsal, 'America/New_York')).toBe('13:30–15:45 (New York)');
});

test('an event of several days names its last day', () => {
  putDeviceAt(1);
  const tour = { ...rehearsal, endsAt: '2027-03-04T15:00:00Z' };
  expect(english.timeRange(tour, 'Europe/Paris')).toMatch(/^19:30 – Thu,? 4 Mar 16:00$/);
});

test('the year shows only when it is not this one', () => {
  expect(english.dateRange('2027-03-01', '2027-04-30')).toBe('1 March – 30 April');
  expect(english.dateRange('2028-03-01', '2028-04-30')).toBe('1 Mar – 30 Apr 2028');
  expect(english.dateRange('2026-10-01', '2027-06-30')).toBe('1 Oct 2026 – 30 Jun 2027');
});

test("dates are in the reader's language", () => {
  expect(new DateWords('fr').longDay('2027-03-04')).toBe('jeudi 4 mars');
});
