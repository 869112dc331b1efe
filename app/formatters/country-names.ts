// Hermes has no `Intl.DisplayNames`.
import type { Language } from '@ripieno/contract/languages';
import { getName, registerLocale, type LocaleData } from 'i18n-iso-countries';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import nl from 'i18n-iso-countries/langs/nl.json';

const LOCALES: Record<Language, LocaleData> = { en, fr, de, nl, es };
for (const locale of Object.values(LOCALES)) registerLocale(locale);

/** `countryCode` is an ISO 3166-1 alpha-2 code. */
export function getCountryName(countryCode: string, language: string): string | undefined {
  return getName(countryCode, language);
}
