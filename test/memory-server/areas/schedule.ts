// The rows of the schedule and who may see them, for the routes in the files beside this one.
import { permits, type Permission } from '@ripieno/contract/ensembles/terms';
import type { AnswerCounts, Rsvp } from '@ripieno/contract/schedule/answers';
import { eventSummarySchema, type EventDetail } from '@ripieno/contract/schedule/events';
import type { Project } from '@ripieno/contract/schedule/projects';
import { refuse } from '../refusal.ts';
import type { Call } from '../route.ts';
import { table, type World } from '../world.ts';
import { membersOf, requireMember, type Membership } from './ensembles.ts';

export type ProjectRow = Omit<Project, 'eventCount'>;
export type EventRow = Omit<EventDetail, 'answer' | 'answerNote' | 'answerVia' | 'followingCount'>;

export const projects = table<ProjectRow>();
export const events = table<EventRow>();
export const rsvps = table<Rsvp>();

export const isScheduled = (event: EventRow) => event.state === 'scheduled';

export const soonestFirst = (a: { startsAt: string }, b: { startsAt: string }) =>
  a.startsAt.localeCompare(b.startsAt);

export function involves(event: EventRow, { ensemble, roleId }: Membership): boolean {
  if (event.ensembleId !== ensemble.id) return false;
  const section = ensemble.sections.find(({ roles }) => roles.some(role => role.id === roleId));
  return event.sectionIds.length === 0 || event.sectionIds.some(id => id === section?.id);
}

export const maySee = (event: EventRow, member: Membership) =>
  involves(event, member) ||
  (event.ensembleId === member.ensemble.id && permits(member.permission, 'organizer'));

export const involvedIn = (world: World, event: EventRow) =>
  membersOf(world, event.ensembleId).filter(member => involves(event, member));

export const readersOf = (world: World, event: EventRow) =>
  membersOf(world, event.ensembleId).filter(member => maySee(event, member));

export const visibleEvents = (world: World, project: ProjectRow, member: Membership) =>
  events(world)
    .filter(event => event.projectId === project.id && maySee(event, member))
    .sort(soonestFirst);

export function requireProject(call: Call, needed?: Permission) {
  const project =
    projects(call.world).find(({ id }) => id === call.params.id) ?? refuse('not_found');
  return { project, member: requireMember(call, project.ensembleId, needed) };
}

export function requireEvent(call: Call, needed?: Permission) {
  const event = events(call.world).find(({ id }) => id === call.params.id) ?? refuse('not_found');
  if (!maySee(event, requireMember(call, event.ensembleId))) refuse('not_found');
  return { event, member: requireMember(call, event.ensembleId, needed) };
}

export const following = (world: World, { seriesId, startsAt }: EventRow) =>
  events(world)
    .filter(other => seriesId && other.seriesId === seriesId && other.startsAt > startsAt)
    .filter(isScheduled);

export function rsvpOf(world: World, eventId: string, userId: string): Rsvp {
  const given = rsvps(world).find(rsvp => rsvp.eventId === eventId && rsvp.userId === userId);
  return given ?? { eventId, userId, answer: 'pending', note: '', answeredAt: null, via: null };
}

export function countAnswers(world: World, event: EventRow): AnswerCounts {
  const counts = { yes: 0, late: 0, no: 0, pending: 0 };
  for (const { user } of involvedIn(world, event))
    counts[rsvpOf(world, event.id, user.id).answer]++;
  return counts;
}

export function listMissingRoleIds(world: World, event: EventRow): string[] {
  const members = involvedIn(world, event).filter(({ roleId }) => roleId);
  const roleIds = new Set(members.map(({ roleId }) => roleId));
  for (const { user, roleId } of members) {
    if (rsvpOf(world, event.id, user.id).answer !== 'no') roleIds.delete(roleId);
  }
  return [...roleIds];
}

export function describeEvent(world: World, event: EventRow, reader: Membership): EventDetail {
  const { answer, note, via } = rsvpOf(world, event.id, reader.user.id);
  return {
    ...event,
    answer: involves(event, reader) ? answer : null,
    answerNote: note,
    answerVia: via,
    followingCount: following(world, event).length,
  };
}

export const summarizeEvent = (world: World, event: EventRow, reader: Membership) =>
  eventSummarySchema.parse(describeEvent(world, event, reader));
