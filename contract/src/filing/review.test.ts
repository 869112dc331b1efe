import { expect, it } from 'vitest';
import { reviewFiling } from './review.ts';

const ROLES = ['Flute', 'Oboe', 'Horn', 'Tuba'].map(name => ({ id: name, name }));
const file = (roleIds, label = '', fate = 'roles') => ({ parts: [{ roleIds, label, fate }] });
const held = (roleId, label, isBorrowed = false) => ({ roleId, label, isBorrowed });

it('tells what each part replaces or joins, and who is left without music', () => {
  const published = [held('Flute', 'flute'), held('Flute', 'Piccolo'), held('Oboe', 'Flute', true)];
  const files = [file(['Flute']), file(['Oboe']), file(['Horn'], '', 'left_out'), file([])];
  const { entries, rolesWithoutMusic } = reviewFiling(files, ROLES, published);
  expect(entries).toMatchObject([
    { outcome: 'ready', replaces: [published[0]], joins: [published[1]] },
    { outcome: 'ready', replaces: [published[2]], joins: [] },
    { outcome: 'left_out' },
    { outcome: 'undecided' },
  ]);
  expect(rolesWithoutMusic).toEqual(ROLES.slice(2));
});

it('finds the parts that would take one place', () => {
  const score = file([], '', 'score');
  const files = [
    file(['Horn', 'Tuba']),
    file(['Tuba'], 'TUBA'),
    file(['Tuba'], 'In C'),
    score,
    score,
  ];
  const outcomes = reviewFiling(files, ROLES, []).entries.map(entry => entry.outcome);
  expect(outcomes).toEqual(['clash', 'clash', 'ready', 'clash', 'clash']);
});
