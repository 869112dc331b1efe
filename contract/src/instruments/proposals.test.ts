import { expect, it } from 'vitest';
import { startingLineUp } from '../ensembles/line-ups.ts';
import { readPartFileName } from './file-names.ts';
import { createRoleProposer } from './proposals.ts';

function propose(type, file, extraRoles = []) {
  const names = [...startingLineUp(type, 'en').flatMap(section => section.roles), ...extraRoles];
  const proposal = createRoleProposer(
    names.map(name => ({ name })),
    type,
  )(readPartFileName(`${file}.pdf`, type));
  return proposal.roles?.map(role => role.name).join(', ') ?? proposal.kind;
}

const EVERY_VOICE = 'Soprano 1, Soprano 2, Alto 1, Alto 2, Tenor 1, Tenor 2, Bass 1, Bass 2';

it.each([
  ['wind_band', 'Clarinet', 'Clarinet 1, Clarinet 2, Clarinet 3'],
  ['wind_band', 'Horn 1 & 3 in Eb', 'Horn 1, Horn 3'],
  ['wind_band', 'Tuba 2', 'Tuba'],
  ['wind_band', 'Trombone 1-3', 'Trombone 1, Trombone 2, Bass trombone'],
  ['wind_band', 'Cornet 2', 'Trumpet 2'],
  ['wind_band', 'Baritone TC', 'Euphonium'],
  ['wind_band', 'Tenorhorn in B', 'Euphonium'],
  ['wind_band', 'Clarinet 4', 'ask'],
  ['wind_band', 'Harp', 'ask'],
  ['wind_band', 'scan0007', 'ask'],
  ['wind_band', 'Full score', 'score'],
  ['wind_band', 'SATB', 'ask'],
  ['orchestra', 'Cello and Bass', 'Cello, Double bass'],
  ['orchestra', 'Piccolo', 'ask'],
  ['orchestra', 'Violin solo', 'ask'],
  ['brass_band', 'Eb Bass', 'E♭ bass'],
  ['brass_band', 'Basses', 'E♭ bass, B♭ bass'],
  ['brass_band', 'Solo Horn', 'Solo horn'],
  ['brass_band', '1st Cornet', 'Solo cornet'],
  ['fanfare', 'Bugel Es', 'E♭ flugelhorn'],
  ['fanfare', 'Bugel 4', 'ask'],
  ['big_band', 'Trombone 4', 'Bass trombone'],
  ['big_band', 'String Bass', 'Bass'],
  ['choir', 'Anthem SATB', EVERY_VOICE],
  ['choir', 'Anthem - Vocal Score', EVERY_VOICE],
  ['choir', 'Anthem TTBB', 'Tenor 1, Tenor 2, Bass 1, Bass 2'],
  ['choir', 'Bass Clarinet', 'ask'],
])('in a %s, %s goes to: %s', (type, file, expected) => {
  expect(propose(type, file)).toBe(expected);
});

it('keeps the bass clarinet and the bass voices apart', () => {
  expect(propose('choir', 'Bass Clarinet', ['Bass clarinet'])).toBe('Bass clarinet');
  expect(propose('choir', 'Bass', ['Bass clarinet'])).toBe('Bass 1, Bass 2');
});
