import type {
  CandidateList,
  MemberCandidate,
  Substitution,
} from '@ripieno/contract/substitutions/schemas';

const DEFAULT_CANDIDATE_COUNT = 3;

export function filterByEvent(
  substitutions: readonly Substitution[],
  eventId: string,
): Substitution[] {
  return substitutions.filter(({ events }) => events.some(event => event.id === eventId));
}

export function findOpenSubstitution(
  substitutions: readonly Substitution[],
  eventId: string,
  roleId: string,
): Substitution | undefined {
  return filterByEvent(substitutions, eventId).find(
    substitution => substitution.state === 'open' && substitution.roleId === roleId,
  );
}

export function countUnavailableEvents(
  member: MemberCandidate,
  eventIds: readonly string[],
): number {
  return member.unavailableEventIds.filter(eventId => eventIds.includes(eventId)).length;
}

/** Members who are available for all of `eventIds`; without any, the nearest located musicians. */
export function selectDefaultCandidates(
  { members, musicians }: CandidateList,
  eventIds: readonly string[],
  previousOffers: Substitution['offers'] = [],
): string[] {
  const isNew = ({ userId }: { userId: string }): boolean =>
    !previousOffers.some(offer => offer.userId === userId);
  const availableMembers = members.filter(
    member => isNew(member) && countUnavailableEvents(member, eventIds) === 0,
  );
  const nearbyMusicians = musicians.filter(
    musician => isNew(musician) && musician.distanceKm !== null,
  );
  const candidates = availableMembers.length > 0 ? availableMembers : nearbyMusicians;
  return candidates.slice(0, DEFAULT_CANDIDATE_COUNT).map(candidate => candidate.userId);
}
