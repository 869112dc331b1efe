import type { Section } from '../ensembles/schemas.ts';
import type { EnsembleType } from '../ensembles/terms.ts';
import type { PartName } from '../instruments/readings.ts';
import { readRole } from '../instruments/roles.ts';
import { shortLabel } from '../instruments/short-labels.ts';
import type { Language } from '../languages.ts';
import type { Player } from './schemas.ts';

export interface LineUp {
  type: EnsembleType;
  sections: readonly Section[];
}

/** A role, with what seating needs to know of it. */
export interface Chair {
  id: string;
  name: string;
  section: Section;
  /** Its place among all the ensemble's roles. */
  order: number;
  part: PartName | undefined;
}

/** By role id. Looking up the null of a member without a role gives nothing. */
export type Chairs = ReadonlyMap<string | null, Chair>;

export function readChairs({ type, sections }: LineUp): Chairs {
  const roles = sections.flatMap(section => section.roles.map(role => ({ ...role, section })));
  return new Map(
    roles.map((role, order) => [role.id, { ...role, order, part: readRole(role.name, type) }]),
  );
}

export const chairLabel = ({ part, name }: Chair, language: Language): string =>
  part ? shortLabel(part, language) : name;

/** A conductor's place is the podium, so they need no seat. */
export const conducts = (player: Player, chairs: Chairs): boolean =>
  chairs.get(player.roleId)?.part?.instrument === 'conductor';
