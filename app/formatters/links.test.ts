import fc from 'fast-check';
import { splitAtLinks } from './links.ts';

const urlsIn = text => splitAtLinks(text).flatMap(run => run.url ?? []);

test.each([
  ['Parking (see https://example.org/map?a=1&b=2).', ['https://example.org/map?a=1&b=2']],
  ['www.example.org, or horn@example.org', ['https://www.example.org', 'mailto:horn@example.org']],
  ['javascript:alert(1) file:///etc/hosts', []],
  ['From bar 12.Then at 19.30', []],
])('%s', (text, urls) => expect(urlsIn(text)).toEqual(urls));

test('no character is lost or added', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('\n', ' ', 'https://example.org/é'),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const text = pieces.join('');
      expect(
        splitAtLinks(text)
          .map(run => run.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 7 },
  );
});
