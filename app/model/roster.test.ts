import { buildRoster } from './roster.ts';

const sections = [
  { name: 'Flutes', roles: [{ id: 'flute', name: 'Flute 1' }] },
  { name: 'Basses', roles: [{ id: 'tuba', name: 'Tuba' }] },
];
const person = (name, roleId, rest = {}) => ({ name, roleId, status: 'permanent', ...rest });

test('lists those without a role, then score order with leaders first, then the invited', () => {
  const members = [
    person('Ada', 'tuba'),
    person('Bea', 'flute', { status: 'extra' }),
    person('Finn', 'flute'),
    person('Émile', 'flute'),
    person('Zoe', 'flute', { isLeader: true }),
    person('Yan', null),
  ];
  const roster = buildRoster(sections, members, [person('Abe', 'flute')]);
  expect(roster.map(entry => entry.name)).toEqual([
    'Yan',
    'Zoe',
    'Émile',
    'Finn',
    'Bea',
    'Ada',
    'Abe',
  ]);
  expect(roster.at(-1)).toMatchObject({
    kind: 'invitation',
    roleName: 'Flute 1',
    sectionName: 'Flutes',
  });
});
