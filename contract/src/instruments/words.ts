/** How firmly a word is set apart from the one before it. */
export const GAP = { none: 0, space: 1, hyphen: 2, comma: 3, dash: 4 } as const;

export interface Word {
  /** In lower case, without accents. */
  text: string;
  /** The characters between this word and the one before. */
  separator: string;
  gap: number;
}

/** No file system allows a longer name, and no role or heading needs one. */
export const LONGEST_NAME = 255;

const ORDINAL_ENDING =
  'st|nd|rd|th|ste|de|te|ter|ers?|e?res?|n?de?s?|i?emes?|mes?|e|[rdtmz]?[oa]|[rd][oa]s|era|ero|on|[nr]';
const WORD = new RegExp(
  `\\d(?:${ORDINAL_ENDING})(?![a-z])|1st|2nd|3rd|4th|4t(?![a-z\\d])|\\d+|[a-z\\u00c0-\\u1fff\\u3040-\\ud7ff]+`,
  'g',
);

/** "2 ème", "1.er" */
const DETACHED_ORDINAL_ENDING = /(\d)[\s._-](ere?|i?eme|nd|rd|th)(?![a-z])/g;

/** "IIdo" and "IIb" have no camelCase hump. */
const SUFFIXED_ROMAN_NUMERAL = /\b(III?|IV)([abeo]|[dzt][oa]|eme)\b/g;

/** Cyrillic capitals that look like the names of keys, and are typed for them by mistake. */
const KEY_HOMOGLYPHS: Record<string, string> = {
  '\u0410': 'A',
  '\u0412': 'B',
  '\u0421': 'C',
  '\u0415': 'E',
};

/** Only its accent tells "flautí" from the Italian plural "flauti", so it is respelled "flautim". */
const CATALAN_PICCOLO = /(flauti)\u0301(?![a-z])/gi;

function fold(text: string): string {
  return text
    .replace(/(\d)\.?[º°ª^]/g, '$1o\u200b')
    .replace(/♭/g, 'b')
    .replace(
      /(in[\s_])(.)/g,
      (_, prefix: string, key: string) => prefix + (KEY_HOMOGLYPHS[key] ?? key),
    )
    .normalize('NFKD')
    .replace(CATALAN_PICCOLO, '$1m')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1\u200b$2')
    .replace(/\b(I{1,3}|IV)(?=(?:in|and)\b)/g, '$1\u200b')
    .replace(SUFFIXED_ROMAN_NUMERAL, numeral => numeral.toLowerCase())
    .replace(/([A-Z])([A-Z][a-z])/g, '$1\u200b$2')
    .toLowerCase()
    .replace(DETACHED_ORDINAL_ENDING, '$1$2')
    .replace(/['’]s\b/g, 's')
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/[\u2010-\u2015]/g, '-');
}

function gapOf(separator: string, name: string): number {
  if (separator === '') return GAP.none;
  if (/[\s_)\]]-|-[\s_]|--|__|[|:]/.test(separator)) return GAP.dash;
  if (/[,;()[\]]/.test(separator)) return GAP.comma;
  // A hyphen or underscore divides only where it does not stand in for every space.
  if (separator.includes('-') && /[\s_]/.test(name)) return GAP.hyphen;
  if (separator.includes('_') && /\s/.test(name)) return GAP.hyphen;
  return GAP.space;
}

/** Splits at punctuation, at camelCase humps and between letters and digits. */
export function toWords(text: string): Word[] {
  if (text.length > LONGEST_NAME) return [];
  const name = fold(text.trim());
  const words: Word[] = [];
  let end = 0;
  for (const match of name.matchAll(WORD)) {
    const separator = name.slice(end, match.index).replace(/\u200b/g, '');
    words.push({ text: match[0], separator, gap: end === 0 ? GAP.dash : gapOf(separator, name) });
    end = match.index + match[0].length;
  }
  return words;
}

/** One spelling for "Bass Clarinet", "bass-clarinet" and "Bassclarinet". */
export function runTogether(words: readonly Word[]): string {
  return words.reduce((text, word) => text + word.text, '');
}

/** The entries of a list that is written as one string. */
export function listed(list: string): string[] {
  return list.split(/\s+/).filter(Boolean);
}
