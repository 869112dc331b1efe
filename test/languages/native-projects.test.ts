import { LANGUAGES } from '@ripieno/contract/languages';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const readProjectFile = (path: string) =>
  readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');

/** Returns the first capture group of each match. */
const findCaptures = (text: string, pattern: RegExp) =>
  new Set([...text.matchAll(pattern)].map(match => match[1]));

const infoPlist = readProjectFile('ios/Ripieno/Info.plist');

test('locale_config.xml lists every language', () => {
  const localeConfig = readProjectFile('android/app/src/main/res/xml/locale_config.xml');
  expect(findCaptures(localeConfig, /android:name="(.+?)"/g)).toEqual(new Set(LANGUAGES));
});

test('CFBundleLocalizations lists every language', () => {
  const [localizations] = /<key>CFBundleLocalizations<.+?<\/array>/s.exec(infoPlist);
  expect(findCaptures(localizations, /<string>(.+?)</g)).toEqual(new Set(LANGUAGES));
});

test('the Xcode project includes InfoPlist.strings for every language', () => {
  const project = readProjectFile('ios/Ripieno.xcodeproj/project.pbxproj');
  expect(findCaptures(project, /([\w-]+)\.lproj\/InfoPlist/g)).toEqual(new Set(LANGUAGES));
});

test.each(LANGUAGES)('InfoPlist.strings for %s has every usage description', language => {
  const strings = readProjectFile(`ios/Ripieno/${language}.lproj/InfoPlist.strings`);
  const expectedKeys = findCaptures(infoPlist, /<key>(\w+UsageDescription)</g);
  expect(findCaptures(strings, /^"(\w+)" = ".+";$/gm)).toEqual(expectedKeys);
});
