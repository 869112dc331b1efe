import { ok } from '../../server/client.ts';
import { MEMBERS, on, onBand, ORGANIZERS, perWorld, type Expectations } from '../world.ts';
import { project, sectional } from './schedule.ts';

const plan = perWorld(async world =>
  ok(world.admin.post(`/projects/${(await project(world)).id}/seating`)),
);

const planned = fixture => on(world => plan(world).then(() => fixture(world)));

export default {
  'GET /ensembles/{id}/seating': { allowed: ORGANIZERS, call: onBand() },
  'POST /projects/{id}/seating': { allowed: ORGANIZERS, call: on(project, {}) },
  'GET /projects/{id}/seating': { allowed: MEMBERS, call: planned(project) },
  'GET /projects/{id}/seating.pdf': { allowed: MEMBERS, call: planned(project) },
  'GET /events/{id}/seating': { allowed: ['member', ...ORGANIZERS], call: planned(sectional) },
  'GET /events/{id}/seating.pdf': { allowed: ['member', ...ORGANIZERS], call: planned(sectional) },
  'PUT /seating/{id}': {
    allowed: ORGANIZERS,
    call: async world => on(plan, await plan(world))(world),
  },
  'POST /seating/{id}/autofill': { allowed: ORGANIZERS, call: on(plan) },
  'DELETE /seating/{id}': { allowed: ORGANIZERS, call: on(plan) },
} satisfies Expectations;
