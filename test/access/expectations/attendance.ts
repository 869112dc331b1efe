import { ok } from '../../server/client.ts';
import { on, ORGANIZERS, perWorld, SIGNED_IN, type Expectations } from '../world.ts';
import { project, sectional } from './schedule.ts';

const ABSENCE = { startDate: '2027-03-01', endDate: '2027-03-07' };

const memberAbsence = perWorld(({ member }) => ok(member.post('/me/absences', ABSENCE)));

const startedEvent = perWorld(async world => {
  const event = await sectional(world);
  await world.server.db.run('UPDATE events SET starts_at = $2 WHERE id = $1', [
    event.id,
    world.server.now,
  ]);
  return event;
});

export default {
  'PUT /events/{id}/rsvps/{userId}': {
    allowed: ORGANIZERS,
    call: async world => ({
      params: { id: (await sectional(world)).id, userId: world.member.id },
      body: { answer: 'yes' },
    }),
  },
  'GET /me/absences': { allowed: SIGNED_IN },
  'POST /me/absences': { allowed: SIGNED_IN, call: () => ({ body: ABSENCE }) },
  'POST /me/absences/preview': { allowed: SIGNED_IN, call: () => ({ body: ABSENCE }) },
  'DELETE /me/absences/{id}': { allowed: ['member'], call: on(memberAbsence) },
  'GET /events/{id}/roll-call': { allowed: ORGANIZERS, call: on(sectional) },
  'PUT /events/{id}/roll-call': { allowed: ORGANIZERS, call: on(startedEvent, { marks: [] }) },
  'GET /projects/{id}/attendance': { allowed: ORGANIZERS, call: on(project) },
  'GET /projects/{id}/attendance.csv': { allowed: ORGANIZERS, call: on(project) },
} satisfies Expectations;
