import { appendQuery } from './query-string.ts';

test('encodes reserved characters', () => {
  expect(appendQuery('/catalog', { q: 'Pomp & C+' })).toBe('/catalog?q=Pomp+%26+C%2B');
});

test('omits null and undefined, but not 0', () => {
  expect(appendQuery('/map', { lat: 0, type: undefined, before: null })).toBe('/map?lat=0');
});

test('extends an existing query string', () => {
  expect(appendQuery('/followers?pending=true', { before: 7 })).toBe(
    '/followers?pending=true&before=7',
  );
});
