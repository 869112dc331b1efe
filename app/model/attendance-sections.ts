import type { Role, Section } from '@ripieno/contract/ensembles/schemas';
import type { AnswerCounts, Attendee } from '@ripieno/contract/schedule/answers';

export type WithRoleName<Player> = Player & { roleName: string | null };

export interface SectionGroup<Player> {
  /** Null for the players who have no role. */
  section: Section | null;
  players: WithRoleName<Player>[];
}

export function countAnswers(attendees: readonly Attendee[]): AnswerCounts {
  const counts = { yes: 0, late: 0, no: 0, pending: 0 };
  for (const { answer } of attendees) counts[answer] += 1;
  return counts;
}

/** The roles of `sections` that `roleIds` lists, in score order. */
export function selectRoles(sections: readonly Section[], roleIds: readonly string[]): Role[] {
  return sections.flatMap(({ roles }) => roles).filter(({ id }) => roleIds.includes(id));
}

/** In score order, without the sections that hold none of `players`. */
export function groupBySection<Player extends { roleId: string | null }>(
  players: readonly Player[],
  sections: readonly Section[],
): SectionGroup<Player>[] {
  const playersByRole = new Map<string | null, Player[]>(
    sections.flatMap(section => section.roles.map(role => [role.id, []])),
  );
  const playersWithoutRole: Player[] = [];
  for (const player of players)
    (playersByRole.get(player.roleId) ?? playersWithoutRole).push(player);

  const groups: SectionGroup<Player>[] = sections.map(section => ({
    section,
    players: section.roles.flatMap(role =>
      (playersByRole.get(role.id) ?? []).map(player => ({ ...player, roleName: role.name })),
    ),
  }));
  groups.push({
    section: null,
    players: playersWithoutRole.map(player => ({ ...player, roleName: null })),
  });
  return groups.filter(group => group.players.length > 0);
}
