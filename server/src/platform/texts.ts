import { pickLanguage, type Language } from '@ripieno/contract/languages';
import type { RefusalCode } from '@ripieno/contract/refusals';
import { remember } from '@ripieno/contract/remember';
import type { IncomingHttpHeaders } from 'node:http';
import { createInstance } from 'i18next';
import { resources } from '../locales/index.ts';

type English = (typeof resources)['en'];
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Singular<Key>
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey =
  | { [Area in keyof English]: `${Area}:${Paths<English[Area]>}` }[keyof English]
  | `refusals.${RefusalCode}`;

export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const i18n = createInstance({
  resources,
  fallbackLng: 'en',
  // Each area keeps its own refusals.
  fallbackNS: Object.keys(resources.en),
  initAsync: false,
  // Texts are plain; `markup` escapes them where they go into HTML.
  interpolation: { escapeValue: false },
});
void i18n.init();

/** The locale for `Intl`. Plain `en` would mean month first and a 12-hour clock. */
export const getDateLocale = (language = 'en'): string => (language === 'en' ? 'en-GB' : language);

// `{{date, plaindate}}` spells out a YYYY-MM-DD value.
i18n.services.formatter?.add('plaindate', (date: string, language) =>
  new Date(date).toLocaleDateString(getDateLocale(language), {
    dateStyle: 'long',
    timeZone: 'UTC',
  }),
);

// Exports and mails ask for the same labels many times, and each i18next lookup is slow.
const labelCache = new Map<string, string>();

function getLabel(language: Language, key: TextKey): string {
  return remember(labelCache, `${language} ${key}`, () => i18n.t(key, { lng: language }));
}

export function translator(language: Language): Translate {
  return (key, values) =>
    values ? i18n.t(key, { ...values, lng: language }) : getLabel(language, key);
}

export function languageOf(headers: IncomingHttpHeaders): Language {
  return pickLanguage(headers['accept-language']?.split(',') ?? []);
}
