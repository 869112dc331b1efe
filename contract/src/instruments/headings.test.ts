import { expect, it } from 'vitest';
import { readHeading } from './headings.ts';

it.each([
  ['Violoncello', 'cello', []],
  ['2nd B♭ CLARINET', 'clarinet', [2]],
  ['1. Violine', 'violin', [1]],
  ['Corni I e II in Fa', 'horn', [1, 2]],
  ['Timpani in C, G', 'timpani', []],
  ['Recorder 1 (Treble, Tenor)', 'recorder', [1]],
  ['Oboe 1 2', 'oboe', [1]],
  ['Violino II 14', 'violin', [2]],
])('reads the heading %s', (line, instrument, numbers) => {
  expect(readHeading(line, 'orchestra').parts).toMatchObject([{ instrument, numbers }]);
});

it.each([
  '5. Air with two flutes',
  'Trumpet Tune',
  'The Fife and Drum',
  'Tenor solo',
  'Bass solo',
  'Bass and Chorus',
  'Chorus',
  'Oboe tacet',
  'to Piccolo',
  'Vln. 1',
  'piano',
  'Allegro',
  '12',
  '',
])('finds no heading in "%s"', line => {
  expect(readHeading(line, 'orchestra')).toBeUndefined();
});

it('reads voices and scores', () => {
  expect(readHeading('Tenor', 'choir').parts).toMatchObject([{ instrument: 'tenor' }]);
  expect(readHeading('Full Score', 'orchestra')).toEqual({ kind: 'score' });
});
