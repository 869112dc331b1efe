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

/** English is in the first download. The web client fetches another language when it is chosen. */
const TEXT_LOADERS: Record<Language, () => Promise<{ texts: ResourceLanguage }>> = {
  en: () => Promise.resolve({ texts: english }),
  fr: () => import('./fr/index.ts'),
  de: () => import('./de/index.ts'),
  nl: () => import('./nl/index.ts'),
  es: () => import('./es/index.ts'),
};

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

let requestedLanguage: Language = 'en';

/** Loads and applies the first supported language in `tags`. Rejects if its texts fail to load. */
export async function setLanguage(tags: readonly string[]): Promise<void> {
  const language = pickLanguage(tags);
  requestedLanguage = language;
  const { texts } = await TEXT_LOADERS[language]();
  for (const [namespace, resources] of Object.entries(texts)) {
    i18next.addResourceBundle(language, namespace, resources);
  }
  // A slow download must not override a language that was requested after it.
  if (language === requestedLanguage) await i18next.changeLanguage(language);
}
