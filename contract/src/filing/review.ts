import type { Role } from '../ensembles/schemas.ts';
import type { Part } from '../music/parts.ts';
import type { DraftFile, DraftPart } from './schemas.ts';

type Published = Pick<Part, 'roleId' | 'label' | 'isBorrowed'>;

/** What confirming would do with one part. */
export interface Entry {
  file: DraftFile;
  part: DraftPart;
  /** Two parts `clash` when they would reach one role under one label. */
  outcome: 'undecided' | 'clash' | 'ready' | 'left_out';
  roles: Role[];
  /** Of the parts that its roles hold now. */
  replaces: Published[];
  joins: Published[];
}

export interface Review {
  entries: Entry[];
  rolesWithoutMusic: Role[];
}

const placeOf = (roleId: string | null, label: string): string =>
  `${roleId} ${label.toLowerCase()}`;

export const isPlaced = ({ fate, roleIds }: DraftPart): boolean =>
  fate === 'score' || (fate === 'roles' && roleIds.length > 0);

export function reviewFiling(
  files: readonly DraftFile[],
  lineUp: readonly Role[],
  published: readonly Published[],
): Review {
  const drafts = files.flatMap(file =>
    file.parts.map(part => {
      const roles = lineUp.filter(({ id }) => part.fate === 'roles' && part.roleIds.includes(id));
      const holders = part.fate === 'score' ? [{ id: null, name: '' }] : roles;
      const places = holders.map(({ id, name }) => placeOf(id, part.label || name));
      const held = published.filter(({ roleId }) => holders.some(({ id }) => id === roleId));
      return { file, part, roles, places, held };
    }),
  );
  const claims = new Map<string, number>();
  for (const place of drafts.flatMap(draft => draft.places))
    claims.set(place, (claims.get(place) ?? 0) + 1);

  const entries = drafts.map(({ places, held, ...draft }): Entry => {
    const ifPlaced = places.some(place => claims.get(place) !== 1) ? 'clash' : 'ready';
    const ifNot = draft.part.fate === 'left_out' ? 'left_out' : 'undecided';
    return {
      ...draft,
      outcome: isPlaced(draft.part) ? ifPlaced : ifNot,
      replaces: held.filter(
        old => old.isBorrowed || places.includes(placeOf(old.roleId, old.label)),
      ),
      joins: held.filter(old => !old.isBorrowed && !claims.has(placeOf(old.roleId, old.label))),
    };
  });
  const served = new Set([
    ...published.map(({ roleId }) => roleId),
    ...drafts.flatMap(({ roles }) => roles.map(({ id }) => id)),
  ]);
  return { entries, rolesWithoutMusic: lineUp.filter(({ id }) => !served.has(id)) };
}
