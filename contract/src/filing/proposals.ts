import type { EnsembleType } from '../ensembles/terms.ts';
import { partLabel } from '../instruments/part-labels.ts';
import { createRoleProposer } from '../instruments/proposals.ts';
import type { PartReading } from '../instruments/readings.ts';
import { readRole, readRoles } from '../instruments/roles.ts';
import type { Language } from '../languages.ts';
import { LIMITS } from '../limits.ts';
import { mayBeSamePart, type Cut } from './cuts.ts';
import type { DraftPart } from './schemas.ts';

export interface Band {
  type: EnsembleType;
  roles: { id: string; name: string }[];
}

export type ProposedPart = Omit<DraftPart, 'lastPage'>;

/** A scan that is named for one player is not searched for others, unless it is longer than this. */
const LONGEST_TRUSTED_SCAN = 12;

/** Whether a file needs drawing and OCR, given its name and the cuts found in its text alone. */
export function needsStudy(
  file: { named: PartReading; pages: number; isAlone: boolean },
  skimmed: readonly Cut[],
): boolean {
  const { named, pages, isAlone } = file;
  const seen = skimmed.map(cut => cut.reading).filter(({ kind }) => kind !== 'unsure');
  if (named.kind === 'unsure') return true;
  if (seen.length > 0) return seen.some(reading => !mayBeSamePart(reading, named));
  if (named.kind !== 'part') return named.kind === 'score' && isAlone && pages > 1;
  const [part, ...others] = named.parts;
  const isForOne = others.length === 0 && part?.numbers.length === 1;
  return pages > (isForOne && !isAlone ? LONGEST_TRUSTED_SCAN : 1);
}

/** The page may add the number that "Trumpet.pdf" lacks. */
function refined(named: PartReading, seen: PartReading): PartReading {
  if (named.kind === 'unsure') return seen;
  const isBare =
    named.kind === 'part' && named.parts.length === 1 && named.parts[0]?.numbers.length === 0;
  if (!isBare || seen.kind !== 'part') return named;
  const parts = named.parts.map(part => ({
    ...part,
    numbers: seen.parts.find(({ instrument }) => instrument === part.instrument)?.numbers ?? [],
  }));
  return { kind: 'part', parts };
}

/** Whether `reading` is the bass voice alone, in an ensemble that also has a bass player. */
function isAmbiguousBass(reading: PartReading, { roles, type }: Band): boolean {
  const isBassVoice =
    reading.kind === 'part' &&
    reading.parts.every(({ instrument, numbers }) => instrument === 'bass' && numbers.length === 0);
  return (
    isBassVoice &&
    readRoles(roles, type).some(
      ({ instrument }) => instrument === 'bass_guitar' || instrument === 'double_bass',
    )
  );
}

function markDoubtful(part: ProposedPart, doubt: ProposedPart['doubt']): ProposedPart {
  return { ...part, roleIds: [], label: '', doubt };
}

/** What to offer for one file, from its name and from the cuts found in its pages. */
export function proposeParts(
  { named, isAlone }: { named: PartReading; isAlone: boolean },
  cuts: readonly Cut[],
  band: Band,
  language: Language,
): ProposedPart[] {
  const proposeRoles = createRoleProposer(band.roles, band.type);

  function propose({ firstPage, reading }: Cut): ProposedPart {
    const proposal = proposeRoles(reading);
    const roles = proposal.kind === 'roles' ? proposal.roles : [];
    const label = reading.kind === 'part' ? partLabel(reading.parts, language) : '';
    // Unlabelled, a part takes its role's name, and so replaces the same part in any language.
    const own = roles.length === 1 && readRole(roles[0]?.name ?? '', band.type);
    const doubt = reading.kind === 'unsure' ? 'unnamed' : 'no_role';
    return {
      firstPage,
      fate: proposal.kind === 'score' ? 'score' : 'roles',
      roleIds: roles.map(role => role.id),
      label: own && partLabel([own], language) === label ? '' : label.slice(0, LIMITS.nameLength),
      doubt: proposal.kind === 'ask' ? doubt : null,
    };
  }

  function proposeUnlessAmbiguous(cut: Cut): ProposedPart {
    const part = propose(cut);
    return isAmbiguousBass(cut.reading, band) ? markDoubtful(part, 'ambiguous_bass') : part;
  }

  const seen = cuts.map(cut => cut.reading).filter(({ kind }) => kind !== 'unsure');
  // A choir sings from one score, which often names no voice.
  if (band.type === 'choir' && isAlone && named.kind === 'unsure' && seen.length === 0) {
    const roleIds = band.roles.map(role => role.id);
    return [{ firstPage: 1, fate: 'roles', roleIds, label: '', doubt: null }];
  }
  // Movements open like parts, so a file with a name of its own is cut only between different names.
  const names = new Set(seen.map(reading => JSON.stringify(reading, withoutKeys)));
  if (named.kind === 'unsure' || names.size > 1) return cuts.map(proposeUnlessAmbiguous);

  const [onPage = { kind: 'unsure' }] = seen;
  const byName = proposeUnlessAmbiguous({ firstPage: 1, reading: refined(named, onPage) });
  const byPage = propose({ firstPage: 1, reading: onPage });
  const isContradicted =
    named.kind === 'part' &&
    onPage.kind === 'part' &&
    [byName, byPage].every(({ roleIds }) => roleIds.length > 0) &&
    !byPage.roleIds.some(id => byName.roleIds.includes(id));
  return [isContradicted ? markDoubtful(byName, 'contradicted') : byName];
}

const withoutKeys = (field: string, value: unknown): unknown =>
  field === 'key' ? undefined : value;
