// Node has these and Hermes does not. Without them, code that would crash a phone fails here too.

delete Array.prototype.toSorted;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name);
}
