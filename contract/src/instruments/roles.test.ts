import { describe, expect, it } from 'vitest';
import { startingLineUp } from '../ensembles/line-ups.ts';
import { LANGUAGES } from '../languages.ts';
import { instrumentName } from './names.ts';
import { partLabel } from './part-labels.ts';
import { createRoleMatcher, readRole } from './roles.ts';
import { shortLabel } from './short-labels.ts';
import { familyOf, INSTRUMENTS } from './terms.ts';

const rolesOf = type =>
  startingLineUp(type, 'en').flatMap(section => section.roles.map(name => ({ name })));

describe('typed text', () => {
  it.each([
    ['wind_band', '2nd clarinet', 'Clarinet 2'],
    ['wind_band', 'Klarinette II', 'Clarinet 2'],
    ['wind_band', 'deuxième clarinette', 'Clarinet 2'],
    ['wind_band', '2 clarinet', 'Clarinet 2'],
    ['wind_band', ' CL2 ', 'Clarinet 2'],
    ['wind_band', 'Trumpet 1 (section leader)', 'Trumpet 1'],
    ['wind_band', 'Saxo ténor 1', 'Tenor sax'],
    ['wind_band', '3rd trombone', 'Bass trombone'],
    ['brass_band', 'EEb Tuba', 'E♭ bass'],
    ['brass_band', 'Principal cornet', 'Solo cornet'],
    ['brass_band', 'Rep', 'Repiano cornet'],
    ['choir', 'A2', 'Alto 2'],
    ['wind_band', 'Clarinet', undefined],
    ['wind_band', 'Clarinet 4', undefined],
    ['wind_band', 'Tuba / Euphonium', undefined],
    ['wind_band', 'Treasurer', undefined],
    ['wind_band', 'Chef de pupitre', undefined],
    ['wind_band', '', undefined],
    ['brass_band', 'Bass', undefined],
    ['brass_band', 'Section rep', undefined],
    ['wind_band', 'Trombone, Bass', undefined],
  ])('in a %s, "%s" is %s', (type, text, name) => {
    expect(createRoleMatcher(rolesOf(type), type)(text)?.name).toBe(name);
  });

  it('finds a role outside the vocabulary by its spelling', () => {
    const roles = [{ name: 'Nyckelharpa' }, { name: 'Balalaïka' }, { name: '二胡' }];
    const match = createRoleMatcher(roles, 'custom');
    expect(['NYCKELHARPA', 'balalaika', '二胡'].map(match)).toEqual(roles);
  });
});

describe.each(LANGUAGES)('display names in %s', language => {
  it('differ from each other', () => {
    expect(new Set(INSTRUMENTS.map(id => instrumentName(id, language))).size).toBe(
      INSTRUMENTS.length,
    );
  });

  it('read back as their instrument', () => {
    const read = id =>
      readRole(instrumentName(id, language), familyOf(id) === 'voice' ? 'choir' : 'wind_band')
        ?.instrument;
    expect(INSTRUMENTS.map(read)).toEqual(INSTRUMENTS);
  });
});

it('labels a seat', () => {
  expect(shortLabel(readRole('2nd Clarinet', 'wind_band'), 'en')).toBe('Cl 2');
  expect(shortLabel(readRole('Trombone 1', 'wind_band'), 'de')).toBe('Pos 1');
});

it('labels a part', () => {
  const part = readRole('Euphonium Bb TC', 'wind_band');
  expect(partLabel([part], 'en')).toBe('Euphonium (B♭, treble clef)');
  expect(partLabel([part], 'fr')).toBe('Euphonium (si♭, clé de sol)');
});
