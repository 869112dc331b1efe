import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import { ENSEMBLE_TYPES, MEMBER_STATUSES } from '@ripieno/contract/ensembles/terms';
import { readChairs } from '@ripieno/contract/seating/chairs';
import fc from 'fast-check';

/** A new ensemble's line-up. Ids are places in it, so they are the same in every language. */
export function ensembleOf(type, language = 'en') {
  const sections = startingLineUp(type, language).map(({ name, roles }, order) => ({
    id: `s${order}`,
    name,
    order,
    roles: roles.map((role, at) => ({ id: `r${order}.${at}`, name: role })),
  }));
  const chairs = readChairs({ type, sections });
  const named = (role: string) => [...chairs.values()].find(({ name }) => name === role);
  return {
    type,
    chairs,
    sectionOf: (role: string) => named(role).section.id,
    player: (name: string, role: string, more = {}) => ({
      id: name,
      name,
      roleId: named(role).id,
      status: 'permanent',
      isLeader: false,
      ...more,
    }),
  };
}

const someone = fc.record({
  name: fc.constantFrom('Ann', 'Ben', 'Cas', 'Dee', 'Eli'),
  role: fc.nat(999),
  status: fc.constantFrom(...MEMBER_STATUSES),
  isLeader: fc.nat(5).map(roll => roll === 1),
});

/** Any type of ensemble with up to this many members, some of them without a role. */
export const rosters = (maxLength: number) =>
  fc
    .tuple(
      fc.constantFrom(...ENSEMBLE_TYPES.map(type => ensembleOf(type))),
      fc.array(someone, { maxLength, size: 'max' }),
    )
    .map(([{ type, chairs }, people]) => {
      const roleIds = [...chairs.keys(), null];
      const players = people.map(({ role, ...person }, at) => ({
        ...person,
        id: `m${at}`,
        roleId: roleIds[role % roleIds.length],
      }));
      return { type, chairs, players };
    });
