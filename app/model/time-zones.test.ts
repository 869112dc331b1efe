import { timeZone } from '@ripieno/contract/values';
import { getTimeZoneOptions } from './time-zones.ts';

test.each([
  ['Europe/Amsterdam', 'Europe/Amsterdam'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['UTC', 'UTC'],
])('a device in %s is offered %s first, and only once', (device, offered) => {
  const zones = getTimeZoneOptions(device, 'en').map(option => option.value);
  expect(zones.lastIndexOf(offered)).toBe(0);
});

test('the server takes every zone on offer', () => {
  const refused = getTimeZoneOptions('UTC', 'en').filter(
    zone => !timeZone.safeParse(zone.value).success,
  );
  expect(refused).toEqual([]);
});

test.each([
  ['Europe/Paris', 'Paris (UTC+1)'],
  ['America/St_Johns', 'St Johns (UTC-3:30)'],
])('%s is labelled with its standard offset', (zone, expectedLabel) => {
  expect(getTimeZoneOptions(zone, 'en')[0].label).toBe(expectedLabel);
});

test('countries are named in the given language', () => {
  expect(getTimeZoneOptions('Europe/Vienna', 'de')[0].group).toBe('Österreich');
});
