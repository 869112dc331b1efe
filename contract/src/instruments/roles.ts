import type { EnsembleType } from '../ensembles/terms.ts';
import { remember } from '../remember.ts';
import { unglue } from './glued-words.ts';
import { spellOutInitials } from './initials.ts';
import { partOf } from './mentioned-parts.ts';
import { findMentions, type Mention } from './mentions.ts';
import { playersOf, type ReadRole } from './players.ts';
import type { PartName } from './readings.ts';
import { toTokens } from './tokens.ts';
import { runTogether, toWords, type Word } from './words.ts';

/** Outside a choir, only at the start: "Section rep" is no repiano cornet. */
function findInitials(words: readonly Word[], type: EnsembleType): Mention[] {
  const mentions = findMentions(toTokens(spellOutInitials(words, type)), false);
  return mentions.filter(({ start }) => type === 'choir' || start === 0);
}

/** Uncached, for text of any length, such as a cell of a member list. */
export function parseRoleName(name: string, type: EnsembleType): PartName[] {
  const words = unglue(toWords(name));
  const named = findMentions(toTokens(words), false);
  const mentions = named.length > 0 ? named : findInitials(words, type);
  return mentions.flatMap(mention => partOf(mention, type) ?? []);
}

// Most ensembles share their role names, and each seating or filing request reads all of them.
const MAX_CACHE_SIZE = 2000;
const partsCache = new Map<string, readonly PartName[]>();

/** Every instrument in a role's name: "Flute 2 / Piccolo" has two. */
function partsOfRole(name: string, type: EnsembleType): readonly PartName[] {
  if (partsCache.size >= MAX_CACHE_SIZE) partsCache.clear();
  return remember(partsCache, `${type}:${name}`, () => parseRoleName(name, type));
}

/** The instrument and numbers in a role's name; the first, if it has several. */
export function readRole(name: string, type: EnsembleType): PartName | undefined {
  return partsOfRole(name, type)[0];
}

export function readRoles<Role extends { name: string }>(
  roles: readonly Role[],
  type: EnsembleType,
): ReadRole<Role>[] {
  return roles.flatMap(role => partsOfRole(role.name, type).map(part => ({ ...part, role })));
}

/** Maps typed text to the one role that it names. Text that fits none or several gives undefined. */
export function createRoleMatcher<Role extends { name: string }>(
  roles: readonly Role[],
  type: EnsembleType,
): (text: string) => Role | undefined {
  const lineUp = readRoles(roles, type);
  const bySpelling = new Map<string, Role[]>();
  for (const role of roles) {
    const spelling = runTogether(toWords(role.name));
    if (spelling) bySpelling.set(spelling, [...(bySpelling.get(spelling) ?? []), role]);
  }

  return text => {
    const found =
      bySpelling.get(runTogether(toWords(text))) ??
      parseRoleName(text, type).flatMap(part => playersOf(part, lineUp));
    return new Set(found).size === 1 ? found[0] : undefined;
  };
}
