import { findServerProblem, parseServerUrl } from './server-url.ts';

test.each([
  ['band.example.org', 'https://band.example.org'],
  [' HTTPS://Band.Example.org/ ', 'https://band.example.org'],
  ['https://band.example.org/app/join/AbC?from=mail', 'https://band.example.org'],
  ['band.example.org:8443', 'https://band.example.org:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('"%s" is parsed as %s', (address, expected) => {
  expect(parseServerUrl(address)).toBe(expected);
});

test.each(['', 'https://', 'our band', 'ada@example.org', 'ftp://band.example.org'])(
  '"%s" is not a server address',
  address => {
    expect(parseServerUrl(address)).toBeNull();
  },
);

test('a build for an https server rejects an http server', async () => {
  expect(await findServerProblem('http://band.invalid', 'https://band.invalid')).toBe('insecure');
});
