import type { Member, Section, SentInvitation } from '@ripieno/contract/ensembles/schemas';
import { MEMBER_STATUSES } from '@ripieno/contract/ensembles/terms';

interface Chair {
  roleName: string | null;
  sectionName: string | null;
  /** The role's place in score order. */
  rank: number;
}

export type RosterMember = Member & Chair & { kind: 'member' };
export type RosterInvitation = SentInvitation & Chair & { kind: 'invitation' };
export type RosterEntry = RosterMember | RosterInvitation;

const NO_CHAIR: Chair = { roleName: null, sectionName: null, rank: -1 };
const alphabet = new Intl.Collator();

/** An invitation may have only an email address. */
export function getDisplayName({ name, email }: Member | SentInvitation): string {
  return name || (email ?? '');
}

export function byName(a: RosterEntry, b: RosterEntry): number {
  return alphabet.compare(getDisplayName(a), getDisplayName(b));
}

function inScoreOrder(a: RosterEntry, b: RosterEntry): number {
  const standing = (entry: RosterEntry): number =>
    entry.kind === 'member' && entry.isLeader ? -1 : MEMBER_STATUSES.indexOf(entry.status);
  return a.rank - b.rank || standing(a) - standing(b) || byName(a, b);
}

/** Members without a role, then the others in score order, then those still invited. */
export function buildRoster(
  sections: readonly Section[],
  members: readonly Member[],
  invitations: readonly SentInvitation[] = [],
): RosterEntry[] {
  const chairs = new Map<string | null, Chair>();
  for (const section of sections) {
    for (const role of section.roles) {
      chairs.set(role.id, { roleName: role.name, sectionName: section.name, rank: chairs.size });
    }
  }
  const chairOf = (roleId: string | null): Chair => chairs.get(roleId) ?? NO_CHAIR;
  const active = members.map((member): RosterEntry => ({
    kind: 'member',
    ...member,
    ...chairOf(member.roleId),
  }));
  const invited = invitations.map((sent): RosterEntry => ({
    kind: 'invitation',
    ...sent,
    ...chairOf(sent.roleId),
  }));
  return [...active.sort(inScoreOrder), ...invited.sort(inScoreOrder)];
}
