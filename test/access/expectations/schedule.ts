import { ok } from '../../server/client.ts';
import { REHEARSAL, SPRING, takeButtons } from '../../server/schedule.ts';
import {
  EVERYONE,
  MEMBERS,
  on,
  onBand,
  ORGANIZERS,
  perWorld,
  SIGNED_IN,
  type Expectations,
} from '../world.ts';

export const project = perWorld(({ band, admin }) =>
  ok(admin.post(`/ensembles/${band.id}/projects`, SPRING)),
);

/** It involves the horns alone. */
export const sectional = perWorld(async world => {
  const input = { ...REHEARSAL, sectionIds: [world.band.sectionIdOf('Horn 1')] };
  const { events } = await ok(
    world.admin.post(`/projects/${(await project(world)).id}/events`, input),
  );
  return events[0];
});

const mailedButton = perWorld(async world => {
  await ok(world.admin.post(`/events/${(await sectional(world)).id}/ask`));
  const { yes } = await takeButtons(world.server, world.member);
  return { params: { token: yes.split('/').at(-1) } };
});

async function feed({ member }) {
  const { url } = await ok(member.get('/me/calendar'));
  return { params: { token: url.match(/(\w+)\.ics$/)[1] } };
}

export default {
  'GET /home': { allowed: SIGNED_IN },
  'GET /ensembles/{id}/projects': { allowed: MEMBERS, call: onBand() },
  'POST /ensembles/{id}/projects': { allowed: ORGANIZERS, call: onBand(SPRING) },
  'GET /projects/{id}': { allowed: MEMBERS, call: on(project) },
  'PUT /projects/{id}': { allowed: ORGANIZERS, call: on(project, SPRING) },
  'DELETE /projects/{id}': { allowed: ORGANIZERS, call: on(project) },
  'GET /projects/{id}/events': { allowed: MEMBERS, call: on(project) },
  'POST /projects/{id}/events': { allowed: ORGANIZERS, call: on(project, REHEARSAL) },
  'GET /events/{id}': { allowed: ['member', ...ORGANIZERS], call: on(sectional) },
  'PUT /events/{id}': { allowed: ORGANIZERS, call: on(sectional, REHEARSAL) },
  'POST /events/{id}/cancel': { allowed: ORGANIZERS, call: on(sectional, { reason: 'Snow' }) },
  'POST /events/{id}/rsvp': { allowed: ['member'], call: on(sectional, { answer: 'yes' }) },
  'GET /events/{id}/attendance': { allowed: ORGANIZERS, call: on(sectional) },
  'POST /events/{id}/ask': { allowed: ORGANIZERS, call: on(sectional) },
  'GET /me/calendar': { allowed: SIGNED_IN },
  'POST /me/calendar/regenerate': { allowed: SIGNED_IN },
  // The token in the path is the permission.
  'GET /calendar/{token}.ics': { allowed: EVERYONE, call: feed },
  'GET /answer/{token}': { allowed: EVERYONE, call: mailedButton },
  'POST /answer/{token}': { allowed: EVERYONE, call: mailedButton },
  'POST /answer/{token}/resend': { allowed: EVERYONE, call: mailedButton },
  'GET /pages/post-on-open.js': { allowed: EVERYONE },
} satisfies Expectations;
