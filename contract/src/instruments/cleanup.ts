type Replacement = readonly [pattern: RegExp, replacement: string];

/** Characters that an export, archive or upload has garbled. */
const ENCODING_REPAIRS: readonly Replacement[] = [
  // UTF-8 that was decoded as Windows-1252
  [/â™\u00ad?/g, '♭'],
  [/Â(?=[º°ª])/g, ''],
  // The same for an accented letter, as in "FlÃ¶te". The lexicon has each name without that letter.
  [/Ã[\u0080-\u00bfŸ]/g, ''],
  // A placeholder for the flat sign: "E? Clarinet", "E__Clarinet"
  [/((?:^|[^A-Za-z])(?:[BE]|[SM]i))(?:[?\ufffd]|_(?=[\s_]))/g, '$1♭'],
];

/** Text that would be misread as a part number or an abbreviation, removed in this order. */
const NOISE_PATTERNS = [
  /(\.?pdf){1,2}$/i,
  // Duplicates: "(1)", "copy 2", "scan 3"
  /(\s?\(\d{1,2}\)|[\s_]([ck]op(y|ie|ia)|scan|revised)[\s_]?\d)+$/i,
  /^[ck]op(y|ie|ia) (of|de|di|von|van) /i,
  // Versions. A capital "V2" may be the second violin.
  /[\s_-](v\d+|\d\.0)$/,
  // Dates that start with the day or month: "1.2.2031", "3-4-31"
  /[\s_(]\d{1,2}([-.])\d{1,2}\1\d{2,4}/g,
  // "12 Jan 2031"
  /[\s_(-]\d\d[\s_-]?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[\s_-]?\d{2,4}/i,
  // Academic terms: "F23". After a horn, the same text is a key and two parts.
  /(?<!(?:ho+rns?|cors?|corni|trompas?|[\s_](?:in|en)))[\s_-]fa?2\d(?!\d)/i,
  // Scanner serials: "HP0001"
  /^[A-Z]{2}[-_]?\d{4,}/,
  // "5-string Bass", "Tuba 8vb"
  /[4-7]-string|(?<!\d)8v[ab](?![a-z])/,
];

/** Beside a piccolo or flute, "Db" is the key and no double bass. */
const D_FLAT = /(?<=(?:in|piccolo|flute)[\s_(]+)db(?![a-z])|(?<![a-z])db(?=[\s_]+(?:picc|flute))/i;

/** "Horn-01-02" is a pair of parts. After a year, the same digits are a date. */
const PADDED_PAIR = /(?<=[a-z][\s_-])0(1(?=[-_]02)|3(?=[-_]04))[-_]0(\d)(?![-_]?\d)/i;

function decodeUrlEscapes(fileName: string): string {
  // Forms send a space as "+".
  const plusIsSpace = !/[\s_]/.test(fileName) && fileName.split('+').length > 2;
  const name = plusIsSpace ? fileName.replace(/(\D)\+|\+(?=\D)/g, '$1 ') : fileName;
  return name.replace(/(%[\da-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // Not UTF-8, so the letter is dropped like any other garbled one.
      return '';
    }
  });
}

/** Repairs the encoding of `fileName`, and removes what says nothing about the part. */
export function cleanFileName(fileName: string): string {
  const repaired = ENCODING_REPAIRS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    decodeUrlEscapes(fileName),
  )
    .replace(D_FLAT, 'Dflat')
    .replace(PADDED_PAIR, '$1+$2');
  return NOISE_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), repaired);
}
