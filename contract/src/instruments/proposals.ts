import type { EnsembleType } from '../ensembles/terms.ts';
import { playersOf } from './players.ts';
import type { PartReading } from './readings.ts';
import { readRoles } from './roles.ts';

export type Proposal<Role> =
  /** Never empty, and in the order in which the roles were given. */
  | { kind: 'roles'; roles: Role[] }
  /** A full score, which belongs to no role. */
  | { kind: 'score' }
  | { kind: 'ask' };

/** Proposes who gets each file. Build it once for an ensemble's roles. */
export function createRoleProposer<Role extends { name: string }>(
  roles: readonly Role[],
  type: EnsembleType,
): (reading: PartReading) => Proposal<Role> {
  const lineUp = readRoles(roles, type);
  return reading => {
    if (reading.kind === 'score') return { kind: 'score' };
    if (reading.kind === 'unsure') return { kind: 'ask' };
    const found = new Set(
      reading.kind === 'voices'
        ? lineUp
            .filter(({ instrument }) => reading.voices.includes(instrument))
            .map(({ role }) => role)
        : reading.parts.flatMap(part => playersOf(part, lineUp)),
    );
    return found.size > 0
      ? { kind: 'roles', roles: roles.filter(role => found.has(role)) }
      : { kind: 'ask' };
  };
}
