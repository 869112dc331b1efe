import { SECTION_NAMES } from '../ensembles/line-ups-names.ts';
import type { Role } from '../ensembles/schemas.ts';
import type { EnsembleType } from '../ensembles/terms.ts';
import { readHeading } from '../instruments/headings.ts';
import { createRoleMatcher, parseRoleName } from '../instruments/roles.ts';
import { plain } from './words.ts';

/** What a cell's text means in one ensemble. */
export interface LineUpReader {
  roleOf(text: string): Role | undefined;
  mentionsInstrument(text: string): boolean;
  /** The name of a section, role or instrument and nothing else, which "Anna Horn" is not. */
  namesGroup(text: string): boolean;
}

// A long list repeats the same few texts.
function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return text => (known.has(text) ? known : known.set(text, read(text))).get(text) as Value;
}

export function createLineUpReader(
  sections: readonly { name: string; roles: readonly Role[] }[],
  type: EnsembleType,
): LineUpReader {
  const roles = sections.flatMap(section => section.roles);
  const ownNames = [...sections, ...roles].map(({ name }) => name);
  const groups = new Set(
    [...ownNames, ...Object.values(SECTION_NAMES).flat()].map(plain).filter(Boolean),
  );
  return {
    roleOf: remembering(createRoleMatcher(roles, type)),
    mentionsInstrument: remembering(text => parseRoleName(text, type).length > 0),
    namesGroup: remembering(
      text => groups.has(plain(text)) || !!readHeading(text.toUpperCase(), type),
    ),
  };
}
