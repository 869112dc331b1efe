import { groupBySection, selectRoles } from './attendance-sections.ts';

const section = (name, ...roles) => ({
  id: name,
  name,
  roles: roles.map(role => ({ id: role, name: role })),
});
const sections = [section('Flutes', 'Flute 1'), section('Horns', 'Horn 1', 'Horn 2', 'Horn 3')];

test('players are grouped by section in score order', () => {
  const groups = groupBySection([{ roleId: 'Horn 3' }, { roleId: 'Horn 1' }], sections);
  expect(groups).toMatchObject([
    { section: { name: 'Horns' }, players: [{ roleName: 'Horn 1' }, { roleName: 'Horn 3' }] },
  ]);
});

test('players with no role or an unknown role form the last group', () => {
  const groups = groupBySection([{ roleId: null }, { roleId: 'new' }], sections);
  expect(groups).toMatchObject([{ section: null, players: [{ roleId: null }, { roleId: 'new' }] }]);
});

test('roles are selected in score order', () => {
  const roles = selectRoles(sections, ['Horn 2', 'Flute 1']);
  expect(roles.map(({ name }) => name)).toEqual(['Flute 1', 'Horn 2']);
});
