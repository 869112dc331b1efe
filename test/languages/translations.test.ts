import { LANGUAGES } from '@ripieno/contract/languages';
import { describe, expect, test } from 'vitest';
import { resources } from '../../server/src/locales/index.ts';

// `_zero` is i18next's special case for a count of 0, not a plural category of these languages.
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;

const loadAppTexts = async language =>
  (await import(`../../app/locales/${language}/index.ts`)).texts;
const loadServerTexts = async language => resources[language];

/** Converts `{ a: { b: 'text' } }` to `[['a.b', 'text']]`. */
function flattenTexts(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** A plural key stands for one key per plural category of `language`. */
function expandPluralKey(key: string, language: string): string[] {
  if (!PLURAL_SUFFIX.test(key)) return [key];
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`));
}

const getPlaceholders = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');

describe.each([
  ['app', loadAppTexts],
  ['server', loadServerTexts],
])('%s texts', (_name, loadTexts) => {
  const loadTextsByKey = async language => new Map(flattenTexts(await loadTexts(language)));

  async function getExpectedKeys(language: string) {
    const englishKeys = [...(await loadTextsByKey('en')).keys()];
    return new Set(englishKeys.flatMap(key => expandPluralKey(key, language)));
  }

  test.each(LANGUAGES)('%s has every key in each of its plural forms', async language => {
    const texts = await loadTextsByKey(language);
    const missingKeys = [...(await getExpectedKeys(language))].filter(key => !texts.get(key));
    expect(missingKeys).toEqual([]);
  });

  test.each(LANGUAGES)('%s has no surplus key', async language => {
    const texts = await loadTextsByKey(language);
    const expectedKeys = await getExpectedKeys(language);
    const surplusKeys = [...texts.keys()].filter(key => !expectedKeys.has(key));
    expect(surplusKeys).toEqual([]);
  });

  test.each(LANGUAGES)('%s has the same placeholders as English', async language => {
    const englishTexts = await loadTextsByKey('en');
    const mismatches = [...(await loadTextsByKey(language))].filter(([key, text]) => {
      const english =
        englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return english && getPlaceholders(text) !== getPlaceholders(english);
    });
    expect(mismatches).toEqual([]);
  });
});
