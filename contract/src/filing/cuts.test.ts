import fc from 'fast-check';
import { expect, it } from 'vitest';
import { partLabel } from '../instruments/part-labels.ts';
import { findCuts } from './cuts.ts';
import { readSigns } from './page-signs.ts';
import { toPhrases } from './page-text.ts';

/** Words are `[text, size, left, baseline]`, in points on A4. */
function page(words, top?: number, { left = 40, staves = 1 } = {}) {
  const placed = words
    .filter(([text]) => text)
    .map(([text, size, x, baseline]) => ({
      text,
      size,
      left: x,
      right: x + (text.length * size) / 2,
      baseline,
    }));
  const staff = { top: top / 842, left: left / 595, height: 0.024, systemHeight: 0.06 * staves };
  return { phrases: toPhrases(placed, { width: 595, height: 842 }), staff: top ? staff : null };
}

const TITLE = 'Harbour Lights';
const blank = page([]);
const cover = (name, title = TITLE) =>
  page([
    [title, 30, 200, 300],
    [name, 20, 250, 450],
  ]);
const opening = (name, { title = TITLE, left = 40, more = [] } = {}) =>
  page([[name, 13, left, 45], [title, 24, 220, 85], ...more], 160);
const later = (number, { header = '', cue = '' } = {}) =>
  page(
    [
      [`${number}`, 10, 550, 35],
      [header, 10, 200, 35],
      [cue, 9, 120, 72],
    ],
    80,
  );
const movement = (number, title) =>
  page(
    [
      [`${number}`, 10, 550, 35],
      [title, 16, 220, 70],
    ],
    120,
  );

const cutsIn = (pages, type = 'wind_band') =>
  findCuts(pages.map(text => readSigns(text, type))).map(
    ({ firstPage, reading }) =>
      `${firstPage} ${reading.kind === 'part' ? partLabel(reading.parts, 'en') : reading.kind}`,
  );

const NAMES = ['Flute 1', 'Flute 2', 'Oboe', 'Bass clarinet', 'Horn 3', 'Tuba', 'Timpani'];

it('finds the parts of a set in any house style, whatever cues and titles name', () => {
  const style = fc.record({
    title: fc.constantFrom(TITLE, 'Clarinet Polka', 'Trumpet Voluntary'),
    left: fc.constantFrom(40, 260, 460),
    covers: fc.boolean(),
    numbers: fc.boolean(),
    headers: fc.boolean(),
  });
  const part = fc.record({
    name: fc.constantFrom(...NAMES),
    rest: fc.array(fc.constantFrom('', 'blank', 'movement', ...NAMES), { maxLength: 5 }),
  });
  const parts = fc.uniqueArray(part, { minLength: 1, selector: ({ name }) => name });
  fc.assert(
    fc.property(style, parts, ({ title, left, covers, numbers, headers }, parts) => {
      const pages = [];
      const expected = parts.map(({ name, rest }) => {
        const start = pages.length;
        if (covers) pages.push(cover(name, title), blank);
        pages.push(opening(name, { title, left }));
        for (const kind of rest) {
          const number = numbers ? pages.length - start + 1 : '';
          if (kind === 'blank') pages.push(blank);
          else if (kind === 'movement') pages.push(movement(number, 'Trumpet Tune'));
          else
            pages.push(later(number, { header: headers ? `${title} – ${name}` : '', cue: kind }));
        }
        return `${start + 1} ${name}`;
      });
      expect(cutsIn(pages)).toEqual(expected);
    }),
  );
});

it('cuts where the title returns, and asks if the name is unknown', () => {
  const pages = ['Oboe', 'Nyckel', ''].map(name => opening(name, { title: 'Clarinet Polka' }));
  expect(cutsIn(pages)).toEqual(['1 Oboe', '2 unsure', '3 unsure']);
});

it('cuts where the page numbers start again under a new name', () => {
  const untitled = name => opening(name, { title: '' });
  expect(cutsIn([untitled('Oboe'), later(2), untitled('Tuba'), later(2)])).toEqual([
    '1 Oboe',
    '3 Tuba',
  ]);
});

it('takes a missing name from the running header', () => {
  const pages = [opening('Oboe'), opening(''), later('', { header: 'Bassoon 2 - p. 2' })];
  expect(cutsIn(pages)).toEqual(['1 Oboe', '2 Bassoon 2']);
});

it('does not take a page number for the number of a part', () => {
  const pages = [opening('Viola'), ...[2, 3, 4].map(n => later('', { header: `Viola ${n}` }))];
  expect(cutsIn(pages, 'orchestra')).toEqual(['1 Viola']);
});

it('keeps movements together, but not two copies or two clefs of a part', () => {
  const second = opening('Horn 1 in D', { more: [['II. Adagio', 14, 250, 115]] });
  expect(cutsIn([opening('Horn 1 in F'), second])).toEqual(['1 Horn 1 (F)']);
  expect(cutsIn([opening('Oboe'), opening('Oboe')])).toEqual(['1 Oboe', '2 Oboe']);
  expect(cutsIn([opening('Euphonium T.C.'), opening('Euphonium B.C.')])).toEqual([
    '1 Euphonium (treble clef)',
    '2 Euphonium (bass clef)',
  ]);
});

it('knows a score by its staves, and a part by the name before its first one', () => {
  const names = NAMES.map((name, n) => [name, 9, 20, 175 + 50 * n]);
  const list = page(NAMES.map((name, n) => [name, 12, 250, 200 + 30 * n]));
  const score = page([[TITLE, 24, 220, 85], ...names], 160, { left: 100, staves: 7 });
  const part = page([[TITLE, 24, 220, 85], names[0]], 160, { left: 100 });
  const scoreGoesOn = page(names, 160, { left: 100, staves: 7 });
  expect(cutsIn([cover(''), list, score, scoreGoesOn, part])).toEqual(['1 score', '5 Flute 1']);
});

it.each([
  ['B> Clarinet l', 'Clarinet 1 (B♭)'],
  ['Ist Hornin F', 'Horn 1 (F)'],
  ['Flite Il', 'Flute 2'],
  ['Fagott obligat I u. II', 'Bassoon 1/2'],
])('reads the scanned name "%s"', (text, label) => {
  expect(cutsIn([opening(text)])).toEqual([`1 ${label}`]);
});
