import { projectInput, type Project } from '@ripieno/contract/schedule/projects';
import { randomUUID } from 'node:crypto';
import { toWallClock } from '../../../app/formatters/zones.ts';
import { refuse } from '../refusal.ts';
import { Created, route } from '../route.ts';
import type { World } from '../world.ts';
import { requireMember, type Membership } from './ensembles.ts';
import {
  isScheduled,
  projects,
  requireProject,
  visibleEvents,
  type ProjectRow,
} from './schedule.ts';

function describeProject(world: World, project: ProjectRow, reader: Membership): Project {
  const eventCount = visibleEvents(world, project, reader).filter(isScheduled).length;
  return { ...project, eventCount };
}

export const projectRoutes = [
  route('GET /ensembles/:id/projects', null, call => {
    const member = requireMember(call, call.params.id);
    const own = projects(call.world).filter(project => project.ensembleId === call.params.id);
    return { projects: own.map(project => describeProject(call.world, project, member)) };
  }),

  route('POST /ensembles/:id/projects', projectInput, call => {
    const member = requireMember(call, call.params.id, 'organizer');
    const project = { id: randomUUID(), ensembleId: call.params.id, isPublic: false, ...call.body };
    projects(call.world).push(project);
    return new Created(describeProject(call.world, project, member));
  }),

  route('GET /projects/:id', null, call => {
    const { project, member } = requireProject(call);
    return describeProject(call.world, project, member);
  }),

  route('PUT /projects/:id', projectInput, call => {
    const { world, body } = call;
    const { project, member } = requireProject(call, 'organizer');
    const dates = visibleEvents(world, project, member)
      .filter(isScheduled)
      .map(event => toWallClock(event.startsAt, member.ensemble.timeZone).date);
    if (dates.some(date => date < body.startDate || date > body.endDate)) {
      refuse('project_has_events');
    }
    return describeProject(world, Object.assign(project, body), member);
  }),
];
