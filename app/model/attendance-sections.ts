import type { Section } from '@ripieno/contract/ensembles/schemas';
import type { AnswerCounts, Attendee } from '@ripieno/contract/schedule/answers';

export interface SectionAttendance {
  /** Null for those who have no role. */
  section: Section | null;
  players: (Attendee & { roleName: string | null })[];
  counts: AnswerCounts;
  /** Roles whose players have all said no. */
  uncoveredRoles: string[];
}

function countAnswers(attendees: readonly Attendee[]): AnswerCounts {
  const counts = { yes: 0, late: 0, no: 0, pending: 0 };
  for (const { answer } of attendees) counts[answer] += 1;
  return counts;
}

/** In score order, without the sections that have nobody involved. */
export function attendanceBySection(
  attendees: readonly Attendee[],
  sections: readonly Section[],
): SectionAttendance[] {
  const byRole = new Map<string | null, Attendee[]>(
    sections.flatMap(section => section.roles.map(role => [role.id, []])),
  );
  const roleless: Attendee[] = [];
  for (const attendee of attendees) (byRole.get(attendee.roleId) ?? roleless).push(attendee);

  const groups = sections.map(section => {
    const roles = section.roles.map(role => ({
      roleName: role.name,
      holders: byRole.get(role.id) ?? [],
    }));
    return {
      section,
      players: roles.flatMap(({ roleName, holders }) =>
        holders.map(holder => ({ ...holder, roleName })),
      ),
      uncoveredRoles: roles
        .filter(
          ({ holders }) => holders.length > 0 && holders.every(({ answer }) => answer === 'no'),
        )
        .map(({ roleName }) => roleName),
    };
  });
  const rest = {
    section: null,
    players: roleless.map(player => ({ ...player, roleName: null })),
    uncoveredRoles: [],
  };

  return [...groups, rest]
    .filter(group => group.players.length > 0)
    .map(group => ({ ...group, counts: countAnswers(group.players) }));
}
