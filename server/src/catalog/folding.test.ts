import fc from 'fast-check';
import { expect, test } from 'vitest';
import { identityOf, termsIn } from './folding.ts';

const identity = (title: string) => identityOf({ title, composer: 'Anon', arranger: '' });

test.each([
  ["L'Arlésienne, Suite No.1", 'l’arlesienne   suite no 1'],
  ['Sonata in F♯', 'Sonata in F#'],
  ['Große Fuge', 'GROSSE FUGE'],
  ['Chœur des Łemkos', 'Choeur des Lemkos'],
  ['Marche E-flat', 'Marche E flat'],
])('%s is the same piece as %s', (one, other) => {
  expect(identity(one)).toBe(identity(other));
});

test.each([
  ['Sonata in F', 'Sonata in F#'],
  ['Sonata in B', 'Sonata in B♭'],
  ['Op. 1, 2', 'Op. 12'],
  ['茉莉花', '赛马'],
  ['かき', 'かぎ'],
  ['?', '!'],
])('%s is another piece than %s', (one, other) => {
  expect(identity(one)).not.toBe(identity(other));
});

test('case, spacing and punctuation never make a new piece', () => {
  const words = fc.array(fc.stringMatching(/^[a-zéüř]{1,8}$/), { minLength: 1 });
  fc.assert(
    fc.property(words, fc.constantFrom(', ', '  ', ' – ', '. '), (title, gap) => {
      expect(identity(title.join(gap).toUpperCase().normalize('NFD'))).toBe(
        identity(title.join(' ')),
      );
    }),
  );
});

test('search terms hold nothing that a text query would read as syntax', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), text => {
      for (const term of termsIn(text)) expect(term).toMatch(/^[^'\\\s]+$/);
    }),
  );
});
