export const LANGUAGES = ['en', 'fr', 'de', 'nl', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of our languages among tags such as `fr-BE` or `de;q=0.8`, else English. */
export function pickLanguage(tags: readonly string[]): Language {
  const wanted = tags.map(tag => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return wanted.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
