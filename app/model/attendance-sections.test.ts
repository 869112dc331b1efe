import { attendanceBySection } from './attendance-sections.ts';

const section = (name, ...roles) => ({
  id: name,
  name,
  roles: roles.map(role => ({ id: role, name: role })),
});
const sections = [section('Flutes', 'Flute 1'), section('Horns', 'Horn 1', 'Horn 2', 'Horn 3')];

test('players are counted in their section, and a role that all have declined is named', () => {
  const groups = attendanceBySection(
    [
      { roleId: 'Horn 3', answer: 'no' },
      { roleId: 'Horn 1', answer: 'no' },
      { roleId: 'Horn 1', answer: 'pending' },
    ],
    sections,
  );
  expect(groups).toMatchObject([
    {
      section: { name: 'Horns' },
      counts: { yes: 0, late: 0, no: 2, pending: 1 },
      uncoveredRoles: ['Horn 3'],
    },
  ]);
  expect(groups[0].players.map(player => player.roleName)).toEqual(['Horn 1', 'Horn 1', 'Horn 3']);
});

test('nobody is lost for having no role, or one that this device has not heard of yet', () => {
  const groups = attendanceBySection(
    [
      { roleId: null, answer: 'yes' },
      { roleId: 'new', answer: 'late' },
    ],
    sections,
  );
  expect(groups).toMatchObject([{ section: null, counts: { yes: 1, late: 1 } }]);
});
