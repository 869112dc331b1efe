import { permits } from '@ripieno/contract/ensembles/terms';
import { autoFill } from '@ripieno/contract/seating/auto-fill';
import { readChairs } from '@ripieno/contract/seating/chairs';
import { sizeOf } from '@ripieno/contract/seating/geometry';
import { readyPlan } from '@ripieno/contract/seating/ready-plan';
import { newPlanInput, planInput, type Plan } from '@ripieno/contract/seating/schemas';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { refuse } from '../refusal.ts';
import { Created, route, type Call } from '../route.ts';
import { table, type World } from '../world.ts';
import { announce, membersOf, requireMember, type Membership } from './ensembles.ts';
import { involves, projects, requireEvent, requireProject, rsvpOf } from './schedule.ts';

const plans = table<Plan>();

const planOf = (world: World, projectId: string) =>
  plans(world).find(plan => plan.projectId === projectId) ?? null;

const asPlayer = ({ id, user, roleId, status, isLeader }: Membership) => ({
  id,
  name: user.name,
  roleId,
  status,
  isLeader,
});

function requirePlan(call: Call) {
  const plan = plans(call.world).find(({ id }) => id === call.params.id) ?? refuse('not_found');
  const { ensembleId } = projects(call.world).find(({ id }) => id === plan.projectId)!;
  const { ensemble } = requireMember(call, ensembleId, 'organizer');
  const members = membersOf(call.world, ensembleId);
  function revise(changes: Pick<Plan, 'seats'>) {
    announce(call.world, members, { type: 'seating.changed', ensembleId });
    return Object.assign(plan, changes, sizeOf(changes.seats), { version: plan.version + 1 });
  }
  return { plan, ensemble, members, revise };
}

export const seatingRoutes = [
  route('GET /projects/:id/seating', null, call => {
    const { project, member } = requireProject(call);
    const players = membersOf(call.world, project.ensembleId).map(asPlayer);
    return { plan: planOf(call.world, project.id), players, ownId: member.id };
  }),

  route('POST /projects/:id/seating', newPlanInput.omit({ copyFrom: true }).strict(), call => {
    const {
      project,
      member: { ensemble },
    } = requireProject(call, 'organizer');
    if (planOf(call.world, project.id)) refuse('plan_exists');
    const players = membersOf(call.world, ensemble.id).map(asPlayer);
    const ready = readyPlan(ensemble.type, readChairs(ensemble), players, call.body.layout);
    const plan = {
      ...ready,
      ...sizeOf(ready.seats),
      id: randomUUID(),
      projectId: project.id,
      version: 1,
    };
    plans(call.world).push(plan);
    return new Created(plan);
  }),

  route('PUT /seating/:id', planInput, call => {
    const { plan, revise } = requirePlan(call);
    return plan.version === call.body.version ? revise(call.body) : refuse('plan_changed');
  }),

  route('POST /seating/:id/autofill', null, call => {
    const { plan, ensemble, members, revise } = requirePlan(call);
    const { seats, unplaced } = autoFill(plan.seats, members.map(asPlayer), readChairs(ensemble));
    return { ...(isDeepStrictEqual(seats, plan.seats) ? plan : revise({ seats })), unplaced };
  }),

  route('GET /events/:id/seating', null, call => {
    const { event, member: reader } = requireEvent(call);
    const players = membersOf(call.world, event.ensembleId).map(member => {
      const involved = involves(event, member);
      const shown = involved && (member === reader || permits(reader.permission, 'organizer'));
      const { answer } = rsvpOf(call.world, event.id, member.user.id);
      return { ...asPlayer(member), involved, answer: shown ? answer : null };
    });
    return { plan: planOf(call.world, event.projectId), players, ownId: reader.id };
  }),
];
