// Hermes has no `Intl.supportedValuesOf`, and this list also knows each zone's country and towns.
import { rawTimeZones } from '@vvo/tzdb';
import { getCountryName } from '../formatters/country-names.ts';
import { zoneName } from '../formatters/zones.ts';

interface ZoneOption {
  value: string;
  label: string;
  group?: string;
  keywords?: string[];
}

/** Such as "UTC+5:30", which needs no translation. */
function formatUtcOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${minutes}`;
}

/** `deviceZone` first, even under an old or unlisted name, then the other zones by country. */
export function getTimeZoneOptions(
  deviceZone: string,
  language: string,
): [ZoneOption, ...ZoneOption[]] {
  const collator = new Intl.Collator(language);
  const options = rawTimeZones
    .map(zone => ({
      value: zone.name,
      label: `${zoneName(zone.name)} (${formatUtcOffset(zone.rawOffsetInMinutes)})`,
      group: getCountryName(zone.countryCode, language) ?? zone.countryName,
      keywords: [...zone.group, ...zone.mainCities, zone.alternativeName],
    }))
    .sort((a, b) => collator.compare(a.group, b.group));
  const deviceOption =
    options.find(option => option.value === deviceZone) ??
    options.find(option => option.keywords.includes(deviceZone));
  return [
    deviceOption ?? { value: deviceZone, label: deviceZone },
    ...options.filter(option => option !== deviceOption),
  ];
}
