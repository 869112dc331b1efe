import { expect, it } from 'vitest';
import { startingLineUp } from '../ensembles/line-ups.ts';
import { findUndividedVoices } from './undivided-voices.ts';

const createRoles = (names: string[]) => names.map(name => ({ id: name, name }));
const createChoirRoles = (language = 'en') =>
  createRoles(startingLineUp('choir', language).flatMap(section => section.roles));

it('merges the numbered roles of a voice that the list does not number', () => {
  expect(findUndividedVoices(['Alto', 'altos', 'Alto'], createChoirRoles())).toEqual([
    {
      name: 'Alto',
      roleTexts: ['Alto', 'altos'],
      keptRoleId: 'Alto 1',
      removedRoleIds: ['Alto 2'],
    },
  ]);
});

it.each([
  ['en', ['S', 'A', 'T', 'B'], ['Soprano', 'Alto', 'Tenor', 'Bass']],
  ['de', ['Alt', 'Sopran'], ['Sopran', 'Alt']],
  ['en', ['Soprano', 'Soprano 2', 'Tenor'], ['Tenor']],
  ['en', ['Alto / Tenor', 'Piano', ''], []],
])('in a choir with %s role names, the texts %j merge %j', (language, roleTexts, expectedNames) => {
  const voices = findUndividedVoices(roleTexts, createChoirRoles(language));
  expect(voices.map(({ name }) => name)).toEqual(expectedNames);
});

it.each([[['Alto', 'Alto 1', 'Alto 2']], [['Alto Decani', 'Alto Cantoris']]])(
  'keeps the custom roles %j',
  names => {
    expect(findUndividedVoices(['Alto'], createRoles(names))).toEqual([]);
  },
);
