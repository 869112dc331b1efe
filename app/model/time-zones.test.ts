import { timeZone } from '@ripieno/contract/values';
import { timeZoneOptions } from './time-zones.ts';

test.each([
  ['Europe/Amsterdam', 'Europe/Amsterdam'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['UTC', 'UTC'],
])('a device in %s is offered %s first, and only once', (device, offered) => {
  const zones = timeZoneOptions(device).map(option => option.value);
  expect(zones.lastIndexOf(offered)).toBe(0);
});

test('the server takes every zone on offer', () => {
  const refused = timeZoneOptions('UTC').filter(zone => !timeZone.safeParse(zone.value).success);
  expect(refused).toEqual([]);
});
