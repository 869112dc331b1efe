import { describe, expect, it } from 'vitest';
import { readPartFileName } from '../instruments/file-names.ts';
import { createRoleProposer } from '../instruments/proposals.ts';
import { createRoleMatcher, readRole } from '../instruments/roles.ts';
import { LANGUAGES } from '../languages.ts';
import { startingLineUp } from './line-ups.ts';
import { ENSEMBLE_TYPES } from './terms.ts';

const rolesOf = (type, language) =>
  startingLineUp(type, language).flatMap(section => section.roles.map(name => ({ name })));
const EVERY_LINE_UP = ENSEMBLE_TYPES.flatMap(type => LANGUAGES.map(language => [type, language]));

describe.each(EVERY_LINE_UP)('a new %s in %s', (type, language) => {
  const roles = rolesOf(type, language);
  const match = createRoleMatcher(roles, type);

  it('has distinct sections, and roles that read back as themselves', () => {
    const sections = startingLineUp(type, language).map(section => section.name);
    expect(new Set(sections).size).toBe(sections.length);
    expect(roles.map(role => match(role.name))).toEqual(roles);
  });

  if (type === 'custom') return;

  it('knows each role by its name in every other language', () => {
    for (const other of LANGUAGES)
      expect(rolesOf(type, other).map(role => match(role.name))).toEqual(roles);
  });

  it('gives a file that is named after a role to that role alone', () => {
    const propose = createRoleProposer(roles, type);
    const players = roles.filter(role => readRole(role.name, type).instrument !== 'conductor');
    const proposed = players.map(
      role => propose(readPartFileName(`Gala - ${role.name}.pdf`, type)).roles,
    );
    expect(proposed).toEqual(players.map(role => [role]));
  });
});
