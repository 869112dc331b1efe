import { expect, it } from 'vitest';
import { proposeParts } from './proposals.ts';

const UNSURE = { kind: 'unsure' };

function proposeUnnamedFile(type, roleNames: string[], isAlone = true) {
  const roles = roleNames.map(name => ({ id: name, name }));
  return proposeParts(
    { named: UNSURE, isAlone },
    [{ firstPage: 1, reading: UNSURE }],
    { type, roles },
    'en',
  );
}

it('proposes a single file that names no part to every role of a choir', () => {
  expect(proposeUnnamedFile('choir', ['Soprano', 'Alto', 'Piano'])).toMatchObject([
    { roleIds: ['Soprano', 'Alto', 'Piano'], doubt: null },
  ]);
});

it('asks a choir about a file that names no part, if it came with others', () => {
  expect(proposeUnnamedFile('choir', ['Soprano', 'Alto'], false)).toMatchObject([
    { roleIds: [], doubt: 'unnamed' },
  ]);
});

it('asks about a file that names no part in a band', () => {
  expect(proposeUnnamedFile('wind_band', ['Flute', 'Tuba'])).toMatchObject([
    { roleIds: [], doubt: 'unnamed' },
  ]);
});
