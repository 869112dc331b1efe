import { describe, expect, it } from 'vitest';
import { readPartFileName } from './file-names.ts';

const AMBIGUOUS_NAMES = {
  'a number after unknown words': ['Gala - Trumpet easy 2'],
  'a number that may count pages or movements': ['Gala - Flute 1 of 2', 'Suite - II. Flauto'],
  'numbers that may end the title': ['Dances 1 & 2 Clarinet'],
  'an alto that may be an alternative': ['Gala - Flute Alt'],
  'a size within one family': ['Clarinet Quartet - Bass', 'Sax Trio - Baritone'],
  'a title like a part, after a part': ['Oboe - TR4 Rally - Composer'],
  'a pair of horns that may be a range': ['Gala - Horn 1-3', 'Gala - Horn 2-4'],
  'a line of a flexible arrangement': ['Gala - Part 3 - Clarinet', '2. Stimme in B Trompete'],
  'an initial that may be a key': ['Gala - B. Trombone', 'Gala - E. Horn', 'Polka - B-Kl 2'],
  'an instrument without an id': [
    'Bass Trumpet',
    'Synth Bass',
    'fluteTenor',
    'Wagner Tuba 1',
    'Steel Drums',
    'Baritone Ukulele',
  ],
  'a part rewritten for another instrument': ['Horn 1 for Alto Sax', 'Fagott statt Cello'],
  'a score that may hold parts': ['Gala - Score & Parts', 'Partitur + Stimmen'],
  'a name inside a title beside a weak one': ['Piano Lesson - Bells'],
  'a foreign word that ends in a name': ['Valthorn 1'],
  'a person or a scanner': ['Liberty Bell (Sousa)', 'Gala - Dr. Smith', 'HP0001'],
};

describe.each(Object.entries(AMBIGUOUS_NAMES))('%s', (_, names) => {
  it.each(names)('is unsure in %s', name => {
    expect(readPartFileName(`${name}.pdf`, 'wind_band').kind).toBe('unsure');
  });
});

it('is unsure which division a lettered voice is', () => {
  expect(readPartFileName('Evening Hymn - Tenor B.pdf', 'choir').kind).toBe('unsure');
});

it("is unsure whether an orchestra's bass after a chorus sings", () => {
  expect(readPartFileName('Requiem - Chorus - Bass.pdf', 'orchestra').kind).toBe('unsure');
});
