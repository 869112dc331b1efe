// Hermes has no `Intl.supportedValuesOf`, and this list also knows each zone's country and towns.
import { rawTimeZones } from '@vvo/tzdb';
import { zoneName } from '../formatters/zones.ts';

interface ZoneOption {
  value: string;
  label: string;
  group?: string;
  keywords?: string[];
}

/** The device's zone, also if it goes by an old or unlisted name, and then the rest by country. */
export function timeZoneOptions(deviceZone: string): [ZoneOption, ...ZoneOption[]] {
  const listed = rawTimeZones
    .map(zone => ({
      value: zone.name,
      label: `${zoneName(zone.name)} (${zone.alternativeName})`,
      group: zone.countryName,
      keywords: [...zone.group, ...zone.mainCities],
    }))
    .sort((a, b) => a.group.localeCompare(b.group));
  const own =
    listed.find(zone => zone.value === deviceZone) ??
    listed.find(zone => zone.keywords.includes(deviceZone));
  return [own ?? { value: deviceZone, label: deviceZone }, ...listed.filter(zone => zone !== own)];
}
