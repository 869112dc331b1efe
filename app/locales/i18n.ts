import { pickLanguage, type Language } from '@ripieno/contract/languages';
import i18next, { type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { texts as english } from './en/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

/** A language beside English is a folder and a line here: `fr: () => import('./fr/index.ts')`. */
const TRANSLATIONS: Partial<Record<Language, () => Promise<{ texts: ResourceLanguage }>>> = {};

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

/** Switches to the first of these language tags that the app speaks, fetching its texts. */
export async function speakLanguage(tags: readonly string[]): Promise<void> {
  const language = pickLanguage(tags);
  const translation = await TRANSLATIONS[language]?.();
  for (const [namespace, texts] of Object.entries(translation?.texts ?? {})) {
    i18next.addResourceBundle(language, namespace, texts);
  }
  await i18next.changeLanguage(translation ? language : 'en');
}
