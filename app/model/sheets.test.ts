import { lendersFor, neighbourIn, sheetsOf } from './sheets.ts';

const part = (roleId, label, more = {}) => ({
  roleId,
  label,
  fileKey: label,
  isBorrowed: false,
  ...more,
});

test('a file is listed once, under the roles that it was filed for', () => {
  const loan = part('h1', 'Horn 3', { isBorrowed: true });
  const shared = [
    part('s', 'Soprano', { fileKey: 'choir' }),
    part('a', 'Alto', { fileKey: 'choir' }),
  ];
  expect(sheetsOf([loan, part('h3', 'Horn 3'), ...shared])).toMatchObject([
    { label: 'Horn 3', roleIds: ['h3'], loans: [loan], part: { isBorrowed: false } },
    { label: '', roleIds: ['s', 'a'] },
  ]);
});

test('a role is offered the parts of its own section first, and no score', () => {
  const sections = [['sax'], ['h1', 'h2', 'h3']].map(ids => ({ roles: ids.map(id => ({ id })) }));
  const parts = [part(null, ''), part('sax', 'Sax'), part('h1', 'Horn 1'), part('h3', 'Horn 3')];
  expect(lendersFor('h1', parts, sections).map(({ label }) => label)).toEqual(['Horn 3', 'Sax']);
});

test('turning on passes over silent pieces and keeps to the clef', () => {
  const parts = [part('e', 'Bass clef'), part('e', 'Treble clef')];
  const pieces = [
    { id: 'a', parts },
    { id: 'tacet', parts: [] },
    { id: 'c', parts },
  ];
  const open = { piece: pieces[0], part: parts[1] };
  expect(neighbourIn({ pieces }, open, 1)).toEqual({ piece: pieces[2], part: parts[1] });
  expect(neighbourIn({ pieces }, open, -1)).toBeUndefined();
});
