import type { Role } from '../ensembles/schemas.ts';
import { readRoles } from '../instruments/roles.ts';

/** A choir's numbered roles, such as Alto 1 and Alto 2, for a voice that a member list does not number. */
export interface UndividedVoice {
  /** The name of the merged role, such as "Alto". */
  name: string;
  /** The list's texts for this voice. */
  roleTexts: string[];
  keptRoleId: string;
  removedRoleIds: string[];
}

const NUMBER_SUFFIX = / \d+$/;

/** Excludes a voice that any of `roleTexts` numbers, or whose roles differ by more than a number. */
export function findUndividedVoices(
  roleTexts: readonly string[],
  roles: readonly Role[],
): UndividedVoice[] {
  // A text that names two voices, such as "Alto / Tenor", is left for the admin to decide.
  const listedParts = [...new Set(roleTexts)]
    .map(name => readRoles([{ name }], 'choir'))
    .filter(parts => parts.length === 1)
    .flat();
  const roleParts = readRoles(roles, 'choir');
  const voices = new Set(roleParts.map(part => part.instrument));

  return [...voices].flatMap(voice => {
    const listed = listedParts.filter(part => part.instrument === voice);
    if (listed.length === 0 || listed.some(part => part.numbers.length > 0)) return [];

    const voiceRoles = roleParts.filter(part => part.instrument === voice).map(part => part.role);
    const [keptRole, ...removedRoles] = voiceRoles;
    if (!keptRole || removedRoles.length === 0) return [];
    const name = keptRole.name.replace(NUMBER_SUFFIX, '');
    const isDivision = (role: Role): boolean =>
      role.name !== name && role.name.replace(NUMBER_SUFFIX, '') === name;
    if (!voiceRoles.every(isDivision)) return [];

    return {
      name,
      roleTexts: listed.map(part => part.role.name),
      keptRoleId: keptRole.id,
      removedRoleIds: removedRoles.map(({ id }) => id),
    };
  });
}
